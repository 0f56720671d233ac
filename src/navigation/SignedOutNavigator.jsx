import { createNativeStackNavigator } from '@react-navigation/native-stack';

import SignInScreen from '../features/auth/screens/SignInScreen';
import WelcomeScreen from '../features/auth/screens/WelcomeScreen';
import { STACK_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

export default function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
