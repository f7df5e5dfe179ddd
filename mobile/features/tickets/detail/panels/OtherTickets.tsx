import type { Ticket } from '@rovedesk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { selectOnline } from '@/features/connection/connectionSlice';
import { useAppSelector } from '@/store/hooks';
import { space, themedStyles } from '@/theme';
import { selectTicket, UNSAVED_CUSTOMER_ID } from '../../data/ticketSelectors';
import { useTicketList } from '../../data/useTicketList';
import { CompactTicketRow } from '../../parts/CompactTicketRow';
import { ListEnd } from '../../parts/ListEnd';

const AT_A_TIME = 10;

interface Props {
  ticket: Ticket;
  onOpen: (ticketId: string) => void;
}

export function OtherTickets({ ticket, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useAppSelector(selectOnline);
  const [shown, setShown] = useState(AT_A_TIME);
  const { id: customerId, email } = ticket.customer;
  // Until the server has filed the ticket, only the address says whose it is.
  const list = useTicketList(customerId === UNSAVED_CUSTOMER_ID ? { q: email } : { customerId });
  const ids = useAppSelector(
    (state) =>
      list.ids.filter(
        (id) => id !== ticket.id && selectTicket(state, id)?.customer.email === email,
      ),
    shallowEqual,
  );

  function showMore(): void {
    setShown(shown + AT_A_TIME);
    list.reach(shown + AT_A_TIME);
  }

  return (
    <>
      <View style={styles.section}>
        <Text role="heading" aria-level={3} variant="small" strong color="textMuted">
          {t('ticketDetail.customer.others')}
        </Text>
        {ids.slice(0, shown).map((id) => (
          <CompactTicketRow key={id} ticketId={id} onPress={onOpen} />
        ))}
        {ids.length > shown && (
          <Button
            compact
            variant="plain"
            label={t('ticketDetail.timeline.showMore')}
            onPress={showMore}
          />
        )}
        {ids.length === 0 && !list.loading && !list.failed && (
          <Text variant="small" color="textMuted">
            {t(online ? 'ticketDetail.customer.noOthers' : 'ticketDetail.customer.noSavedOthers')}
          </Text>
        )}
      </View>
      <ListEnd list={list} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: {
    gap: space.xs,
    padding: space.lg,
    paddingBottom: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
