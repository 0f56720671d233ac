import i18n from '../../config/i18n';
import { formatDate } from '../../utils/dateFormat';
import { formatAmount, formatPercent } from '../../utils/numberFormat';
import { isSummaryOutdated } from './periodRules';

const STATUS_TONES = { paid: 'success', approved: 'info', pending: 'warning' };

/** The IconTile props of each kind of line. */
export const KIND_ICONS = {
  signing: { icon: 'draw-pen', tone: 'highlight' },
  monthly: { icon: 'calendar-sync-outline', tone: 'success' },
};

export function getStatusPillProps(status) {
  return { tone: STATUS_TONES[status], label: i18n.t(`earnings.statuses.${status}`) };
}

/** Formats the server's inputs for a line's amount: "5% of €1,380.00". */
export function formatCalculation({ rate, baseRent, currency }) {
  return i18n.t('earnings.calculation', {
    rate: formatPercent(rate),
    rent: formatAmount(baseRent, currency),
  });
}

/** Formats the non-zero parts of `total`: "€440.00 approved · €747.50 pending", or "All paid". */
export function formatStatusSplit(total) {
  const statuses = Object.keys(STATUS_TONES).filter((status) => total[status] > 0);
  if (statuses.length === 1) return i18n.t(`earnings.month.all.${statuses[0]}`);

  return statuses
    .map((status) =>
      i18n.t(`earnings.month.${status}`, { amount: formatAmount(total[status], total.currency) }),
    )
    .join(' · ');
}

/** Names the month that `summary` projects, with its year once that month has ended. */
export function formatProjectionLabel(summary, now) {
  const styleName = isSummaryOutdated(summary, now) ? 'monthYear' : 'month';
  return i18n.t('earnings.projected', { month: formatDate(summary.currentPeriod, styleName) });
}

/** Returns the `{ subject, body }` of an email that identifies `line` to operations. */
export function buildInquiryEmail(line) {
  return {
    subject: i18n.t('earnings.line.emailSubject', { month: formatDate(line.period, 'monthYear') }),
    body: i18n.t('earnings.line.emailBody', {
      kind: i18n.t(`earnings.kinds.${line.kind}`),
      address: line.property.addressLine,
      calculation: formatCalculation(line),
      amount: formatAmount(line.amount, line.currency),
      id: line.id,
    }),
  };
}
