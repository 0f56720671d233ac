import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ProfileButton from '../../../components/ProfileButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import FilterBar from '../components/portfolio/FilterBar';
import PortfolioList from '../components/portfolio/PortfolioList';
import PortfolioSkeleton from '../components/portfolio/PortfolioSkeleton';
import SortButton, { DEFAULT_SORT_ORDER } from '../components/portfolio/SortButton';
import { usePortfolio } from '../hooks/usePortfolio';

export default function PortfolioScreen() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({});
  const [sortBy, setSortBy] = useState(DEFAULT_SORT_ORDER);
  const portfolioQuery = usePortfolio(filters, sortBy);
  const hasFilters = Object.values(filters).some((value) => value !== undefined);
  const isCityEmpty = !hasFilters && portfolioQuery.data?.length === 0;

  return (
    <Screen
      title={t('properties.title')}
      leading={<ProfileButton />}
      trailing={!isCityEmpty && <SortButton sortBy={sortBy} onChange={setSortBy} />}
      updatedAt={portfolioQuery.dataUpdatedAt}
    >
      {!isCityEmpty && <FilterBar filters={filters} onChange={setFilters} />}
      <QueryState
        query={portfolioQuery}
        errorTitle={t('properties.portfolio.loadFailed')}
        skeleton={<PortfolioSkeleton />}
      >
        {() => (
          <PortfolioList
            // Each search starts at the top of its own list.
            key={JSON.stringify([filters, sortBy])}
            query={portfolioQuery}
            filters={filters}
            onClearFilters={hasFilters ? () => setFilters({}) : undefined}
          />
        )}
      </QueryState>
    </Screen>
  );
}
