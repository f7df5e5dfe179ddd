import type { NewTicket } from '@rovedesk/core';
import type { FieldErrors } from 'react-hook-form';
import { photosOf, type LocalPhoto, type PendingAction } from '@/features/queue/pendingAction';
import { valuesOf, type TicketValues } from './ticketForm';

export interface Refused {
  payload: NewTicket & { id: string };
  values: TicketValues;
  message: string;
  errors: FieldErrors<TicketValues>;
  /** They wait in the queue behind the ticket. */
  photos: LocalPhoto[];
}

/** Undefined unless this action is a create that the server refused. */
export function refusedCreateAmong(
  actions: readonly PendingAction[],
  actionId: string,
): Refused | undefined {
  const action = actions.find(({ id }) => id === actionId);
  if (action?.kind !== 'create' || action.failure?.cause !== 'refused') return undefined;
  const { payload, failure } = action;
  const errors = Object.entries(failure.fields ?? {}).map(([path, message]) => [
    path.replace('customer.', ''),
    { type: 'server', message },
  ]);
  return {
    payload,
    values: valuesOf(payload),
    message: failure.message,
    errors: Object.fromEntries(errors),
    photos: photosOf(actions).filter(({ id }) => payload.attachmentIds?.includes(id)),
  };
}
