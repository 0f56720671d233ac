import { useQuery, useQueryClient } from '@tanstack/react-query';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchProperty } from '../../../services/propertyService';
import { findCachedProperty } from '../propertyCache';

// The server answers 404, except to a former agent, who gets no `assignedAgentId` but their own.
function isUnavailableToAgent(property) {
  return property === null || (property.status !== 'available' && !property.assignedAgentId);
}

/**
 * Queries one property, starting from the cached copy in a list. If it leaves the Portfolio
 * meanwhile, `data` keeps that copy and gains `isTaken`. `data` is null for an unknown property.
 */
export function useProperty(propertyId) {
  const queryClient = useQueryClient();
  const queryKey = partnerKeys.property(propertyId);

  async function fetchOrMarkTaken() {
    const property = await fetchProperty(propertyId);
    const previousProperty = queryClient.getQueryData(queryKey);
    const isTaken = previousProperty?.status === 'available' && isUnavailableToAgent(property);
    return isTaken ? { ...previousProperty, isTaken } : property;
  }

  return useQuery({
    queryKey,
    queryFn: fetchOrMarkTaken,
    initialData: () => findCachedProperty(queryClient, propertyId),
    initialDataUpdatedAt: 0,
    // The lists stay current, so the next opening starts from them and not from this copy.
    gcTime: 0,
  });
}
