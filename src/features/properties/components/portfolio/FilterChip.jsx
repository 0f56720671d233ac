import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Chip from '../../../../components/Chip';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';

/** Shows the filter's `name`, or its `valueLabel` and a clear button when it is set. */
export default function FilterChip({ name, valueLabel, onPress, onClear }) {
  const { t } = useTranslation();

  if (!valueLabel) return <Chip label={name} trailingIcon="chevron-down" onPress={onPress} />;

  return (
    <View className="flex-row rounded-full bg-primary">
      <Pressable
        role="button"
        aria-label={`${name}: ${valueLabel}`}
        onPress={onPress}
        className="-mr-2 min-h-target max-w-48 justify-center pl-4 active:opacity-70"
      >
        <Text variant="label" color="on-primary" numberOfLines={1}>
          {valueLabel}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('properties.filters.clearOne', { name })}
        onPress={onClear}
        className="w-target items-center justify-center active:opacity-70"
      >
        <Icon name="close" size={18} color="on-primary" />
      </Pressable>
    </View>
  );
}
