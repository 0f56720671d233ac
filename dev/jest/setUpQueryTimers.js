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

// A throttled cache write waits until a time on the fake clock. That clock moves back after each
// test, so the write would reschedule itself forever and keep Jest from exiting.
function clearQueryTimeouts() {
  timeoutIds.splice(0).forEach((timeoutId) => clearTimeout(timeoutId));
}

beforeEach(clearQueryTimeouts);
afterAll(clearQueryTimeouts);
