import { View } from 'react-native';

import { useIsShort } from '../../../hooks/useIsShort';

export default function CodePanel({ children }) {
  return (
    <View className={`rounded-sheet bg-surface ${useIsShort() ? 'p-4' : 'p-5'}`}>{children}</View>
  );
}
