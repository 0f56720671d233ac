import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import ScreenScrollView from '../../../../components/ScreenScrollView';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { usePortfolioRefresh } from '../../hooks/usePortfolio';
import NextPageStatus from './NextPageStatus';
import PortfolioEmptyState from './PortfolioEmptyState';
import PortfolioSummary from './PortfolioSummary';
import PropertyCard from './PropertyCard';

// The visible cards stay put when the list changes above them, except at the very top.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 40 };

function renderProperty({ item }) {
  return <PropertyCard property={item} />;
}

/** Renders the infinite `query`, which has data. `onClearFilters` is set while a filter is. */
export default function PortfolioList({ query, filters, onClearFilters }) {
  const { data: properties, hasNextPage, fetchNextPage, fetchStatus, isError } = query;
  const refreshPortfolio = usePortfolioRefresh();
  const refreshControl = useRefreshControl(refreshPortfolio);
  const listRef = useRef(null);
  const [reachedItemCount, setReachedItemCount] = useState(0);

  useScrollToTop(listRef);

  // A live event's refetch cancels a page request, and onEndReached does not fire a second time.
  const needsNextPage = hasNextPage && properties.length <= reachedItemCount;
  useEffect(() => {
    if (needsNextPage && fetchStatus === 'idle' && !isError) fetchNextPage();
  }, [needsNextPage, fetchStatus, isError, fetchNextPage]);

  if (properties.length === 0) {
    return (
      <ScreenScrollView onRefresh={refreshPortfolio}>
        <PortfolioEmptyState
          onClearFilters={onClearFilters}
          onRefresh={refreshPortfolio}
          isRefreshing={query.isFetching}
        />
      </ScreenScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={properties}
      keyExtractor={(property) => property.id}
      renderItem={renderProperty}
      ListHeaderComponent={
        <PortfolioSummary
          city={properties[0].city}
          filters={filters}
          onClearFilters={onClearFilters}
        />
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={() => setReachedItemCount(properties.length)}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
      contentContainerClassName="px-4 pb-9"
    />
  );
}
