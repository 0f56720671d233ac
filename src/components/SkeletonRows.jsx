import times from 'lodash/times';
import { View } from 'react-native';

import RowGroup from './RowGroup';
import SkeletonBlock from './SkeletonBlock';

export default function SkeletonRows({ rowCount, leadingClassName = 'h-10 w-10' }) {
  return (
    <RowGroup>
      {times(rowCount, (index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-3">
          <SkeletonBlock className={leadingClassName} />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/5" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
