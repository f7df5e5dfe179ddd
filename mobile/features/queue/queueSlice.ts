import {
  createSelector,
  createSlice,
  isDraft,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { received } from '@/features/copy/copySlice';
import { signedIn, signedOut } from '@/features/session/sessionSlice';
import type { RootState } from '@/store/types';
import { inQueueOrder, type PendingAction } from './pendingAction';
import { workChanged, type StoredWork } from './workStorage';

export interface QueueState {
  /** Each ticket's actions, in order. */
  byTicket: Record<string, PendingAction[]>;
  /** The text of stored rows that can't be read, by name. They stay until the user discards them. */
  unreadable: Record<string, string>;
  /** The ids of actions that are backing off. */
  resting: string[];
  upload: { actionId: string; fraction: number } | null;
  /** The action that last failed for the first time or for good, for a toast. */
  latestSetback: PendingAction | null;
}

const emptyQueue = (): QueueState => ({
  byTicket: {},
  unreadable: {},
  resting: [],
  upload: null,
  latestSetback: null,
});

// These replace a ticket's list and never walk a draft of it: a queue can be thousands long.

const undrafted = <Value>(value: Value): Value =>
  isDraft(value) ? original(value as Draft<Value>)! : value;

const actionsOf = (queue: QueueState, ticketId: string): PendingAction[] =>
  undrafted(queue.byTicket[ticketId] ?? []);

function remove(queue: QueueState, { id, ticketId }: { id: string; ticketId: string }): void {
  const rest = actionsOf(queue, ticketId).filter((action) => action.id !== id);
  if (rest.length > 0) queue.byTicket[ticketId] = rest;
  else delete queue.byTicket[ticketId];
}

function put(queue: QueueState, action: PendingAction): void {
  const actions = actionsOf(queue, action.ticketId);
  const before = actions.find(({ id }) => id === action.id);
  const failedFirst = before?.attempts === 0 && action.attempts > 0;
  if (failedFirst || (before && !before.failure && action.failure)) queue.latestSetback = action;
  const others = actions.filter((each) => each !== before);
  queue.byTicket[action.ticketId] = [...others, action].sort(inQueueOrder);
}

function change(queue: QueueState, { actions = {}, unreadable = {} }: StoredWork): QueueState {
  for (const action of Object.values(actions)) if (action) put(queue, action);
  if (Object.values(actions).includes(null)) {
    const queued = Object.values(undrafted(queue.byTicket)).flat();
    for (const action of queued) if (actions[action.id] === null) remove(queue, action);
  }
  for (const [name, row] of Object.entries(unreadable)) {
    if (row === null) delete queue.unreadable[name];
    else queue.unreadable[name] = row;
  }
  return queue;
}

const slice = createSlice({
  name: 'queue',
  initialState: emptyQueue,
  reducers: {
    actionBackedOff(queue, { payload: id }: PayloadAction<string>) {
      queue.resting.push(id);
    },
    actionRested(queue, { payload: id }: PayloadAction<string>) {
      queue.resting = queue.resting.filter((each) => each !== id);
    },
    backoffsEnded(queue) {
      queue.resting = [];
    },
    uploadProgressed(queue, { payload }: PayloadAction<QueueState['upload']>) {
      queue.upload = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_queue, { payload }) => change(emptyQueue(), payload.work))
      .addCase(signedOut, emptyQueue)
      .addCase(workChanged, (queue, { payload }) => change(queue, payload))
      .addCase(received, (queue, { payload: { settled = [] } }) => {
        for (const action of settled) remove(queue, action);
      }),
});

export const queueReducer = slice.reducer;
export const { actionBackedOff, actionRested, backoffsEnded, uploadProgressed } = slice.actions;

/** Every unsent action, in order. */
export const selectActions = createSelector(
  [(state: RootState) => state.queue.byTicket],
  (byTicket) => Object.values(byTicket).flat().sort(inQueueOrder),
);

const NO_ACTIONS: readonly PendingAction[] = [];

export const selectActionsOf = (state: RootState, ticketId: string): readonly PendingAction[] =>
  state.queue.byTicket[ticketId] ?? NO_ACTIONS;

/** For the mark on a ticket's row. */
export function selectSyncState(state: RootState, ticketId: string): 'pending' | 'failed' | null {
  const actions = selectActionsOf(state, ticketId);
  if (actions.length === 0) return null;
  return actions.some(({ failure }) => failure) ? 'failed' : 'pending';
}
