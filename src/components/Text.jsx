import { Text as NativeText } from 'react-native';

import { useThemeColors } from '../styles/theme';

const VARIANT_CLASS_NAMES = {
  display: 'font-bold text-display tracking-tight',
  title: 'font-bold text-title',
  heading: 'font-bold text-heading',
  control: 'font-semibold text-control',
  input: 'font-regular text-control',
  strong: 'font-semibold text-body',
  body: 'font-regular text-body',
  label: 'font-semibold text-label',
  detail: 'font-regular text-label',
  caption: 'font-regular text-caption',
  pill: 'font-semibold text-pill',
  tab: 'font-semibold text-tab',
};

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };
// iOS shrinks the font but not a fixed line height, so a rounding error can reduce it to 4 points.
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

/** Text in a `variant` of the type scale and a `color` token. `className` is for layout. */
export default function Text({
  variant = 'body',
  color = 'foreground',
  isTabular = false,
  className = '',
  style,
  ...textProps
}) {
  const colors = useThemeColors();

  return (
    <NativeText
      className={`${VARIANT_CLASS_NAMES[variant]} ${className}`}
      style={[
        { color: colors[color] },
        isTabular && TABULAR_FIGURES,
        textProps.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT,
        style,
      ]}
      maxFontSizeMultiplier={2}
      {...textProps}
    />
  );
}
