import { apiClient, fetchAllPages, MAX_PAGE_SIZE } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PayoutSummary']>} */
export async function fetchPayoutSummary() {
  const { data } = await apiClient.get('/payout-summary');
  return data;
}

/**
 * Returns the lines and totals of `period`, from one response unless the lines exceed a page.
 * @returns {Promise<{ lines: Schemas['PayoutLineResponse'][], totals: Schemas['PayoutTotal'][] }>}
 */
export async function fetchPayoutMonth(period) {
  const { data } = await apiClient.get('/payout-lines', {
    params: { period, limit: MAX_PAGE_SIZE },
  });
  const lines = data.nextCursor ? await fetchAllPages('/payout-lines', { period }) : data.items;
  return { lines, totals: data.totals };
}

/** Returns the CSV file as bytes, because decoding it to a string drops its byte order mark. */
export async function fetchPayoutStatement(year, decimalSeparator) {
  const { data } = await apiClient.get(`/payout-statements/${year}`, {
    // The server accepts only these two; some locales use U+066B.
    params: { decimalSeparator: decimalSeparator === ',' ? ',' : '.' },
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
