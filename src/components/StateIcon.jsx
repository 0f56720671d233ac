import { View } from 'react-native';

import { useIsShort } from '../hooks/useIsShort';
import { TONES } from '../styles/theme';
import Icon from './Icon';

/** The large tinted circle above the title of an empty or error state. */
export default function StateIcon({ icon, tone }) {
  const isShort = useIsShort();
  const { fillClassName, color } = TONES[tone];

  return (
    <View
      className={`items-center justify-center rounded-full ${fillClassName} ${isShort ? 'h-14 w-14' : 'mb-2 h-24 w-24'}`}
    >
      <Icon name={icon} size={isShort ? 28 : 44} color={color} />
    </View>
  );
}
