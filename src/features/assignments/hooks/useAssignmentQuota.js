import { usePlatformSettings } from '../../../hooks/usePlatformSettings';
import { isActiveAssignment } from '../assignmentRules';
import { useAssignments } from './useAssignments';

/** Returns `{ activeCount, limit, isReached }`, or null until both numbers are known. */
export function useAssignmentQuota() {
  const { data: assignments } = useAssignments();
  const { data: settings } = usePlatformSettings();

  if (!assignments || !settings) return null;

  const activeCount = assignments.filter(isActiveAssignment).length;
  const limit = settings.assignmentLimit;
  return { activeCount, limit, isReached: activeCount >= limit };
}
