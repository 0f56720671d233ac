import { View } from 'react-native';

import { TONES } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

export default function Pill({ label, tone = 'neutral', icon, className = '' }) {
  const { color } = TONES[tone];
  // The neutral tone's fill is almost the light theme's background, on which a pill can appear.
  const fillClassName = tone === 'neutral' ? 'bg-border' : TONES[tone].fillClassName;

  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${fillClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="pill" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
