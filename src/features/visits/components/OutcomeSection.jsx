import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import { formatTime } from '../../../utils/dateFormat';
import { getAccessWindowStart, hasStarted } from '../visitRules';
import ConfirmedActionButton from './ConfirmedActionButton';
import OutcomeSheet from './OutcomeSheet';

const BUTTON_CLASS_NAME = 'min-w-[156px] grow';

function ScheduledActions({ visit, now, onChooseOutcome }) {
  const { t } = useTranslation();
  const canMarkDone = now >= getAccessWindowStart(visit);
  const canMarkNoShow = hasStarted(visit, now);

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('visits.outcome.markDone')}
          icon="check"
          variant="secondary"
          isDisabled={!canMarkDone}
          onPress={onChooseOutcome}
          className={BUTTON_CLASS_NAME}
        />
        <ConfirmedActionButton
          visit={visit}
          textKey="visits.noShow"
          runAction={(actions) => actions.updateVisit(visit, { status: 'no_show' })}
          variant="secondary"
          isDisabled={!canMarkNoShow}
          className={BUTTON_CLASS_NAME}
        />
      </View>
      {!canMarkNoShow && (
        <Text variant="caption" color="secondary">
          {canMarkDone
            ? t('visits.outcome.noShowFrom', { time: formatTime(visit.start) })
            : t('visits.outcome.doneFrom')}
        </Text>
      )}
    </>
  );
}

function DoneActions({ visit, onChooseOutcome }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label={t('visits.outcome.change')}
        variant="secondary"
        onPress={onChooseOutcome}
        className={BUTTON_CLASS_NAME}
      />
      <Button
        label={t('visits.form.notesTitle')}
        variant="secondary"
        onPress={() => navigation.navigate('VisitForm', { visitId: visit.id })}
        className={BUTTON_CLASS_NAME}
      />
    </View>
  );
}

/** Records how a scheduled visit went, or corrects the record of a done one. */
export default function OutcomeSection({ visit, now }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Actions = visit.status === 'done' ? DoneActions : ScheduledActions;

  return (
    <>
      <SectionHeader title={t('visits.outcome.title')} />
      <Actions visit={visit} now={now} onChooseOutcome={() => setIsSheetOpen(true)} />
      <OutcomeSheet visit={visit} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
