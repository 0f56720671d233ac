import { useQuery } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useCallback } from 'react';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchVisits } from '../../../services/visitService';
import { getNow } from '../../../stores/clockStore';
import { applyWrites } from '../queue/applyWrites';
import { useVisitWrites } from './useVisitWrites';

const CACHED_PAST_DAY_COUNT = 30;

export function getCachedRangeStart(now) {
  return startOfDay(subDays(now, CACHED_PAST_DAY_COUNT));
}

/** Queries the visits from 30 days back onward, ordered by start, with the queue applied. */
export function useVisits() {
  const writes = useVisitWrites();

  return useQuery({
    queryKey: partnerKeys.recentVisits(),
    queryFn: () => fetchVisits({ startFrom: getCachedRangeStart(getNow()) }),
    select: useCallback((serverVisits) => applyWrites(serverVisits, writes), [writes]),
    // An insertion shifts every later index, so a deep comparison would copy most of the list.
    structuralSharing: false,
    meta: { persist: true },
  });
}
