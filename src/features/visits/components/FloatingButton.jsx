import { Pressable } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { SHADOWS } from '../../../styles/theme';

/** The primary action over a list. On a narrow screen it shows only its icon. */
export default function FloatingButton({ label, icon, onPress }) {
  const isNarrow = useIsNarrow();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={SHADOWS.floating}
      className="absolute bottom-4 right-4 min-h-[52px] flex-row items-center gap-1.5 rounded-card bg-primary px-3.5 active:opacity-70"
    >
      <Icon name={icon} size={24} color="on-primary" />
      {!isNarrow && (
        <Text variant="control" color="on-primary" className="pr-1">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
