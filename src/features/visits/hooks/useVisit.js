import { useQuery } from '@tanstack/react-query';
import compact from 'lodash/compact';
import { useCallback, useMemo } from 'react';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchVisit } from '../../../services/visitService';
import { applyWrites } from '../queue/applyWrites';
import { recentVisitsOptions } from './useVisits';
import { useVisitWrites } from './useVisitWrites';

/**
 * Queries one visit with the queue applied. It is fetched only when the cached list lacks it.
 * `data` is null when the visit is deleted or `visitId` is undefined.
 */
export function useVisit(visitId) {
  const allWrites = useVisitWrites();
  const writes = useMemo(
    () => allWrites.filter((write) => write.visit.id === visitId),
    [allWrites, visitId],
  );
  const selectVisit = useCallback(
    (serverVisits) => {
      const matchingVisits = serverVisits.filter((visit) => visit.id === visitId);
      return applyWrites(matchingVisits, writes)[0] ?? null;
    },
    [visitId, writes],
  );

  const recentQuery = useQuery({ ...recentVisitsOptions, select: selectVisit });
  const isUncached = Boolean(visitId) && recentQuery.data === null && writes.length === 0;
  const olderQuery = useQuery({
    queryKey: partnerKeys.olderVisit(visitId),
    // A list like every other visit query, so setCachedVisit updates them all in one way.
    queryFn: async () => compact([await fetchVisit(visitId)]),
    select: selectVisit,
    enabled: isUncached,
  });

  return isUncached ? olderQuery : recentQuery;
}
