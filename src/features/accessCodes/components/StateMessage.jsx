import { View } from 'react-native';

import Icon from '../../../components/Icon';
import LiveRegion from '../../../components/LiveRegion';
import Text from '../../../components/Text';
import { TONES } from '../../../styles/theme';
import { useIsShort } from '../hooks/useIsShort';

/** Says why the card holds no code. `children` are the next steps. */
export default function StateMessage({ icon, tone, title, message, children }) {
  const isShort = useIsShort();
  const { fillClassName, color } = TONES[tone];

  return (
    <View className={isShort ? 'gap-4' : 'gap-6 pt-4'}>
      <LiveRegion announcement={title} className="items-center gap-2">
        <View
          className={`items-center justify-center rounded-full ${fillClassName} ${isShort ? 'h-14 w-14' : 'mb-2 h-24 w-24'}`}
        >
          <Icon name={icon} size={isShort ? 28 : 44} color={color} />
        </View>
        <Text
          role="heading"
          aria-level={2}
          variant={isShort ? 'heading' : 'title'}
          className="text-center"
        >
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </LiveRegion>
      <View className="gap-3">{children}</View>
    </View>
  );
}
