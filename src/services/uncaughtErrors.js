import { reportError } from './telemetryService';

/** Reports uncaught errors before React Native handles them. Returns the unsubscribe function. */
export function watchUncaughtErrors() {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    // In a release build the default handler ends the process, which would abort the request.
    await reportError('uncaught_error', error);
    defaultHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

/** Reports unhandled promise rejections. `hermes` is the engine's HermesInternal global. */
export function watchUnhandledRejections(hermes) {
  hermes.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (rejectionId, reason) => reportError('unhandled_rejection', reason),
  });
}
