import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { selectTicket } from '../data/ticketSelectors';
import { StatusBadge } from './StatusBadge';
import { ticketNumber } from './ticketNumber';

interface Props {
  ticketId: string;
  onPress: (ticketId: string) => void;
}

/** One line for a ticket. Whatever holds it pads the sides. */
export function CompactTicketRow({ ticketId, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const ticket = useAppSelector((state) => selectTicket(state, ticketId));
  if (!ticket) return null;
  const number = ticketNumber(ticket);
  return (
    <Touchable
      role="button"
      aria-label={[number, ticket.subject, t(`common.status.${ticket.status}`)].join(', ')}
      onPress={() => onPress(ticketId)}
      style={styles.row}
    >
      <Text variant="small" strong color="brand">
        {number}
      </Text>
      <Text variant="small" numberOfLines={2} style={styles.subject}>
        {ticket.subject}
      </Text>
      <StatusBadge status={ticket.status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  subject: { flex: 1 },
});
