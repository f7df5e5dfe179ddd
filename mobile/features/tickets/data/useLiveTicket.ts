import { canSee, idField, type Ticket } from '@rovedesk/core';
import { useEffect } from 'react';
import { selectOnline, serverTime } from '@/features/connection/connectionSlice';
import { ticketLeft, ticketSeen } from '@/features/copy/copySlice';
import { rowOf } from '@/features/copy/table';
import { selectMe } from '@/features/directory/selectors';
import { selectActionsOf } from '@/features/queue/queueSlice';
import { POLL_MS } from '@/features/sync/pullChanges';
import { pullTimelines } from '@/features/sync/pullTimelines';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createLoop } from '@/store/loop';
import type { RootState } from '@/store/types';
import { selectTicket } from './ticketSelectors';
import { selectTimelineState } from './timelineSelectors';

export type TicketPresence =
  | 'here'
  /** The user sent it out of their own sight. It shows, read-only, until they leave it. */
  | 'sentAway'
  | 'hidden'
  | 'deleted'
  | 'loading'
  /** It is not on this phone, and there is no connection to fetch it. */
  | 'notSaved';

const isQueued = (state: RootState, id: string, kind: 'create' | 'delete'): boolean =>
  selectActionsOf(state, id).some((action) => action.kind === kind);

function selectPresence(state: RootState, id: string): TicketPresence {
  const ticket = selectTicket(state, id);
  if (ticket) return canSee(selectMe(state), ticket) ? 'here' : 'sentAway';
  if (isQueued(state, id, 'delete') || !idField.safeParse(id).success) return 'deleted';
  return rowOf(state.copy.removals, id)?.removed ?? (selectOnline(state) ? 'loading' : 'notSaved');
}

/** For the open ticket: keeps it and its timeline fresh, and marks it as seen. */
export function useLiveTicket(id: string): {
  ticket: Ticket | undefined;
  presence: TicketPresence;
} {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const ticket = useAppSelector((state) => selectTicket(state, id));
  const presence = useAppSelector((state) => selectPresence(state, id));
  const polls = useAppSelector(
    (state) => selectOnline(state) && presence !== 'deleted' && !isQueued(state, id, 'create'),
  );
  const generation = useAppSelector((state) => state.copy.generation);
  const revision = useAppSelector((state) => rowOf(state.copy.tickets, id)?.revision);
  const behind = useAppSelector((state) => selectTimelineState(state, id) === 'behind');
  const behindRevision = behind ? revision : undefined;

  // A sync that brings a newer revision restarts the poll, so the timeline follows at once.
  useEffect(() => {
    if (!polls) return undefined;
    const poll = createLoop(clock, () => dispatch(pullTimelines([id])).then(() => POLL_MS));
    void poll.run();
    return poll.stop;
  }, [dispatch, clock, id, polls, generation, behindRevision]);

  useEffect(() => {
    dispatch(ticketSeen({ id, at: dispatch(serverTime()) }));
  }, [dispatch, id, revision]);

  useEffect(() => () => void dispatch(ticketLeft(id)), [dispatch, id]);

  return { ticket, presence };
}
