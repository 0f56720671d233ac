export { fakeApi, goOffline, goOnline, navigateTo, renderApp, restartApp } from './renderApp';
export { goToBackground, goToForeground, spendMinutesInBackground } from './appState';
export { sendEvent, waitForSocketCount } from './events';
export { notificationCenter, tapNotification } from './notifications';
export { secureStoreItems } from './secureStore';
export {
  fillFields,
  findTab,
  pressButton,
  readAsyncStorage,
  submitSignIn,
  waitUntilStored,
} from './steps';
export {
  addAssignment,
  addNotification,
  addPayoutLine,
  addVisit,
  getAccount,
} from '../fakeApi/fixtures';
export { buildErrorReply } from '../fakeApi/replies';
export { TRAINING_MODULES } from '../fakeApi/routes/training';
