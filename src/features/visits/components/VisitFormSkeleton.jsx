import times from 'lodash/times';
import { View } from 'react-native';

import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';

export default function VisitFormSkeleton() {
  return (
    <Skeleton className="gap-4 p-4">
      {times(5, (index) => (
        <View key={index} className="gap-2">
          <SkeletonBlock className="h-4 w-1/3" />
          <SkeletonBlock className="h-control" />
        </View>
      ))}
    </Skeleton>
  );
}
