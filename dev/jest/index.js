export { fakeApi, goOffline, goOnline, navigateTo, renderApp, restartApp } from './renderApp';
export { notificationCenter } from './notifications';
export { secureStoreItems } from './secureStore';
export { addAssignment, addVisit, getAccount } from '../fakeApi/fixtures';
export { buildErrorReply } from '../fakeApi/replies';
