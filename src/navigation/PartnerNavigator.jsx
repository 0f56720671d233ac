import { createNativeStackNavigator } from '@react-navigation/native-stack';

import AccessCodeScreen from '../features/accessCodes/screens/AccessCodeScreen';
import { usePhotoPrefetch } from '../features/assignments/hooks/usePhotoPrefetch';
import ReminderController from '../features/notifications/components/ReminderController';
import NotificationsScreen from '../features/notifications/screens/NotificationsScreen';
import PropertyDetailScreen from '../features/properties/screens/PropertyDetailScreen';
import PropertyMapScreen from '../features/properties/screens/PropertyMapScreen';
import VisitDetailScreen from '../features/visits/screens/VisitDetailScreen';
import VisitFormScreen from '../features/visits/screens/VisitFormScreen';
import { usePlatformSettings } from '../hooks/usePlatformSettings';
import PartnerTabs from './PartnerTabs';
import { renderProfileScreens } from './profileScreens';
import { FROM_BOTTOM_OPTIONS, STACK_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

// The iOS swipe-back gesture would compete with panning the map.
const MAP_OPTIONS = { ...FROM_BOTTOM_OPTIONS, gestureEnabled: false };

export default function PartnerNavigator() {
  usePhotoPrefetch();
  // Caches the phone number of operations, which the agent may need at a door without signal.
  usePlatformSettings();

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={PartnerTabs} />
        <Stack.Screen name="PropertyDetail" component={PropertyDetailScreen} />
        <Stack.Screen name="PropertyMap" component={PropertyMapScreen} options={MAP_OPTIONS} />
        <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
        <Stack.Screen name="VisitForm" component={VisitFormScreen} options={FROM_BOTTOM_OPTIONS} />
        <Stack.Screen
          name="AccessCode"
          component={AccessCodeScreen}
          options={FROM_BOTTOM_OPTIONS}
        />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        {renderProfileScreens(Stack)}
      </Stack.Navigator>
      {/* After the navigator, so that its effects can navigate. */}
      <ReminderController />
    </>
  );
}
