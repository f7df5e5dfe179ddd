import type { NotificationKind } from '../api/notifications';
import type { User } from '../api/people';
import type { Ticket } from '../api/tickets';
import { canSee, worksIn, type Viewer } from './access';

export type Recipient = Viewer &
  Pick<User, 'active' | 'notifyNew' | 'notifyComments' | 'notifyAssign'>;

export interface Happening {
  actorId: string | null;
  /** Undefined for a ticket that was just created. */
  before: Ticket | undefined;
  after: Ticket;
  /** Given for a comment: everyone who commented before it. */
  earlierCommenterIds?: readonly string[];
}

export interface Alert {
  userId: string;
  kind: NotificationKind;
}

function kindFor(user: Recipient, happening: Happening): NotificationKind | undefined {
  const { before, after, earlierCommenterIds } = happening;
  const isAssignee = after.assigneeId === user.id;
  if (isAssignee && before?.assigneeId !== user.id && user.notifyAssign) return 'assigned';
  if (!before && user.notifyNew && (isAssignee || worksIn(user, after.groupId))) {
    return 'new_ticket';
  }
  const followsComments =
    earlierCommenterIds && (isAssignee || earlierCommenterIds.includes(user.id));
  return followsComments && user.notifyComments ? 'comment' : undefined;
}

/** Who hears of a change: at most one alert each, and none for the person who made it. */
export function alertsFor(happening: Happening, users: readonly Recipient[]): Alert[] {
  return users.flatMap((user) => {
    if (!user.active || user.id === happening.actorId || !canSee(user, happening.after)) return [];
    const kind = kindFor(user, happening);
    return kind ? [{ userId: user.id, kind }] : [];
  });
}
