import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionRow from '../../../components/OptionRow';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { useAgentSetting } from '../hooks/useAgentSetting';

const LEAD_MINUTE_OPTIONS = [10, 15, 30, 60, 120];

export default function ReminderTimeRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [leadMinutes, saveLeadMinutes] = useAgentSetting(
    'notificationPreferences.reminderLeadMinutes',
  );
  const title = t('profile.notifications.reminderTime');

  function formatLeadTime(minutes) {
    return minutes % 60 === 0
      ? t('profile.notifications.hoursBefore', { count: minutes / 60 })
      : t('profile.notifications.minutesBefore', { count: minutes });
  }

  function selectLeadTime(minutes) {
    saveLeadMinutes(minutes);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Row
        title={title}
        subtitle={formatLeadTime(leadMinutes)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <RowGroup role="radiogroup" aria-label={title}>
          {LEAD_MINUTE_OPTIONS.map((minutes) => (
            <OptionRow
              key={minutes}
              title={formatLeadTime(minutes)}
              isSelected={minutes === leadMinutes}
              onPress={() => selectLeadTime(minutes)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
