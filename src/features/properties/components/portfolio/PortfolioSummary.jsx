import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LinkButton from '../../../../components/LinkButton';
import Text from '../../../../components/Text';
import { useAssignmentQuota } from '../../../assignments/hooks/useAssignmentQuota';
import { usePortfolioCount } from '../../hooks/usePortfolio';

/** The result count, beside Clear when `onClearFilters` is set and otherwise beside the quota. */
export default function PortfolioSummary({ city, filters, onClearFilters }) {
  const { t } = useTranslation();
  const { data: count } = usePortfolioCount(filters);
  const quota = useAssignmentQuota();
  const countKey = `properties.portfolio.${onClearFilters ? 'matchCount' : 'availableCount'}`;

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-3">
      <Text variant="strong" aria-live="polite" className="shrink">
        {count === undefined
          ? t('properties.portfolio.availableIn', { city })
          : t(countKey, { count, city })}
      </Text>
      {onClearFilters && (
        <LinkButton label={t('properties.filters.clearAll')} onPress={onClearFilters} />
      )}
      {!onClearFilters && quota && (
        <Text variant="caption" color="secondary">
          {t('properties.portfolio.quota', quota)}
        </Text>
      )}
    </View>
  );
}
