import { createNativeStackNavigator } from '@react-navigation/native-stack';

import ApplicationStatusScreen from '../features/application/screens/ApplicationStatusScreen';
import { STACK_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

export default function ApplicantNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ApplicationStatus" component={ApplicationStatusScreen} />
    </Stack.Navigator>
  );
}
