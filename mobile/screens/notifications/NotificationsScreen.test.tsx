import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { signOut } from '@/features/session/signIn';
import { navigationRef } from '@/navigation/openTicket';
import { addInbox } from '../../../test/app/memoryInbox';
import { startWorkday } from '../../../test/app/workday';

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function startDay() {
  const day = await startWorkday();
  const { phone } = day;
  const settle = () => act(() => phone.settle());

  /** Starts the app afresh, by a tap on `tapped` if one is given. */
  async function launch(tapped?) {
    if (navigationRef.isReady()) screen.unmount();
    await phone.restart();
    if (tapped) {
      phone.services.push.onOpen = (handler) => {
        handler(tapped);
        return () => {};
      };
    }
    render(<App services={phone.services} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    await settle();
  }
  return { ...day, ...addInbox(day.server), tray: phone.disk.tray, launch, settle };
}

test('a push is raised once, reported as shown, and synced at once', async () => {
  const { server, phone, ann, bo, notify, tray, shownIds, launch } = await startDay();
  await launch();
  const notification = notify(ann, server.addTicket(bo, { assigneeId: ann.id }));

  await act(async () => [1, 2].forEach(() => phone.emitPush(notification)));
  await screen.findByRole('tab', { name: 'Notifications, 1 unread' });
  expect(await screen.findByRole('radio', { name: 'My open, 2' })).toBeOnTheScreen();
  await launch();

  expect(server.requests).toContain('PUT /devices');
  expect(tray.history).toEqual(['New comment: Bo commented']);
  expect(shownIds).toEqual([notification.id]);
});

test('a tap while the app is closed opens the ticket, and not again at the next launch', async () => {
  const { ann, ticket, notify, launch } = await startDay();
  const notification = notify(ann, ticket);

  await launch(notification);
  await waitFor(() => expect(notification.read).toBe(true));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TicketDetail',
    params: { ticketId: ticket.id },
  });

  await launch(notification);
  expect(navigationRef.getCurrentRoute().name).toBe('Tickets');
});

test("once another user signs in, the last one's alerts neither show nor open", async () => {
  const { phone, ann, bo, ticket, notify, tray, launch, settle } = await startDay();
  const before = notify(ann, ticket);
  await launch();
  await waitFor(() => expect(tray.showing.size).toBe(1));

  await act(() => phone.dispatch(signOut()));
  await act(() => phone.signIn(bo));
  await act(async () => {
    phone.emitPush(notify(ann, ticket));
    phone.tapAlert(before);
  });
  await settle();

  expect(tray.showing.size).toBe(0);
  expect(navigationRef.getCurrentRoute().name).toBe('Tickets');
  await press('tab', 'Notifications');
  expect(await screen.findByText("You're all caught up.")).toBeOnTheScreen();
});

test('pressing a notification opens its ticket and takes its alert away', async () => {
  const { phone, ann, ticket, notify, tray, launch } = await startDay();
  await launch();
  const notification = notify(ann, ticket);
  await act(() => phone.waitOutTimers());
  await waitFor(() => expect(tray.showing.size).toBe(1));

  await press('tab', 'Notifications, 1 unread');
  await press('button', /^Unread, New comment, Bo commented/);

  await waitFor(() => expect(notification.read).toBe(true));
  expect(navigationRef.getCurrentRoute().name).toBe('TicketDetail');
  expect(tray.showing.size).toBe(0);
});

test('a ticket that moves out of sight leaves the list and the alerts', async () => {
  const { server, ann, bo, ticket, notify, tray, launch, settle } = await startDay();
  notify(ann, ticket);
  await launch();
  await press('tab', 'Notifications, 1 unread');

  server.run(bo, ticket.id, { kind: 'update', payload: { groupId: 'other', assigneeId: null } });
  await settle();

  expect(await screen.findByText("You're all caught up.")).toBeOnTheScreen();
  expect(tray.showing.size).toBe(0);
});

test('a denied permission shows a banner to the system settings, until it is granted', async () => {
  const { phone, tray, launch } = await startDay();
  Object.assign(tray, { permission: 'askable', answer: 'denied' });
  await launch();

  await press('tab', 'Notifications');
  await press('button', 'Open settings');
  expect(tray.settingsOpened).toBe(true);

  tray.permission = 'granted';
  await act(async () => phone.announceForeground(true));
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('permission is asked for once, not at every launch', async () => {
  const { tray, launch } = await startDay();
  Object.assign(tray, { permission: 'askable', answer: 'askable' });
  await launch();
  await launch();
  expect(tray.timesAsked).toBe(1);
});
