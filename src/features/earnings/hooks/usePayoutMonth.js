import { useQuery } from '@tanstack/react-query';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchPayoutMonth } from '../../../services/payoutService';

/** Queries `{ lines, totals }`. The query is disabled while `period` is undefined. */
export function usePayoutMonth(period) {
  return useQuery({
    queryKey: partnerKeys.payoutMonth(period),
    queryFn: () => fetchPayoutMonth(period),
    enabled: period !== undefined,
    meta: { persist: true },
  });
}
