import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatTime } from '../../../utils/dateFormat';
import { getAccessWindowStart, hasStarted, isDone } from '../visitRules';
import ConfirmedActionButton from './ConfirmedActionButton';

function useButtonClassName() {
  return useIsNarrow() ? 'grow' : 'min-w-[156px] grow';
}

function ScheduledActions({ visit, now, isPrimary = false, onChooseOutcome }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const buttonClassName = useButtonClassName();
  const canMarkDone = now >= getAccessWindowStart(visit);
  const canMarkNoShow = hasStarted(visit, now);

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('visits.outcome.markDone')}
          icon={isNarrow ? null : 'check'}
          variant={isPrimary ? 'primary' : 'secondary'}
          isDisabled={!canMarkDone}
          onPress={onChooseOutcome}
          className={buttonClassName}
        />
        <ConfirmedActionButton
          visit={visit}
          textKey="visits.noShow"
          runAction={(actions) => actions.updateVisit(visit, { status: 'no_show' })}
          variant="secondary"
          isDisabled={!canMarkNoShow}
          className={buttonClassName}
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
  const buttonClassName = useButtonClassName();

  return (
    <>
      <Text color="secondary">{t(`visits.outcome.${visit.outcome}`)}</Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('visits.outcome.change')}
          variant="secondary"
          onPress={onChooseOutcome}
          className={buttonClassName}
        />
        <Button
          label={t('visits.form.notesTitle')}
          variant="secondary"
          onPress={() => navigation.navigate('VisitForm', { visitId: visit.id })}
          className={buttonClassName}
        />
      </View>
    </>
  );
}

/** Records how a scheduled visit went, or corrects the record of a done one. */
export default function OutcomeActions(props) {
  return isDone(props.visit) ? <DoneActions {...props} /> : <ScheduledActions {...props} />;
}
