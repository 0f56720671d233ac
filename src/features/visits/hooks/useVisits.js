import { useQuery } from '@tanstack/react-query';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subDays } from 'date-fns/subDays';
import { useCallback } from 'react';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchVisits } from '../../../services/visitService';
import { getNow } from '../../../stores/clockStore';
import { applyWrites } from '../queue/applyWrites';
import { useVisitWrites } from './useVisitWrites';

const CACHED_PAST_DAY_COUNT = 30;

/** The range starts on a Monday, so a week is either wholly cached or not at all. */
export function getCachedRangeStart(now) {
  return startOfISOWeek(subDays(now, CACHED_PAST_DAY_COUNT));
}

export const recentVisitsOptions = {
  queryKey: partnerKeys.recentVisits(),
  queryFn: () => fetchVisits({ startFrom: getCachedRangeStart(getNow()) }),
  // An insertion shifts every later index, so a deep comparison would copy most of the list.
  structuralSharing: false,
  meta: { persist: true },
};

/** Queries the visits from 30 days back onward, ordered by start, with the queue applied. */
export function useVisits() {
  const writes = useVisitWrites();

  return useQuery({
    ...recentVisitsOptions,
    select: useCallback((serverVisits) => applyWrites(serverVisits, writes), [writes]),
  });
}
