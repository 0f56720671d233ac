import { createNativeStackNavigator } from '@react-navigation/native-stack';

import ApplicationStatusScreen from '../features/application/screens/ApplicationStatusScreen';
import LessonScreen from '../features/application/screens/LessonScreen';
import RegistrationScreen from '../features/application/screens/RegistrationScreen';
import { renderProfileScreens } from './profileScreens';
import { STACK_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

export default function ApplicantNavigator({ isRegistered }) {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {isRegistered ? (
        <>
          <Stack.Screen name="ApplicationStatus" component={ApplicationStatusScreen} />
          <Stack.Screen name="Lesson" component={LessonScreen} />
        </>
      ) : (
        <Stack.Screen name="Registration" component={RegistrationScreen} />
      )}
      {renderProfileScreens(Stack)}
    </Stack.Navigator>
  );
}
