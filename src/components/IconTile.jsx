import { View } from 'react-native';

import { TONES } from '../styles/theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'neutral' }) {
  const { fillClassName, color } = TONES[tone];

  return (
    <View className={`h-10 w-10 items-center justify-center rounded-[10px] ${fillClassName}`}>
      <Icon name={icon} color={color} />
    </View>
  );
}
