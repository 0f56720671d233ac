import { endSession, useSessionStore } from '../stores/sessionStore';
import { getBackoffDelayMs } from '../utils/backoff';
import { getServerUrl } from './apiClient';

const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Calls `onEvent({ type, id })` for each event of the current session, and reconnects with backoff.
 * Each connection starts with a `ready` event. Returns the function that closes the socket.
 */
export function openEventSocket(onEvent) {
  const { token } = useSessionStore.getState();
  let socket;
  let retryCount = 0;
  let retryTimeoutId;

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type === 'ready') retryCount = 0;
    onEvent(event);
  }

  function handleClose({ code }) {
    if (useSessionStore.getState().token !== token) return;

    if (code === SESSION_ENDED_CLOSE_CODE) {
      endSession('expired');
    } else {
      retryTimeoutId = setTimeout(connectSocket, getBackoffDelayMs(retryCount));
      retryCount += 1;
    }
  }

  function connectSocket() {
    socket = new WebSocket(getServerUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connectSocket();
  return function closeSocket() {
    clearTimeout(retryTimeoutId);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
}
