import { useMutation } from '@tanstack/react-query';

import { createAccount } from '../../../services/authService';
import { startSession } from '../../../stores/sessionStore';

export function useCreateAccount() {
  return useMutation({ mutationFn: createAccount, onSuccess: startSession });
}
