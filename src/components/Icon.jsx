import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useThemeColors } from '../styles/theme';

/** A decorative icon in a `color` token. The control around it carries the accessible label. */
export default function Icon({ name, size = 20, color = 'foreground' }) {
  const colors = useThemeColors();

  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
