import { Pressable, View } from 'react-native';

import Icon from './Icon';

const VARIANTS = {
  plain: { className: 'h-target w-target', color: 'foreground' },
  onBrand: { className: 'h-target w-target', color: 'on-primary' },
  overlay: { className: 'h-target w-target rounded-full bg-surface', color: 'foreground' },
  outlined: {
    className: 'h-control w-control rounded-control border border-border bg-surface',
    color: 'foreground',
  },
};

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  hasBadge = false,
  isDisabled = false,
  onPress,
}) {
  const { className, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`items-center justify-center active:opacity-60 ${className} ${isDisabled ? 'opacity-30' : 'opacity-100'}`}
    >
      <Icon name={icon} size={24} color={color} />
      {hasBadge && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-header bg-on-primary" />
      )}
    </Pressable>
  );
}
