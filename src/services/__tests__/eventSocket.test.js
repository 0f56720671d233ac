import { openEventSocket } from '../eventSocket';

const getSockets = () => WebSocket.mock.results.map((result) => result.value);

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
});

afterEach(() => jest.clearAllTimers());

test('a connection without a message for 45 seconds is replaced', () => {
  openEventSocket(jest.fn());

  jest.advanceTimersByTime(46_000);

  expect(getSockets()).toHaveLength(2);
  expect(getSockets()[0].close).toHaveBeenCalled();
});

test('a heartbeat keeps the connection', () => {
  openEventSocket(jest.fn());
  jest.advanceTimersByTime(40_000);

  getSockets()[0].onmessage({ data: JSON.stringify({ type: 'heartbeat' }) });
  jest.advanceTimersByTime(40_000);

  expect(getSockets()).toHaveLength(1);
});

test('a socket that the app closed does not reconnect', () => {
  const closeSocket = openEventSocket(jest.fn());

  closeSocket();
  jest.advanceTimersByTime(120_000);

  expect(getSockets()).toHaveLength(1);
});
