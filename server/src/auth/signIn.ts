import type { Session, Setup, Verification } from '@rovedesk/core';
import { USER_COLUMNS } from '../db/columns';
import type { Db } from '../db/database';
import { ApiError, conflict } from '../http/errors';
import type { Services } from '../http/routes';
import { CODE_LIFETIME_MINUTES, issueCode, redeemCode, withdrawCode } from './codes';
import { defaultName } from './defaultName';
import { DISABLED, startSession } from './sessions';

/** Until a helpdesk exists, any address may sign in, to set it up. */
async function findAccount(db: Db, email: string): Promise<Omit<Session, 'token'>> {
  const helpdesk = await db.selectFrom('helpdesks').selectAll().executeTakeFirst();
  if (!helpdesk) return { user: null, helpdesk: null };
  const user = await db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) {
    throw new ApiError({
      status: 404,
      code: 'unknown_email',
      message: 'No helpdesk account for this address. Ask your admin.',
    });
  }
  if (!user.active) throw new ApiError({ ...DISABLED, status: 403 });
  return { user, helpdesk };
}

/** Mailed at once and not from a job, whose payload would keep the code in the database. */
export async function sendCode({ db, mailer, clock }: Services, email: string): Promise<void> {
  await findAccount(db, email);
  const { id, code } = await issueCode(db, email, clock.now());
  try {
    await mailer.send({
      to: email,
      subject: 'Your Rovedesk sign-in code',
      text:
        `Your sign-in code is ${code}\n\n` +
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
        "If you didn't ask for it, ignore this e-mail.\n",
    });
  } catch (error) {
    await withdrawCode(db, id);
    throw error;
  }
}

export async function signIn({ db, clock }: Services, attempt: Verification): Promise<Session> {
  const now = clock.now();
  await redeemCode(db, attempt, now);
  const account = await findAccount(db, attempt.email);
  const token = await startSession(db, account.user ?? { id: null, email: attempt.email }, now);
  return { token, ...account };
}

/** Creates the helpdesk, with the owner of this address as its admin. */
export function setUp({ db, clock }: Services, email: string, setup: Setup): Promise<Session> {
  const createdAt = clock.now();
  return db.transaction().execute(async (trx) => {
    const helpdesk = await trx
      .insertInto('helpdesks')
      .values({ ...setup, createdAt })
      .onConflict((another) => another.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!helpdesk) {
      throw conflict(
        'already_set_up',
        'This helpdesk is already set up. Ask its admin to invite you.',
      );
    }
    const user = await trx
      .insertInto('users')
      .values({
        helpdeskId: helpdesk.id,
        email,
        name: defaultName(email),
        role: 'admin',
        createdAt,
      })
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
    return { token: await startSession(trx, user, createdAt), user, helpdesk };
  });
}
