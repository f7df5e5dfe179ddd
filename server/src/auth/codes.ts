import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, DAY_MS, MINUTE_MS, timeAfter, type Verification } from '@rovedesk/core';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/errors';
import { sha256 } from './sessions';

export const CODE_LIFETIME_MINUTES = 10;
const WRONG_TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_DAY = 20;
const CODES_PER_WINDOW = 5;
const WINDOW_MINUTES = 15;

type CodeRow = Selectable<Tables['sign_in_codes']>;

const tooMany = (message: string): ApiError =>
  new ApiError({ status: 429, code: 'too_many_requests', message });

const refusedCode = (code: string, message: string): ApiError =>
  new ApiError({ status: 400, code, message, fields: { code: message } });

const hashOf = ({ email, code }: Verification): Buffer => sha256(`${email} ${code}`);

const isYoungerThan = (row: CodeRow, minutes: number, now: string): boolean =>
  timeAfter(row.createdAt, minutes * MINUTE_MS) > now;

/** The last day's codes, newest first. Requests for one address take turns, so the limits are exact. */
async function lockCodesOf(trx: Db, email: string, now: string): Promise<CodeRow[]> {
  await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(trx);
  const codes = await trx
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', timeAfter(now, -DAY_MS))
    .orderBy('id', 'desc')
    .execute();
  if (codes.reduce((sum, row) => sum + row.wrongTries, 0) >= WRONG_TRIES_PER_DAY) {
    throw tooMany('Too many wrong codes for this address. Try again tomorrow.');
  }
  return codes;
}

/** Makes a code, which replaces any earlier one for the address. */
export function issueCode(
  db: Db,
  email: string,
  now: string,
): Promise<{ id: number; code: string }> {
  return db.transaction().execute(async (trx) => {
    const codes = await lockCodesOf(trx, email, now);
    if (codes.filter((row) => isYoungerThan(row, WINDOW_MINUTES, now)).length >= CODES_PER_WINDOW) {
      throw tooMany(`Too many codes were requested. Try again in ${WINDOW_MINUTES} minutes.`);
    }
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const { id } = await trx
      .insertInto('sign_in_codes')
      .values({ email, codeHash: hashOf({ email, code }), createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { id, code };
  });
}

/** For a code that could not be mailed, which should not count against its address. */
export async function withdrawCode(db: Db, id: number): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('id', '=', id).where('wrongTries', '=', 0).execute();
}

/** Uses up the address's code, or throws the reason why it can't be used. */
export async function redeemCode(db: Db, attempt: Verification, now: string): Promise<void> {
  // The refusal is thrown after the commit, or the wrong try would be rolled back uncounted.
  const refusal = await db.transaction().execute(async (trx) => {
    const [latest] = await lockCodesOf(trx, attempt.email, now);
    if (
      !latest ||
      latest.used ||
      latest.wrongTries >= WRONG_TRIES_PER_CODE ||
      !isYoungerThan(latest, CODE_LIFETIME_MINUTES, now)
    ) {
      return refusedCode('code_expired', 'This code no longer works. Ask for a new one.');
    }
    const isRight = timingSafeEqual(latest.codeHash, hashOf(attempt));
    await trx
      .updateTable('sign_in_codes')
      .set(isRight ? { used: true } : { wrongTries: latest.wrongTries + 1 })
      .where('id', '=', latest.id)
      .execute();
    return isRight
      ? null
      : refusedCode('wrong_code', "That code isn't right. Check the latest e-mail.");
  });
  if (refusal) throw refusal;
}
