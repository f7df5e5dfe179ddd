import type { ReactNode } from 'react';
import { dependentsOf } from '@/features/queue/ordering';
import type { PendingAction } from '@/features/queue/pendingAction';
import { selectActionsOf } from '@/features/queue/queueSlice';
import { t } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { discardWithEdit } from './correctAction';
import { DiscardButton } from './DiscardButton';

const SORTS = ['comments', 'photos', 'changes'] as const;

function sortOf({ kind }: PendingAction): (typeof SORTS)[number] {
  if (kind === 'comment') return 'comments';
  return kind === 'attach' ? 'photos' : 'changes';
}

function describeDependents(dependents: readonly PendingAction[]): string | undefined {
  const counted = SORTS.flatMap((sort) => {
    const count = dependents.filter((action) => sortOf(action) === sort).length;
    return count > 0 ? t(`unsent.discard.${sort}`, { count }) : [];
  });
  return counted.length > 0
    ? t('unsent.discard.alongWith', { list: counted.join(', ') })
    : undefined;
}

export function DiscardActionButton({ action }: { action: PendingAction }): ReactNode {
  const warning = useAppSelector((state) =>
    describeDependents(dependentsOf(action, selectActionsOf(state, action.ticketId))),
  );
  return (
    <DiscardButton
      discard={discardWithEdit(action)}
      title={action.kind === 'create' ? t('unsent.discard.createTitle') : undefined}
      warning={warning}
    />
  );
}
