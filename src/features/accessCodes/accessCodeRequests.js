// No exported function returns digits, so the mutations that call them hold none.
import { onlineManager } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { createAccessCode, fetchCurrentAccessCode } from '../../services/accessCodeService';
import { reportDiagnostic } from '../../services/telemetryService';
import { getNow } from '../../stores/clockStore';
import { useSessionStore } from '../../stores/sessionStore';
import { flushQueue } from '../visits/queue/flushQueue';
import { useQueueStore } from '../visits/queue/queueStore';
import { isAccessWindowOpen } from '../visits/visitRules';
import { isRevokingWrite } from './accessCodeRules';
import {
  eraseAccessCode,
  getAccessCodes,
  getEntry,
  getOrCreateEntry,
  markUnconfirmed,
  storeAccessCode,
} from './accessCodeStore';

function getQueuedWrites(visitId) {
  const writes = useQueueStore.getState()[useSessionStore.getState().accountId] ?? [];
  return writes.filter((write) => write.visit.id === visitId);
}

async function sendAndReport(visitId, sendRequest) {
  try {
    return await sendRequest();
  } catch (error) {
    if (error.code === 'lock_service_unavailable') {
      reportDiagnostic(error.code, `Code request failed for visitId=${visitId}: ${error.message}`);
    }
    throw error;
  }
}

function storeResponse(visitId, accessCode) {
  if (accessCode) storeAccessCode(accessCode);
  else eraseAccessCode(visitId, 'revoked');
}

/** Stores the code that `sendRequest` resolves to, or erases the stored one if that is null. */
async function applyResponse(visitId, sendRequest) {
  // Until the server receives the write, it still returns the code that the write revokes.
  if (getQueuedWrites(visitId).some(isRevokingWrite)) return;

  const entryAtRequest = getOrCreateEntry(visitId);
  const accessCode = await sendAndReport(visitId, sendRequest);
  const entry = getEntry(visitId);

  if (entry === entryAtRequest) {
    storeResponse(visitId, accessCode);
  } else if (entry?.isUnconfirmed && entry.accessCode === entryAtRequest.accessCode) {
    // A concurrent read failed. The response is newer than the stored code, but maybe not current.
    storeResponse(visitId, accessCode);
    markUnconfirmed(visitId);
  } else if (entry && !isEqual(entry.accessCode, accessCode)) {
    // The entry changed during the request, and only the server knows which of the two is newer.
    await readAccessCode(visitId);
  }
}

function readAccessCode(visitId) {
  return applyResponse(visitId, () => fetchCurrentAccessCode(visitId));
}

/** Sends the visit's queued writes, reads its code, and requests one only when there is none. */
export async function loadAccessCode(queryClient, visit) {
  if (getQueuedWrites(visit.id).length > 0) {
    await flushQueue(useSessionStore.getState().accountId, queryClient);
  }
  await readAccessCode(visit.id);

  const hasNoCode = getEntry(visit.id)?.accessCode === null;
  const isSynced = getQueuedWrites(visit.id).length === 0;
  if (hasNoCode && isSynced && isAccessWindowOpen(visit, getNow())) {
    await applyResponse(visit.id, () => createAccessCode(visit.id, { onlyIfNone: true }));
  }
}

/** Reads a code again that may have changed on the server. It never rejects. */
export async function confirmAccessCode(visitId) {
  if (!getEntry(visitId)) return;
  try {
    await readAccessCode(visitId);
  } catch {
    markUnconfirmed(visitId);
  }
}

export function confirmAllAccessCodes() {
  getAccessCodes().forEach(({ visitId }) => confirmAccessCode(visitId));
}

export async function refreshAccessCode(visitId, refreshId) {
  const wasOnline = onlineManager.isOnline();
  try {
    await applyResponse(visitId, () => createAccessCode(visitId, { id: refreshId }));
  } catch (error) {
    // Without a response, the server may or may not have replaced the code.
    if (wasOnline && error.status === null) markUnconfirmed(visitId);
    // When the lock service fails, the server keeps the previous code.
    if (wasOnline && error.code !== 'lock_service_unavailable') confirmAccessCode(visitId);
    throw error;
  }
}
