import { UNNUMBERED, type Ticket } from '@rovedesk/core';
import { t } from '@/i18n';

export const ticketLabel = ({ number, subject }: Pick<Ticket, 'number' | 'subject'>): string =>
  number === UNNUMBERED ? subject : t('unsent.ticket', { number: String(number), subject });
