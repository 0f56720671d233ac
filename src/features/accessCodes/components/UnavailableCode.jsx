import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import { formatRelativeDay, formatTime } from '../../../utils/dateFormat';
import FailedWritePanel from '../../visits/components/FailedWritePanel';
import { useBookAgain } from '../../visits/hooks/useBookAgain';
import { getAccessWindowStart, isAccessWindowOpen } from '../../visits/visitRules';
import CallOperationsButton from './CallOperationsButton';
import StateMessage from './StateMessage';

const STATES = {
  cancelled: { icon: 'key-remove', tone: 'neutral', actions: ['bookAgain', 'openVisit'] },
  closed: { icon: 'clock-remove-outline', tone: 'neutral', actions: ['bookAgain', 'call'] },
  done: { icon: 'check', tone: 'success', actions: ['openVisit', 'call'] },
  expired: { icon: 'timer-off-outline', tone: 'neutral', actions: ['renew', 'call'] },
  failed: { icon: 'alert-circle-outline', tone: 'danger', actions: ['retry', 'call'] },
  failedWrite: { icon: 'sync-alert', tone: 'danger', actions: ['resolveWrite'] },
  limitReached: { icon: 'key-alert-outline', tone: 'warning', actions: ['call', 'retry'] },
  lockUnavailable: { icon: 'lock-alert-outline', tone: 'danger', actions: ['retry', 'call'] },
  no_show: { icon: 'key-remove', tone: 'neutral', actions: ['bookAgain', 'openVisit'] },
  noLock: { icon: 'lock-off-outline', tone: 'neutral', actions: ['call'] },
  notOpen: { icon: 'clock-outline', tone: 'info', actions: ['openVisit'] },
  notVisitable: { icon: 'home-lock', tone: 'neutral', actions: ['openVisit', 'call'] },
  offline: { icon: 'cloud-off-outline', tone: 'warning', actions: ['retry', 'call'] },
  revoked: { icon: 'key-remove', tone: 'warning', actions: ['renew', 'call'] },
};

/** Shows a `state` of accessState.js that has no code. Its first action is the primary one. */
export default function UnavailableCode({ state, visit, error, now, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookAgain = useBookAgain(visit);

  const { icon, tone, actions } = STATES[state];
  const windowStart = getAccessWindowStart(visit);
  // The server's refusal gives the time when the cached visit is outdated.
  const availableFrom =
    now < windowStart ? windowStart : (error?.body?.availableFrom ?? windowStart);
  const values = { time: formatTime(availableFrom), day: formatRelativeDay(availableFrom, now) };

  const openVisit = {
    label: t('accessCodes.openVisit'),
    onPress: () => navigation.popTo('VisitDetail', { visitId: visit.id }),
  };
  const getNewCode = { label: t('accessCodes.getNewCode'), icon: 'key-variant', onPress: onRetry };
  const buttons = {
    bookAgain: { label: t('visits.detail.bookAgain'), icon: 'calendar-plus', onPress: bookAgain },
    openVisit,
    renew: isAccessWindowOpen(visit, now) ? getNewCode : openVisit,
    retry: { label: t('common.retry'), icon: 'refresh', onPress: onRetry },
  };

  function renderAction(action, index) {
    const variant = index === 0 ? 'primary' : 'secondary';
    if (action === 'resolveWrite') {
      return (
        <View key={action} className="border-t border-border pt-4">
          <FailedWritePanel visit={visit} />
        </View>
      );
    }
    if (action === 'call') return <CallOperationsButton key={action} variant={variant} />;
    return <Button key={action} variant={variant} {...buttons[action]} />;
  }

  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`accessCodes.states.${state}.title`, values)}
      message={t(`accessCodes.states.${state}.message`, values)}
    >
      {actions.map(renderAction)}
    </StateMessage>
  );
}
