import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { copyAddress } from '../../copyAddress';
import StatePill from '../StatePill';

export default function PropertyHeading({ property, state }) {
  const { t } = useTranslation();
  const address = `${property.addressLine}, ${property.district}`;

  return (
    <View className="-mb-2">
      <Text role="heading" variant="title">
        {property.title}
      </Text>
      <View className="-mt-1 flex-row items-center justify-between gap-3">
        <Pressable
          role="button"
          aria-label={t('properties.detail.copyAddress', { address })}
          onPress={() => copyAddress(property)}
          className="min-h-target shrink flex-row items-center gap-2 py-2 active:opacity-60"
        >
          <Text variant="detail" color="secondary" className="shrink">
            {address}
          </Text>
          <Icon name="content-copy" size={16} color="link" />
        </Pressable>
        <StatePill state={state} />
      </View>
    </View>
  );
}
