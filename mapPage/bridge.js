// The page's side of the message protocol that docs/maps.md describes.
import { toByteArray } from 'base64-js';

const pendingReadResolvers = new Map();
let nextRequestId = 0;

export function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addMessageListener(type, listener) {
  function handleEvent(event) {
    const message = JSON.parse(event.data);
    if (message.type === type) listener(message);
  }
  // Android dispatches a non-bubbling event on document and iOS one on window. Capturing gets both.
  window.addEventListener('message', handleEvent, { capture: true });
}

/** Requests a byte range of the tile archive. If the read fails, the app unmounts this page. */
export function readArchiveBytes(offset, length) {
  const requestId = nextRequestId++;
  return new Promise((resolve) => {
    pendingReadResolvers.set(requestId, resolve);
    sendMessage({ type: 'read', requestId, offset, length });
  });
}

addMessageListener('bytes', ({ requestId, base64 }) => {
  const resolveRead = pendingReadResolvers.get(requestId);
  pendingReadResolvers.delete(requestId);
  resolveRead({ data: toByteArray(base64).buffer });
});
