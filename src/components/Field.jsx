import { View } from 'react-native';

import FieldError from './FieldError';
import Text from './Text';

/** The label and optional `action` above a form control, and its `errorMessage` or `hint` below. */
export default function Field({ label, action, errorMessage, hint, className = '', children }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {action}
      </View>
      {children}
      {Boolean(errorMessage) && <FieldError message={errorMessage} />}
      {!errorMessage && Boolean(hint) && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
