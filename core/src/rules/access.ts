import type { SavedReply } from '../api/lists';
import type { User } from '../api/people';
import { FILTERS, type Filter } from '../api/ticketQueries';
import type { Ticket } from '../api/tickets';

export type Viewer = Pick<User, 'id' | 'role' | 'groupIds'>;

export const isAdmin = (viewer: Viewer): boolean => viewer.role === 'admin';

/** Managers and admins watch other people's work. */
export const oversees = (viewer: Viewer): boolean => viewer.role !== 'agent';

export function canSee(viewer: Viewer, ticket: Pick<Ticket, 'groupId' | 'assigneeId'>): boolean {
  return isAdmin(viewer) || ticket.assigneeId === viewer.id || worksIn(viewer, ticket.groupId);
}

/** Everyone works on the tickets that have no group. */
export function worksIn(viewer: Viewer, groupId: string | null): boolean {
  return groupId === null || viewer.groupIds.includes(groupId);
}

export function filtersFor(viewer: Viewer): Filter[] {
  return FILTERS.filter((filter) => filter !== 'all_open' || oversees(viewer));
}

/** Whom the assignee picker offers. */
export function assignableUsers(users: readonly User[], groupId: string | null): User[] {
  return users.filter((user) => user.active && worksIn(user, groupId));
}

export function canChangeSavedReply(viewer: Viewer, reply: Pick<SavedReply, 'authorId'>): boolean {
  return isAdmin(viewer) || reply.authorId === viewer.id;
}
