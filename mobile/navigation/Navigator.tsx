import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isAdmin } from '@rovedesk/core';
import { useEffect, type ReactNode } from 'react';
import { onOverlayClosed } from '@/components/ui/openOverlays';
import { selectMe } from '@/features/directory/selectors';
import { EditUnsentTicketScreen } from '@/screens/create/EditUnsentTicketScreen';
import { ListsScreen } from '@/screens/settings/ListsScreen';
import { TeamScreen } from '@/screens/settings/TeamScreen';
import { UnsentWorkScreen } from '@/screens/settings/UnsentWorkScreen';
import { SetupScreen } from '@/screens/signIn/SetupScreen';
import { SignInCodeScreen } from '@/screens/signIn/SignInCodeScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { useAppSelector } from '@/store/hooks';
import { useTheme } from '@/theme';
import { giveBrowserBackToOverlays } from './browserBack';
import { coveringOptions, hideWhenCovered } from './coveredScreens';
import { linking } from './linking';
import { navigationRef, openWaitingTicket } from './openTicket';
import type { StackParams } from './routes';
import { SideTabsLayout } from './SideTabsLayout';
import { Tabs } from './Tabs';
import { TicketDetailRoute } from './ticketRoutes';
import { useLinkAfterSignIn } from './useLinkAfterSignIn';

const Stack = createNativeStackNavigator<StackParams>();

giveBrowserBackToOverlays();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
}

export function Navigator(): ReactNode {
  const theme = useNavigationTheme();
  const status = useAppSelector((state) => state.session.status);
  const signedIn = status === 'signedIn';
  const admin = useAppSelector(
    (state) => state.session.status === 'signedIn' && isAdmin(selectMe(state)),
  );
  useLinkAfterSignIn(signedIn);
  useEffect(() => onOverlayClosed(openWaitingTicket), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={openWaitingTicket}
      onStateChange={openWaitingTicket}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...coveringOptions }}
        screenLayout={hideWhenCovered}
        layout={({ state, children }) => <SideTabsLayout stack={state}>{children}</SideTabsLayout>}
      >
        {status === 'signedOut' && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        )}
        {status === 'setup' && <Stack.Screen name="Setup" component={SetupScreen} />}
        {signedIn && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="TicketDetail"
              component={TicketDetailRoute}
              getId={({ params }) => params.ticketId}
            />
            <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
            <Stack.Screen name="EditUnsentTicket" component={EditUnsentTicketScreen} />
          </>
        )}
        {admin && (
          <>
            <Stack.Screen name="Team" component={TeamScreen} />
            <Stack.Screen name="Lists" component={ListsScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
