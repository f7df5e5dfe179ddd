import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { deploy, type Deployment } from '../../support/deployment';
import { createHelpdesk } from '../../support/helpdesk';
import { signIn } from './steps';

/** Chromium logs these itself, for every refusal and every request made offline. */
const NETWORK_NOISE =
  /Failed to load resource|WebSocket connection to|fetching the script|blocked by Playwright/;

async function createTeam(server: Deployment) {
  const helpdesk = await createHelpdesk(server.db());
  const [field, billing] = [await helpdesk.addGroup('Field'), await helpdesk.addGroup('Billing')];
  const inField = { groupIds: [field.id] };
  return {
    ...helpdesk,
    field,
    billing,
    manager: await helpdesk.addUser({ name: 'Mia Manager', role: 'manager', ...inField }),
    ann: await helpdesk.addUser({ name: 'Ann Agent', ...inField }),
    bo: await helpdesk.addUser({ name: 'Bo Berg', ...inField }),
    cy: await helpdesk.addUser({ name: 'Cy Clerk', groupIds: [billing.id] }),
    /** Created by the admin, through the API. */
    addTicket: (fields = {}) =>
      server.as(helpdesk.admin).post('/tickets', {
        customer: { email: 'carla@example.com', name: 'Carla Customer' },
        subject: 'Boiler leaks',
        description: 'Water under the boiler.',
        ...fields,
      }),
  };
}

interface Fixtures {
  /** It has no helpdesk unless the test also asks for `team`. */
  server: Deployment;
  team: Awaited<ReturnType<typeof createTeam>>;
  /** A browser of its own at `/app/<path>`, signed in if a user is given. */
  openApp: (
    user?: { email: string },
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, provide) {
    const server = await deploy();
    await provide(server);
    await server.close();
  },

  team: async ({ server }, provide) => provide(await createTeam(server)),

  async openApp({ browser, server }, provide) {
    const complaints: string[] = [];
    await provide(async (user, path = '', options = {}) => {
      const context = await browser.newContext({ baseURL: `${server.url}/app/`, ...options });
      context.on('weberror', (thrown) => complaints.push(String(thrown.error().stack)));
      context.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(`./${path}`);
      if (user) await signIn(page, server, user);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(complaints, "the browser's console").toEqual([]);
  },
});

export { expect };
