import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../../components/ConfirmSheet';
import { usePlatformSettings } from '../../../../hooks/usePlatformSettings';
import { formatDate, formatTime } from '../../../../utils/dateFormat';
import { callPhone } from '../../../../utils/externalApps';
import { getAccessWindowStart } from '../../../visits/visitRules';

function formatWindowStart(visit, now) {
  const windowStart = getAccessWindowStart(visit);
  const time = formatTime(windowStart);
  return isSameDay(windowStart, now)
    ? time
    : `${time}\n${formatDate(windowStart, 'weekdayShortDate')}`;
}

/** Explains why the property has no access code now, and offers the next step. */
export default function AccessUnavailableSheet({
  isOpen,
  property,
  nextVisit,
  now,
  onCreateVisit,
  onClose,
}) {
  const { t } = useTranslation();
  const { data: settings } = usePlatformSettings();
  const sheetProps = { isOpen, onClose, cancelLabel: t('common.close') };

  if (!property.lockId) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('properties.access.noLockTitle')}
        message={t('properties.access.noLockMessage')}
        confirmLabel={t('properties.access.callOperations')}
        isConfirmDisabled={!settings}
        onConfirm={() => callPhone(settings.operationsPhone)}
      />
    );
  }

  const explanation = nextVisit
    ? {
        title: t('properties.access.availableFrom', { time: formatWindowStart(nextVisit, now) }),
        message: t('properties.access.tooEarlyMessage', { name: nextVisit.prospectName }),
      }
    : {
        title: t('properties.access.noVisitTitle'),
        message: t('properties.access.noVisitMessage'),
      };

  return (
    <ConfirmSheet
      {...sheetProps}
      {...explanation}
      confirmLabel={t('properties.visits.create')}
      onConfirm={onCreateVisit}
    />
  );
}
