import { getNow } from '../../stores/clockStore';
import { apiClient } from '../apiClient';

const REQUEST_TIME = new Date('2027-06-15T08:00:00Z');
const RESUME_TIME = new Date('2027-06-15T09:00:00Z');

test('a response delivered after the app resumes does not set the clock back', async () => {
  jest.useFakeTimers({ now: REQUEST_TIME });
  async function respondAfterResume(config) {
    jest.setSystemTime(RESUME_TIME);
    return { config, status: 200, headers: { date: REQUEST_TIME.toUTCString() } };
  }

  await apiClient.get('/health', { adapter: respondAfterResume });

  expect(getNow()).toEqual(RESUME_TIME);
});
