import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';

import { accountKeys } from '../../../config/queryKeys';
import { fetchSessions, revokeSession } from '../../../services/authService';

function sortSessions(sessions) {
  return orderBy(sessions, ['isCurrent', 'lastUsedAt'], ['desc', 'desc']);
}

/** Queries the account's sessions: this phone's first, then the most recently used. */
export function useSessions() {
  return useQuery({
    queryKey: accountKeys.sessions(),
    queryFn: fetchSessions,
    select: sortSessions,
    staleTime: 0,
  });
}

export function useRevokeSession() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: revokeSession,
    onSuccess(response, sessionId) {
      queryClient.setQueryData(accountKeys.sessions(), (sessions) =>
        sessions.filter(({ id }) => id !== sessionId),
      );
    },
  });
}
