import { compareText, customerLabel, isOpen, type Customer } from '@rovedesk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Text } from '@/components/ui/Text';
import { selectActionsOf } from '@/features/queue/queueSlice';
import { selectAllTickets } from '@/features/tickets/data/ticketSelectors';
import { CompactTicketRow } from '@/features/tickets/parts/CompactTicketRow';
import { openTicket } from '@/navigation/openTicket';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';
import { radius, space, themedStyles } from '@/theme';

const MOST_TICKETS = 5;

/** A refused ticket that is back in the form is no duplicate of itself. */
const isBeingCorrected = (state: RootState, id: string): boolean =>
  selectActionsOf(state, id).some(
    ({ kind, failure }) => kind === 'create' && failure?.cause === 'refused',
  );

const selectOpenTicketIds = (state: RootState, email: string): string[] =>
  selectAllTickets(state)
    .filter((ticket) => ticket.customer.email === email && isOpen(ticket))
    .filter(({ id }) => !isBeingCorrected(state, id))
    .sort((a, b) => compareText(b.createdAt, a.createdAt))
    .map(({ id }) => id);

/** Whom the address belongs to, and what they have already asked for. */
export function KnownCustomer({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ids = useAppSelector((state) => selectOpenTicketIds(state, customer.email), shallowEqual);
  return (
    <View role="group" aria-label={t('create.existing')} style={styles.card}>
      <Text variant="small" strong color="brand" numberOfLines={1}>
        {customerLabel(customer)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('create.openTickets', { count: ids.length })}
      </Text>
      {ids.slice(0, MOST_TICKETS).map((id) => (
        <CompactTicketRow key={id} ticketId={id} onPress={openTicket} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
}));
