import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAuth } from '../../context/AuthContext';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { role } = useAuth();
  const insets = useSafeAreaInsets();
  const tabs = TABS_BY_ROLE[role ?? 'rider'];

  return (
    // The tab bar covers the bottom inset, so the screens above it must not add it again.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar tabs={tabs} selectedIndex={state.index} bottomInset={insets.bottom} onSelect={navigation.navigate} />
        )}
      >
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </SafeAreaInsetsContext>
  );
}
