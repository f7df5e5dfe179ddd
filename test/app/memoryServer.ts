import { API_HEADER, API_VERSION, IDEMPOTENCY_HEADER, listTickets } from '@rovedesk/core';
import type { AxiosAdapter } from 'axios';
import { createMemoryHelpdesk, Refused } from './memoryHelpdesk';

export const SIGN_IN_CODE = '123456';

/** The API in memory, as an axios adapter. A user's token is their id. */
export function createMemoryServer() {
  const helpdesk = createMemoryHelpdesk();
  const { directory, records, detailFor, run } = helpdesk;
  const replies = new Map<string, unknown>();
  const page = (items) => ({ items, nextCursor: null });
  const sessionOf = (user) => ({ token: user.id, user, helpdesk: { ...directory.helpdesk } });

  function userAt(email: string) {
    const user = directory.users.find((each) => each.email === email);
    if (user) return user;
    const message = 'No helpdesk account for this address. Ask your admin.';
    throw new Refused({ status: 404, code: 'unknown_email', message });
  }

  function lookUp(user, ids: string[]) {
    const details = ids.map((id) => detailFor(user, id));
    return {
      items: details.filter((each) => !('removed' in each)),
      removed: details.filter((each) => 'removed' in each),
    };
  }

  function write(user, id, command) {
    const { ticket, event } = run(user, id, command);
    return { ...ticket, event };
  }

  /** Tests add or replace routes here. */
  const routes = {
    'GET /health': () => ({}),
    'POST /auth/code': ({ body }) => void userAt(body.email),
    'POST /auth/verify': ({ body }) => {
      if (body.code === SIGN_IN_CODE) return sessionOf(userAt(body.email));
      throw new Refused({ status: 400, code: 'wrong_code', message: 'That code is not right.' });
    },
    'POST /auth/sign-out': () => undefined,
    'PUT /devices': () => undefined,
    'GET /notifications': () => ({ ...page([]), unreadCount: 0 }),
    'GET /customers': () => page([]),
    'GET /tickets': ({ user, params }) =>
      page(listTickets(helpdesk.tickets(), params, user, new Date().toISOString())),
    'POST /tickets': ({ user, body }) => write(user, body.id, { kind: 'create', payload: body }),
    'PATCH /tickets/:id': ({ user, id, body }) =>
      write(user, id, { kind: 'update', payload: body }),
    'POST /tickets/:id/take': ({ user, id }) => write(user, id, { kind: 'take' }),
    'DELETE /tickets/:id': ({ user, id }) => void run(user, id, { kind: 'delete' }),
    'POST /tickets/:id/comments': ({ user, id, body }) => {
      const { ticket, event, entry, comments } = run(user, id, { kind: 'comment', payload: body });
      const delivery = body.isPrivate ? null : 'sent';
      const comment = { ...entry, ...body, authorId: user.id, writtenAt: null, delivery };
      comments.push(comment);
      return { ...comment, ticket, event };
    },
    'POST /sync/timelines': ({ user, body }) =>
      lookUp(
        user,
        body.tickets.map(({ id }) => id),
      ),
    'GET /sync': ({ user, params }) => {
      const { items, removed } = lookUp(user, [...records.keys()]);
      const cursor = `${user.role} ${user.groupIds}`;
      return {
        cursor,
        hasMore: false,
        reset: params.cursor !== cursor,
        truncated: false,
        tickets: items,
        removed,
        directory,
        applied: params.pending?.split(',').filter((key) => replies.has(key)) ?? [],
        serverTime: new Date().toISOString(),
      };
    },
  };

  function answer(route: string, { headers, params = {}, data }, id?: string) {
    const user = directory.users.find((each) => headers.authorization === `Bearer ${each.id}`);
    if (headers.authorization && !user?.active) {
      throw new Refused({ status: 401, code: 'disabled', message: 'Account disabled.' });
    }
    if (!routes[route]) throw new Refused({ status: 404, code: 'not_found', message: route });
    const key = headers[IDEMPOTENCY_HEADER];
    if (replies.has(key)) return replies.get(key);
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const reply = JSON.stringify(routes[route]({ user, id, params, body }));
    if (key) replies.set(key, reply);
    return reply;
  }

  const adapter: AxiosAdapter = async (config) => {
    if (!server.reachable) throw new Error('Network Error');
    const id = /[0-9a-f-]{36}/.exec(config.url!)?.[0];
    const route = `${config.method!.toUpperCase()} ${id ? config.url!.replace(id, ':id') : config.url}`;
    server.requests.push(route);
    const response = { config, statusText: '', headers: { [API_HEADER]: API_VERSION } };
    try {
      const data = answer(route, config, id);
      return { ...response, status: data ? 200 : 204, data };
    } catch (error) {
      const refusal = error instanceof Refused ? error.refusal : { status: 500 };
      return { ...response, status: refusal.status, data: refusal };
    }
  };

  const server = {
    ...helpdesk,
    routes,
    adapter,
    sessionOf,
    reachable: true,
    requests: [] as string[],
  };
  return server;
}
export type MemoryServer = ReturnType<typeof createMemoryServer>;
