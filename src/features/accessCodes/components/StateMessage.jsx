import { View } from 'react-native';

import LiveRegion from '../../../components/LiveRegion';
import StateIcon from '../../../components/StateIcon';
import Text from '../../../components/Text';
import { useIsShort } from '../../../hooks/useIsShort';

/** Says why the card holds no code. `children` are the next steps. */
export default function StateMessage({ icon, tone, title, message, children }) {
  const isShort = useIsShort();

  return (
    <View className={isShort ? 'gap-4' : 'gap-6 pt-4'}>
      <LiveRegion announcement={title} className="items-center gap-2">
        <StateIcon icon={icon} tone={tone} />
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
