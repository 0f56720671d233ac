import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { setApiUrl } from '../services/apiClient';
import { watchAppFocus, watchConnectivity } from '../services/deviceState';
import { watchUncaughtErrors } from '../services/uncaughtErrors';
import { restoreSession, useSessionStore } from '../stores/sessionStore';

// An icon that mounts before its font has loaded is blank and has no width.
const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, MaterialDesignIcons };

SplashScreen.preventAutoHideAsync();

/** Loads what the first frame needs from the device. Returns true once the app can render. */
export function useAppStartup({ apiUrl, secureStore }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setApiUrl(apiUrl);
    return watchConnectivity();
  }, [apiUrl]);

  useEffect(() => watchAppFocus(), []);

  useEffect(() => watchUncaughtErrors(), []);

  useEffect(() => {
    restoreSession(secureStore);
  }, [secureStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
