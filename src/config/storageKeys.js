export const storageKeys = {
  installMarker: () => 'doorfolio.installed',
  notificationPromptMarker: () => 'doorfolio.notificationPrompted',
  reminderPlan: () => 'doorfolio.reminderPlan',
  session: () => 'doorfolio.session',
  queryCache: (accountId) => `doorfolio.cache.${accountId}`,
  visitQueue: (accountId) => `doorfolio.visitQueue.${accountId}`,
};
