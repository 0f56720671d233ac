import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { getFixName } from '../failureRules';
import { useFixActions } from '../hooks/useFixActions';
import { useVisitMutation } from '../hooks/useVisitMutation';
import { isBooked } from '../visitRules';

/** Fixes or discards the visit's failed creation or edit. */
export default function FailedSaveActions({ visit }) {
  const { t } = useTranslation();
  const buttonClassName = useIsNarrow() ? 'grow' : 'min-w-[47%] grow';
  const [isConfirming, setIsConfirming] = useState(false);
  const fixActions = useFixActions(visit);
  const discardMutation = useVisitMutation((actions) =>
    actions.discardFailedWrite(visit.failedWrite),
  );

  const fixName = getFixName(visit);
  const discardKey = isBooked(visit) ? 'visits.discardChange' : 'visits.discardVisit';

  return (
    <>
      {fixName && (
        <Button
          label={t(`visits.fixes.${fixName}`)}
          onPress={fixActions[fixName]}
          className={buttonClassName}
        />
      )}
      <Button
        label={t('visits.discard')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
        className={buttonClassName}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`${discardKey}.title`)}
        message={t(`${discardKey}.message`, { name: visit.prospectName })}
        confirmLabel={t(`${discardKey}.confirm`)}
        isDestructive
        isBusy={discardMutation.isPending}
        onConfirm={() => discardMutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
