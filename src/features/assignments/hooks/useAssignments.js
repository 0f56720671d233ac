import { useQuery } from '@tanstack/react-query';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchAssignments } from '../../../services/assignmentService';

/** Queries all of the agent's assignments, each with its whole property. */
export function useAssignments() {
  return useQuery({
    queryKey: partnerKeys.assignments(),
    queryFn: fetchAssignments,
    meta: { persist: true },
  });
}
