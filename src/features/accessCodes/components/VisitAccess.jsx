import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '../../../components/Text';
import { useIsShort } from '../../../hooks/useIsShort';
import { useNow } from '../../../hooks/useNow';
import { findLatestAssignment } from '../../assignments/assignmentRules';
import { useAssignments } from '../../assignments/hooks/useAssignments';
import { useAccessCode } from '../hooks/useAccessCode';
import CallOperationsButton from './CallOperationsButton';
import CodePanel from './CodePanel';
import CodeSkeleton from './CodeSkeleton';
import UnavailableCode from './UnavailableCode';
import ValidCode from './ValidCode';

const TICK_INTERVAL_MS = 1000;

export default function VisitAccess({ visit }) {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);
  const isShort = useIsShort();
  const { data: assignments = [] } = useAssignments();
  const assignment = findLatestAssignment(assignments, visit.propertyId);
  const { state, entry, error, loadCode } = useAccessCode(visit, assignment, now);

  const lockName = state !== 'noLock' && (entry.accessCode ?? assignment?.property)?.lockName;
  const [title, ...details] = [
    lockName,
    assignment?.property.addressLine,
    visit.prospectName,
  ].filter(Boolean);

  function renderState() {
    if (state === 'loading') return <CodeSkeleton />;
    if (state === 'valid') {
      return <ValidCode visit={visit} entry={entry} now={now} onCheckCode={loadCode} />;
    }
    return (
      <UnavailableCode state={state} visit={visit} error={error} now={now} onRetry={loadCode} />
    );
  }

  return (
    <View className={isShort ? 'gap-3' : 'gap-6 pt-4'}>
      <View accessible className="gap-0.5">
        <Text variant={isShort ? 'heading' : 'title'} color="on-primary" className="text-center">
          {title}
        </Text>
        <Text color="on-primary-secondary" numberOfLines={2} className="text-center">
          {details.join(' · ')}
        </Text>
      </View>
      <CodePanel>{renderState()}</CodePanel>
      {state === 'valid' && (
        <View>
          <Text variant="detail" color="on-primary-secondary" className="text-center">
            {t('accessCodes.personal')}
          </Text>
          <CallOperationsButton
            label={t('accessCodes.doorStuck')}
            variant="onBrandText"
            className="-mx-4"
          />
        </View>
      )}
    </View>
  );
}
