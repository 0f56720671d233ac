import { useMutation } from '@tanstack/react-query';

import { requestPasswordReset, resetPassword } from '../../../services/authService';
import { startSession } from '../../../stores/sessionStore';

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset });
}

export function useResetPassword(email) {
  return useMutation({
    mutationFn: ({ code, newPassword }) => resetPassword({ email, code, newPassword }),
    onSuccess: startSession,
  });
}
