import { create } from 'zustand';

// The Date header has one-second resolution and arrives late by the response's latency.
const OFFSET_TOLERANCE_MS = 3000;

export const useClockStore = create(() => ({ serverOffsetMs: 0 }));

/** Updates the offset of the server's clock from the phone's, given an HTTP Date header. */
export function recordServerTime(dateHeader) {
  const serverOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(serverOffsetMs - useClockStore.getState().serverOffsetMs) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState({ serverOffsetMs });
  }
}

/** Returns the current time on the server's clock. */
export function getNow() {
  return new Date(Date.now() + useClockStore.getState().serverOffsetMs);
}

/** Converts an instant on the server's clock for a system service that follows the phone's. */
export function toPhoneTime(serverTime) {
  return new Date(new Date(serverTime).getTime() - useClockStore.getState().serverOffsetMs);
}
