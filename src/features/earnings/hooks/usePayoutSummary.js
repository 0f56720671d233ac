import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { partnerKeys } from '../../../config/queryKeys';
import { useNow } from '../../../hooks/useNow';
import { fetchPayoutSummary } from '../../../services/payoutService';
import { isSummaryOutdated } from '../periodRules';

/** Queries the last 12 months, the year to date and the projection of each currency. */
export function usePayoutSummary() {
  const now = useNow();
  const query = useQuery({
    queryKey: partnerKeys.payoutSummary(),
    queryFn: fetchPayoutSummary,
    meta: { persist: true },
  });
  const { data: summary, refetch } = query;
  const isOutdated = summary !== undefined && isSummaryOutdated(summary, now);

  // `now` repeats the request each minute, since the month can end later in the server's time zone.
  useEffect(() => {
    if (isOutdated) refetch({ cancelRefetch: false });
  }, [isOutdated, now, refetch]);

  return query;
}
