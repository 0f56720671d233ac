import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconTile from '../../../../components/IconTile';
import LinkButton from '../../../../components/LinkButton';
import Text from '../../../../components/Text';

export default function MapFallback({ property, reason, onRetry }) {
  const { t } = useTranslation();

  return (
    <View className="grow items-center justify-center gap-2 bg-surface p-4">
      <IconTile icon="map-marker-outline" tone="success" />
      <View>
        <Text variant="strong" className="text-center">
          {`${property.addressLine}, ${property.city}`}
        </Text>
        <Text variant="caption" color="secondary" className="text-center">
          {reason}
        </Text>
      </View>
      {onRetry && <LinkButton label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}
