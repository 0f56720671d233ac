export { expect } from '@playwright/test';

export * from './accessCodeSteps';
export * from './accounts';
export { captureScreen } from './captureScreen';
export * from './earningsSteps';
export { test } from './fixtures';
export * from './homeSteps';
export { operations } from './httpClient';
export { failRequests, goOffline, goOnline, pauseRequests } from './network';
export { TWELVE_HOUR_CLOCK } from './phoneEmulation';
export * from './propertySteps';
export * from './records';
export * from './requestStates';
export * from './simulators';
export * from './steps';
export * from './storage';
export * from './toasts';
export * from './visitSteps';
