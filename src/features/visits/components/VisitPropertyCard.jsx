import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import Photo from '../../../components/Photo';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { formatPrice } from '../../../utils/numberFormat';
import { useAssignedProperty } from '../hooks/useAssignedProperty';

export default function VisitPropertyCard({ propertyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useAssignedProperty(propertyId);

  if (!property) return null;

  return (
    <RowGroup>
      <Row
        leading={
          <Photo path={property.images[0]?.thumbnailUrl} className="h-14 w-14 rounded-control" />
        }
        title={property.addressLine}
        subtitle={t('visits.detail.propertySummary', {
          district: property.district,
          count: property.rooms,
          rent: formatPrice(property.rent, property.currency),
        })}
        onPress={() => navigation.navigate('PropertyDetail', { propertyId })}
      />
      {Boolean(property.availabilityNotes) && (
        <View className="flex-row gap-3 px-4 py-3">
          <Icon name="information-outline" color="tertiary" />
          <Text variant="detail" color="secondary" className="flex-1">
            {property.availabilityNotes}
          </Text>
        </View>
      )}
    </RowGroup>
  );
}
