import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import { storageKeys } from '../../../config/storageKeys';

// The queue holds data that exists nowhere else: a new format needs a migration in readWrites.
const QUEUE_FORMAT_VERSION = 1;

const storageMutex = new Mutex();

/** Mirrors the stored queues for rendering: `{ [accountId]: writes }`. */
export const useQueueStore = create(() => ({}));

async function readWrites(accountId) {
  const json = await AsyncStorage.getItem(storageKeys.visitQueue(accountId));
  if (json === null) return [];

  const { formatVersion, writes } = JSON.parse(json);
  if (formatVersion !== QUEUE_FORMAT_VERSION) {
    throw new Error(
      `Visit queue has formatVersion=${formatVersion}, expected ${QUEUE_FORMAT_VERSION}`,
    );
  }
  return writes;
}

export function loadWrites(accountId) {
  return storageMutex.runExclusive(async () => {
    const writes = await readWrites(accountId);
    useQueueStore.setState({ [accountId]: writes });
    return writes;
  });
}

/** Stores `transform(writes)`. The screens see the result only after the storage write. */
export function updateWrites(accountId, transform) {
  return storageMutex.runExclusive(async () => {
    const writes = transform(await readWrites(accountId));
    await AsyncStorage.setItem(
      storageKeys.visitQueue(accountId),
      JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, writes }),
    );
    useQueueStore.setState({ [accountId]: writes });
    return writes;
  });
}

export function eraseWrites(accountId) {
  return storageMutex.runExclusive(async () => {
    await AsyncStorage.removeItem(storageKeys.visitQueue(accountId));
    useQueueStore.setState({ [accountId]: [] });
  });
}
