import type { Directory, TicketChanges } from '@rovedesk/core';
import { selectNow } from '@/features/connection/connectionSlice';
import { selectDirectory } from '@/features/directory/selectors';
import type { PendingAction, TicketAction } from '@/features/queue/pendingAction';
import { fieldText } from '@/features/tickets/parts/fieldText';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/time';
import { useAppSelector } from '@/store/hooks';

const FIELDS = [
  'assigneeId',
  'status',
  'priority',
  'groupId',
  'typeId',
  'categoryId',
  'dueAt',
] as const;

function describeUpdate(changes: TicketChanges, directory: Directory, now: string): string {
  function describeField(field: (typeof FIELDS)[number]): string | undefined {
    const to = changes[field];
    if (to === undefined) return undefined;
    if (to === 'resolved') return t('unsent.action.resolve');
    const value =
      to && (field === 'dueAt' ? formatDateTime(to, now) : fieldText(field, to, directory));
    if (field === 'assigneeId') {
      return value ? t('unsent.action.assign', { name: value }) : t('unsent.action.unassign');
    }
    const named = { field: t(`unsent.action.field.${field}`) };
    return value ? t('unsent.action.set', { ...named, value }) : t('unsent.action.clear', named);
  }

  const change = [
    ...FIELDS.map(describeField),
    changes.subject && t('unsent.action.subject'),
    changes.customer && t('unsent.action.customer'),
  ]
    .filter(Boolean)
    .join(' · ');
  return changes.onlyIf ? t('unsent.action.undo', { change }) : change;
}

/** What an unsent action will do, in plain words. */
export function useDescribeAction(): (action: TicketAction) => string {
  const directory = useAppSelector(selectDirectory);
  const now = useAppSelector(selectNow);
  return ({ kind, payload }) => {
    if (kind === 'update') return describeUpdate(payload, directory, now);
    if (kind === 'comment') return t(`unsent.action.${payload.isPrivate ? 'note' : 'reply'}`);
    return t(`unsent.action.${kind}`);
  };
}

/** Why an action didn't go through. */
export function describeSetback({ failure }: PendingAction): string {
  if (failure?.cause === 'refused') return failure.message;
  return t(failure?.cause === 'photoMissing' ? 'unsent.state.photoMissing' : 'common.saveFailed');
}
