import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { getErrorMessage } from '../../../utils/errorMessage';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';
import { useRequestPasswordReset } from '../hooks/usePasswordReset';

export default function ResendCodeButton({ email, onSent }) {
  const { t } = useTranslation();
  const requestMutation = useRequestPasswordReset();

  function handleSuccess() {
    showSuccessToast(t('auth.resetPassword.resent'), t('auth.resetPassword.resentMessage'));
    onSent();
  }

  function handleError(error) {
    showErrorToast(t('auth.resetPassword.resendFailed'), getErrorMessage(error));
  }

  return (
    <Button
      label={t('auth.resetPassword.resend')}
      variant="text"
      className="-mx-4 -my-3 self-start"
      isBusy={requestMutation.isPending}
      onPress={() =>
        requestMutation.mutate({ email }, { onSuccess: handleSuccess, onError: handleError })
      }
    />
  );
}
