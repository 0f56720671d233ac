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

export default function RootNavigator() {
  const theme = useNavigationTheme();
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Host>
        <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
          {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
        </View>
      </Host>
    </NavigationContainer>
  );
}
