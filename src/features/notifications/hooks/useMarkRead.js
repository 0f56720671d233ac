import { useMutation, useQueryClient } from '@tanstack/react-query';

import { partnerKeys } from '../../../config/queryKeys';
import {
  markAllNotificationsRead,
  markNotificationRead,
} from '../../../services/notificationService';
import { getErrorMessage } from '../../../utils/errorMessage';
import { showErrorToast } from '../../../utils/toast';

function useNotificationMutation(options) {
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: partnerKeys.notifications() }),
  });
}

/** Offline, the request waits for the connection. */
export function useMarkRead() {
  return useNotificationMutation({ mutationFn: markNotificationRead, networkMode: 'online' });
}

export function useMarkAllRead() {
  return useNotificationMutation({
    mutationFn: markAllNotificationsRead,
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
