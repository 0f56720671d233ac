import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useVisitMutation } from '../hooks/useVisitMutation';
import { isScheduled } from '../visitRules';
import CancelVisitButton from './CancelVisitButton';

/** A deletion holds no typed data, so discarding it needs no confirmation. */
export default function FailedDeletionActions({ visit }) {
  const { t } = useTranslation();
  const discardMutation = useVisitMutation((actions) =>
    actions.discardFailedWrite(visit.failedWrite),
  );

  return (
    <>
      <Button
        label={t('visits.delete.keep')}
        onPress={() => discardMutation.mutate()}
        className="min-w-[47%] grow"
      />
      {isScheduled(visit) && (
        <CancelVisitButton visit={visit} variant="secondary" className="min-w-[47%] grow" />
      )}
    </>
  );
}
