const nodeFetch = globalThis.fetch;
const listeners = new Set();
let isConnected = true;

const getState = () => ({ isConnected, isInternetReachable: isConnected });

/** The part of NetInfo that the app uses. */
export const netInfo = {
  configure: jest.fn(),
  refresh: async () => getState(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(getState());
    return () => listeners.delete(listener);
  },
};

export function setConnected(value) {
  isConnected = value;
  listeners.forEach((listener) => listener(getState()));
}

export function resetNetwork() {
  listeners.clear();
  isConnected = true;
}

// Node has no XMLHttpRequest, so axios sends its requests through fetch.
globalThis.fetch = (...args) =>
  isConnected ? nodeFetch(...args) : Promise.reject(new TypeError('fetch failed'));
