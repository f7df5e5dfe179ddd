import { createAction } from '@reduxjs/toolkit';
import { draftSchema, type Draft } from '@/features/drafts/draft';
import { selectAccount, selectSignedIn, type Account } from '@/features/session/sessionSlice';
import type { KeyValueStorage } from '@/services/Services';
import { Failure, throwStorageFailure } from '@/store/Failure';
import { decodeRow, encodeRow } from '@/store/storedFormat';
import type { AsyncThunk, RootState, Thunk } from '@/store/types';
import { pendingActionSchema, type PendingAction } from './pendingAction';

// Unsent work is each action and draft in a row of its own, under its author's id.

export const WORK_LOCK = 'work';
const ACTION = 'action/';
const DRAFT = 'draft/';

/** Rows by id. In a change, null removes one. */
export interface StoredWork {
  actions?: Record<string, PendingAction | null>;
  drafts?: Record<string, Draft | null>;
  /** The text of rows that this release can't read, by their name. */
  unreadable?: Record<string, string | null>;
}

export const workChanged = createAction<StoredWork>('work/changed');

export const workPrefix = ({ helpdesk, user }: Account): string =>
  `work/${helpdesk.id}/${user.id}/`;

const actionKey = (account: Account, id: string): string => workPrefix(account) + ACTION + id;

/** A row without text is one that was removed. */
export function decodeWork(
  rows: Iterable<[string, string | undefined]>,
  account: Account,
): Required<StoredWork> {
  const work: Required<StoredWork> = { actions: {}, drafts: {}, unreadable: {} };
  for (const [key, row] of rows) {
    const name = key.slice(workPrefix(account).length);
    const isDraft = name.startsWith(DRAFT);
    const action = isDraft ? undefined : decodeRow(row, pendingActionSchema);
    const draft = isDraft ? decodeRow(row, draftSchema) : undefined;
    if (isDraft) work.drafts[name.slice(DRAFT.length)] = draft ?? null;
    else work.actions[name.slice(ACTION.length)] = action ?? null;
    if (!action && !draft) work.unreadable[name] = row ?? null;
  }
  return work;
}

export async function readWork(storage: KeyValueStorage, account: Account): Promise<StoredWork> {
  return decodeWork(await storage.read(workPrefix(account)), account);
}

function encodeWork(work: StoredWork, account: Account): Record<string, string | null> {
  const prefix = workPrefix(account);
  const encode = (kind: string, values: Record<string, unknown> = {}): [string, string | null][] =>
    Object.entries(values).map(([id, value]) => [
      prefix + kind + id,
      value ? encodeRow(value) : null,
    ]);
  return Object.fromEntries([
    ...encode(ACTION, work.actions),
    ...encode(DRAFT, work.drafts),
    ...Object.entries(work.unreadable ?? {}).map(([name, row]) => [prefix + name, row]),
  ]);
}

export const isStillSignedIn = (state: RootState, account: Account): boolean =>
  selectSignedIn(state) && selectAccount(state).user.id === account.user.id;

/**
 * Changes unsent work on the disk, in one write, and only then in the store, with `show`.
 * `plan` runs while nothing else can change that work. Throws a `Failure`.
 */
export const changeWork =
  (
    plan: (state: RootState) => StoredWork | Promise<StoredWork>,
    show: (work: StoredWork) => Thunk = (work) => (dispatch) => void dispatch(workChanged(work)),
  ): AsyncThunk =>
  (dispatch, getState, { services: { storage, tabs } }) => {
    const account = selectAccount(getState());
    return tabs.exclusive(WORK_LOCK, async () => {
      if (!isStillSignedIn(getState(), account)) throw new Failure('stale');
      const work = await plan(getState());
      const rows = encodeWork(work, account);
      await storage.write(rows).catch(throwStorageFailure);
      tabs.announceWrite(Object.keys(rows));
      if (isStillSignedIn(getState(), account)) dispatch(show(work));
    });
  };

export const removalOf = (actions: readonly { id: string }[]): StoredWork => ({
  actions: Object.fromEntries(actions.map(({ id }) => [id, null])),
});

/** The action as the disk has it. Another tab may have sent, changed or discarded it. */
export const readAction =
  (id: string): AsyncThunk<PendingAction | undefined> =>
  async (_dispatch, getState, { services: { storage } }) => {
    const account = selectAccount(getState());
    const key = actionKey(account, id);
    const rows = await storage.read(key).catch(throwStorageFailure);
    if (!isStillSignedIn(getState(), account)) throw new Failure('stale');
    return decodeRow(rows.get(key), pendingActionSchema);
  };

/** Changes an action, unless it has left the queue. */
export const amendAction =
  (id: string, amend: (action: PendingAction) => PendingAction): AsyncThunk =>
  (dispatch) =>
    dispatch(
      changeWork(async () => {
        const action = await dispatch(readAction(id));
        return action ? { actions: { [id]: amend(action) } } : {};
      }),
    );
