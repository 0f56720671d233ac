import times from 'lodash/times';
import { View } from 'react-native';

import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';

export default function FormSkeleton({ fieldCount }) {
  return (
    <Skeleton className="gap-4 p-4">
      {times(fieldCount, (index) => (
        <View key={index} className="gap-2">
          <SkeletonBlock className="h-4 w-1/3" />
          <SkeletonBlock className="h-control" />
        </View>
      ))}
    </Skeleton>
  );
}
