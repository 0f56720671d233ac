import { View } from 'react-native';

import { TONES } from '../styles/theme';
import { getInitials } from '../utils/text';
import Icon from './Icon';
import Text from './Text';

const BRAND_TONE = { fillClassName: 'bg-on-primary-secondary', color: 'brand-end' };

const SIZES = {
  small: { className: 'h-9 w-9', variant: 'label' },
  medium: { className: 'h-12 w-12', variant: 'control' },
  large: { className: 'h-[60px] w-[60px]', variant: 'title' },
};

/** The initials of `name`, or a person icon when there is no name. */
export default function Avatar({ name, size = 'medium', tone }) {
  const { fillClassName, color } = TONES[tone] ?? BRAND_TONE;
  const { className, variant } = SIZES[size];

  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${className} ${fillClassName}`}
    >
      {name ? (
        <Text variant={variant} color={color} allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="account" size={24} color={color} />
      )}
    </View>
  );
}
