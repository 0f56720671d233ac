import i18n from '../../config/i18n';
import { formatDate, formatTime } from '../../utils/dateFormat';
import { formatAmount } from '../../utils/numberFormat';
import { getAccessWindowStart } from '../visits/visitRules';
import { formatDayAndTime } from '../visits/visitText';

const getVisitRoute = ({ visitId }) => ['VisitDetail', { visitId }];
const getPropertyRoute = ({ propertyId }) => ['PropertyDetail', { propertyId }];
const getEarningsRoute = ({ period }) => [
  'Tabs',
  { screen: 'Earnings', params: { period } },
  { pop: true },
];

/** `getRoute(notification)` returns the arguments of `navigation.navigate`. */
export const NOTIFICATION_KINDS = {
  visit_reminder: { icon: 'clock-outline', tone: 'info', getRoute: getVisitRoute },
  visits_cancelled: { icon: 'calendar-remove-outline', tone: 'danger', getRoute: getPropertyRoute },
  assignment_marketing: { icon: 'bullhorn-outline', tone: 'info', getRoute: getPropertyRoute },
  assignment_leased: { icon: 'file-sign', tone: 'highlight', getRoute: getPropertyRoute },
  assignment_ended: { icon: 'home-remove-outline', tone: 'neutral', getRoute: getPropertyRoute },
  payout_approved: { icon: 'cash-check', tone: 'success', getRoute: getEarningsRoute },
  payout_paid: { icon: 'wallet-outline', tone: 'success', getRoute: getEarningsRoute },
};

/** Returns the `title` and `message` of `notification` as they read at the time `now`. */
export function getNotificationText(notification, now) {
  const { kind, addressLine, prospectNames, start, amount, currency, period } = notification;
  const values = {
    address: addressLine,
    names: prospectNames.join(', '),
    count: prospectNames.length,
    dayAndTime: start && formatDayAndTime(start, now),
    codeTime: start && formatTime(getAccessWindowStart({ start })),
    context: start && new Date(start) < now ? 'past' : undefined,
    amount: currency && formatAmount(amount, currency),
    month: period && formatDate(period, 'shortMonthYear'),
  };
  return {
    title: i18n.t(`notifications.kinds.${kind}.title`, values),
    message: i18n.t(`notifications.kinds.${kind}.message`, values),
  };
}
