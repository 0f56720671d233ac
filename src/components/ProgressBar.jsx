import { View } from 'react-native';

export default function ProgressBar({ label, value, max }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-border"
    >
      <View className="rounded-full bg-accent" style={{ flexGrow: value }} />
      <View style={{ flexGrow: max - value }} />
    </View>
  );
}
