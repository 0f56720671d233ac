import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Text from '../../../components/Text';
import { formatTime } from '../../../utils/dateFormat';
import { getFixName } from '../failureRules';
import { useFixActions } from '../hooks/useFixActions';
import { useVisit } from '../hooks/useVisit';
import { useVisitMutation } from '../hooks/useVisitMutation';
import { isBooked } from '../visitRules';
import ChangeSummary from './ChangeSummary';

/** The reason for a visit's failed write, its typed data, and the actions that resolve it. */
export default function FailedWritePanel({ visit }) {
  const { failedWrite } = visit;
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: conflictingVisit } = useVisit(failedWrite.error.conflictingVisitId);
  const fixActions = useFixActions(visit);
  const discardMutation = useVisitMutation((actions) => actions.discardFailedWrite(failedWrite));

  const fixName = getFixName(visit);
  const discardKey = isBooked(visit) ? 'visits.discardChange' : 'visits.discardVisit';
  const reason = conflictingVisit
    ? t('visits.failures.namedOverlap', {
        time: formatTime(conflictingVisit.start),
        name: conflictingVisit.prospectName,
      })
    : t([`visits.failures.${failedWrite.error.code}`, 'visits.failures.unknown']);

  return (
    <View className="gap-3">
      <Text variant="detail" color="secondary">
        {reason}
      </Text>
      {failedWrite.type === 'update' && <ChangeSummary fields={failedWrite.fields} />}
      <View className="flex-row flex-wrap gap-3">
        {fixName && (
          <Button
            label={t(`visits.fixes.${fixName}`)}
            onPress={fixActions[fixName]}
            className="grow"
          />
        )}
        <Button
          label={t('visits.discard')}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
          className="grow"
        />
      </View>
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
    </View>
  );
}
