import { View } from 'react-native';

import { useIsShort } from '../hooks/useIsShort';
import Button from './Button';
import StateIcon from './StateIcon';
import Text from './Text';

/** An icon, the reason and a next step. `action` holds the props of its Button. */
export default function EmptyState({ icon, tone = 'success', title, message, action }) {
  const isShort = useIsShort();

  return (
    <View className={`grow items-center justify-center gap-2 ${isShort ? 'px-4' : 'p-6'}`}>
      <StateIcon icon={icon} tone={tone} />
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
