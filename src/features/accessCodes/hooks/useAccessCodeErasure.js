import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getNow, useClockStore } from '../../../stores/clockStore';
import { useQueueStore } from '../../visits/queue/queueStore';
import { isExpired, isRevokingWrite } from '../accessCodeRules';
import { eraseAccessCode, getAccessCodes, useAccessCodeStore } from '../accessCodeStore';
import { watchCopiedCode } from '../codeClipboard';

function watchExpiry() {
  let timeoutId;

  function scheduleErasure() {
    clearTimeout(timeoutId);
    const delaysMs = getAccessCodes().map(({ validTo }) => new Date(validTo) - getNow());
    if (delaysMs.length > 0)
      timeoutId = setTimeout(eraseExpiredCodes, Math.max(0, Math.min(...delaysMs)));
  }

  function eraseExpiredCodes() {
    getAccessCodes()
      .filter((accessCode) => isExpired(accessCode, getNow()))
      .forEach(({ visitId }) => eraseAccessCode(visitId, 'expired'));
    scheduleErasure();
  }

  scheduleErasure();
  const unsubscribers = [
    useAccessCodeStore.subscribe(scheduleErasure),
    // Timers do not run in the background.
    focusManager.subscribe(eraseExpiredCodes),
    useClockStore.subscribe(eraseExpiredCodes),
  ];
  return () => {
    clearTimeout(timeoutId);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

function eraseRevokedCodes(writesByAccountId) {
  Object.values(writesByAccountId)
    .flat()
    .filter(isRevokingWrite)
    .forEach((write) => eraseAccessCode(write.visit.id, 'revoked'));
}

/** Erases each code at its expiry or when a write that revokes it is queued, on any screen. */
export function useAccessCodeErasure() {
  useEffect(() => watchExpiry(), []);
  useEffect(() => useQueueStore.subscribe(eraseRevokedCodes), []);
  useEffect(() => watchCopiedCode(), []);
}
