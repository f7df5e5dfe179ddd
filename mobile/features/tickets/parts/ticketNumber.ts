import { UNNUMBERED, type Ticket } from '@rovedesk/core';
import { t } from '@/i18n';

/** "#12", or "New ticket" until the server has numbered it. */
export const ticketNumber = ({ number }: Pick<Ticket, 'number'>): string =>
  number === UNNUMBERED ? t('tickets.unnumbered') : t('tickets.number', { number: String(number) });
