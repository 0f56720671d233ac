import { act, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { requestExactAlarmPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import {
  addVisit,
  fakeApi,
  getAccount,
  goOffline,
  navigateTo,
  notificationCenter,
  pressButton,
  renderApp,
  sendEvent,
  spendMinutesInBackground,
  tapNotification,
  waitUntilStored,
} from '../../../../dev/jest';
import { signOut } from '../../profile/signOut';

const REMINDER_TEXT =
  "Noora Laine, Bulevardi 21 C 9. Get your access code before you go inside. It's available from 11:45.";

const getNoonVisit = () => fakeApi.state.visits[1];
const getScheduledRequests = () => [...notificationCenter.scheduledRequests.values()];

function waitForReminderTimes(expectedTimes) {
  return waitFor(() => {
    const times = getScheduledRequests().map(({ trigger }) => format(trigger.date, 'HH:mm'));
    expect(times.sort()).toEqual(expectedTimes);
  });
}

async function renderWithReminder() {
  notificationCenter.permissionStatus = 'granted';
  const user = await renderApp('partner');
  await waitForReminderTimes(['11:30']);
  return user;
}

async function changePreferences(preferences) {
  const { agent } = getAccount(fakeApi.state, 'partner');
  Object.assign(agent.notificationPreferences, preferences);
  await sendEvent('agent_changed', agent.id);
}

test('a reminder names the visit and says to get the code first', async () => {
  await renderWithReminder();

  expect(getScheduledRequests()[0].content).toEqual({
    title: 'Visit · Today at 12:00',
    body: REMINDER_TEXT,
    sound: true,
    data: { visitId: getNoonVisit().id },
  });
});

test('a reminder follows a visit moved on another phone', async () => {
  await renderWithReminder();
  Object.assign(getNoonVisit(), { start: '2027-06-15T13:00:00Z', version: 2 });

  await sendEvent('visit_changed', getNoonVisit().id);

  await waitForReminderTimes(['14:30']);
});

test('a visit booked inside the lead time is reminded when its code becomes available', async () => {
  await renderWithReminder();

  await sendEvent('visit_changed', addVisit(fakeApi.state, { start: '2027-06-15T08:25:00Z' }).id);

  await waitForReminderTimes(['10:10', '11:30']);
});

test('a visit cancelled offline loses its reminder', async () => {
  const user = await renderWithReminder();
  await goOffline();
  await navigateTo('VisitDetail', { visitId: getNoonVisit().id });

  await pressButton(user, 'Cancel visit');
  await screen.findByText('Cancel this visit?');
  await pressButton(user, 'Cancel visit');

  await waitForReminderTimes([]);
});

test('a reminder follows the lead time', async () => {
  await renderWithReminder();

  await changePreferences({ reminderLeadMinutes: 60 });

  await waitForReminderTimes(['11:00']);
});

test('turning reminders off cancels them', async () => {
  await renderWithReminder();

  await changePreferences({ visitReminders: false });

  await waitForReminderTimes([]);
});

test('sign-out cancels the reminders', async () => {
  await renderWithReminder();

  await act(signOut);

  await waitForReminderTimes([]);
});

test('a tap on a reminder opens its visit', async () => {
  await renderWithReminder();

  await act(() => tapNotification(getScheduledRequests()[0]));

  expect(await screen.findByText('12:00 – 12:30')).toBeOnTheScreen();
});

test('a tap that starts the app opens its visit', async () => {
  tapNotification({ content: { data: { visitId: getNoonVisit().id } } });

  await renderApp('partner');

  expect(await screen.findByText('12:00 – 12:30')).toBeOnTheScreen();
});

test('permission is asked only after the first visit is saved', async () => {
  const user = await renderApp('partner');
  const { propertyId, prospectName, prospectPhone } = getNoonVisit();
  await navigateTo('VisitForm', { propertyId, prospectName, prospectPhone });
  await screen.findByRole('button', { name: 'Save visit' });
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  await pressButton(user, 'Save visit');

  await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalledTimes(1));
});

test('Notifications leads to the exact alarm setting while it is off', async () => {
  notificationCenter.allowsExactAlarms = false;
  const user = await renderWithReminder();
  await navigateTo('Notifications');

  await pressButton(user, 'Open settings');

  expect(requestExactAlarmPermissionsAsync).toHaveBeenCalled();
});

describe('with permission denied', () => {
  beforeEach(() => {
    notificationCenter.permissionStatus = 'denied';
  });

  test('a reminder shows inside the app, also offline', async () => {
    await renderApp('partner');
    await waitUntilStored('"presenter":"app"');
    await goOffline();

    await spendMinutesInBackground(91);

    expect(await screen.findByText(REMINDER_TEXT)).toBeOnTheScreen();
  });

  test('Profile leads to the system settings', async () => {
    const user = await renderApp('partner');
    await navigateTo('Profile');

    await pressButton(user, 'Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
