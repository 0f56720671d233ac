import { useTranslation } from 'react-i18next';

import BackButton from '../../../components/BackButton';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScreenFooter from '../../../components/ScreenFooter';
import PropertyMap from '../components/map/PropertyMap';
import PropertyPlaceholder from '../components/PropertyPlaceholder';
import PropertySummary from '../components/PropertySummary';
import { copyAddress } from '../copyAddress';
import { useProperty } from '../hooks/useProperty';

export default function PropertyMapScreen({ route }) {
  const { t } = useTranslation();
  const propertyQuery = useProperty(route.params.propertyId);
  const property = propertyQuery.data;

  if (!property) return <PropertyPlaceholder propertyQuery={propertyQuery} />;

  return (
    <Screen title={t('properties.map.title')} leading={<BackButton isClose />}>
      <PropertyMap property={property} />
      <ScreenFooter>
        <PropertySummary
          property={property}
          subtitle={`${property.district}, ${property.city}`}
          trailing={
            <IconButton
              icon="content-copy"
              label={t('properties.detail.copyAddress', { address: property.addressLine })}
              variant="outlined"
              onPress={() => copyAddress(property)}
            />
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
