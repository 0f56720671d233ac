import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import { partnerKeys } from '../../../config/queryKeys';
import {
  fetchFilterOptions,
  fetchPortfolioCount,
  fetchPortfolioPage,
} from '../../../services/propertyService';

// Each combination of filters is a query of its own, so the unused ones are released.
const GC_TIME_MS = 5 * 60_000;

// A property whose rent changes between two page requests can be on both pages.
function selectProperties({ pages }) {
  return uniqBy(
    pages.flatMap((page) => page.items),
    'id',
  );
}

export function usePortfolio(filters, sortBy) {
  return useInfiniteQuery({
    queryKey: partnerKeys.portfolio(filters, sortBy),
    queryFn: ({ pageParam }) => fetchPortfolioPage({ filters, sortBy, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectProperties,
    gcTime: GC_TIME_MS,
  });
}

export function usePortfolioCount(filters) {
  return useQuery({
    queryKey: partnerKeys.portfolioCount(filters),
    queryFn: () => fetchPortfolioCount(filters),
    enabled: filters !== null,
    gcTime: GC_TIME_MS,
  });
}

export function useFilterOptions() {
  return useQuery({ queryKey: partnerKeys.portfolioFilterOptions(), queryFn: fetchFilterOptions });
}

/** Returns a function that refetches the list together with its count and filter options. */
export function usePortfolioRefresh() {
  const queryClient = useQueryClient();

  return () => queryClient.invalidateQueries({ queryKey: partnerKeys.properties() });
}
