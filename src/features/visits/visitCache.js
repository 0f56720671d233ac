import sortBy from 'lodash/sortBy';

import { partnerKeys } from '../../config/queryKeys';
import { fetchVisit } from '../../services/visitService';

export function getCachedVisit(queryClient, visitId) {
  return queryClient.getQueryData(partnerKeys.recentVisits())?.find(({ id }) => id === visitId);
}

/** Puts the server's `visit` in the cached list, or removes `visitId` when there is no `visit`. */
export async function setCachedVisit(queryClient, visitId, visit) {
  const queryKey = partnerKeys.recentVisits();

  // A list response that is in flight may predate this change, so that request starts again.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  if (wasFetching) await queryClient.cancelQueries({ queryKey });

  const isOutdated = visit && getCachedVisit(queryClient, visitId)?.version > visit.version;
  if (!isOutdated) {
    queryClient.setQueryData(queryKey, (visits) => {
      const otherVisits = visits?.filter(({ id }) => id !== visitId);
      return otherVisits && visit ? sortBy([...otherVisits, visit], 'start') : otherVisits;
    });
  }

  if (wasFetching) queryClient.invalidateQueries({ queryKey });
}

/** Refreshes one visit of the cached list, without fetching the whole list. */
export async function refetchVisit(queryClient, visitId) {
  await setCachedVisit(queryClient, visitId, await fetchVisit(visitId));
}
