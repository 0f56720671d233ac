import { endSession, useSessionStore } from '../stores/sessionStore';
import { getBackoffDelayMs } from '../utils/backoff';
import { getServerUrl } from './apiClient';

const SESSION_ENDED_CLOSE_CODE = 4401;
// The server sends a message at least every 20 seconds. A half-open connection never closes itself.
const IDLE_TIMEOUT_MS = 45_000;

/**
 * Calls `onEvent({ type, id })` for each event of the current session, and reconnects with backoff.
 * Each connection starts with a `ready` event. Returns the function that closes the socket.
 */
export function openEventSocket(onEvent) {
  const { token } = useSessionStore.getState();
  let socket;
  let retryCount = 0;
  let retryTimeoutId;
  let idleTimeoutId;

  function closeSocket() {
    clearTimeout(retryTimeoutId);
    clearTimeout(idleTimeoutId);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function handleDisconnect(closeCode) {
    closeSocket();
    if (useSessionStore.getState().token !== token) return;

    if (closeCode === SESSION_ENDED_CLOSE_CODE) {
      endSession('expired');
    } else {
      retryTimeoutId = setTimeout(connectSocket, getBackoffDelayMs(retryCount));
      retryCount += 1;
    }
  }

  function restartIdleTimeout() {
    clearTimeout(idleTimeoutId);
    idleTimeoutId = setTimeout(() => handleDisconnect(null), IDLE_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    restartIdleTimeout();
    const event = JSON.parse(data);
    if (event.type === 'ready') retryCount = 0;
    if (event.type !== 'heartbeat') onEvent(event);
  }

  function connectSocket() {
    socket = new WebSocket(getServerUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => handleDisconnect(code);
    restartIdleTimeout();
  }

  connectSocket();
  return closeSocket;
}
