import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../../components/Button';
import { usePortfolioCount } from '../../hooks/usePortfolio';

/** The footer of a filter sheet. `draftFilters` is null while the input is invalid. */
export default function FilterActions({ draftFilters, onApply, onClear }) {
  const { t } = useTranslation();
  const { data: count } = usePortfolioCount(draftFilters);
  const applyLabel =
    count === undefined
      ? t('properties.filters.show')
      : t('properties.filters.showCount', { count });

  return (
    <View className="flex-row gap-3">
      <Button label={t('properties.filters.clear')} variant="secondary" onPress={onClear} />
      <Button label={applyLabel} onPress={onApply} className="flex-1" />
    </View>
  );
}
