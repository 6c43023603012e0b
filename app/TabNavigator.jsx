import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FloatingTabs } from '../components/navigation/FloatingTabs';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { StatsScreen } from '../screens/StatsScreen';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => <FloatingTabs state={state} navigation={navigation} />}
    >
      <Tabs.Screen name="Collect" component={ScanScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
