import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import EarningsScreen from '../features/earnings/screens/EarningsScreen';
import HomeScreen from '../features/home/screens/HomeScreen';
import MyPropertiesScreen from '../features/properties/screens/MyPropertiesScreen';
import PortfolioScreen from '../features/properties/screens/PortfolioScreen';
import AgendaScreen from '../features/visits/screens/AgendaScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function PartnerTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Portfolio" component={PortfolioScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="MyProperties" component={MyPropertiesScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
    </Tab.Navigator>
  );
}
