import { timeoutManager } from '@tanstack/react-query';

const timeoutIds = [];

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    timeoutIds.push(timeoutId);
    return timeoutId;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});

// A throttled cache write waits until a time on the fake clock. Once the real clock is restored, it
// would reschedule itself forever and keep Jest from exiting.
afterAll(() => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId)));
