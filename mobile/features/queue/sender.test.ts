import { takeTicket, updateTicket } from '@/features/tickets/data/ticketActions';
import { selectTicket } from '@/features/tickets/data/ticketSelectors';
import { selectTimeline } from '@/features/tickets/data/timelineSelectors';
import { Refused } from '../../../test/app/memoryHelpdesk';
import { startWorkday } from '../../../test/app/workday';
import { discardAction, retryAction } from './manageQueue';

const COMMENTS = 'POST /tickets/:id/comments';

function failWith(server, route, status, onlyTicketId?) {
  const working = server.routes[route];
  server.routes[route] = (request) => {
    if (onlyTicketId && request.id !== onlyTicketId) return working(request);
    throw new Refused({ status, code: 'no', message: 'Not now.' });
  };
  return () => (server.routes[route] = working);
}

async function waitOutBackoffs(phone, times) {
  await phone.settle();
  for (let n = 0; n < times; n += 1) await phone.waitOutTimers();
}

it('sends queued actions in order after the app was killed', async () => {
  const { server, phone, ticket, commentsOn } = await startWorkday();
  server.reachable = false;
  await phone.comment(ticket.id, 'first');
  await phone.comment(ticket.id, 'second', { status: 'resolved' });
  await phone.restart();
  expect(selectTicket(phone.state(), ticket.id).status).toBe('resolved');

  server.reachable = true;
  await phone.settle();
  expect(commentsOn(ticket.id)).toEqual(['first', 'second']);
  expect(server.tickets()[0].status).toBe('resolved');
  expect([...phone.disk.rows.keys()].filter((key) => key.startsWith('work/'))).toEqual([]);
});

it('shows a comment exactly once at every step from pending to saved', async () => {
  const { server, phone, ticket } = await startWorkday();
  server.reachable = false;
  await phone.comment(ticket.id, 'On my way');
  const counts = new Set();
  phone.engine.store.subscribe(() =>
    counts.add(selectTimeline(phone.state(), ticket.id).entries.length),
  );
  server.reachable = true;
  await phone.settle();
  expect(phone.unsent()).toEqual([]);
  expect([...counts]).toEqual([1]);
});

it('stops after five server errors, holding back only that ticket, until Retry', async () => {
  const { server, phone, ticket, ann, commentsOn } = await startWorkday();
  const other = server.addTicket(ann);
  await phone.settle();
  const mend = failWith(server, COMMENTS, 500, ticket.id);
  await phone.comment(ticket.id, 'stuck', { status: 'resolved' });
  await phone.comment(other.id, 'free');
  await waitOutBackoffs(phone, 8);

  expect(server.requests.filter((route) => route === COMMENTS)).toHaveLength(6);
  expect(phone.unsent()).toMatchObject([{ failure: { cause: 'attempts' } }, { failure: null }]);
  expect(commentsOn(other.id)).toEqual(['free']);

  mend();
  await phone.dispatch(retryAction(phone.unsent()[0].id));
  await phone.settle();
  expect(commentsOn(ticket.id)).toEqual(['stuck']);
  expect(phone.unsent()).toEqual([]);
});

it.each([
  ['a 429', (server) => [failWith(server, COMMENTS, 429)]],
  ['a 408', (server) => [failWith(server, COMMENTS, 408)]],
  [
    'a 500 while the server is unhealthy',
    (server) => [COMMENTS, 'GET /health', 'GET /sync'].map((route) => failWith(server, route, 500)),
  ],
])('counts no attempt for %s, and sends afterwards unaided', async (_name, breakServer) => {
  const { server, phone, ticket, commentsOn } = await startWorkday();
  const mends = breakServer(server);
  await phone.comment(ticket.id, 'patient');
  await waitOutBackoffs(phone, 8);
  expect(phone.unsent()).toMatchObject([{ attempts: 0, failure: null }]);

  mends.forEach((mend) => mend());
  await phone.waitOutTimers();
  expect(commentsOn(ticket.id)).toEqual(['patient']);
});

it("never takes a captive portal's page for success", async () => {
  const { phone, ticket } = await startWorkday();
  phone.services.http.defaults.adapter = async () => ({ status: 200, headers: {}, data: '<html>' });
  await phone.comment(ticket.id, 'hello');
  await waitOutBackoffs(phone, 2);
  expect(phone.unsent()).toMatchObject([{ attempts: 0, failure: null }]);
  expect(phone.state().connection.online).toBe(false);
});

it('names who has the ticket after a lost take, which holds nothing back', async () => {
  const { server, phone, bo, commentsOn } = await startWorkday();
  const { id } = server.addTicket(bo);
  await phone.settle();
  server.run(bo, id, { kind: 'take' });
  await phone.dispatch(takeTicket(id));
  await phone.comment(id, 'Looking now');
  await phone.settle();

  expect(phone.unsent()).toMatchObject([
    { failure: { message: 'Bo Berg already has this ticket.' } },
  ]);
  expect(selectTicket(phone.state(), id).assigneeId).toBe(bo.id);
  expect(commentsOn(id)).toEqual(['Looking now']);
});

it('sends a refused comment as it was edited', async () => {
  const { server, phone, ticket, commentsOn } = await startWorkday();
  const mend = failWith(server, COMMENTS, 409);
  await phone.comment(ticket.id, 'frist');
  await phone.settle();
  mend();
  const [{ id, kind, payload }] = phone.unsent();
  await phone.dispatch(retryAction(id, { kind, payload: { ...payload, body: 'first' } }));
  await phone.settle();
  expect(commentsOn(ticket.id)).toEqual(['first']);
});

it('shows the saved ticket again once an action is discarded', async () => {
  const { server, phone, ticket } = await startWorkday();
  server.reachable = false;
  await phone.dispatch(updateTicket(ticket.id, { priority: 'urgent' }));
  await phone.dispatch(discardAction(phone.unsent()[0]));
  server.reachable = true;
  await phone.settle();
  expect(selectTicket(phone.state(), ticket.id)).toEqual(ticket);
});
