import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { sha256 } from '@rovedesk/server/auth/sessions';
import { commentWrite } from '@rovedesk/server/tickets/comments';
import release from '../../package.json';
import { createTestServer } from '../support/server';
import { syncPages } from '../support/tickets';
import { createUsedHelpdesk, readEverything, UNSENT_REPLY } from './usedHelpdesk';

const fixture = (ending: string) =>
  new URL(`../fixtures/database-${release.version}.${ending}`, import.meta.url);

const server = await createTestServer();
try {
  const { admin, openTicketId, unsentReplyId } = await createUsedHelpdesk(server);
  const token = 'signed-in-before-the-upgrade';
  await server.db
    .updateTable('sessions')
    .set({ tokenHash: sha256(token) })
    .where('userId', '=', admin.id)
    .execute();

  const api = server.as({ token });
  const { cursor } = await syncPages(api);
  const { jobs } = commentWrite(admin, { ...UNSENT_REPLY, id: unsentReplyId });
  const facts = {
    madeAt: server.clock.now(),
    token,
    cursor,
    openTicketId,
    jobs,
    replies: await readEverything(api),
  };
  writeFileSync(fixture('json'), `${JSON.stringify(facts, null, 2)}\n`);

  // graphile-worker's schema is its own to upgrade. Of it, only our waiting jobs are kept.
  const dump = execFileSync('pg_dump', [
    '--inserts',
    '--exclude-schema=graphile_worker',
    '--no-owner',
    '--no-privileges',
    server.databaseUrl,
  ]);
  // Without headings and psql's own commands, so that any client can run it.
  writeFileSync(fixture('sql'), String(dump).replace(/^(--( .*)?|\\(un)?restrict .*)\n+/gm, ''));
} finally {
  await server.close();
}
