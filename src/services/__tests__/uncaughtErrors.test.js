import { apiClient } from '../apiClient';
import { watchUnhandledRejections } from '../uncaughtErrors';

test("a rejection from Hermes's tracker is reported without the values in its message", () => {
  const post = jest.spyOn(apiClient, 'post').mockResolvedValue();
  const enablePromiseRejectionTracker = jest.fn();
  watchUnhandledRejections({ enablePromiseRejectionTracker });
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(0, new TypeError('code=482913'));

  const [path, { kind, message }] = post.mock.lastCall;
  expect({ path, kind }).toEqual({ path: '/diagnostics', kind: 'unhandled_rejection' });
  expect(message).toMatch(/^TypeError\n/);
  expect(message).not.toContain('482913');
});
