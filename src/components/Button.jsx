import { ActivityIndicator, Pressable } from 'react-native';

import { useThemeColors } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  destructive: { className: 'bg-destructive', color: 'on-primary' },
  text: { className: '', color: 'link' },
  destructiveText: { className: '', color: 'error' },
  onBrandText: { className: '', color: 'on-primary' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  className = '',
  ...pressableProps
}) {
  const colors = useThemeColors();
  const { className: variantClassName, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`min-h-control flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text variant="control" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
