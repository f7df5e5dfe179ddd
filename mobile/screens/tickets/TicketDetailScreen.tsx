import type { ReactNode } from 'react';
import { TicketDetail } from '@/features/tickets/detail/TicketDetail';
import type { StackProps } from '@/navigation/routes';

export function TicketDetailScreen({ route, navigation }: StackProps<'TicketDetail'>): ReactNode {
  return <TicketDetail ticketId={route.params.ticketId} onClose={navigation.goBack} />;
}
