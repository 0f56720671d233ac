import { fromByteArray } from 'base64-js';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useColorScheme } from 'react-native';

import tileArchiveAsset from '../../../../assets/map/city.pmtiles';
// `npm run build:map` writes this file, and so does `npm install`.
import pageAsset from '../../../../assets/map/page.html';
import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { reportDiagnostic } from '../../../services/telemetryService';

/**
 * The app's side of the message protocol that docs/maps.md describes. `status` is 'loading',
 * 'rendered', 'outOfBounds' or 'error'.
 */
export function useMapBridge({ lat, lng, isInteractive }) {
  const { files } = useNativeModules();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const webViewRef = useRef(null);
  const [pageHtml, setPageHtml] = useState(null);
  const [status, setStatus] = useState('loading');

  const handleError = useCallback((error) => {
    reportDiagnostic('map_error', error.message);
    setStatus('error');
  }, []);

  useEffect(() => {
    files.readAssetText(pageAsset).then(setPageHtml, handleError);
  }, [files, handleError]);

  const sendMessage = useCallback((message) => {
    webViewRef.current?.postMessage(JSON.stringify(message));
  }, []);

  useEffect(() => {
    if (status === 'rendered') sendMessage({ type: 'colorScheme', colorScheme });
  }, [colorScheme, sendMessage, status]);

  async function sendArchiveBytes({ requestId, offset, length }) {
    const bytes = await files.readAssetBytes(tileArchiveAsset, { offset, length });
    sendMessage({ type: 'bytes', requestId, base64: fromByteArray(bytes) });
  }

  function handleMessage({ nativeEvent }) {
    const message = JSON.parse(nativeEvent.data);
    switch (message.type) {
      case 'ready':
        sendMessage({ type: 'show', lat, lng, colorScheme, isInteractive });
        break;
      case 'read':
        sendArchiveBytes(message).catch(handleError);
        break;
      case 'rendered':
      case 'outOfBounds':
        setStatus(message.type);
        break;
      case 'error':
        handleError(new Error(message.detail));
        break;
    }
  }

  return { webViewRef, pageHtml, status, handleMessage, handleError };
}
