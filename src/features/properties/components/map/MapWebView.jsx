import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import Icon from '../../../../components/Icon';
import { useNativeModules } from '../../../../contexts/NativeModulesContext';
import { SHADOWS, useThemeColors } from '../../../../styles/theme';
import { useMapBridge } from '../../hooks/useMapBridge';
import MapFallback from './MapFallback';

// The WebView hands a URL outside this list to the system browser. With every origin listed, each
// navigation reaches isInitialLoad, which refuses it.
const ALL_ORIGINS = ['*'];

function isInitialLoad(request) {
  return request.url === 'about:blank';
}

/** One load of the map page. With `onExpand` the map is a static button; without, it pans. */
export default function MapWebView({ property, onExpand, onReload }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { WebView } = useNativeModules();
  const { webViewRef, pageHtml, status, handleMessage, handleError } = useMapBridge({
    lat: property.lat,
    lng: property.lng,
    isInteractive: !onExpand,
  });

  if (status === 'outOfBounds') {
    return <MapFallback property={property} reason={t('properties.map.outOfBounds')} />;
  }
  if (status === 'error') {
    return (
      <MapFallback property={property} reason={t('properties.map.error')} onRetry={onReload} />
    );
  }

  return (
    <View className="flex-1">
      {pageHtml && (
        <View
          aria-hidden={Boolean(onExpand)}
          className="flex-1"
          style={{ pointerEvents: onExpand ? 'none' : 'auto' }}
        >
          <WebView
            ref={webViewRef}
            aria-label={t('properties.map.label', { address: property.addressLine })}
            source={{ html: pageHtml }}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={isInitialLoad}
            onMessage={handleMessage}
            onError={({ nativeEvent }) => handleError(new Error(nativeEvent.description))}
            onContentProcessDidTerminate={() => handleError(new Error('WebView process ended'))}
            onRenderProcessGone={() => handleError(new Error('WebView process ended'))}
            scrollEnabled={false}
            overScrollMode="never"
            textZoom={100}
          />
        </View>
      )}
      {status === 'loading' && (
        <View className="absolute inset-0 items-center justify-center bg-muted">
          <ActivityIndicator aria-label={t('properties.map.loading')} color={colors.link} />
        </View>
      )}
      {status === 'rendered' && onExpand && (
        <Pressable
          role="button"
          aria-label={t('properties.map.open')}
          onPress={onExpand}
          className="absolute inset-0 items-end p-2.5 active:opacity-60"
        >
          <View style={SHADOWS.floating} className="rounded-full bg-surface p-2">
            <Icon name="arrow-expand" size={18} />
          </View>
        </Pressable>
      )}
    </View>
  );
}
