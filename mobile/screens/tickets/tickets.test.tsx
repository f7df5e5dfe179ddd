import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';
import { App } from '@/App';
import { openTicket } from '@/navigation/openTicket';
import { startWorkday } from '../../../test/app/workday';

async function openTickets() {
  const day = await startWorkday();
  await renderAsync(<App services={day.phone.services} />);
  await row(1);
  return day;
}

const row = (number: number) => screen.findByLabelText(new RegExp(`^#${number},`));

async function perform(number: number, actionName: string) {
  const target = await row(number);
  await fireEventAsync(target, 'accessibilityAction', { nativeEvent: { actionName } });
}

test('pulling the list down fetches what is new', async () => {
  const { server, ann, bo } = await openTickets();
  server.addTicket(bo, { subject: 'Lift stuck', assigneeId: ann.id });
  expect(screen.queryByText('Lift stuck')).toBeNull();

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Lift stuck')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('a screen reader takes and selects tickets without a gesture', async () => {
  const { server, phone, ann, bo } = await openTickets();
  const { id } = server.addTicket(bo);
  await act(() => phone.settle());
  expect((await row(1)).props.accessibilityActions).toEqual([{ name: 'select', label: 'Select' }]);

  await fireEventAsync.press(screen.getByLabelText('Unassigned, 1'));
  expect((await row(2)).props.accessibilityActions).toContainEqual({ name: 'take', label: 'Take' });
  await perform(2, 'take');
  await waitFor(() => expect(server.records.get(id)?.ticket.assigneeId).toBe(ann.id));

  await fireEventAsync.press(screen.getByLabelText('My open, 2'));
  await perform(2, 'select');
  expect(await row(2)).toBeChecked();
  expect(await row(1)).not.toBeChecked();
});

test('the customer card dials, and says so on a device that has no dialler', async () => {
  const { server, phone, bo, ticket } = await openTickets();
  server.run(bo, ticket.id, { kind: 'update', payload: { customer: { phone: '030 1234' } } });
  await act(() => phone.settle());
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));

  await fireEventAsync.press(await row(1));
  await fireEventAsync.press(await screen.findByLabelText('Call 030 1234'));

  expect(openURL).toHaveBeenCalledWith('tel:0301234');
  expect(await screen.findByText('No app on this device can open that.')).toBeOnTheScreen();
});

describe('through a sheet', () => {
  const press = async (label: string | RegExp) =>
    fireEventAsync.press(await screen.findByLabelText(label));

  // A sheet warns that its scroll view has no native handle, which is true under Jest.
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  test('a bulk Undo leaves a ticket that a colleague has moved since, and says so', async () => {
    const { server, phone, ann, bo, ticket } = await openTickets();
    const moved = server.addTicket(bo, { assigneeId: ann.id });
    await act(() => phone.settle());
    for (const label of ['Select tickets', 'Select all', 'Assign', /^Bo Berg/]) await press(label);
    await screen.findByText('2 tickets assigned to Bo Berg.');
    await act(() => phone.settle());
    server.run(bo, moved.id, { kind: 'update', payload: { assigneeId: null } });
    await act(() => phone.settle());

    await press('Undo');

    expect(await screen.findByText(/^1 ticket has changed since/)).toBeOnTheScreen();
    await act(() => phone.settle());
    const holders = [ticket, moved].map(({ id }) => server.records.get(id)?.ticket.assigneeId);
    expect(holders).toEqual([ann.id, null]);
  });

  test("an alert's ticket opens only once typed text has been dealt with", async () => {
    const { server, phone, bo } = await openTickets();
    const other = server.addTicket(bo, { description: 'The lift is stuck.' });
    await act(() => phone.settle());
    for (const label of [/^#1,/, 'More actions', 'Edit subject']) await press(label);
    await fireEventAsync.changeText(screen.getByLabelText('Subject'), 'Half typed');

    await act(async () => openTicket(other.id));
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.queryByText(other.description, { includeHiddenElements: true })).toBeNull();

    await press('Discard');
    expect(await screen.findByText(other.description)).toBeOnTheScreen();
  });
});
