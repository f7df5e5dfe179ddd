import type { Directory, FieldChange } from '@rovedesk/core';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/time';
import { fieldText } from './fieldText';

interface Context {
  actorId: string | null;
  directory: Directory;
  now: string;
}

type Clearable = Exclude<FieldChange['field'], 'subject' | 'priority' | 'status' | 'customerEmail'>;

/** What someone did, as the words that follow their name: "assigned it to Ann". */
export function describeChange(
  { field, from, to }: FieldChange,
  { actorId, directory, now }: Context,
): string {
  if (to === null) return t(`tickets.cleared.${field as Clearable}`);
  if (field === 'assigneeId' && to === actorId) return t('tickets.change.took');
  if (field === 'status') {
    if (to === 'resolved' || to === 'closed') return t(`tickets.change.${to}`);
    if (from === 'resolved') return t('tickets.change.reopened');
  }
  // Nothing else shows what a customer's record held before.
  if (from && (field === 'customerName' || field === 'customerPhone')) {
    return t(`tickets.replaced.${field}`, { from, to });
  }
  const text = field === 'dueAt' ? formatDateTime(to, now) : fieldText(field, to, directory);
  return t(`tickets.change.${field}`, { to: text });
}
