import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import Photo from '../../../../components/Photo';
import Text from '../../../../components/Text';
import { formatPrice } from '../../../../utils/numberFormat';
import { formatRoomsAndArea } from '../../propertyFormat';

export default function PropertyCard({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, district } = property;
  const rent = formatPrice(property.rent, property.currency);
  const roomsAndArea = formatRoomsAndArea(property);

  return (
    <Card
      onPress={() => navigation.navigate('PropertyDetail', { propertyId: property.id })}
      className="mb-3"
    >
      <Photo path={property.images[0]?.cardUrl} className="aspect-[15/8] w-full" />
      <View className="absolute left-3 right-3 top-3 flex-row">
        <View className="shrink flex-row items-center gap-1 rounded-full bg-surface py-1 pl-2 pr-2.5">
          <Icon name="map-marker" size={14} />
          <Text variant="pill" numberOfLines={1} className="shrink">
            {district}
          </Text>
        </View>
      </View>
      <View className="gap-0.5 px-4 py-3">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading">
            {rent}
            <Text variant="caption" color="secondary">
              {` ${t('properties.perMonthSuffix')}`}
            </Text>
          </Text>
          <Text variant="detail" color="secondary">
            {roomsAndArea}
          </Text>
        </View>
        <Text color="secondary" numberOfLines={1}>
          {title}
        </Text>
      </View>
    </Card>
  );
}
