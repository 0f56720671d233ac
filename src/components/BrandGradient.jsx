import { LinearGradient } from 'expo-linear-gradient';

import { useThemeColors } from '../styles/theme';

export default function BrandGradient(viewProps) {
  const colors = useThemeColors();

  return <LinearGradient colors={[colors['brand-start'], colors['brand-end']]} {...viewProps} />;
}
