import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '../../../components/Text';
import { formatTime } from '../../../utils/dateFormat';
import { useVisit } from '../hooks/useVisit';
import ChangeSummary from './ChangeSummary';
import FailedDeletionActions from './FailedDeletionActions';
import FailedSaveActions from './FailedSaveActions';

/** The reason for a visit's failed write, its typed data, and the actions that resolve it. */
export default function FailedWritePanel({ visit }) {
  const { type, fields, error } = visit.failedWrite;
  const { t } = useTranslation();
  const { data: conflictingVisit } = useVisit(error.conflictingVisitId);

  const reason = conflictingVisit
    ? t('visits.failures.namedOverlap', {
        time: formatTime(conflictingVisit.start),
        name: conflictingVisit.prospectName,
      })
    : t([`visits.failures.${error.code}`, 'visits.failures.unknown']);

  return (
    <View className="gap-3">
      <Text variant="detail" color="secondary">
        {reason}
      </Text>
      {type === 'update' && <ChangeSummary fields={fields} />}
      <View className="flex-row flex-wrap gap-3">
        {type === 'delete' ? (
          <FailedDeletionActions visit={visit} />
        ) : (
          <FailedSaveActions visit={visit} />
        )}
      </View>
    </View>
  );
}
