// Random sequences of writes, faults, restarts and edits from another phone. Each note that the
// agent types is a larger number than the one before, so the server's notes reveal the write order.
import * as fc from 'fast-check';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import { addVisit } from '../../../../dev/fakeApi/fixtures';
import { buildErrorReply } from '../../../../dev/fakeApi/replies';
import { saveVisit } from '../queue/saveVisit';
import { getTypedVisit } from '../visitFormRules';
import {
  buildFields,
  fakeApi,
  getSlotStart,
  resetServerAndStorage,
  restartApp,
  runWithFullStorage,
  signIn,
} from './queueHarness';

const RUN_OPTIONS = { seed: 20270615, numRuns: 100 };
const SLOT_COUNT = 4;
const WRITE_ROUTES = ['POST /visits', 'PATCH /visits/:id', 'DELETE /visits/:id'];

function getNextNotes(run) {
  run.noteCount += 1;
  return String(run.noteCount);
}

/** Calls `change(visit, expectedVisit)` for one of the agent's scheduled visits, if there is any. */
async function changeVisit(run, visitIndex, change) {
  const scheduledVisits = run.expectedVisits.filter(({ status }) => status === 'scheduled');
  const expectedVisit = scheduledVisits[visitIndex % scheduledVisits.length];
  if (expectedVisit) await change(await run.app.getVisit(expectedVisit.id), expectedVisit);
}

function updateVisit(run, visitIndex, fields) {
  return changeVisit(run, visitIndex, async (visit, expectedVisit) => {
    await run.app.actions.updateVisit(visit, fields);
    Object.assign(expectedVisit, fields);
  });
}

const STEPS = {
  async book(run, { slotIndex }) {
    const { id, start, notes } = await run.app.bookVisit(slotIndex, { notes: getNextNotes(run) });
    run.expectedVisits.push({ id, start, notes, status: 'scheduled' });
  },
  editNotes: (run, { visitIndex }) => updateVisit(run, visitIndex, { notes: getNextNotes(run) }),
  move: (run, { visitIndex, slotIndex }) =>
    updateVisit(run, visitIndex, { start: getSlotStart(slotIndex) }),
  cancel: (run, { visitIndex }) => updateVisit(run, visitIndex, { status: 'cancelled' }),
  delete: (run, { visitIndex }) =>
    changeVisit(run, visitIndex, async (visit, expectedVisit) => {
      await run.app.actions.deleteVisit(visit);
      expectedVisit.status = 'deleted';
    }),

  flush: (run) => run.app.flushQueue().catch(noop),
  flushWithFullStorage: (run) => runWithFullStorage(() => STEPS.flush(run)),
  flushWithLostResponse(run, { routeName }) {
    fakeApi.loseNextResponse(routeName);
    return STEPS.flush(run);
  },
  flushWithServerError(run, { routeName }) {
    fakeApi.forceNextReply(routeName, buildErrorReply(503, 'database_unavailable'));
    return STEPS.flush(run);
  },
  refetch: (run) => run.app.refetchVisits(),
  async restart(run) {
    run.app = await restartApp();
  },
  fix: (run) => fixFailedWrites(run),

  bookOnAnotherPhone(run, { slotIndex }) {
    const fields = buildFields(slotIndex, { prospectName: 'Another phone' });
    if (!fakeApi.state.visits.some(({ start }) => start === fields.start))
      addVisit(fakeApi.state, fields);
  },
  editOnAnotherPhone(run, { visitIndex }) {
    const visit = fakeApi.state.visits[visitIndex % fakeApi.state.visits.length];
    if (visit) visit.version += 1;
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    // Bookings and edits are listed again, so that most steps find a visit with queued writes.
    name: fc.constantFrom('book', 'book', 'editNotes', 'editNotes', ...Object.keys(STEPS)),
    visitIndex: fc.nat(5),
    slotIndex: fc.nat(SLOT_COUNT - 1),
    routeName: fc.constantFrom(...WRITE_ROUTES),
  }),
  { minLength: 1, maxLength: 40, size: 'max' },
);

/** Fixes each failed write as the agent would: Apply again, or Change time to an unused slot. */
async function fixFailedWrites(run) {
  for (const visit of (await run.app.getVisits()).filter(({ failedWrite }) => failedWrite)) {
    if (visit.failedWrite.error.code === 'version_conflict') {
      await run.app.actions.retryFailedWrite(visit.failedWrite);
    } else {
      run.slotCount += 1;
      const fields = buildFields(run.slotCount, { notes: getTypedVisit(visit).notes });
      await saveVisit(run.app.actions, { visit, fields });
      run.expectedVisits.find(({ id }) => id === visit.id).start = fields.start;
    }
  }
}

async function runSteps(steps, checkStep = noop) {
  await resetServerAndStorage();
  const run = { app: await signIn(), expectedVisits: [], noteCount: 0, slotCount: SLOT_COUNT };
  for (const step of steps) {
    await STEPS[step.name](run, step);
    await checkStep(run);
  }
  return run;
}

async function drainQueue(run) {
  while ((await run.app.getWrites()).length > 0) {
    await fixFailedWrites(run);
    await STEPS.flush(run);
  }
}

function summarizeOwnScheduledVisits(visits) {
  const summaries = visits
    .filter(
      ({ status, prospectName }) => status === 'scheduled' && prospectName !== 'Another phone',
    )
    .map(({ id, start, notes }) => ({ id, start, notes }));
  return sortBy(summaries, 'id');
}

function assertForAllSteps(checkSteps) {
  return fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), RUN_OPTIONS);
}

test('no write is lost: the server ends with what the agent last typed', () =>
  assertForAllSteps(async (steps) => {
    const run = await runSteps(steps);

    await drainQueue(run);

    expect(summarizeOwnScheduledVisits(fakeApi.state.visits)).toEqual(
      summarizeOwnScheduledVisits(run.expectedVisits),
    );
  }));

test('the phone holds what the agent last typed after every step', () =>
  assertForAllSteps(async (steps) => {
    await runSteps(steps, async (run) => {
      const typedVisits = (await run.app.getVisits()).map(getTypedVisit);

      expect(summarizeOwnScheduledVisits(typedVisits)).toEqual(
        summarizeOwnScheduledVisits(run.expectedVisits),
      );
    });
  }));

// The server ignores an immediate replay, so only a replay after a later write could apply twice.
test('no write is applied twice: none is sent again after a later write to its visit', () =>
  assertForAllSteps(async (steps) => {
    const run = await runSteps(steps);

    await drainQueue(run);

    for (const { id } of run.expectedVisits) {
      const sentNotes = fakeApi.requests
        .filter(({ params, body }) => body?.notes && (params.id ?? body.id) === id)
        .map(({ body }) => Number(body.notes));
      expect(sentNotes).toEqual(sortBy(sentNotes));
    }
  }));
