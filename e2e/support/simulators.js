import { expect } from '@playwright/test';

import { createHttpClient } from './httpClient';

const lockClient = createHttpClient(process.env.E2E_LOCK_SIMULATOR_URL);
const mailClient = createHttpClient(process.env.E2E_MAIL_SINK_URL);

export const lockSimulator = {
  /** Enters `code` on the lock's keypad and returns whether the door opens. */
  async isCodeAccepted(lockId, code) {
    const { accepted } = await lockClient.post(`/locks/${lockId}/verifications`, { code });
    return accepted;
  },

  /** @param {{ mode?: 'normal' | 'fail' | 'hang', nextCode?: string }} behavior */
  setBehavior(lockId, behavior) {
    return lockClient.put('/behavior', { lockId, ...behavior });
  },
};

export const mailSink = {
  /** Returns every `{ to, subject, body }` sent to `to`, oldest first. */
  listMessages(to) {
    return mailClient.get('/messages', { params: { to } });
  },

  /** Waits for a message to `to` whose body matches `bodyPattern`, and returns the newest. */
  async waitForMessage(to, bodyPattern = /./) {
    const findMessage = async () =>
      (await mailSink.listMessages(to)).findLast(({ body }) => bodyPattern.test(body));
    await expect.poll(findMessage).toBeDefined();
    return findMessage();
  },
};
