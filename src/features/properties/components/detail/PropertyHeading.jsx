import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { copyAddress } from '../../copyAddress';
import StatePill from '../StatePill';

export default function PropertyHeading({ property, state }) {
  const { t } = useTranslation();

  return (
    <View>
      <View className="mb-1.5 flex-row items-center justify-between gap-3">
        <Text variant="label" color="secondary" className="shrink">
          {`${property.district}, ${property.city}`}
        </Text>
        <StatePill state={state} />
      </View>
      <Text role="heading" variant="title">
        {property.title}
      </Text>
      <Pressable
        role="button"
        aria-label={t('properties.detail.copyAddress', { address: property.addressLine })}
        onPress={() => copyAddress(property)}
        className="-my-2 min-h-target max-w-full flex-row items-center gap-2 self-start py-2.5 active:opacity-60"
      >
        <Text color="secondary" className="shrink">
          {property.addressLine}
        </Text>
        <Icon name="content-copy" size={16} color="link" />
      </Pressable>
    </View>
  );
}
