import noop from 'lodash/noop';
import truncate from 'lodash/truncate';
import { Platform } from 'react-native';

import { APP_VERSION } from '../config/appVersion';
import { apiClient } from './apiClient';

const MAX_MESSAGE_LENGTH = 2000;

/** Sends a diagnostic. Delivery is best effort: a failure to report is never shown or retried. */
export function reportDiagnostic(kind, message) {
  apiClient
    .post('/diagnostics', {
      kind,
      message: truncate(message, { length: MAX_MESSAGE_LENGTH }),
      appVersion: APP_VERSION,
      platform: Platform.OS,
    })
    .catch(noop);
}
