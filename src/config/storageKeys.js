export const storageKeys = {
  installMarker: () => 'doorfolio.installed',
  session: () => 'doorfolio.session',
  queryCache: (accountId) => `doorfolio.cache.${accountId}`,
  visitQueue: (accountId) => `doorfolio.visitQueue.${accountId}`,
};
