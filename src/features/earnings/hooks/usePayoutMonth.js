import { useQuery } from '@tanstack/react-query';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchPayoutMonth } from '../../../services/payoutService';

/** Queries `{ lines, totals }`. It has no placeholder data, which would be another month's. */
export function usePayoutMonth(period) {
  return useQuery({
    queryKey: partnerKeys.payoutMonth(period),
    queryFn: () => fetchPayoutMonth(period),
  });
}
