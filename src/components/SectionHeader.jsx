import { View } from 'react-native';

import Text from './Text';

export default function SectionHeader({ title, trailing }) {
  return (
    <View className="mt-2 flex-row items-center justify-between gap-3">
      <Text role="heading" aria-level={2} variant="heading" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
