import memoize from 'lodash/memoize';

import { getDeviceLocale } from './locale';

const getFormatter = memoize(
  (options) => new Intl.NumberFormat(getDeviceLocale().languageTag, options),
  (options) => JSON.stringify(options),
);

function formatCurrency(amount, currency, fractionDigits) {
  return getFormatter({
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amount);
}

/** Formats a payout, always with two decimals: "€725.00". */
export function formatAmount(amount, currency) {
  return formatCurrency(amount, currency, 2);
}

/** Formats a rent or deposit, with decimals only when it has any: "€1,450". */
export function formatPrice(amount, currency) {
  return formatCurrency(amount, currency, Number.isInteger(amount) ? 0 : 2);
}

export function formatNumber(value) {
  return getFormatter({ maximumFractionDigits: 2 }).format(value);
}

export function formatPercent(rate) {
  return getFormatter({ style: 'percent', maximumFractionDigits: 4 }).format(rate);
}
