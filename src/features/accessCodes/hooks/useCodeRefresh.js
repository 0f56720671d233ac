import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../../utils/toast';
import { refreshAccessCode } from '../accessCodeRequests';

export function useCodeRefresh({ accessCode, refreshId }) {
  const { t } = useTranslation();
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (id) => refreshAccessCode(accessCode.visitId, id),
  });

  function showRefreshedToast() {
    showSuccessToast(t('accessCodes.refreshedTitle'), t('accessCodes.refreshedMessage'));
  }

  return {
    refreshCode: () => mutate(refreshId, { onSuccess: showRefreshedToast }),
    isRefreshing: isPending,
    // After a lost response the new code can arrive by another read, which makes the error obsolete.
    error: variables === refreshId ? error : null,
  };
}
