import { useTranslation } from 'react-i18next';

import EmptyState from '../../../../components/EmptyState';
import { useAgent } from '../../../../hooks/useAgent';

export default function PortfolioEmptyState({ onClearFilters, onRefresh, isRefreshing }) {
  const { t } = useTranslation();
  const { data: agent } = useAgent();

  if (onClearFilters) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title={t('properties.portfolio.noMatchesTitle')}
        message={t('properties.portfolio.noMatchesMessage')}
        action={{ label: t('properties.filters.clearAll'), onPress: onClearFilters }}
      />
    );
  }

  return (
    <EmptyState
      icon="home-search-outline"
      title={t('properties.portfolio.emptyTitle')}
      message={t('properties.portfolio.emptyMessage', { city: agent.city })}
      action={{
        label: t('properties.portfolio.checkAgain'),
        icon: 'refresh',
        isBusy: isRefreshing,
        onPress: onRefresh,
      }}
    />
  );
}
