import ChangePasswordScreen from '../features/profile/screens/ChangePasswordScreen';
import ContactDetailsScreen from '../features/profile/screens/ContactDetailsScreen';
import DeleteAccountScreen from '../features/profile/screens/DeleteAccountScreen';
import PayoutAccountScreen from '../features/profile/screens/PayoutAccountScreen';
import PrivacyNoticeScreen from '../features/profile/screens/PrivacyNoticeScreen';
import PrivacyScreen from '../features/profile/screens/PrivacyScreen';
import ProfileScreen from '../features/profile/screens/ProfileScreen';
import SecurityScreen from '../features/profile/screens/SecurityScreen';

/** Returns the screens that every signed-in `Stack` has. */
export function renderProfileScreens(Stack) {
  return (
    <Stack.Group>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
      <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  );
}
