import { View } from 'react-native';

import { TONES } from '../styles/theme';
import Icon from './Icon';
import LinkButton from './LinkButton';
import LiveRegion from './LiveRegion';
import Text from './Text';

const TONE_ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message inside the content, with an optional `action` of `{ label, onPress }`. */
export default function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, message, action }) {
  const { fillClassName, color } = TONES[tone];
  const isError = tone === 'danger';

  return (
    <LiveRegion
      role={isError ? 'alert' : undefined}
      announcement={isError ? [title, message].filter(Boolean).join('. ') : undefined}
      className={`flex-row gap-2.5 rounded-control p-3 ${fillClassName}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 items-start gap-2">
        <View className="self-stretch">
          {Boolean(title) && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          <Text variant="detail" color={color}>
            {message}
          </Text>
        </View>
        {action && <LinkButton label={action.label} color={color} onPress={action.onPress} />}
      </View>
    </LiveRegion>
  );
}
