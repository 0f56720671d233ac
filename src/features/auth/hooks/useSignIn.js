import { useMutation } from '@tanstack/react-query';

import { createSession } from '../../../services/authService';
import { startSession } from '../../../stores/sessionStore';

export function useSignIn() {
  return useMutation({ mutationFn: createSession, onSuccess: startSession });
}
