import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import IconTile from '../../../../components/IconTile';
import SectionHeader from '../../../../components/SectionHeader';
import Text from '../../../../components/Text';
import { getAmenityIcon } from '../../amenityIcons';

export default function PropertyDescription({ property }) {
  const { t } = useTranslation();
  const { description, amenities, availabilityNotes } = property;

  return (
    <>
      {Boolean(description) && (
        <>
          <SectionHeader title={t('properties.detail.about')} />
          <Text color="secondary" selectable>
            {description}
          </Text>
        </>
      )}
      {amenities.length > 0 && (
        <>
          <SectionHeader title={t('properties.detail.amenities')} />
          <Card className="flex-row flex-wrap p-2">
            {amenities.map((amenity) => (
              <View key={amenity} className="w-1/2 flex-row items-center gap-2.5 p-2">
                <Icon name={getAmenityIcon(amenity)} color="link" />
                <Text variant="detail" className="flex-1">
                  {amenity}
                </Text>
              </View>
            ))}
          </Card>
        </>
      )}
      {Boolean(availabilityNotes) && (
        <>
          <SectionHeader title={t('properties.detail.availability')} />
          <Card className="flex-row gap-3 p-4">
            <IconTile icon="calendar-clock-outline" tone="info" />
            <View className="flex-1">
              <Text variant="strong">{t('properties.detail.landlordNote')}</Text>
              <Text variant="detail" color="secondary" selectable>
                {availabilityNotes}
              </Text>
            </View>
          </Card>
        </>
      )}
    </>
  );
}
