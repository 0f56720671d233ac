import { randomUUID } from 'node:crypto';

import { addVisit } from '../../../../dev/fakeApi/fixtures';
import { buildErrorReply } from '../../../../dev/fakeApi/replies';
import { saveVisit } from '../queue/saveVisit';
import {
  buildFields,
  fakeApi,
  getSlotStart,
  resetServerAndStorage,
  restartApp,
  runWithFullStorage,
  signIn,
} from './queueHarness';

beforeEach(resetServerAndStorage);

function getPatchBodies() {
  return fakeApi.getRequests('PATCH /visits/:id').map((request) => request.body);
}

async function signInWithVisit() {
  const serverVisit = addVisit(fakeApi.state, buildFields(0));
  const app = await signIn();
  return { app, serverVisit, visit: await app.getVisit(serverVisit.id) };
}

async function queueThreeEditsUntilSessionExpires() {
  const { app, visit } = await signInWithVisit();
  for (const notes of ['first', 'second', 'third']) await app.actions.updateVisit(visit, { notes });
  fakeApi.state.sessions = [];
  await expect(app.flushQueue()).rejects.toMatchObject({ status: 401 });
  fakeApi.requests = [];
}

test('saving twice and losing the response creates one visit', async () => {
  const app = await signIn();
  const visitId = randomUUID();
  await app.actions.createVisit(visitId, buildFields(0));
  await app.actions.createVisit(visitId, buildFields(0));
  fakeApi.loseNextResponse('POST /visits');
  await expect(app.flushQueue()).rejects.toMatchObject({ code: 'network_error' });

  await app.flushQueue();

  expect(fakeApi.state.visits).toHaveLength(1);
  expect(await app.getWrites()).toEqual([]);
});

test('after a 401 the same account replays its edits in order, each on the returned version', async () => {
  await queueThreeEditsUntilSessionExpires();

  const app = await signIn();
  await app.flushQueue();

  expect(getPatchBodies()).toMatchObject([
    { notes: 'first', expectedVersion: 1 },
    { notes: 'second', expectedVersion: 2 },
    { notes: 'third', expectedVersion: 3 },
  ]);
});

test('after a 401 another account neither sees nor sends the edits', async () => {
  await queueThreeEditsUntilSessionExpires();

  const app = await signIn('new-partner');
  await app.flushQueue();

  expect(await app.getVisits()).toEqual([]);
  expect(getPatchBodies()).toEqual([]);
});

test.each([
  [403, 'agent_not_active'],
  [429, 'rate_limited'],
  [503, 'database_unavailable'],
])('a write stays pending after %i %s', async (status, code) => {
  const app = await signIn();
  await app.bookVisit(0);
  fakeApi.forceNextReply('POST /visits', buildErrorReply(status, code));

  await expect(app.flushQueue()).rejects.toMatchObject({ code });

  expect(await app.getVisits()).toMatchObject([{ isPending: true }]);
});

test('a refused write does not stop the writes of other visits', async () => {
  const { app } = await signInWithVisit();
  await app.bookVisit(0);
  const laterVisit = await app.bookVisit(1);

  await app.flushQueue();

  expect(await app.getWrites()).toMatchObject([{ error: { code: 'visit_overlap' } }]);
  expect(fakeApi.state.visits.at(-1).id).toBe(laterVisit.id);
});

test('an overlap refusal caches the conflicting visit, so the form can avoid it', async () => {
  const app = await signIn();
  const conflictingVisit = addVisit(fakeApi.state, buildFields(0));
  await app.bookVisit(0);

  await app.flushQueue();

  expect(await app.getVisit(conflictingVisit.id)).toEqual(conflictingVisit);
});

test('a kill right after a sync keeps the visit in the stored cache', async () => {
  const app = await signIn();
  const visit = await app.bookVisit(0);
  await app.flushQueue();

  const restartedApp = await restartApp();

  expect(await restartedApp.getVisits()).toMatchObject([{ id: visit.id, version: 1 }]);
});

test('a save rejects and shows nothing when the storage write fails', async () => {
  const app = await signIn();

  await expect(runWithFullStorage(() => app.bookVisit(0))).rejects.toThrow('disk is full');

  expect(await app.getVisits()).toEqual([]);
});

test('an edit sends only the changed fields', async () => {
  const { app, visit } = await signInWithVisit();

  await saveVisit(app.actions, { visit, fields: buildFields(0, { durationMin: 45 }) });
  await app.flushQueue();

  expect(getPatchBodies()).toEqual([
    { durationMin: 45, expectedVersion: 1, queuedAt: expect.any(String) },
  ]);
});

test('a form saved without changes queues nothing', async () => {
  const { app, visit } = await signInWithVisit();

  await saveVisit(app.actions, { visit, fields: buildFields(0) });

  expect(await app.getWrites()).toEqual([]);
});

test('an edit conflicts when another phone changed the same field while the form was open', async () => {
  const { app, serverVisit, visit } = await signInWithVisit();
  Object.assign(serverVisit, { notes: 'theirs', version: 2 });
  await app.refetchVisits();

  await app.actions.updateVisit(visit, { notes: 'mine' });
  await app.flushQueue();

  expect(await app.getWrites()).toMatchObject([{ error: { code: 'version_conflict' } }]);
});

test('an edit syncs when another phone changed another field while the form was open', async () => {
  const { app, serverVisit, visit } = await signInWithVisit();
  Object.assign(serverVisit, { durationMin: 45, version: 2 });
  await app.refetchVisits();

  await app.actions.updateVisit(visit, { notes: 'mine' });
  await app.flushQueue();

  expect(serverVisit).toMatchObject({ durationMin: 45, notes: 'mine' });
});

test('a cancellation syncs although another phone edited the visit', async () => {
  const { app, serverVisit, visit } = await signInWithVisit();
  Object.assign(serverVisit, { notes: 'theirs', version: 2 });

  await app.actions.updateVisit(visit, { status: 'cancelled' });
  await app.flushQueue();

  expect(serverVisit.status).toBe('cancelled');
});

test.each([
  ['deletion', (actions, visit) => actions.deleteVisit(visit)],
  ['cancellation', (actions, visit) => actions.updateVisit(visit, { status: 'cancelled' })],
])('the %s of a visit that another phone deleted succeeds', async (name, runAction) => {
  const { app, visit } = await signInWithVisit();
  fakeApi.state.visits = [];

  await runAction(app.actions, visit);
  await app.flushQueue();

  expect(await app.getVisits()).toEqual([]);
});

test('an edit of a visit that another phone deleted fails and keeps its typed data', async () => {
  const { app, visit } = await signInWithVisit();
  fakeApi.state.visits = [];

  await app.actions.updateVisit(visit, { notes: 'mine' });
  await app.flushQueue();

  expect(await app.getVisits()).toMatchObject([
    { failedWrite: { error: { code: 'not_found' } }, queuedFields: { notes: 'mine' } },
  ]);
});

test('a corrected write keeps the queuedAt of the original', async () => {
  const { app } = await signInWithVisit();
  const { id: visitId } = await app.bookVisit(0);
  await app.flushQueue();

  await saveVisit(app.actions, { visit: await app.getVisit(visitId), fields: buildFields(1) });
  await app.flushQueue();

  const [refusedRequest, correctedRequest] = fakeApi.getRequests('POST /visits');
  expect(correctedRequest.body).toEqual({ ...refusedRequest.body, start: getSlotStart(1) });
});
