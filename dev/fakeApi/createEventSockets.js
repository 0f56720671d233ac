import { WebSocketServer } from 'ws';

/** Accepts /events on `server`. The fake's routes publish nothing: a test sends each event itself. */
export function createEventSockets(server) {
  let totalCount = 0;
  const { clients } = new WebSocketServer({ server, path: '/events' }).on('connection', () => {
    totalCount += 1;
  });

  return {
    getOpenCount: () => clients.size,
    getTotalCount: () => totalCount,
    sendEvent: (event) => clients.forEach((socket) => socket.send(JSON.stringify(event))),
    closeAll: (closeCode) => clients.forEach((socket) => socket.close(closeCode)),
    terminateAll: () => clients.forEach((socket) => socket.terminate()),
  };
}
