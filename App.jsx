import './src/config/i18n';
import './src/styles/global.css';
import './src/styles/registerInterop';

import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import AccountQueryProvider from './src/contexts/AccountQueryProvider';
import { NativeModulesContext } from './src/contexts/NativeModulesContext';
import { useAppStartup } from './src/hooks/useAppStartup';
import RootNavigator from './src/navigation/RootNavigator';
import { useSessionStore } from './src/stores/sessionStore';

export default function App({ apiUrl, nativeModules }) {
  const isReady = useAppStartup({ apiUrl, secureStore: nativeModules.secureStore });
  const accountId = useSessionStore((state) => state.accountId);

  if (!isReady) return null;

  // The key remounts the tree, so no state or cache of one account reaches the next.
  return (
    <AccountQueryProvider key={accountId} accountId={accountId}>
      <SafeAreaProvider>
        <NativeModulesContext value={nativeModules}>
          <GestureHandlerRootView>
            <StatusBar style="light" />
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </GestureHandlerRootView>
        </NativeModulesContext>
      </SafeAreaProvider>
    </AccountQueryProvider>
  );
}
