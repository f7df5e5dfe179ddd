import { signInCodeIn } from '../../dev/mailbox';
import { createHelpdesk } from '../support/helpdesk';
import { expect, test } from './support/fixtures';
import { button, field, radio, shown, signIn, tab } from './support/steps';

test('the first person sets up the helpdesk, becomes its admin and has no tickets', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ email: 'founder@harbour.example' });
  await button(page, 'Create helpdesk').click();
  await expect(shown(page, 'Enter a name for the helpdesk.')).toBeVisible();
  await field(page, 'Helpdesk name').fill(' Harbour Support ');
  await button(page, 'Time zone, Europe/Berlin').click();
  await page.getByRole('searchbox').fill('SÃO paulo');
  await radio(page, /^America\/Sao Paulo/).click();
  await button(page, 'Create helpdesk').click();

  await expect(shown(page, 'No tickets here.')).toBeVisible();
  expect(await server.db().selectFrom('helpdesks').selectAll().execute()).toMatchObject([
    { name: 'Harbour Support', timeZone: 'America/Sao_Paulo' },
  ]);
  await tab(page, 'Settings').click();
  await expect(shown(page, /^Admin$/)).toBeVisible();
  await expect(button(page, /^Team/)).toBeVisible();
});

test('set-up resumes after a reload, without a new code', async ({ openApp }) => {
  const page = await openApp({ email: 'founder@harbour.example' });
  await expect(field(page, 'Helpdesk name')).toBeVisible();
  await page.reload();
  await field(page, 'Helpdesk name').fill('Harbour Support');
  await button(page, 'Create helpdesk').click();
  await expect(shown(page, 'No tickets here.')).toBeVisible();
});

test('the second to finish set-up is sent to sign-in, and gets in once invited', async ({
  server,
  openApp,
}) => {
  const second = { email: 'second@harbour.example' };
  const page = await openApp(second);
  await field(page, 'Helpdesk name').fill('Harbour Support');
  await (await createHelpdesk(server.db())).addUser(second);
  await button(page, 'Create helpdesk').click();

  await expect(shown(page, 'Someone else set up this helpdesk first.')).toBeVisible();
  await signIn(page, server, second);
  await expect(shown(page, 'No tickets here.')).toBeVisible();
});

test('a bad address, an unknown one and a server that is down each get their message', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp();
  async function expectRefusal(typed: string, message: string) {
    await field(page, 'E-mail address').fill(typed);
    await button(page, 'Send code').click();
    await expect(page.getByRole('alert')).toHaveText(new RegExp(message));
    await expect(field(page, 'E-mail address')).toHaveValue(typed);
  }
  await expectRefusal('ann@', 'Enter a valid e-mail address');
  await expectRefusal(
    'nobody@harbour.example',
    'No helpdesk account for this address. Ask your admin.',
  );
  await server.stop();
  await expectRefusal(team.ann.email, "Couldn't save. Try again.").finally(server.start);
});

test('after a wrong code, a new one can be asked for and pasted with its spaces', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp();
  await field(page, 'E-mail address').fill(`Ann <${team.ann.email.toUpperCase()}>`);
  await page.keyboard.press('Enter');
  const first = signInCodeIn(await server.mailbox.next(team.ann.email));
  await field(page, 'Six-digit code').fill(first === '000000' ? '111111' : '000000');
  await expect(shown(page, "That code isn't right.")).toBeVisible();

  await button(page, 'Send a new code').click();
  const code = signInCodeIn(await server.mailbox.next(team.ann.email))!;
  await expect(field(page, 'Six-digit code')).toHaveValue('');
  await field(page, 'Six-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(shown(page, 'No tickets here.')).toBeVisible();
});

test('going back from the code keeps the address', async ({ team, openApp }) => {
  const page = await openApp();
  await field(page, 'E-mail address').fill(team.ann.email);
  await button(page, 'Send code').click();
  await button(page, 'Use another address').click();
  await expect(field(page, 'E-mail address')).toHaveValue(team.ann.email);
});

test('the code step keeps its address out of the URL, and through a reload', async ({
  server,
  team,
  openApp,
}) => {
  const page = await openApp();
  await field(page, 'E-mail address').fill(team.ann.email);
  await button(page, 'Send code').click();
  await expect(page).toHaveURL('./sign-in/code');
  await page.reload();
  const code = signInCodeIn(await server.mailbox.next(team.ann.email))!;
  await field(page, 'Six-digit code').fill(code);
  await expect(shown(page, 'No tickets here.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.values(sessionStorage))).toEqual([]);
});

test('a link to the code step asks for the address first', async ({ openApp }) => {
  const page = await openApp(undefined, 'sign-in/code');
  await expect(field(page, 'E-mail address')).toBeVisible();
  await expect(page).toHaveURL('./sign-in');
});

test("a ticket's link survives signing in and a reload, and leads back to the list", async ({
  team,
  openApp,
}) => {
  const ticket = await team.addTicket({ assigneeId: team.ann.id });
  const page = await openApp(team.ann, `tickets/${ticket.id}`);
  await expect(shown(page, ticket.description)).toBeVisible();
  await expect(page).toHaveURL(`./tickets/${ticket.id}`);
  await page.reload();
  await expect(shown(page, ticket.description)).toBeVisible();
  await button(page, 'Back').click();
  await expect(radio(page, 'My open, 1')).toBeChecked();
  await expect(page).toHaveURL('./tickets');
});
