import { Mutex } from 'async-mutex';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';

import { partnerKeys } from '../../config/queryKeys';
import { fetchVisit } from '../../services/visitService';
import { replaceVisit } from './visitList';

// Takes a visit id, which memoize uses as the cache key.
const getRefetchMutex = memoize(() => new Mutex());

/** Returns the latest version of `visitId` that the server has sent, or undefined. */
export function getCachedVisit(queryClient, visitId) {
  const copies = [partnerKeys.recentVisits(), partnerKeys.olderVisits()]
    .flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
    .flatMap(([, visits = []]) => visits.filter(({ id }) => id === visitId));
  return maxBy(copies, 'version');
}

/** Puts the server's `visit` in the cached lists, or removes `visitId` when there is no `visit`. */
export async function setCachedVisit(queryClient, visitId, visit) {
  const queryKey = partnerKeys.recentVisits();

  // A list response that is in flight may predate this change, so that request starts again.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  if (wasFetching) await queryClient.cancelQueries({ queryKey });
  // setQueryData marks the whole list as fresh, although only one visit of it is.
  const needsRefetch = wasFetching || queryClient.getQueryState(queryKey)?.isInvalidated;

  const isOutdated = visit && getCachedVisit(queryClient, visitId)?.version > visit.version;
  if (!isOutdated) {
    queryClient.setQueryData(queryKey, (visits) => visits && replaceVisit(visits, visitId, visit));
    queryClient.setQueriesData({ queryKey: partnerKeys.olderVisits() }, (visits) =>
      visits?.some(({ id }) => id === visitId) ? replaceVisit(visits, visitId, visit) : undefined,
    );
  }

  if (needsRefetch) queryClient.invalidateQueries({ queryKey });
}

/** Refreshes one visit of the cached lists, without fetching a whole list. */
export function refetchVisit(queryClient, visitId) {
  // A deleted visit has no version to compare, so its responses must apply in request order.
  return getRefetchMutex(visitId).runExclusive(async () => {
    await setCachedVisit(queryClient, visitId, await fetchVisit(visitId));
  });
}
