import { execFileSync } from 'node:child_process';
import { comment } from './support/composing';
import { button, field, shown } from './support/steps';
import { expect, test } from './support/ticketFixtures';

test('after a restore, the app drops what the backup lacks and sends its unsent work', async ({
  server,
  team,
  ticket,
  page,
  saved,
}) => {
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  const colleague = server.as(team.bo);
  await team.addTicket({ subject: 'Made after the backup', assigneeId: team.ann.id });
  await colleague.post(`/tickets/${ticket.id}/comments`, { body: 'Too late', isPrivate: true });
  await colleague.patch(`/tickets/${ticket.id}`, { subject: 'Renamed', assigneeId: team.ann.id });
  await page.goto('./');
  await expect(button(page, /Made after the backup/)).toBeVisible();
  await button(page, /Renamed/).click();
  await expect(comment(page, 'Too late')).toBeVisible();

  await server.stop();
  await field(page, 'Reply').fill('Valve replaced');
  await button(page, 'Send reply').click();
  await expect(comment(page, 'Valve replaced')).toBeVisible();
  execFileSync('pg_restore', ['--clean', `--dbname=${server.databaseUrl}`], { input: dump });
  await server.start();

  await expect.poll(saved).toMatchObject({ comments: [{ body: 'Valve replaced' }] });
  await expect(shown(page, 'Boiler leaks')).toBeVisible();
  await expect(comment(page, 'Too late')).toBeHidden();
  await expect(comment(page, 'Valve replaced')).toHaveCount(1);
  await button(page, 'Back').click();
  await expect(button(page, /^#1, Boiler leaks/)).toBeVisible();
  await expect(button(page, /Made after the backup|Renamed/)).toHaveCount(0);
});
