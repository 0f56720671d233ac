import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../utils/errorMessage';
import { useActivationRequest } from '../hooks/useActivationRequest';

/** Sends the activation request while it is mounted, and shows the request's state. */
export default function ActivationRequest() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const activationMutation = useActivationRequest();

  if (!isOnline) return <Notice message={t('application.activation.offline')} />;

  if (activationMutation.isError) {
    return (
      <Notice
        tone="danger"
        title={t('application.activation.failed')}
        message={getErrorMessage(activationMutation.error)}
        action={{
          label: t('application.activation.resend'),
          onPress: () => activationMutation.mutate(),
        }}
      />
    );
  }

  return <Notice message={t('application.activation.sending')} />;
}
