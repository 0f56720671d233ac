import { useTranslation } from 'react-i18next';

import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import NotificationPermissionNotice from '../../notifications/components/NotificationPermissionNotice';
import ReminderTimeRow from './ReminderTimeRow';
import SettingSwitchRow from './SettingSwitchRow';

function PreferenceRow({ name }) {
  const { t } = useTranslation();

  return (
    <SettingSwitchRow
      path={`notificationPreferences.${name}`}
      title={t(`profile.notifications.${name}.title`)}
      subtitle={t(`profile.notifications.${name}.subtitle`)}
    />
  );
}

export default function NotificationPreferences({ agent }) {
  const { t } = useTranslation();
  const { visitReminders } = agent.notificationPreferences;

  return (
    <>
      <SectionHeader title={t('profile.notifications.title')} />
      <RowGroup>
        <PreferenceRow name="visitReminders" />
        {visitReminders && <ReminderTimeRow />}
        <PreferenceRow name="propertyUpdates" />
        <PreferenceRow name="payouts" />
      </RowGroup>
      <NotificationPermissionNotice />
    </>
  );
}
