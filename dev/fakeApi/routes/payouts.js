import { lightFormat } from 'date-fns/lightFormat';
import { subMonths } from 'date-fns/subMonths';
import filter from 'lodash/filter.js';
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import rangeRight from 'lodash/rangeRight.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';

import { buildPage } from '../replies.js';

const CHART_PERIOD_COUNT = 12;

/** `periodPrefix` is a period, a year, or empty for all lines. */
function getAgentLines(state, agent, periodPrefix = '') {
  return state.payoutLines.filter(
    ({ agentId, period }) => agentId === agent.id && period.startsWith(periodPrefix),
  );
}

function sumAmounts(lines, predicate) {
  return round(sumBy(filter(lines, predicate), 'amount'), 2);
}

function listPayoutLines({ state, agent, query }) {
  const agentLines = getAgentLines(state, agent, query.period);
  const totals = Object.entries(groupBy(agentLines, 'currency')).map(([currency, lines]) => ({
    currency,
    amount: sumAmounts(lines),
    pending: sumAmounts(lines, { status: 'pending' }),
    approved: sumAmounts(lines, { status: 'approved' }),
    paid: sumAmounts(lines, { status: 'paid' }),
  }));
  return { body: { ...buildPage(agentLines, query), totals } };
}

function getPayoutSummary({ state, agent }) {
  const now = new Date();
  const agentLines = getAgentLines(state, agent);
  const periods = rangeRight(CHART_PERIOD_COUNT).map((monthCount) =>
    lightFormat(subMonths(now, monthCount), 'yyyy-MM'),
  );
  const currentPeriod = periods.at(-1);
  const firstPeriod = min(agentLines.map(({ period }) => period)) ?? null;
  const currencies = Object.entries(groupBy(agentLines, 'currency')).map(([currency, lines]) => ({
    currency,
    months: periods.map((period) => ({ period, amount: sumAmounts(lines, { period }) })),
    projected: sumAmounts(lines, { period: currentPeriod }),
    yearToDate: sumAmounts(lines, ({ period }) => period.startsWith(lightFormat(now, 'yyyy'))),
  }));
  return { body: { currentPeriod, firstPeriod, currencies } };
}

function getPayoutStatement({ state, agent, params }) {
  const rows = getAgentLines(state, agent, params.year).map(
    ({ period, amount, currency }) => `${period},${amount},${currency}`,
  );
  return {
    headers: { 'Content-Type': 'text/csv' },
    body: ['\uFEFFPeriod,Amount,Currency', ...rows].join('\r\n'),
  };
}

export const payoutRoutes = {
  'GET /payout-lines': { access: 'partner', handle: listPayoutLines },
  'GET /payout-statements/:year': { access: 'partner', handle: getPayoutStatement },
  'GET /payout-summary': { access: 'partner', handle: getPayoutSummary },
};
