import { View } from 'react-native';

import Text from './Text';

/** The label above a form control, and its `errorMessage` or `hint` below. */
export default function Field({ label, errorMessage, hint, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(errorMessage) && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
      {!errorMessage && Boolean(hint) && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
