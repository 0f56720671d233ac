import { useAssignments } from '../../assignments/hooks/useAssignments';
import { getCachedRangeStart, useVisits } from '../../visits/hooks/useVisits';
import { isNewPartner } from '../homeRules';

/** Returns 'dashboard', 'firstSteps', or 'loading' while the data so far fits both. */
export function useHomeLayout(now) {
  const queries = [useAssignments(), useVisits()];
  const [assignments, visits] = queries.map((query) => query.data ?? []);
  if (!isNewPartner({ assignments, visits, visitRangeStart: getCachedRangeStart(now) })) {
    return 'dashboard';
  }

  const emptyQueries = queries.filter((query) => query.data === undefined);
  if (emptyQueries.length === 0) return 'firstSteps';

  // Unlike isError, errorUpdateCount survives the refetch that mounting the dashboard starts.
  const hasFailure = emptyQueries.some((query) => query.isPaused || query.errorUpdateCount > 0);
  return hasFailure ? 'dashboard' : 'loading';
}
