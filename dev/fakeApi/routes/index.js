import { accessCodeRoutes } from './accessCodes.js';
import { agentRoutes } from './agents.js';
import { assignmentRoutes } from './assignments.js';
import { authRoutes } from './auth.js';
import { notificationRoutes } from './notifications.js';
import { payoutRoutes } from './payouts.js';
import { platformRoutes } from './platform.js';
import { privacyRoutes } from './privacy.js';
import { propertyRoutes } from './properties.js';
import { telemetryRoutes } from './telemetry.js';
import { trainingRoutes } from './training.js';
import { visitRoutes } from './visits.js';

/**
 * Maps 'METHOD /path' to `{ access, handle }`. `access` is 'public', 'account' or 'partner'.
 * `handle({ state, session, account, agent, params, query, body })` returns a reply.
 */
export const ROUTES = {
  ...accessCodeRoutes,
  ...agentRoutes,
  ...assignmentRoutes,
  ...authRoutes,
  ...notificationRoutes,
  ...payoutRoutes,
  ...platformRoutes,
  ...privacyRoutes,
  ...propertyRoutes,
  ...telemetryRoutes,
  ...trainingRoutes,
  ...visitRoutes,
};
