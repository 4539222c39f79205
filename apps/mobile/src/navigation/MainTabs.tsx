import { AMOUNT_SHEET_LINK } from '@milkmark/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { TapShield } from '../components/TapShield';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import type { ScreenProps, TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useServices } from '../ServicesContext';
import { PillTabBar } from './PillTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs({ route, navigation }: ScreenProps<'Main'>): ReactNode {
  const { onLink } = useServices();

  useEffect(
    () =>
      onLink((url) => {
        // Any app can send a link, so a link only ever opens the form.
        if (url === AMOUNT_SHEET_LINK)
          navigation.navigate('AmountSheet', undefined, { pop: true, merge: true });
      }),
    [onLink, navigation],
  );

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <PillTabBar {...props} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <TapShield startsRaised={route.params.followsOnboarding} />
    </>
  );
}
