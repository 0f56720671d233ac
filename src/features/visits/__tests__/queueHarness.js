// Runs the queue, its storage and the query cache against the fake API, without rendering.
import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import * as secureStore from 'expo-secure-store';

import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { getAccount } from '../../../../dev/fakeApi/fixtures';
import { buildSession } from '../../../../dev/fakeApi/records';
import { createQueryClient } from '../../../config/queryClient';
import { createPersistOptions, storeQueryCache } from '../../../config/queryPersistence';
import { setApiUrl } from '../../../services/apiClient';
import { useSessionStore } from '../../../stores/sessionStore';
import { recentVisitsOptions } from '../hooks/useVisits';
import { applyWrites } from '../queue/applyWrites';
import { flushQueue } from '../queue/flushQueue';
import { loadWrites } from '../queue/queueStore';
import { createVisitActions } from '../queue/visitActions';

const FIRST_SLOT_START = startOfHour(addHours(new Date(), 24));

export const fakeApi = createFakeApi();

beforeAll(async () => setApiUrl(`http://127.0.0.1:${await fakeApi.listen()}`));
afterAll(() => fakeApi.close());

export async function resetServerAndStorage() {
  fakeApi.reset();
  fakeApi.state.visits = [];
  await AsyncStorage.clear();
}

/** Returns the start of a future hour. Visits in different slots never overlap. */
export function getSlotStart(slotIndex) {
  return addHours(FIRST_SLOT_START, slotIndex).toISOString();
}

export function buildFields(slotIndex, fields) {
  return {
    propertyId: fakeApi.state.assignments[0].propertyId,
    start: getSlotStart(slotIndex),
    durationMin: 30,
    prospectName: 'Leo Salmi',
    prospectPhone: '+358501234567',
    notes: null,
    ...fields,
  };
}

/** Starts the app from the device's storage alone, as after a kill. */
export async function restartApp() {
  const { accountId } = useSessionStore.getState();
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(accountId) });
  const actions = createVisitActions(accountId, queryClient);

  async function getVisits() {
    const serverVisits = queryClient.getQueryData(recentVisitsOptions.queryKey);
    return applyWrites(serverVisits, await loadWrites(accountId));
  }

  async function getVisit(visitId) {
    return (await getVisits()).find(({ id }) => id === visitId);
  }

  return {
    actions,
    getVisit,
    getVisits,
    getWrites: () => loadWrites(accountId),
    flushQueue: () => flushQueue(accountId, queryClient),

    async bookVisit(slotIndex, fields) {
      const visitId = randomUUID();
      await actions.createVisit(visitId, buildFields(slotIndex, fields));
      return getVisit(visitId);
    },

    async refetchVisits() {
      await queryClient.fetchQuery({ ...recentVisitsOptions, staleTime: 0 });
      await storeQueryCache(accountId, queryClient);
    },
  };
}

export async function signIn(accountName = 'partner') {
  const session = buildSession({ accountId: getAccount(fakeApi.state, accountName).id });
  fakeApi.state.sessions.push(session);
  const { token, accountId } = session;
  useSessionStore.setState({ token, accountId, secureStore });

  const app = await restartApp();
  await app.refetchVisits();
  return app;
}

/** Runs `task` while every storage write fails. */
export async function runWithFullStorage(task) {
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  try {
    return await task();
  } finally {
    AsyncStorage.setItem.mockImplementation(setItem);
  }
}
