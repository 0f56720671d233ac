import noop from 'lodash/noop';
import truncate from 'lodash/truncate';
import { Platform } from 'react-native';

import { APP_VERSION } from '../config/appVersion';
import { describeError } from '../utils/errorDescription';
import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MAX_MESSAGE_LENGTH = 4000;
// Short, because the handling of a fatal error waits for its report.
const DIAGNOSTIC_TIMEOUT_MS = 3000;

/** Sends a diagnostic. Delivery is best effort: a failure to report is never shown or retried. */
export function reportDiagnostic(kind, message) {
  const diagnostic = {
    kind,
    message: truncate(message, { length: MAX_MESSAGE_LENGTH }),
    appVersion: APP_VERSION,
    platform: Platform.OS,
  };
  return apiClient.post('/diagnostics', diagnostic, { timeout: DIAGNOSTIC_TIMEOUT_MS }).catch(noop);
}

export function reportError(kind, error) {
  return reportDiagnostic(kind, describeError(error));
}

/** @param {Schemas['UsageEventCreate'][]} events */
export async function sendUsageEvents(events) {
  await apiClient.post('/usage-events', { events });
}
