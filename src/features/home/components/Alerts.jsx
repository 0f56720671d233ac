import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { useAgent } from '../../../hooks/useAgent';
import NotificationRow from '../../notifications/components/NotificationRow';
import { useNotifications } from '../../notifications/hooks/useNotifications';
import { needsOutcome } from '../../visits/visitRules';
import { formatDayAndTime } from '../../visits/visitText';
import { groupUnreadNotifications } from '../homeRules';
import StepRow from './StepRow';

/** Counts `visits` and opens the most recent one. */
function OutcomeAlert({ visits, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = visits.at(-1);

  return (
    <Row
      leading={<IconTile icon="clipboard-alert-outline" tone="warning" />}
      title={t('home.alerts.needsOutcome', { count: visits.length })}
      subtitle={t('home.alerts.outcomeVisit', {
        count: visits.length,
        dayAndTime: formatDayAndTime(visit.start, now),
        name: visit.prospectName,
      })}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}

export default function Alerts({ visits, now }) {
  const { data: agent } = useAgent();
  const { urgent } = groupUnreadNotifications(useNotifications().data?.notifications ?? []);
  const visitsWithoutOutcome = visits.filter((visit) => needsOutcome(visit, now));
  const hasAlerts = urgent.length > 0 || visitsWithoutOutcome.length > 0 || !agent.hasPayoutAccount;
  if (!hasAlerts) return null;

  return (
    <RowGroup>
      {urgent.map((notification) => (
        <NotificationRow key={notification.id} notification={notification} />
      ))}
      {visitsWithoutOutcome.length > 0 && <OutcomeAlert visits={visitsWithoutOutcome} now={now} />}
      {!agent.hasPayoutAccount && <StepRow name="payoutAccount" />}
    </RowGroup>
  );
}
