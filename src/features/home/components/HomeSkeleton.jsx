import times from 'lodash/times';
import { View } from 'react-native';

import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import SkeletonRows from '../../../components/SkeletonRows';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useIsShort } from '../../../hooks/useIsShort';
import NextVisitPlaceholder from './NextVisitPlaceholder';

export default function HomeSkeleton() {
  const isNarrow = useIsNarrow();
  const isShort = useIsShort();

  return (
    <Skeleton className="gap-3">
      <NextVisitPlaceholder />
      <View className={`gap-3 ${isNarrow ? 'flex-col' : 'flex-row'}`}>
        {times(2, (index) =>
          isNarrow ? (
            <SkeletonRows key={index} rowCount={1} />
          ) : (
            <Card key={index} className="flex-1 gap-3 p-3.5">
              <SkeletonBlock className="h-10 w-10" />
              <SkeletonBlock className="h-3.5 w-4/5" />
            </Card>
          ),
        )}
      </View>
      {!isShort && (
        <>
          <SkeletonBlock className="mt-2 h-6 w-28" />
          <SkeletonRows rowCount={3} />
        </>
      )}
    </Skeleton>
  );
}
