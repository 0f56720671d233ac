// The only place where the app keeps digits. It is never persisted.
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { create } from 'zustand';

/**
 * @typedef {object} CodeEntry Each change replaces the object, so its identity is its revision.
 * @property {object | null} accessCode
 * @property {string} [refreshId] The idempotency key of every attempt to replace `accessCode`.
 * @property {boolean} [isUnconfirmed] The server may have changed `accessCode`.
 * @property {'expired' | 'revoked'} [endReason] Why the previous code was erased.
 */
export const EMPTY_ENTRY = { accessCode: null };

/** `{ [visitId]: CodeEntry }` */
export const useAccessCodeStore = create(() => ({}));

export function getEntry(visitId) {
  return useAccessCodeStore.getState()[visitId];
}

function setEntry(visitId, entry) {
  useAccessCodeStore.setState({ [visitId]: entry });
}

export function getOrCreateEntry(visitId) {
  if (!getEntry(visitId)) setEntry(visitId, { ...EMPTY_ENTRY });
  return getEntry(visitId);
}

export function getAccessCodes() {
  return Object.values(useAccessCodeStore.getState()).flatMap((entry) => entry.accessCode ?? []);
}

export function storeAccessCode(accessCode) {
  const entry = getOrCreateEntry(accessCode.visitId);
  const refreshId = entry.accessCode?.id === accessCode.id ? entry.refreshId : randomUUID();
  const newEntry = { accessCode, refreshId };
  if (!isEqual(newEntry, entry)) setEntry(accessCode.visitId, newEntry);
}

export function markUnconfirmed(visitId) {
  const entry = getEntry(visitId);
  if (entry?.accessCode) setEntry(visitId, { ...entry, isUnconfirmed: true });
}

/** Replaces the entry even when it holds no code, which outdates the requests in flight. */
export function eraseAccessCode(visitId, endReason) {
  const entry = getEntry(visitId);
  if (!entry) return;
  setEntry(visitId, {
    accessCode: null,
    endReason: entry.accessCode ? endReason : entry.endReason,
  });
}

export function eraseAllAccessCodes() {
  useAccessCodeStore.setState({}, true);
}
