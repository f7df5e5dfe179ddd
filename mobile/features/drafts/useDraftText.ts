import type { Ticket } from '@rovedesk/core';
import { ticketLabel } from '@/features/unsent/ticketLabel';
import { useDraft } from './useDraft';

interface DraftText {
  /** Undefined if there is no draft. */
  text: string | undefined;
  setText: (text: string) => void;
  diskFull: boolean;
}

/** A draft of one text. It notes its ticket's name, which it may outlive. */
export function useDraftText(key: string, ticket?: Pick<Ticket, 'number' | 'subject'>): DraftText {
  const { values, edit, diskFull } = useDraft(key);
  return {
    text: values.body ?? undefined,
    setText: (body) => edit({ body, about: body && ticket ? ticketLabel(ticket) : null }),
    diskFull,
  };
}
