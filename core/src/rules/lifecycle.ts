import type { Priority, Ticket } from '../api/tickets';
import { AUTO_CLOSE_AFTER_MS, DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';

const TIME_ALLOWED_MS: Record<Priority, number> = {
  urgent: 4 * HOUR_MS,
  high: 24 * HOUR_MS,
  normal: 72 * HOUR_MS,
  low: 7 * DAY_MS,
};

export const timeAfter = (time: string, ms: number): string =>
  new Date(Date.parse(time) + ms).toISOString();

export function defaultDueAt(priority: Priority, createdAt: string): string {
  return timeAfter(createdAt, TIME_ALLOWED_MS[priority]);
}

/** New, open or pending. */
export function isOpen({ status }: Pick<Ticket, 'status'>): boolean {
  return status !== 'resolved' && status !== 'closed';
}

export function isOverdue(ticket: Pick<Ticket, 'status' | 'dueAt'>, now: string): boolean {
  return isOpen(ticket) && ticket.dueAt !== null && ticket.dueAt < now;
}

export function isDueToClose({ status, resolvedAt }: Ticket, now: string): boolean {
  return (
    status === 'resolved' &&
    resolvedAt !== null &&
    timeAfter(resolvedAt, AUTO_CLOSE_AFTER_MS) <= now
  );
}

/** A comment keeps the time it was typed only if it then waited to be sent. */
export function notableWrittenAt(writtenAt: string | undefined, arrivedAt: string): string | null {
  return writtenAt !== undefined && timeAfter(writtenAt, MINUTE_MS) <= arrivedAt ? writtenAt : null;
}
