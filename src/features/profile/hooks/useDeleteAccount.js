import { useMutation } from '@tanstack/react-query';

import { deleteAccount } from '../../../services/privacyService';
import { endSession, useSessionStore } from '../../../stores/sessionStore';
import { eraseWrites } from '../../visits/queue/queueStore';

export function useDeleteAccount() {
  const accountId = useSessionStore((state) => state.accountId);

  return useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await endSession('account_deleted');
      // A 401 on a concurrent request can end the session first, and that keeps the queue.
      await eraseWrites(accountId);
    },
  });
}
