import { Pressable } from 'react-native';

import Text from './Text';

/** A text action. Negative margins give it a 44-point target without taking layout space. */
export default function LinkButton({ label, color = 'link', className = '', ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`-mx-2 -my-3 min-h-target justify-center px-2 active:opacity-60 ${className}`}
      {...pressableProps}
    >
      <Text variant="label" color={color} className={color === 'link' ? '' : 'underline'}>
        {label}
      </Text>
    </Pressable>
  );
}
