import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fakeApi,
  getAccount,
  goToBackground,
  goToForeground,
  navigateTo,
  pressButton,
  renderApp,
  TRAINING_MODULES,
  waitUntilStored,
} from '../../dev/jest';

async function leaveAndReopenApp() {
  await goToBackground();
  await goToForeground();
}

async function waitForFirstRequestBody(routeName) {
  await waitFor(() => expect(fakeApi.getRequests(routeName)).not.toHaveLength(0));
  return fakeApi.getRequests(routeName)[0].body;
}

async function waitForFirstEventNames() {
  const { events } = await waitForFirstRequestBody('POST /usage-events');
  return events.map(({ name }) => name);
}

describe('usage events', () => {
  test('are the names of the opened screens, sent in one batch', async () => {
    await renderApp('training');
    await navigateTo('Lesson', { moduleId: TRAINING_MODULES[0].id });

    await leaveAndReopenApp();

    expect(await waitForFirstEventNames()).toEqual([
      'screen_view.ApplicationStatus',
      'screen_view.Lesson',
    ]);
  });

  test('omit the screens opened while usage data was off', async () => {
    const { agent } = getAccount(fakeApi.state, 'training');
    agent.usageDataEnabled = false;
    await renderApp('training');
    await navigateTo('Profile');
    await navigateTo('Privacy');
    await leaveAndReopenApp();

    await fireEvent(screen.getByLabelText('Share usage data'), 'valueChange', true);
    await waitUntilStored('"usageDataEnabled":true');
    await leaveAndReopenApp();

    expect(await waitForFirstEventNames()).toEqual(['screen_view.Privacy']);
  });
});

describe('a render error', () => {
  async function crashProfileScreen() {
    getAccount(fakeApi.state, 'applied').agent.notificationPreferences = null;
    const user = await renderApp('applied');
    await pressButton(user, 'Profile');
    await screen.findByText('Something went wrong');
    console.error.mockClear();
    return user;
  }

  test('offers a way back to the first screen', async () => {
    const user = await crashProfileScreen();

    await pressButton(user, 'Back to start');

    expect(await screen.findByText(/You've applied/)).toBeOnTheScreen();
  });

  test('is reported with the component that threw', async () => {
    await crashProfileScreen();

    expect(await waitForFirstRequestBody('POST /diagnostics')).toMatchObject({
      kind: 'render_error',
      message: expect.stringContaining('NotificationPreferences'),
    });
  });
});

describe('an uncaught error', () => {
  const error = new Error('code=482913 for Elias Virtanen');
  const defaultHandler = jest.fn();

  beforeEach(() => ErrorUtils.setGlobalHandler(defaultHandler));

  test('is reported without the values in its message', async () => {
    await renderApp('applied');

    ErrorUtils.reportFatalError(error);

    const { kind, message } = await waitForFirstRequestBody('POST /diagnostics');
    expect(kind).toBe('uncaught_error');
    expect(message).not.toMatch(/482913|Elias/);
  });

  test("still reaches React Native's own handler", async () => {
    await renderApp('applied');

    ErrorUtils.reportFatalError(error);

    await waitFor(() => expect(defaultHandler).toHaveBeenCalledWith(error, true));
  });
});
