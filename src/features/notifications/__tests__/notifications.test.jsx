import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  addNotification,
  fakeApi,
  navigateTo,
  pressButton,
  renderApp,
  sendEvent,
} from '../../../../dev/jest';
import { navigationRef } from '../../../navigation/navigationRef';

const PAYOUT = { kind: 'payout_paid', amount: 250, currency: 'EUR', period: '2027-05' };

async function renderNotifications() {
  const user = await renderApp('partner');
  await navigateTo('Notifications');
  return user;
}

test('a new notification appears without a refresh', async () => {
  await renderNotifications();
  await screen.findByText('No notifications yet');

  await sendEvent('notification_created', addNotification(fakeApi.state, PAYOUT).id);

  expect(await screen.findByText('€250.00 paid')).toBeOnTheScreen();
});

test('a payout opens its month in Earnings', async () => {
  addNotification(fakeApi.state, PAYOUT);
  const user = await renderNotifications();

  await pressButton(user, /€250.00 paid/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Earnings',
    params: { period: '2027-05' },
  });
});

test('opening a notification marks it read', async () => {
  const notification = addNotification(fakeApi.state);
  const user = await renderNotifications();

  await pressButton(user, /Your listing is live/);

  await waitFor(() => expect(notification.readAt).not.toBeNull());
});

test('Mark all as read removes the unread state', async () => {
  times(2, () => addNotification(fakeApi.state));
  const user = await renderNotifications();

  await pressButton(user, 'Mark all as read');

  await waitFor(() => expect(screen.queryAllByText('New')).toHaveLength(0));
});

test('the reminder of a visit that has started is marked read', async () => {
  const reminder = addNotification(fakeApi.state, {
    kind: 'visit_reminder',
    start: '2027-06-15T07:00:00Z',
  });

  await renderApp('partner');

  await waitFor(() => expect(reminder.readAt).not.toBeNull());
});

test('Show older loads the next page', async () => {
  addNotification(fakeApi.state, PAYOUT);
  times(20, () => addNotification(fakeApi.state));
  const user = await renderNotifications();

  await pressButton(user, 'Show older');

  expect(await screen.findByText('€250.00 paid')).toBeOnTheScreen();
});
