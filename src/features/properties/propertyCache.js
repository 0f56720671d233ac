import { partnerKeys } from '../../config/queryKeys';
import { findLatestAssignment } from '../assignments/assignmentRules';

/** Returns the copy of a property that the visible Portfolio or an assignment holds, if any. */
export function findCachedProperty(queryClient, propertyId) {
  const listedProperty = queryClient
    .getQueriesData({ queryKey: partnerKeys.portfolios(), type: 'active' })
    .flatMap(([, portfolio]) => portfolio?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === propertyId);
  const assignments = queryClient.getQueryData(partnerKeys.assignments()) ?? [];

  return listedProperty ?? findLatestAssignment(assignments, propertyId)?.property;
}

function removeFromPortfolios(queryClient, propertyId) {
  const removeFromPage = (page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== propertyId),
  });
  queryClient.setQueriesData(
    { queryKey: partnerKeys.portfolios() },
    (portfolio) => portfolio && { ...portfolio, pages: portfolio.pages.map(removeFromPage) },
  );
}

/** Moves the property of the agent's new `assignment` from the Portfolio to My Properties. */
export function cacheReservation(queryClient, assignment) {
  removeFromPortfolios(queryClient, assignment.propertyId);
  queryClient.setQueryData(partnerKeys.property(assignment.propertyId), assignment.property);
  queryClient.setQueryData(
    partnerKeys.assignments(),
    (assignments) =>
      assignments && [assignment, ...assignments.filter(({ id }) => id !== assignment.id)],
  );
}

export function cacheTakenProperty(queryClient, property) {
  removeFromPortfolios(queryClient, property.id);
  queryClient.setQueryData(partnerKeys.property(property.id), { ...property, isTaken: true });
}
