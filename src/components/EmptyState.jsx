import { View } from 'react-native';

import { TONES } from '../styles/theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** An icon, the reason and a next step. `action` holds the props of its Button. */
export default function EmptyState({ icon, tone = 'success', title, message, action }) {
  const { fillClassName, color } = TONES[tone];

  return (
    <View className="grow items-center justify-center gap-2 px-6 py-6">
      <View className={`mb-2 h-24 w-24 items-center justify-center rounded-full ${fillClassName}`}>
        <Icon name={icon} size={44} color={color} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {message}
      </Text>
      {action && <Button className="mt-2 min-w-32" {...action} />}
    </View>
  );
}
