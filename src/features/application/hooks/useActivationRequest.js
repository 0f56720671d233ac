import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { accountKeys } from '../../../config/queryKeys';
import { useCacheAgent } from '../../../hooks/useAgent';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { requestActivation } from '../../../services/trainingService';
import { showSuccessToast } from '../../../utils/toast';

/** Sends the idempotent request on mount, when the screen regains focus, and on reconnect. */
export function useActivationRequest() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const cacheAgent = useCacheAgent();
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();

  const activationMutation = useMutation({
    mutationFn: requestActivation,
    async onSuccess(agent) {
      await cacheAgent(agent);
      showSuccessToast(t('application.activation.sent'));
    },
    onError(error) {
      if (error.isTransient) return;
      // A refusal means that operations added a module or changed the agent's status.
      queryClient.invalidateQueries({ queryKey: accountKeys.trainingModules() });
      queryClient.invalidateQueries({ queryKey: accountKeys.agent() });
    },
  });
  const { mutate: sendRequest } = activationMutation;

  useEffect(() => {
    if (isScreenFocused && isOnline) sendRequest();
  }, [isOnline, isScreenFocused, sendRequest]);

  return activationMutation;
}
