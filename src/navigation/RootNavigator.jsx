import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useColorScheme, View } from 'react-native';
import { Host } from 'react-native-portalize';

import { useSessionStore } from '../stores/sessionStore';
import { useSheetStore } from '../stores/sheetStore';
import { useThemeColors } from '../styles/theme';
import { navigationRef } from './navigationRef';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

function useNavigationTheme() {
  const colors = useThemeColors();

  return {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
}

// A new role's navigator inherits the open screens that both roles have, such as Profile. Its first
// screen would then be missing from the stack, and Back would lead nowhere.
function ensureFirstScreen(state) {
  if (state && state.routes[0].name !== state.routeNames[0]) {
    navigationRef.resetRoot({ routes: [{ name: state.routeNames[0] }] });
  }
}

export default function RootNavigator() {
  const theme = useNavigationTheme();
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onStateChange={ensureFirstScreen}>
      <Host>
        <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
          {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
        </View>
      </Host>
    </NavigationContainer>
  );
}
