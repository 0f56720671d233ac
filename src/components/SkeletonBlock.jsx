import { View } from 'react-native';

export default function SkeletonBlock({ className }) {
  return <View className={`rounded-lg bg-border ${className}`} />;
}
