import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';

export default function EmptyGallery({ topOffset }) {
  const { t } = useTranslation();

  return (
    <View
      className="items-center gap-1 border-b border-border bg-muted py-6"
      style={{ marginTop: topOffset }}
    >
      <Icon name="camera-outline" size={28} color="tertiary" />
      <Text variant="detail" color="secondary">
        {t('properties.detail.noPhotos')}
      </Text>
    </View>
  );
}
