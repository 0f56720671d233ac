import { createNativeStackNavigator } from '@react-navigation/native-stack';

import PartnerTabs from './PartnerTabs';
import { STACK_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator();

export default function PartnerNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={PartnerTabs} />
    </Stack.Navigator>
  );
}
