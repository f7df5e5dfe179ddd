import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, timeAfter, type User } from '@rovedesk/core';
import { sql } from 'kysely';
import { columnList, USER_COLUMNS } from '../db/columns';
import { runPrepared, type Db } from '../db/database';
import { ApiError, type Failure } from '../http/errors';

export const SESSION_IDLE_LIMIT_MS = 90 * DAY_MS;

export const SIGNED_OUT: Failure = { status: 401, code: 'signed_out', message: 'Sign in first.' };
export const DISABLED: Failure = { status: 401, code: 'disabled', message: 'Account disabled.' };

export interface SignIn {
  id: string;
  email: string;
  /** Null before first-run set-up. */
  user: User | null;
  /** Changes whenever the user's role or groups do. */
  accessStamp: string;
}

interface SessionRow extends User {
  sessionId: string;
  sessionEmail: string;
  revoked: boolean;
  lastUsedAt: string;
  accessStamp: string;
}

export const sha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

/** Returns the new session's token, of which only the hash is stored. */
export async function startSession(
  db: Db,
  owner: { id: string | null; email: string },
  now: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), email: owner.email, userId: owner.id, lastUsedAt: now })
    .execute();
  return token;
}

const userColumns = columnList(USER_COLUMNS, 'users');

/** The session that a token opens. Throws a 401 if there is none. */
export async function resumeSession(db: Db, token: string, now: string): Promise<SignIn> {
  const [row] = await runPrepared(
    db,
    sql<SessionRow>`
      select sessions.id as "sessionId", sessions.email as "sessionEmail", revoked, "lastUsedAt",
        "accessStamp", ${userColumns}
      from sessions left join users on users.id = "userId"
      where "tokenHash" = ${sha256(token)}`,
  );
  if (!row) throw new ApiError(SIGNED_OUT);

  const { sessionId, sessionEmail, revoked, lastUsedAt, accessStamp, ...user } = row;
  if (user.id && !user.active) throw new ApiError(DISABLED);
  if (revoked || timeAfter(lastUsedAt, SESSION_IDLE_LIMIT_MS) <= now) {
    throw new ApiError(SIGNED_OUT);
  }
  // Hourly is exact enough for a limit of 90 days, and keeps reads from writing.
  if (timeAfter(lastUsedAt, HOUR_MS) <= now) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sessionId).execute();
  }
  return { id: sessionId, email: sessionEmail, user: user.id ? user : null, accessStamp };
}

/** For a deactivation: ends the user's sessions, forgets their devices, and returns the session ids. */
export async function revokeSessionsOf(db: Db, userId: string): Promise<string[]> {
  const sessions = await db
    .updateTable('sessions')
    .set({ revoked: true })
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  await db.deleteFrom('devices').where('userId', '=', userId).execute();
  return sessions.map((session) => session.id);
}
