import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  addVisit,
  buildErrorReply,
  fakeApi,
  navigateTo,
  pressButton,
  renderApp,
  tapNotification,
} from '../../../../dev/jest';

beforeEach(() => {
  fakeApi.state.visits = [];
});

async function openVisit(fields) {
  const visit = addVisit(fakeApi.state, fields);
  const user = await renderApp('partner');
  await navigateTo('VisitDetail', { visitId: visit.id });
  await screen.findByRole('button', { name: /Bulevardi 21 C 9/ });
  return { user, visit };
}

test('a visit before the cached range is fetched', async () => {
  await openVisit({ start: '2027-02-10T09:00:00Z' });

  expect(screen.getByText('10:00 – 10:30')).toBeVisible();
});

test('a visit in two hours cannot be marked done or no-show yet', async () => {
  await openVisit({ startsInMinutes: 120 });

  expect(screen.getByRole('button', { name: 'Mark done' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Mark no-show' })).toBeDisabled();
});

test('a visit that has started cannot be deleted', async () => {
  await openVisit({ startsInMinutes: -5 });

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('Mark done preselects no outcome', async () => {
  const { user } = await openVisit({ startsInMinutes: -5 });

  await user.press(screen.getByRole('button', { name: 'Mark done' }));

  expect(await screen.findByRole('button', { name: 'Save outcome' })).toBeDisabled();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a visit that ended an hour ago offers its outcome and no code', async () => {
  await openVisit({ startsInMinutes: -90 });

  expect(screen.getByRole('button', { name: 'Mark done' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /access code/i })).toBeNull();
});

test('a done visit offers only the code that it may already have', async () => {
  await openVisit({ startsInMinutes: -5, status: 'done', outcome: 'interested' });

  expect(screen.getByRole('button', { name: /access code/i })).toHaveAccessibleName(
    'Show access code',
  );
});

test('Extend adds 15 minutes to a running visit', async () => {
  const { user, visit } = await openVisit({ startsInMinutes: -5 });

  await user.press(screen.getByRole('button', { name: 'Extend by 15 minutes' }));

  await waitFor(() => expect(visit.durationMin).toBe(45));
});

test('Extend names the visit that it would overlap', async () => {
  addVisit(fakeApi.state, { startsInMinutes: 30, prospectName: 'Noora Laine' });
  const { user } = await openVisit({ startsInMinutes: -5 });

  await user.press(screen.getByRole('button', { name: 'Extend by 15 minutes' }));

  expect(await screen.findByText(/overlaps your visit with Noora Laine/)).toBeOnTheScreen();
});

test('Message opens the SMS app with a ready text', async () => {
  const { user } = await openVisit();

  await user.press(screen.getByRole('button', { name: 'Message' }));
  await user.press(await screen.findByRole('button', { name: /I've arrived/ }));

  expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toMatch(
    /^sms:\+358501234567[?&]body=Hi Elias, .* I'm at Bulevardi 21 C 9\./,
  );
});

test('Message has a ready text for a cancelled visit', async () => {
  const { user } = await openVisit({ status: 'cancelled' });

  await user.press(screen.getByRole('button', { name: 'Message' }));

  expect(
    await screen.findByText(/your visit to Bulevardi 21 C 9 .* is cancelled/),
  ).toBeOnTheScreen();
});

test('Book again opens the form with the same prospect', async () => {
  const { user } = await openVisit();

  await user.press(screen.getByRole('button', { name: 'Book again' }));

  expect(await screen.findByLabelText('Prospect name')).toHaveDisplayValue('Elias Virtanen');
});

test("a tap on another visit's reminder closes the open confirmation", async () => {
  const otherVisit = addVisit(fakeApi.state, { startsInMinutes: 30, prospectName: 'Noora Laine' });
  const { user } = await openVisit({ startsInMinutes: -5 });
  await user.press(screen.getByRole('button', { name: 'Cancel visit' }));
  await screen.findByText('Cancel this visit?');

  await act(() => tapNotification({ content: { data: { visitId: otherVisit.id } } }));

  await waitFor(() => expect(screen.queryByText('Cancel this visit?')).toBeNull());
});

describe('a refused deletion', () => {
  async function requestRefusedDeletion() {
    fakeApi.forceNextReply('DELETE /visits/:id', buildErrorReply(409, 'visit_started'));
    const { user } = await openVisit({ startsInMinutes: 60 });
    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete visit');
    await screen.findByText(/couldn't be deleted/);
    return user;
  }

  test('is discarded by Keep visit', async () => {
    const user = await requestRefusedDeletion();

    await pressButton(user, 'Keep visit');

    await waitFor(() => expect(screen.queryByText(/couldn't be deleted/)).toBeNull());
  });

  test('asks before it becomes a cancellation', async () => {
    const user = await requestRefusedDeletion();

    await pressButton(user, 'Cancel visit');

    expect(await screen.findByText('Cancel this visit?')).toBeOnTheScreen();
  });
});
