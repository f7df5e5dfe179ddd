import {
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { CreateScreen } from '@/screens/create/CreateScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { themedStyles } from '@/theme';
import { hideWhenCovered } from './coveredScreens';
import type { TabName, TabParams } from './routes';
import { tabHistory } from './tabHistory';
import { TabList } from './TabList';
import { TicketsRoute } from './ticketRoutes';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      {...tabHistory}
      screenOptions={{ headerShown: false }}
      screenLayout={hideWhenCovered}
      tabBar={(props) => <BottomBar {...props} />}
    >
      <Tab.Screen name="Tickets" component={TicketsRoute} />
      <Tab.Screen name="Create" component={CreateScreen} />
      <Tab.Screen name="Notifications" component={NotificationsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function select(name: TabName): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={!wide && [styles.bar, { paddingBottom: insets.bottom }]}
    >
      {!wide && <TabList current={state.routeNames[state.index]} onSelect={select} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
}));
