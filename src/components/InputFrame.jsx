import { View } from 'react-native';

import Icon from './Icon';

// The padding compensates for the border's width, so the content does not move between states.
function getBorderClassName({ isInvalid, isFocused }) {
  if (isInvalid) return 'border-2 border-error p-0';
  if (isFocused) return 'border-2 border-link p-0';
  return 'border border-input-border p-px';
}

/** The bordered box, with its leading `icon`, around a text input or a picker's value. */
export default function InputFrame({ icon, isInvalid = false, isFocused = false, children }) {
  return (
    <View
      className={`min-h-control flex-row items-center rounded-control bg-surface ${getBorderClassName({ isInvalid, isFocused })}`}
    >
      {icon && (
        <View className="-mr-1 pl-3">
          <Icon name={icon} color="tertiary" />
        </View>
      )}
      {children}
    </View>
  );
}
