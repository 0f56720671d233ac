export { expect } from '@playwright/test';

export * from './accounts';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
export { createApiClient, operations } from './httpClient';
export { goOffline, goOnline } from './network';
export * from './records';
export * from './simulators';
export * from './storage';
