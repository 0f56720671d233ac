import { useQuery } from '@tanstack/react-query';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchVisits } from '../../../services/visitService';
import { getNow } from '../../../stores/clockStore';
import { getCachedRangeStart } from '../../visits/hooks/useVisits';

/** Queries the visits of a property that start before the range of useVisits. Online only. */
export function useOlderPropertyVisits(propertyId) {
  return useQuery({
    queryKey: partnerKeys.olderPropertyVisits(propertyId),
    queryFn: () => fetchVisits({ propertyId, startBefore: getCachedRangeStart(getNow()) }),
  });
}
