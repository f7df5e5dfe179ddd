import { DAY_MS, timeAfter } from '@rovedesk/core';
import { sql } from 'kysely';
import { SESSION_IDLE_LIMIT_MS } from '../auth/sessions';
import type { Sweep } from './context';

// A code outlives its use because wrong tries are counted by the day.
const CODES_KEPT_MS = DAY_MS;
const KEYS_KEPT_MS = 90 * DAY_MS;
const NOTIFICATIONS_KEPT_MS = 90 * DAY_MS;
// A phone that was away for longer fetches a new copy.
const CHANGES_KEPT_MS = 30 * DAY_MS;

export const prune: Sweep = async ({ db, clock }) => {
  const ago = (ms: number): string => timeAfter(clock.now(), -ms);

  await db.deleteFrom('sign_in_codes').where('createdAt', '<', ago(CODES_KEPT_MS)).execute();
  await db.deleteFrom('sessions').where('lastUsedAt', '<', ago(SESSION_IDLE_LIMIT_MS)).execute();
  await db.deleteFrom('idempotency_keys').where('createdAt', '<', ago(KEYS_KEPT_MS)).execute();
  await db
    .deleteFrom('notifications')
    .where('createdAt', '<', ago(NOTIFICATIONS_KEPT_MS))
    .execute();
  // From the start of the log only, so that it has no holes, and never its newest row.
  await sql`
    delete from ticket_changes where position < coalesce(
      (select min(position) from ticket_changes where "createdAt" >= ${ago(CHANGES_KEPT_MS)}),
      (select max(position) from ticket_changes))`.execute(db);
};
