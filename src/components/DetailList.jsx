import { View } from 'react-native';

import Text from './Text';

/** A panel of `items`, each `{ label, value }`, for a summary inside a sheet or card. */
export default function DetailList({ items }) {
  return (
    <View className="gap-2.5 rounded-card border border-border bg-background p-4">
      {items.map(({ label, value }) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-4">
          <Text color="secondary">{label}</Text>
          <Text variant="strong" isTabular className="shrink">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
