export const accountKeys = {
  agent: () => ['agent'],
  page: (path) => ['page', path],
  payoutAccount: () => ['agent', 'payoutAccount'],
  platformSettings: () => ['platformSettings'],
  sessions: () => ['sessions'],
  trainingModules: () => ['trainingModules'],
};

/** Data that only an active agent may hold. The common prefix erases all of it on suspension. */
export const partnerKeys = {
  all: () => ['partner'],

  assignments: () => ['partner', 'assignments'],

  notifications: () => ['partner', 'notifications'],

  payouts: () => ['partner', 'payouts'],
  payoutMonths: () => ['partner', 'payouts', 'month'],
  payoutMonth: (period) => ['partner', 'payouts', 'month', period],
  payoutSummary: () => ['partner', 'payouts', 'summary'],

  properties: () => ['partner', 'properties'],
  property: (propertyId) => ['partner', 'properties', 'detail', propertyId],
  portfolios: () => ['partner', 'properties', 'portfolio'],
  portfolio: (filters, sortBy) => ['partner', 'properties', 'portfolio', filters, sortBy],
  portfolioCount: (filters) => ['partner', 'properties', 'count', filters],
  portfolioFilterOptions: () => ['partner', 'properties', 'filterOptions'],

  visits: () => ['partner', 'visits'],
  recentVisits: () => ['partner', 'visits', 'recent'],
  olderVisits: () => ['partner', 'visits', 'older'],
  olderVisit: (visitId) => ['partner', 'visits', 'older', { visitId }],
  olderPropertyVisits: (propertyId) => ['partner', 'visits', 'older', { propertyId }],
  olderWeek: (weekStart) => ['partner', 'visits', 'older', { weekStart }],
};
