import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import OptionRow from '../../../components/OptionRow';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { useVisitMutation } from '../hooks/useVisitMutation';
import { getChangedFields } from '../visitRules';

const OUTCOMES = [
  { value: 'application', icon: 'file-document-edit-outline', tone: 'success' },
  { value: 'interested', icon: 'thumb-up-outline', tone: 'success' },
  { value: 'not_interested', icon: 'thumb-down-outline', tone: 'neutral' },
];

export default function OutcomeSheet({ visit, isOpen, onClose }) {
  const { t } = useTranslation();
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const outcome = chosenOutcome ?? visit.outcome;
  const saveMutation = useVisitMutation(
    (actions) => actions.updateVisit(visit, getChangedFields(visit, { status: 'done', outcome })),
    t('visits.outcome.saved'),
  );

  function closeSheet() {
    setChosenOutcome(null);
    onClose();
  }

  const saveButton = (
    <Button
      label={t('visits.outcome.save')}
      isDisabled={outcome === visit.outcome}
      isBusy={saveMutation.isPending}
      onPress={() => saveMutation.mutate(undefined, { onSuccess: closeSheet })}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={t('visits.outcome.title')}
      footer={saveButton}
      onClose={closeSheet}
    >
      <RowGroup role="radiogroup" aria-label={t('visits.outcome.title')}>
        {OUTCOMES.map(({ value, icon, tone }) => (
          <OptionRow
            key={value}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`visits.states.${value}`)}
            subtitle={t(`visits.outcome.${value}`)}
            isSelected={value === outcome}
            onPress={() => setChosenOutcome(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
