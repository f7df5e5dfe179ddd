import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { Directory, Helpdesk, ListEntry, ListKind, User } from '@rovedesk/core';
import { selectAccount } from '@/features/session/sessionSlice';
import type { RootState } from '@/store/types';

/** Until the first sync, it holds only the user and the helpdesk that sign-in named. */
export const selectDirectory = createSelector(
  [(state: RootState) => state.copy.directory, selectAccount],
  (directory, { user, helpdesk }): Directory =>
    directory ?? {
      helpdesk,
      users: [user],
      groups: [],
      types: [],
      categories: [],
      savedReplies: [],
    },
);

const byName = <Named extends { name: string }>(entries: readonly Named[]): Named[] =>
  [...entries].sort((a, b) => a.name.localeCompare(b.name));

export const selectHelpdesk = (state: RootState): Helpdesk => selectDirectory(state).helpdesk;

/** By name, with the deactivated among them. */
export const selectUsers = createSelector([selectDirectory], ({ users }) => byName(users));

const indexUsers = lruMemoize((users: User[]) => new Map(users.map((user) => [user.id, user])));

export const selectUsersById = (state: RootState): ReadonlyMap<string, User> =>
  indexUsers(selectDirectory(state).users);

export const selectUser = (state: RootState, id: string | null): User | undefined =>
  id === null ? undefined : selectUsersById(state).get(id);

export function selectMe(state: RootState): User {
  const { user } = selectAccount(state);
  return selectUser(state, user.id) ?? user;
}

/** What a picker offers, by name. */
export const selectListEntries = createSelector(
  [(state: RootState, kind: ListKind) => selectDirectory(state)[kind]],
  (entries) => byName(entries.filter((entry) => !entry.deleted)),
);

/** Finds deleted entries too, since old tickets keep their names. */
export const selectListEntry = (
  state: RootState,
  kind: ListKind,
  id: string | null,
): ListEntry | undefined => selectDirectory(state)[kind].find((entry) => entry.id === id);
