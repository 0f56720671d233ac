import AsyncStorage from '@react-native-async-storage/async-storage';

import { storageKeys } from '../../../config/storageKeys';
import { applyWrites } from '../queue/applyWrites';
import {
  appendWrite,
  discardWrite,
  failWrite,
  findNextWrite,
  retryWrite,
} from '../queue/queueRules';
import { updateWrites } from '../queue/queueStore';
import { buildVisit, buildWrite, getLocalTime } from './builders';

const visit = buildVisit({ time: '10:00' });
const otherVisit = buildVisit({ time: '12:00' });
const LATER_START = getLocalTime('14:00').toISOString();

const creation = buildWrite('create', visit, { start: visit.start });
const failedCreation = { ...creation, error: { code: 'visit_overlap' } };
const failedMove = buildWrite('update', visit, { start: LATER_START }, 'visit_overlap');
const notesEdit = buildWrite('update', visit, { notes: 'Has a dog' });
const cancellation = buildWrite('update', visit, { status: 'cancelled' });
const deletion = buildWrite('delete', visit);
const otherEdit = buildWrite('update', otherVisit, { durationMin: 15 });

describe('queue transitions', () => {
  test('later edits of a visit wait behind its failed write', () => {
    expect(findNextWrite([failedMove, notesEdit, otherEdit])).toBe(otherEdit);
  });

  test.each([
    ['cancellation', cancellation],
    ['deletion', deletion],
  ])('a %s supersedes a failed edit', (name, write) => {
    expect(appendWrite([failedMove], write)).toEqual([write]);
  });

  test('a refused creation that a queued deletion supersedes leaves no write', () => {
    expect(failWrite([creation, notesEdit, deletion], creation, { code: 'visit_overlap' })).toEqual(
      [],
    );
  });

  test('discarding a failed creation also discards its edits', () => {
    expect(discardWrite([failedCreation, notesEdit, otherEdit], failedCreation)).toEqual([
      otherEdit,
    ]);
  });

  test('discarding a failed edit keeps the later edits', () => {
    expect(discardWrite([failedMove, notesEdit], failedMove)).toEqual([notesEdit]);
  });

  test('a write that was already retried is not discarded', () => {
    expect(discardWrite([creation], failedCreation)).toEqual([creation]);
  });

  test('a retried write goes behind the write that resolved its conflict', () => {
    expect(retryWrite([failedMove, otherEdit], failedMove, [])).toEqual([
      otherEdit,
      { ...failedMove, error: null },
    ]);
  });

  test('a second retry does not queue a write that already synced', () => {
    expect(retryWrite([], failedMove, [])).toEqual([]);
  });

  test('an edit that waited cannot undo a correction', () => {
    const waitingEdit = buildWrite('update', visit, { start: visit.start, notes: 'Has a dog' });

    const writes = retryWrite([failedMove, waitingEdit], failedMove, ['start']);

    expect(writes[1].fields).toEqual({ notes: 'Has a dog' });
  });
});

describe('applyWrites', () => {
  test('orders a moved visit by its new start', () => {
    const visits = applyWrites([visit, otherVisit], [{ ...failedMove, error: null }]);

    expect(visits).toMatchObject([{ id: otherVisit.id }, { id: visit.id, isPending: true }]);
  });

  test('shows a refused move at the start that the server holds', () => {
    expect(applyWrites([visit], [failedMove])).toMatchObject([
      { start: visit.start, failedWrite: failedMove },
    ]);
  });

  test('hides a visit whose deletion is pending', () => {
    expect(applyWrites([visit], [deletion])).toEqual([]);
  });

  test('shows a visit again when its deletion is refused', () => {
    expect(applyWrites([visit], [{ ...deletion, error: { code: 'visit_started' } }])).toHaveLength(
      1,
    );
  });
});

test('a stored queue of an unknown format version is never overwritten', async () => {
  const storedQueue = JSON.stringify({ formatVersion: 99, writes: [notesEdit] });
  await AsyncStorage.setItem(storageKeys.visitQueue('account-1'), storedQueue);

  await expect(updateWrites('account-1', () => [])).rejects.toThrow('formatVersion=99');

  expect(await AsyncStorage.getItem(storageKeys.visitQueue('account-1'))).toBe(storedQueue);
});
