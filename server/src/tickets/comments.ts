import { randomUUID } from 'node:crypto';
import { isRemoval, type CommentReply, type NewComment, type User } from '@rovedesk/core';
import { COMMENT_COLUMNS } from '../db/columns';
import type { Db } from '../db/database';
import type { TicketWrite, Written } from './ticketWrite';

/** The parts of the write that adds a comment. Only a public one is mailed to the customer. */
export function commentWrite(
  author: User,
  input: NewComment,
): Pick<TicketWrite, 'command' | 'comment' | 'entryId' | 'jobs'> {
  const { id = randomUUID() } = input;
  return {
    command: { kind: 'comment', payload: input },
    comment: { ...input, id, authorId: author.id },
    entryId: id,
    jobs: input.isPrivate ? [] : [{ name: 'mail_reply', payload: { commentId: id } }],
  };
}

export async function commentReplyFor(db: Db, written: Written): Promise<CommentReply> {
  const { ticket, event } = written;
  const id = written.entryId!;
  if (isRemoval(ticket)) return { id, ticket };
  const comment =
    written.comment ??
    (await db
      .selectFrom('comments')
      .select(COMMENT_COLUMNS)
      .where('id', '=', id)
      .executeTakeFirstOrThrow());
  return { ...comment, ticket, event };
}
