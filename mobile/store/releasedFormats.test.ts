import { unsentPhotoName } from '@/features/copy/photoNames';
import { photosOf } from '@/features/queue/pendingAction';
import { selectAllTickets } from '@/features/tickets/data/ticketSelectors';
import { selectTimeline } from '@/features/tickets/data/timelineSelectors';
import { createDisk } from '../../test/app/memoryDevice';
import { createMemoryServer } from '../../test/app/memoryServer';
import { createTestPhone } from '../../test/app/testPhone';
import released from '../../test/fixtures/phone-1.0.0.json';

it('opens all that release 1.0.0 stored on a phone', async () => {
  const server = Object.assign(createMemoryServer(), { reachable: false });
  const disk = {
    ...createDisk(),
    token: released.token,
    rows: new Map(Object.entries(released.rows)),
  };
  const phone = createTestPhone(server, { disk });
  await phone.engine.ready;
  await phone.settle();
  const state = phone.state();

  expect(state.queue.unreadable).toEqual({});
  expect(
    phone
      .unsent()
      .map(({ kind }) => kind)
      .join(' '),
  ).toBe('take create attach comment update resend delete');
  expect(phone.unsent()[0].failure).toMatchObject({ message: 'Bo Berg already has this ticket.' });
  expect(photosOf(phone.unsent()).map(({ id }) => unsentPhotoName(id))).toEqual(released.files);
  expect(Object.values(state.drafts)).toEqual([{ values: { body: 'Half a thought' }, photos: [] }]);

  const tickets = selectAllTickets(state).toSorted((a, b) => b.number - a.number);
  expect(tickets).toMatchObject([
    { number: 1, subject: 'Boiler leaks' },
    { subject: 'No heat 🥶', customer: { name: 'Müller' }, resolutionNote: 'Warm again' },
  ]);
  expect(tickets.map(({ id }) => selectTimeline(state, id).entries[0].body)).toEqual([
    'On my way',
    'Valve replaced',
  ]);
  expect(state.copy.meta.cursor).not.toBeNull();
  expect(state.preferences.appearance).toBe('dark');
});
