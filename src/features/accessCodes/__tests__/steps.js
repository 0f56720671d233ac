import { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { fakeApi, getAccount, navigateTo, renderApp } from '../../../../dev/jest';
import { createVisitActions } from '../../visits/queue/visitActions';

export const ISSUE_ROUTE = 'POST /visits/:id/access-codes';
export const READ_ROUTE = 'GET /visits/:id/access-codes/current';

/** Returns the visit from 10:10 to 10:40, whose code is valid until 10:55. */
export const getVisit = () => fakeApi.state.visits[0];

export const openCode = () => navigateTo('AccessCode', { visitId: getVisit().id });

export const findCode = () => screen.findByLabelText(/^Access code: /);

export async function renderVisit() {
  await renderApp('partner');
  await navigateTo('VisitDetail', { visitId: getVisit().id });
  await screen.findByRole('button', { name: 'Cancel visit' });
}

export async function renderCode() {
  const user = await renderApp('partner');
  await openCode();
  await findCode();
  return user;
}

export function queueUpdate(fields) {
  const actions = createVisitActions(getAccount(fakeApi.state, 'partner').id, new QueryClient());
  return act(() => actions.updateVisit(getVisit(), fields));
}
