const nodeFetch = globalThis.fetch;
const listeners = new Set();
let isConnected = true;
let configuration;

const getState = () => ({ isConnected, isInternetReachable: isConnected });

function notifyListener(listener) {
  listener(getState());
  if (isConnected) configuration.reachabilityTest();
}

/** The part of NetInfo that the app uses. */
export const netInfo = {
  configure(options) {
    configuration = options;
  },
  refresh: async () => getState(),
  addEventListener(listener) {
    listeners.add(listener);
    notifyListener(listener);
    return () => listeners.delete(listener);
  },
};

export function setConnected(value) {
  isConnected = value;
  listeners.forEach(notifyListener);
}

export function resetNetwork() {
  listeners.clear();
  isConnected = true;
}

// Node has no XMLHttpRequest, so axios sends its requests through fetch.
globalThis.fetch = (...args) =>
  isConnected ? nodeFetch(...args) : Promise.reject(new TypeError('fetch failed'));
