import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { formatDate, formatTime } from '../../../utils/dateFormat';
import { findNextFreeStart } from '../scheduleRules';
import { getOverlapMessage } from '../visitText';

/** Names the visit that overlaps `slot`, and offers the next free start. */
export default function OverlapNotice({ slot, overlappingVisit, visits, onStartChange }) {
  const { t } = useTranslation();

  const freeStart = findNextFreeStart(visits, slot);
  const labelKey = isSameDay(freeStart, slot.start) ? 'startInstead' : 'startOnDayInstead';
  const label = t(`visits.form.${labelKey}`, {
    day: formatDate(freeStart, 'weekdayShortDate'),
    time: formatTime(freeStart),
  });

  return (
    <Notice
      tone="danger"
      message={getOverlapMessage(overlappingVisit)}
      action={{ label, onPress: () => onStartChange(freeStart) }}
    />
  );
}
