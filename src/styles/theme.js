import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

/** The fill class and the text color token of pills, icon tiles, avatars and notices. */
export const TONES = {
  neutral: { fillClassName: 'bg-muted', color: 'secondary' },
  success: { fillClassName: 'bg-success-fill', color: 'success' },
  warning: { fillClassName: 'bg-warning-fill', color: 'warning' },
  info: { fillClassName: 'bg-info-fill', color: 'info' },
  highlight: { fillClassName: 'bg-highlight-fill', color: 'highlight' },
  danger: { fillClassName: 'bg-danger-fill', color: 'danger' },
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.18)' },
};

/** Returns the color tokens of the system's color scheme, for props that take a raw color. */
export function useThemeColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
