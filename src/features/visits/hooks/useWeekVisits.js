import { useQuery } from '@tanstack/react-query';
import { addWeeks } from 'date-fns/addWeeks';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchVisits } from '../../../services/visitService';
import { applyWrites } from '../queue/applyWrites';
import { sliceVisits } from '../visitList';
import { getCachedRangeStart, useVisits } from './useVisits';
import { useVisitWrites } from './useVisitWrites';

/**
 * Returns the `visits` of one week, with the queue applied, and the `query` that holds them. A week
 * before the cached range is fetched on demand.
 */
export function useWeekVisits(weekStart, now) {
  const weekEnd = addWeeks(weekStart, 1);
  const isCached = weekStart >= getCachedRangeStart(now);
  const writes = useVisitWrites();

  const recentQuery = useVisits();
  const olderQuery = useQuery({
    queryKey: partnerKeys.olderWeek(weekStart.toISOString()),
    queryFn: () => fetchVisits({ startFrom: weekStart, startBefore: weekEnd }),
    select: (serverVisits) => applyWrites(serverVisits, writes),
    enabled: !isCached,
  });

  const query = isCached ? recentQuery : olderQuery;
  return { query, visits: sliceVisits(query.data ?? [], weekStart, weekEnd) };
}
