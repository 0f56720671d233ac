import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

/** An iframe with the `source.html`, `onMessage` and `postMessage` API of react-native-webview. */
export default function WebView({
  ref,
  source,
  style,
  onMessage,
  onLoadEnd,
  onShouldStartLoadWithRequest,
  'aria-label': label,
}) {
  const frameRef = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current.contentWindow.postMessage(data, '*'),
  }));

  useEffect(() => {
    function handleMessage({ source: sourceWindow, data }) {
      if (sourceWindow === frameRef.current.contentWindow) onMessage?.({ nativeEvent: { data } });
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  function handleClick(event) {
    const link = event.target.closest('a');
    if (link && onShouldStartLoadWithRequest?.({ url: link.href }) === false)
      event.preventDefault();
  }

  function handleLoad(event) {
    frameRef.current.contentDocument.addEventListener('click', handleClick);
    onLoadEnd?.(event);
  }

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        ref={frameRef}
        title={label}
        srcDoc={source.html.replace(/<!doctype html>/i, `$&${BRIDGE_SCRIPT}`)}
        onLoad={handleLoad}
        style={{ flex: 1, border: 0 }}
      />
    </View>
  );
}
