import { View } from 'react-native';

import Text from './Text';

export default function ScreenIntroduction({ title, message }) {
  return (
    <View className="gap-1">
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
