import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAfterOverlays } from '@/components/ui/openOverlays';
import { TicketDetail } from '@/features/tickets/detail/TicketDetail';
import { useIsWide } from '@/hooks/useIsWide';
import { TicketDetailScreen } from '@/screens/tickets/TicketDetailScreen';
import { TicketsScreen } from '@/screens/tickets/TicketsScreen';
import { themedStyles } from '@/theme';
import { openTicket, TicketBesideList } from './openTicket';
import type { StackProps, TabParams } from './routes';

// When a window is resized or a tablet turned, each of these hands its ticket to the other.
// That would drop an open sheet or dialog, so they wait for it to close.

/** The list, and on a wide screen the open ticket beside it. */
export function TicketsRoute({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Tickets'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const focused = useIsFocused();
  const ticketId = route.params?.ticketId;
  const handsOver = useAfterOverlays(!wide && focused && ticketId !== undefined);

  useEffect(() => {
    if (!handsOver || !ticketId) return;
    navigation.setParams({ ticketId: undefined });
    openTicket(ticketId);
  }, [handsOver, ticketId, navigation]);

  return (
    <View style={styles.panes}>
      <View style={[styles.pane, wide && styles.list]}>
        <TicketBesideList value={ticketId}>{LIST}</TicketBesideList>
      </View>
      {(wide || (focused && ticketId !== undefined)) && (
        <View style={wide ? styles.ticket : StyleSheet.absoluteFill}>
          {ticketId ? (
            <TicketDetail
              key={ticketId}
              ticketId={ticketId}
              onClose={() => navigation.setParams({ ticketId: undefined })}
            />
          ) : (
            <EmptyState
              icon="chatbubbles-outline"
              text={t('shell.noTicketOpen')}
              hint={t('shell.noTicketOpenHint')}
            />
          )}
        </View>
      )}
    </View>
  );
}

// One element, so that the list doesn't render again whenever its tab gains or loses the focus.
const LIST = <TicketsScreen />;

export function TicketDetailRoute(props: StackProps<'TicketDetail'>): ReactNode {
  const wide = useIsWide();
  const focused = useIsFocused();
  const { ticketId } = props.route.params;
  const handsOver = useAfterOverlays(wide && focused);

  useEffect(() => {
    if (handsOver) openTicket(ticketId);
  }, [handsOver, ticketId]);

  return <TicketDetailScreen {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  list: { minWidth: 340, maxWidth: 420, borderRightWidth: 1, borderRightColor: colors.divider },
  ticket: { flex: 1.6 },
}));
