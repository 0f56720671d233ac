import { Pressable } from 'react-native';

import Icon from './Icon';
import Text from './Text';

export default function Chip({
  label,
  isSelected = false,
  isCompact = false,
  trailingIcon,
  className = '',
  ...pressableProps
}) {
  const color = isSelected ? 'on-primary' : 'foreground';
  const stateClassName = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';

  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-target min-w-target flex-row items-center justify-center gap-1 rounded-full border active:opacity-70 ${isCompact ? 'px-2' : 'px-3.5'} ${stateClassName} ${className}`}
      {...pressableProps}
    >
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}
