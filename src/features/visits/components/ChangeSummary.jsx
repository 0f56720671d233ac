import { useTranslation } from 'react-i18next';

import DetailList from '../../../components/DetailList';
import { useNow } from '../../../hooks/useNow';
import { formatPhone } from '../../../utils/phone';
import { useAssignedProperty } from '../hooks/useAssignedProperty';
import { formatDayAndTime } from '../visitText';

/** The `fields` of a refused edit, which the visit itself does not show. */
export default function ChangeSummary({ fields }) {
  const { t } = useTranslation();
  const now = useNow();
  const property = useAssignedProperty(fields.propertyId);

  const formatters = {
    propertyId: () => property?.addressLine,
    start: (start) => formatDayAndTime(start, now),
    durationMin: (minutes) => t('visits.minutes', { minutes }),
    prospectName: (name) => name,
    prospectPhone: formatPhone,
    notes: (notes) => notes ?? t('visits.changes.noNotes'),
    status: (status) => t(`visits.states.${status}`),
    outcome: (outcome) => t(`visits.states.${outcome}`),
  };
  const items = Object.entries(fields).map(([name, value]) => ({
    label: t(`visits.changes.${name}`),
    value: formatters[name](value),
  }));

  return <DetailList items={items} />;
}
