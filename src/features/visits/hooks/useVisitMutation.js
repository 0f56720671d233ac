import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';
import { useVisitActions } from './useVisitActions';

/**
 * Returns a mutation that calls `runAction(visitActions, variables)`. It shows `successTitle` once
 * the queue is stored, and an error toast if the storage write fails.
 */
export function useVisitMutation(runAction, successTitle) {
  const { t } = useTranslation();
  const visitActions = useVisitActions();
  const isOnline = useIsOnline();

  return useMutation({
    mutationFn: (variables) => runAction(visitActions, variables),
    onSuccess: () => {
      if (successTitle) showSuccessToast(successTitle, isOnline ? '' : t('visits.syncsLater'));
    },
    onError: () => showErrorToast(t('visits.storageFailedTitle'), t('visits.storageFailedMessage')),
  });
}
