import { View } from 'react-native';

import Card from '../../../components/Card';
import SkeletonBlock from '../../../components/SkeletonBlock';

/** The shape of NextVisitCard, for use inside a Skeleton. */
export default function NextVisitPlaceholder() {
  return (
    <Card className="gap-3 p-4">
      <SkeletonBlock className="my-1 h-4 w-20" />
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-[68px] w-[68px]" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-5 w-1/2" />
          <SkeletonBlock className="h-4 w-3/5" />
          <SkeletonBlock className="h-3 w-4/5" />
        </View>
      </View>
      <SkeletonBlock className="h-control" />
    </Card>
  );
}
