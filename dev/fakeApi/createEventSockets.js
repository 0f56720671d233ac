import { WebSocketServer } from 'ws';

const HEARTBEAT_INTERVAL_MS = 20_000;

function startHeartbeat(socket) {
  const message = JSON.stringify({ type: 'heartbeat' });
  const intervalId = setInterval(() => socket.send(message), HEARTBEAT_INTERVAL_MS);
  socket.on('close', () => clearInterval(intervalId));
}

/** Accepts /events on `server`. The fake's routes publish nothing: a test sends each event itself. */
export function createEventSockets(server) {
  let totalCount = 0;
  const { clients } = new WebSocketServer({ server, path: '/events' }).on(
    'connection',
    (socket) => {
      totalCount += 1;
      startHeartbeat(socket);
    },
  );

  return {
    getOpenCount: () => clients.size,
    getTotalCount: () => totalCount,
    sendEvent: (event) => clients.forEach((socket) => socket.send(JSON.stringify(event))),
    closeAll: (closeCode) => clients.forEach((socket) => socket.close(closeCode)),
    terminateAll: () => clients.forEach((socket) => socket.terminate()),
  };
}
