import { focusManager } from '@tanstack/react-query';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';

import { getNow, toPhoneTime } from '../../stores/clockStore';
import { isExpired } from './accessCodeRules';
import { getAccessCodes, useAccessCodeStore } from './accessCodeStore';

const useClipboardStore = create(() => ({ copiedCode: null }));

export async function copyAccessCode(accessCode) {
  useClipboardStore.setState({ copiedCode: accessCode });
  await setStringAsync(accessCode.code, {
    android: { isSensitive: true },
    ios: { localOnly: true, expiresAt: toPhoneTime(accessCode.validTo) },
  });
}

// Reading the clipboard can open a paste dialog on iOS, so it is read only when it may hold a code.
async function clearErasedCode() {
  const { copiedCode } = useClipboardStore.getState();
  if (!copiedCode || getAccessCodes().some(({ id }) => id === copiedCode.id)) return;

  useClipboardStore.setState({ copiedCode: null });
  const wasClearedBySystem = Platform.OS === 'ios' && isExpired(copiedCode, getNow());
  if (!wasClearedBySystem && (await getStringAsync()) === copiedCode.code) await setStringAsync('');
}

/** Clears a copied code from the clipboard once it is erased. Returns the unsubscribe function. */
export function watchCopiedCode() {
  // Android reads an empty clipboard until the window has focus, which comes after the foreground.
  let hasWindowFocus = true;

  function checkClipboard() {
    if (hasWindowFocus && focusManager.isFocused()) clearErasedCode();
  }

  function watchWindowEvent(eventName) {
    const subscription = AppState.addEventListener(eventName, () => {
      hasWindowFocus = eventName === 'focus';
      checkClipboard();
    });
    return () => subscription.remove();
  }

  const unsubscribers = [
    useAccessCodeStore.subscribe(checkClipboard),
    focusManager.subscribe(checkClipboard),
    ...(Platform.OS === 'android' ? ['focus', 'blur'].map(watchWindowEvent) : []),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
