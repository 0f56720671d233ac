import { screen } from '@testing-library/react-native';

import {
  addVisit,
  buildErrorReply,
  fakeApi,
  navigateTo,
  renderApp,
  spendMinutesInBackground,
} from '../../../../dev/jest';

async function openAgenda(params) {
  const user = await renderApp('partner');
  await navigateTo('Tabs', { screen: 'Agenda', params });
  return user;
}

async function openAgendaWithRefusedVisit() {
  fakeApi.forceNextReply('POST /visits', buildErrorReply(409, 'property_not_visitable'));
  const user = await openAgenda();
  await navigateTo('VisitForm', { prospectName: 'Leo Salmi', prospectPhone: '+358501234567' });
  await user.press(await screen.findByRole('button', { name: 'Save visit' }));
  await screen.findByRole('button', { name: 'Change property' });
  return user;
}

test('the week of Sunday 2 January 2028 runs from 27 December', async () => {
  jest.setSystemTime(new Date('2028-01-02T12:00'));
  ['2027-12-26', '2027-12-27', '2028-01-02', '2028-01-03'].forEach((day) =>
    addVisit(fakeApi.state, { start: `${day}T14:00:00Z`, prospectName: `Prospect ${day}` }),
  );
  const user = await openAgenda();

  await user.press(screen.getByRole('radio', { name: 'Week' }));

  const names = await screen.findAllByText(/^Prospect/);
  expect(names.map((name) => name.props.children).sort()).toEqual([
    'Prospect 2027-12-27',
    'Prospect 2028-01-02',
  ]);
});

test('a week before the cached range is fetched on demand', async () => {
  addVisit(fakeApi.state, { start: '2027-02-10T09:00:00Z', prospectName: 'Jonas Berg' });

  await openAgenda({ date: '2027-02-10T09:00:00Z' });

  expect(await screen.findByText('Jonas Berg')).toBeVisible();
});

test('Today returns from another week', async () => {
  const user = await openAgenda();
  await user.press(screen.getByRole('button', { name: 'Next week' }));
  await screen.findByText('No visits scheduled');

  await user.press(screen.getByRole('button', { name: 'Today, 15 June' }));

  expect(await screen.findByText('Today · 2 visits')).toBeVisible();
});

test('Agenda opened on a visit of today shows the new day after midnight', async () => {
  addVisit(fakeApi.state, { start: '2027-06-16T12:00:00Z', prospectName: 'Jonas Berg' });
  await openAgenda({ date: '2027-06-15T12:00:00Z' });
  await screen.findByText('Today · 2 visits');

  await spendMinutesInBackground(24 * 60);

  expect(await screen.findByText('Today · 1 visit')).toBeVisible();
});

test('a failed write can be reached from another week', async () => {
  const user = await openAgendaWithRefusedVisit();
  await user.press(screen.getByRole('button', { name: 'Next week' }));

  await user.press(await screen.findByRole('button', { name: /^Go to Tue/ }));

  expect(await screen.findByText('The property no longer takes visits.')).toBeVisible();
});

test('discarding a refused visit removes it', async () => {
  const user = await openAgendaWithRefusedVisit();

  await user.press(screen.getByRole('button', { name: 'Discard' }));
  await user.press(await screen.findByRole('button', { name: 'Discard visit' }));

  expect(await screen.findByText('Today · 2 visits')).toBeVisible();
});

test('a refusal replaces the success toast', async () => {
  await openAgendaWithRefusedVisit();

  expect(await screen.findByText('Check your visit with Leo Salmi.')).toBeOnTheScreen();
  expect(screen.queryByText('Visit saved')).not.toBeOnTheScreen();
});
