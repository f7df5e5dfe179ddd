import type { TicketAction } from '@/features/queue/pendingAction';

/** What the user typed for an action, to show or copy. Empty if they typed nothing. */
export function typedText({ kind, payload }: TicketAction): string {
  if (kind === 'comment') return payload.body;
  if (kind !== 'create' && kind !== 'update') return '';
  const { name, email, phone } = payload.customer ?? {};
  const body = kind === 'create' ? payload.description : payload.resolutionNote;
  return draftText({ subject: payload.subject, body, name, email, phone });
}

const TYPED_FIELDS = ['subject', 'description', 'body', 'name', 'email', 'phone'];

/** The typed fields of a draft, a line each, without its choices from pickers. */
export function draftText(values: Partial<Record<string, string | null>>): string {
  return TYPED_FIELDS.flatMap((field) => values[field] || []).join('\n');
}

export interface Rewording {
  text: string;
  apply: (text: string) => TicketAction;
}

/** How to edit an action that carries a single text. */
export function rewordingOf({ kind, payload }: TicketAction): Rewording | undefined {
  if (kind === 'comment') {
    return { text: payload.body, apply: (body) => ({ kind, payload: { ...payload, body } }) };
  }
  if (kind !== 'update') return undefined;
  const field = payload.subject ? 'subject' : 'resolutionNote';
  const text = payload[field];
  if (!text) return undefined;
  return { text, apply: (edited) => ({ kind, payload: { ...payload, [field]: edited } }) };
}
