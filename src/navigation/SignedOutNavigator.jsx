import { createNativeStackNavigator } from '@react-navigation/native-stack';

import CreateAccountScreen from '../features/auth/screens/CreateAccountScreen';
import ForgotPasswordScreen from '../features/auth/screens/ForgotPasswordScreen';
import ResetPasswordScreen from '../features/auth/screens/ResetPasswordScreen';
import SignInScreen from '../features/auth/screens/SignInScreen';
import WelcomeScreen from '../features/auth/screens/WelcomeScreen';
import PrivacyNoticeScreen from '../features/profile/screens/PrivacyNoticeScreen';
import { STACK_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

export default function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    </Stack.Navigator>
  );
}
