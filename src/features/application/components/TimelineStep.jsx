import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';

const MARKERS = {
  done: { className: 'bg-primary', icon: 'check' },
  current: { className: 'border-[7px] border-accent' },
  upcoming: { className: 'border-2 border-input-border' },
  stopped: { className: 'bg-destructive', icon: 'close' },
};

export default function TimelineStep({ state, title, subtitle, isLast }) {
  const { t } = useTranslation();
  const marker = MARKERS[state];

  return (
    <View
      accessible
      role="listitem"
      aria-label={[title, t(`application.timeline.states.${state}`), subtitle].join(', ')}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View
          className={`h-[26px] w-[26px] items-center justify-center rounded-full ${marker.className}`}
        >
          {marker.icon && <Icon name={marker.icon} size={16} color="on-primary" />}
        </View>
        {!isLast && (
          <View className={`w-0.5 flex-1 ${state === 'done' ? 'bg-primary' : 'bg-border'}`} />
        )}
      </View>
      <View className={`flex-1 ${isLast ? '' : 'pb-3.5'}`}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}
