import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import {
  addVisit,
  fakeApi,
  goToBackground,
  navigateTo,
  renderApp,
  sendEvent,
  waitForSocketCount,
} from '../../../dev/jest';

async function renderConnectedAgenda() {
  await renderApp('partner');
  await navigateTo('Agenda');
  await screen.findByText('Noora Laine');
  await waitForSocketCount(1);
}

test('visit_changed fetches that visit and not the list', async () => {
  await renderConnectedAgenda();
  fakeApi.requests = [];

  await sendEvent('visit_changed', addVisit(fakeApi.state, { prospectName: 'Leo Salmi' }).id);

  expect(await screen.findByText('Leo Salmi')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /visits')).toEqual([]);
});

test.each(['ready', 'resync'])('%s refetches what changed during the gap', async (eventType) => {
  await renderConnectedAgenda();
  addVisit(fakeApi.state, { prospectName: 'Leo Salmi' });

  await sendEvent(eventType);

  expect(await screen.findByText('Leo Salmi')).toBeOnTheScreen();
});

test('a burst of city events is coalesced', async () => {
  await renderConnectedAgenda();
  await navigateTo('Portfolio');
  await screen.findByText('3 available in Helsinki');
  const [property] = fakeApi.state.properties;
  property.status = 'reserved';
  fakeApi.requests = [];

  times(50, () => fakeApi.eventSockets.sendEvent({ type: 'property_changed', id: property.id }));

  expect(await screen.findByText('2 available in Helsinki')).toBeOnTheScreen();
  expect(fakeApi.getRequests('GET /properties').length).toBeLessThanOrEqual(2);
});

test('the socket closes in the background', async () => {
  await renderConnectedAgenda();

  await goToBackground();

  await waitForSocketCount(0);
});

test('the socket reconnects after the connection drops', async () => {
  await renderConnectedAgenda();
  const connectionCount = fakeApi.eventSockets.getTotalCount();

  fakeApi.eventSockets.terminateAll();

  await waitFor(() => expect(fakeApi.eventSockets.getTotalCount()).toBe(connectionCount + 1));
});

test('a close for an ended session leads to Welcome', async () => {
  await renderConnectedAgenda();

  fakeApi.eventSockets.closeAll(4401);

  expect(await screen.findByText('Become a partner')).toBeOnTheScreen();
});
