import times from 'lodash/times';
import { View } from 'react-native';

import Card from '../../../../components/Card';
import Skeleton from '../../../../components/Skeleton';
import SkeletonBlock from '../../../../components/SkeletonBlock';

export default function PortfolioSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-3">
      <SkeletonBlock className="h-5 w-2/5" />
      {times(3, (index) => (
        <Card key={index}>
          <View className="aspect-[15/8] w-full bg-border" />
          <View className="gap-2.5 px-4 py-3.5">
            <SkeletonBlock className="h-5 w-2/5" />
            <SkeletonBlock className="h-3.5 w-4/5" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
