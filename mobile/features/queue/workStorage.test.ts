import { commentDraftKey, NEW_TICKET_DRAFT } from '@/features/drafts/draft';
import { addDraftPhoto, setDraftValues } from '@/features/drafts/editDraft';
import { signOut } from '@/features/session/signIn';
import { addComment, createTicket } from '@/features/tickets/data/ticketActions';
import { selectAllTickets } from '@/features/tickets/data/ticketSelectors';
import { startWorkday } from '../../../test/app/workday';
import { discardAction } from './manageQueue';

const input = { customer: { email: 'cy@example.com' }, subject: 'No heat', description: 'Cold.' };
const photo = { fileName: 'boiler.jpg', width: 4, height: 3 };

async function draftTicketOffline() {
  const day = await startWorkday();
  day.server.reachable = false;
  await day.phone.dispatch(setDraftValues(NEW_TICKET_DRAFT, { subject: input.subject }));
  await day.phone.dispatch(addDraftPhoto(NEW_TICKET_DRAFT, photo, new Uint8Array([1])));
  return { ...day, save: () => day.phone.dispatch(createTicket(input, NEW_TICKET_DRAFT)) };
}

it('queues one ticket for three taps on Save, and clears the draft with it', async () => {
  const { phone, save } = await draftTicketOffline();
  await Promise.allSettled([save(), save(), save()]);
  await phone.restart();
  expect(phone.unsent().map(({ kind }) => kind)).toEqual(['create', 'attach']);
  expect(phone.state().drafts).toEqual({});
});

it('keeps what is typed while a reply is being queued, and queues the reply once', async () => {
  const { phone, ticket } = await draftTicketOffline();
  const key = commentDraftKey(ticket.id, false);
  const type = (body) => phone.dispatch(setDraftValues(key, { body }));
  const send = () => phone.dispatch(addComment(ticket.id, { body: 'Done.', isPrivate: false }));
  await type('Done.');
  await Promise.allSettled([send(), send(), type('Done.Al'), type('Done.Also')]);
  await phone.restart();
  expect(phone.unsent()).toMatchObject([{ payload: { body: 'Done.' } }]);
  expect(phone.state().drafts[key].values.body).toBe('Also');
});

it('confirms nothing and keeps the input when the disk is full', async () => {
  const { phone, save } = await draftTicketOffline();
  phone.disk.full = true;
  await expect(save()).rejects.toMatchObject({ kind: 'storage' });
  expect(phone.unsent()).toEqual([]);
  expect(phone.state().drafts.create).toMatchObject({
    values: { subject: 'No heat' },
    photos: [photo],
  });
});

it('discards what followed a create together with it', async () => {
  const { phone, save } = await draftTicketOffline();
  await phone.comment(await save(), 'Booked a visit');
  await phone.dispatch(discardAction(phone.unsent()[0]));
  expect(phone.unsent()).toEqual([]);
  expect(phone.disk.files.size).toBe(0);
});

it.each(['{"version":1,"val', '{"version":99,"value":{"body":"from the future"}}'])(
  'keeps and reports the unreadable action %s',
  async (row) => {
    const { server, phone, ticket } = await startWorkday();
    server.reachable = false;
    await phone.comment(ticket.id, 'hello');
    await phone.settle();
    const key = [...phone.disk.rows.keys()].find((each) => each.includes('/action/'));
    phone.disk.rows.set(key, row);
    server.reachable = true;
    await phone.restart();
    await phone.settle();
    expect(Object.values(phone.state().queue.unreadable)).toEqual([row]);
    expect(phone.disk.rows.get(key)).toBe(row);
  },
);

it('wipes saved tickets when the token ends, and sends the work when its author returns', async () => {
  const { server, phone, ticket, ann, commentsOn } = await startWorkday();
  ann.active = false;
  await phone.comment(ticket.id, 'kept');
  await phone.settle();
  expect(phone.state().session).toMatchObject({ status: 'signedOut', signOutReason: 'disabled' });
  expect([...phone.disk.rows.values()].join()).not.toContain(ticket.description);
  expect(phone.disk.token).toBeNull();

  ann.active = true;
  await phone.signIn(ann);
  await phone.settle();
  expect(commentsOn(ticket.id)).toEqual(['kept']);
  expect(selectAllTickets(phone.state())).toEqual(server.tickets());
});

it("neither shows nor sends one user's work for another", async () => {
  const { server, phone, ticket, bo, commentsOn } = await draftTicketOffline();
  await phone.comment(ticket.id, 'from Ann');
  await phone.dispatch(signOut());
  server.reachable = true;
  await phone.signIn(bo);
  expect(phone.unsent()).toEqual([]);
  expect(phone.state().drafts).toEqual({});
  expect(commentsOn(ticket.id)).toEqual([]);
});
