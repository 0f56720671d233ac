export { expect } from '@playwright/test';

export * from './accessCodes';
export * from './accounts';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
export { createApiClient, operations } from './httpClient';
export { failRequests, goOffline, goOnline, pauseRequests } from './network';
export * from './records';
export * from './simulators';
export * from './steps';
export * from './storage';
