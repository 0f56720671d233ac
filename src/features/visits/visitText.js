import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import i18n from '../../config/i18n';
import { formatRelativeDay, formatTime, formatTimeRange } from '../../utils/dateFormat';
import { getVisitEnd, isAccessWindowOpen, isRunning, needsOutcome } from './visitRules';

const PILL_STYLES = {
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  pending: { tone: 'neutral', icon: 'sync' },
  scheduled: { tone: 'info' },
  startingSoon: { tone: 'info', icon: 'key-variant' },
  running: { tone: 'info', icon: 'key-variant' },
  needsOutcome: { tone: 'warning' },
  application: { tone: 'success', icon: 'check' },
  interested: { tone: 'success', icon: 'check' },
  not_interested: { tone: 'neutral' },
  no_show: { tone: 'neutral' },
  cancelled: { tone: 'neutral' },
};

/** Returns the key of PILL_STYLES for the visit's progress, whatever its sync state. */
export function getVisitState(visit, now) {
  if (needsOutcome(visit, now)) return 'needsOutcome';
  if (isRunning(visit, now)) return 'running';
  if (isAccessWindowOpen(visit, now)) return 'startingSoon';
  return visit.outcome ?? visit.status;
}

/** Returns 'failed', 'pending', or null for a visit without queued writes. */
export function getSyncState(visit) {
  if (visit.failedWrite) return 'failed';
  return visit.isPending ? 'pending' : null;
}

export function getPillProps(state, visit, now) {
  const minutes = differenceInMinutes(visit.start, now, { roundingMethod: 'ceil' });
  return { ...PILL_STYLES[state], label: i18n.t(`visits.states.${state}`, { minutes }) };
}

export function formatVisitTimeRange(visit) {
  return formatTimeRange(visit.start, getVisitEnd(visit));
}

/** Formats an instant as "Tomorrow at 10:00". */
export function formatDayAndTime(value, now) {
  return i18n.t('visits.dayAndTime', {
    day: formatRelativeDay(value, now),
    time: formatTime(value),
  });
}

export function getOverlapMessage(otherVisit) {
  return i18n.t('visits.overlap', {
    name: otherVisit.prospectName,
    timeRange: formatVisitTimeRange(otherVisit),
  });
}
