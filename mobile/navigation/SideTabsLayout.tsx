import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { space, themedStyles } from '@/theme';
import { navigationRef } from './openTicket';
import type { TabName } from './routes';
import { TabList } from './TabList';

interface Props {
  stack: NavigationState;
  children: ReactNode;
}

// Merging keeps the ticket that was open beside the list.
const showTab = (screen: TabName): void =>
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen, merge: true }));

/** On a wide screen the tabs stand beside the whole stack, so that no screen covers them. */
export function SideTabsLayout({ stack, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const tabs = stack.routes.find(({ name }) => name === 'Tabs');
  return (
    <View style={[styles.window, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {wide && tabs && (
        <View role="navigation" style={[styles.side, { paddingTop: insets.top }]}>
          <Text variant="title" color="brand" maxFontSizeMultiplier={1.3} style={styles.name}>
            {t('common.appName')}
          </Text>
          <TabList
            atSide
            current={getFocusedRouteNameFromRoute(tabs) ?? 'Tickets'}
            onSelect={showTab}
          />
        </View>
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  side: {
    width: 184,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  name: { paddingHorizontal: space.md, paddingVertical: 20 },
  main: { flex: 1 },
}));
