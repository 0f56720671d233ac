import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { storageKeys } from '../config/storageKeys';

export const useSessionStore = create(() => ({
  isRestored: false,
  secureStore: null,
  token: null,
  accountId: null,
  /** Why the previous session ended: 'signed_out', 'account_deleted', 'expired' (a 401) or null. */
  endReason: null,
}));

export function isSignedInAs(accountId) {
  return useSessionStore.getState().accountId === accountId;
}

// The iOS keychain survives a reinstall and AsyncStorage does not.
async function deleteSessionOfPreviousInstall(secureStore) {
  if (await AsyncStorage.getItem(storageKeys.installMarker())) return;
  await secureStore.deleteItemAsync(storageKeys.session());
  await AsyncStorage.setItem(storageKeys.installMarker(), 'true');
}

/** Loads the stored session. If the secure store is unreadable, the app starts signed out. */
export async function restoreSession(secureStore) {
  try {
    await deleteSessionOfPreviousInstall(secureStore);
    const storedSession = await secureStore.getItemAsync(storageKeys.session());
    if (storedSession) useSessionStore.setState(JSON.parse(storedSession));
  } finally {
    useSessionStore.setState({ isRestored: true, secureStore });
  }
}

export async function startSession({ token, accountId }) {
  const { secureStore } = useSessionStore.getState();
  await secureStore.setItemAsync(storageKeys.session(), JSON.stringify({ token, accountId }), {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  useSessionStore.setState({ token, accountId, endReason: null });
}

export async function endSession(endReason) {
  const { secureStore } = useSessionStore.getState();
  useSessionStore.setState({ token: null, accountId: null, endReason });
  await secureStore.deleteItemAsync(storageKeys.session());
}
