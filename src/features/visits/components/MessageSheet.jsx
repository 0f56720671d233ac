import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { useAgent } from '../../../hooks/useAgent';
import { formatDate, formatTime } from '../../../utils/dateFormat';
import { composeSms } from '../../../utils/externalApps';
import { getFirstName } from '../../../utils/text';
import { useAssignedProperty } from '../hooks/useAssignedProperty';

const TEMPLATES_BY_STATUS = {
  scheduled: [
    { name: 'confirm', icon: 'calendar-check-outline', tone: 'success' },
    { name: 'late', icon: 'clock-alert-outline', tone: 'warning' },
    { name: 'arrived', icon: 'map-marker-check-outline', tone: 'info' },
  ],
  done: [{ name: 'followUp', icon: 'message-reply-text-outline', tone: 'success' }],
  no_show: [{ name: 'missed', icon: 'calendar-refresh-outline', tone: 'warning' }],
  cancelled: [{ name: 'cancelled', icon: 'calendar-remove-outline', tone: 'danger' }],
};
const CUSTOM_TEMPLATE = { name: 'custom', icon: 'pencil-outline', tone: 'neutral' };

/** Ready texts for the prospect. Each opens in the phone's SMS app, where it can be edited. */
export default function MessageSheet({ visit, isOpen, onClose }) {
  const { t } = useTranslation();
  const { data: agent } = useAgent();
  const property = useAssignedProperty(visit.propertyId);

  const templates = [...TEMPLATES_BY_STATUS[visit.status], CUSTOM_TEMPLATE];
  const values = {
    name: getFirstName(visit.prospectName),
    agentName: agent?.fullName,
    address: property?.addressLine,
    date: formatDate(visit.start, 'weekdayLongDate'),
    time: formatTime(visit.start),
  };

  function openSmsApp(body) {
    onClose();
    composeSms(visit.prospectPhone, body);
  }

  return (
    <Sheet isOpen={isOpen} title={t('visits.messages.title', values)} onClose={onClose}>
      <RowGroup>
        {templates.map(({ name, icon, tone }) => {
          const body = t(`visits.messages.${name}.body`, values);
          return (
            <Row
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`visits.messages.${name}.title`)}
              subtitle={name === 'custom' ? null : body}
              onPress={() => openSmsApp(body)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
