import type { PendingAction } from './pendingAction';

/** Whether the later actions on its ticket must wait for this one. */
function holdsBack({ kind, failure }: PendingAction): boolean {
  if (kind === 'attach') return false;
  return kind === 'create' || kind === 'comment' || failure?.cause !== 'refused';
}

/** Of one ticket's actions, those that nothing earlier holds back and that have not failed. */
export function sendable(actions: readonly PendingAction[]): PendingAction[] {
  const holder = actions.findIndex(holdsBack);
  return actions.slice(0, holder < 0 ? undefined : holder + 1).filter(({ failure }) => !failure);
}

/** The failed action that this one waits behind, among its ticket's `actions`. */
export function blockerOf(
  action: PendingAction,
  actions: readonly PendingAction[],
): PendingAction | undefined {
  return actions.find((each) => each.sequence < action.sequence && each.failure && holdsBack(each));
}

/** What makes no sense without this action, and is discarded with it. */
export function dependentsOf(
  action: PendingAction,
  actions: readonly PendingAction[],
): PendingAction[] {
  if (action.kind === 'create') return actions.filter(({ id }) => id !== action.id);
  if (action.kind !== 'comment') return [];
  return actions.filter(
    (each) => each.kind === 'attach' && each.payload.commentId === action.payload.id,
  );
}
