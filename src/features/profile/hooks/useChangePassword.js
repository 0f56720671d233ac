import { useMutation, useQueryClient } from '@tanstack/react-query';

import { accountKeys } from '../../../config/queryKeys';
import { changePassword } from '../../../services/authService';

export function useChangePassword() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: changePassword,
    onSuccess() {
      // The server has ended the other sessions.
      queryClient.invalidateQueries({ queryKey: accountKeys.sessions() });
    },
  });
}
