import { isEqual } from 'date-fns/isEqual';
import { useTranslation } from 'react-i18next';

import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import { formatTime } from '../../../utils/dateFormat';
import { getCodeExpiry } from '../../visits/visitRules';

/** The most important caveat about the code on screen, if there is one. */
export default function CodeNotice({ visit, entry, refreshError, onCheckCode }) {
  const { t } = useTranslation();
  const { validTo } = entry.accessCode;

  if (entry.isUnconfirmed) {
    return (
      <Notice
        tone="warning"
        message={t('accessCodes.unconfirmed')}
        action={{ label: t('accessCodes.checkAgain'), onPress: onCheckCode }}
      />
    );
  }

  if (refreshError?.code === 'lock_service_unavailable') {
    return (
      <Notice
        tone="danger"
        title={t('accessCodes.states.lockUnavailable.title')}
        message={t('accessCodes.notReplaced')}
      />
    );
  }

  if (refreshError) return <ErrorNotice error={refreshError} />;

  if (!isEqual(validTo, getCodeExpiry(visit))) {
    return (
      <Notice
        tone="warning"
        message={t('accessCodes.windowPending', { time: formatTime(validTo) })}
      />
    );
  }

  return null;
}
