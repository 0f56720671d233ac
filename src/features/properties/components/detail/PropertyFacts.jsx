import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { formatNumber, formatPrice } from '../../../../utils/numberFormat';
import { formatArea, formatRooms } from '../../propertyFormat';

function Fact({ icon, value, label }) {
  return (
    <View accessible className="min-w-20 grow items-center">
      <Icon name={icon} color="link" />
      <Text variant="strong" className="mt-0.5">
        {value}
      </Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

export default function PropertyFacts({ property }) {
  const { t } = useTranslation();
  const { rooms, areaSqm, deposit, currency } = property;

  return (
    <Card className="flex-row flex-wrap gap-2 p-3">
      <Fact
        icon="floor-plan"
        value={rooms === 0 ? formatRooms(rooms) : formatNumber(rooms)}
        label={t('properties.detail.rooms')}
      />
      <Fact icon="ruler-square" value={formatArea(areaSqm)} label={t('properties.detail.area')} />
      <Fact
        icon="shield-check-outline"
        value={formatPrice(deposit, currency)}
        label={t('properties.detail.deposit')}
      />
    </Card>
  );
}
