import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { partnerKeys } from '../../../config/queryKeys';
import { hasEarnings, shiftPeriod } from '../periodRules';
import { usePayoutMonth } from './usePayoutMonth';

const CACHED_MONTH_COUNT = 12;

/** Caches the current month before Earnings opens, and evicts old months to bound the storage. */
export function usePayoutMonthCache(summary) {
  const queryClient = useQueryClient();
  const currentPeriod = hasEarnings(summary) ? summary.currentPeriod : undefined;
  usePayoutMonth(currentPeriod);

  useEffect(() => {
    if (!currentPeriod) return;
    const lastEvictedPeriod = shiftPeriod(currentPeriod, -CACHED_MONTH_COUNT);
    queryClient.removeQueries({
      queryKey: partnerKeys.payoutMonths(),
      type: 'inactive',
      predicate: ({ queryKey }) => queryKey.at(-1) <= lastEvictedPeriod,
    });
  }, [currentPeriod, queryClient]);
}
