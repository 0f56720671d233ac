import { useQueryClient } from '@tanstack/react-query';

import { useSessionStore } from '../../../stores/sessionStore';
import { createVisitActions } from '../queue/visitActions';

export function useVisitActions() {
  const accountId = useSessionStore((state) => state.accountId);
  return createVisitActions(accountId, useQueryClient());
}
