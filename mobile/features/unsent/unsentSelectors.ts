import { canSee } from '@rovedesk/core';
import { rowOf } from '@/features/copy/table';
import { selectMe } from '@/features/directory/selectors';
import { parseDraftKey } from '@/features/drafts/draft';
import { selectActions } from '@/features/queue/queueSlice';
import { selectTicket } from '@/features/tickets/data/ticketSelectors';
import type { RootState } from '@/store/types';

/** Why a draft can no longer be sent from its ticket, if it can't. */
export function selectStranding(
  state: RootState,
  draftKey: string,
): 'closed' | 'deleted' | 'hidden' | 'gone' | null {
  const { kind, ownerId } = parseDraftKey(draftKey);
  if (!ownerId || kind === 'edit') return null;
  const ticket = selectTicket(state, ownerId);
  if (ticket?.status === 'closed') return 'closed';
  if (ticket) return canSee(selectMe(state), ticket) ? null : 'hidden';
  // While the first copy is arriving, a missing ticket may yet come.
  const { removals, meta } = state.copy;
  return rowOf(removals, ownerId)?.removed ?? (meta.syncedAt ? 'gone' : null);
}

export const selectStrandedKeys = (state: RootState): string[] =>
  Object.keys(state.drafts).filter((key) => selectStranding(state, key));

/** Every draft, but for the correction of an action that is itself still listed. */
export function selectDraftKeys(state: RootState): string[] {
  return Object.keys(state.drafts).filter((key) => {
    const { kind, ownerId } = parseDraftKey(key);
    return kind !== 'edit' || !selectActions(state).some(({ id }) => id === ownerId);
  });
}

/** How many pieces of work will stay unsent until the user decides on them. */
export function selectAttentionCount(state: RootState): number {
  return (
    selectActions(state).filter(({ failure }) => failure).length +
    Object.keys(state.queue.unreadable).length +
    selectStrandedKeys(state).length
  );
}
