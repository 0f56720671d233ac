import { View } from 'react-native';

import Text from '../../../../components/Text';

export default function PhotoCounter({ index, count }) {
  return (
    <View className="overflow-hidden rounded-full px-2.5 py-1">
      <View className="absolute inset-0 bg-scrim opacity-70" />
      <Text variant="pill" color="on-primary" isTabular>
        {`${index + 1} / ${count}`}
      </Text>
    </View>
  );
}
