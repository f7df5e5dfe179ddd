import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { signOut } from '@/features/session/signIn';
import { selectTicket } from '@/features/tickets/data/ticketSelectors';
import { addInbox } from '../../../test/app/memoryInbox';
import { startWorkday } from '../../../test/app/workday';
import { catchUpInBackground } from './catchUpInBackground';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

async function startSuspended() {
  const day = await startWorkday();
  catchUpInBackground(day.phone.services);
  const [name, runTask] = jest.mocked(defineTask).mock.lastCall;
  return { ...day, ...addInbox(day.server), tray: day.phone.disk.tray, name, runTask };
}

test('the task sends the queue, syncs, and raises each missed alert once', async () => {
  const day = await startSuspended();
  const { server, phone, ticket, runTask } = day;
  expect(registerTaskAsync).toHaveBeenCalledWith(day.name, { minimumInterval: 15 });
  server.reachable = false;
  await phone.comment(ticket.id, 'On site');
  await phone.settle();
  const fresh = server.addTicket(day.bo);
  const { id } = day.notify(day.ann, fresh);
  server.reachable = true;

  expect(await runTask()).toBe('success');
  await runTask();

  expect(day.commentsOn(ticket.id)).toEqual(['On site']);
  expect(selectTicket(phone.state(), fresh.id)).toBeDefined();
  expect(day.tray.history).toEqual(['New comment: Bo commented']);
  expect(day.shownIds).toEqual([id]);
});

test('an alert that the phone may not show is not reported as shown', async () => {
  const { notify, ann, ticket, tray, shownIds, runTask, phone } = await startSuspended();
  tray.permission = 'denied';
  notify(ann, ticket);
  await runTask();
  expect(phone.state().notifications.unreadCount).toBe(1);
  expect(shownIds).toEqual([]);
});

test('of many missed alerts, the newest five are raised and reported', async () => {
  const { notify, ann, ticket, tray, shownIds, runTask } = await startSuspended();
  const ids = Array.from({ length: 8 }, () => notify(ann, ticket).id);
  await runTask();
  await runTask();
  expect([...tray.showing.keys()]).toEqual(ids.slice(3));
  expect(shownIds).toEqual(ids.slice(3));
});

test('what was waiting before sign-in is listed and not raised', async () => {
  const { notify, ann, ticket, tray, runTask, phone } = await startSuspended();
  notify(ann, ticket).createdAt = '2020-01-01T00:00:00.000Z';
  await runTask();
  expect(phone.state().notifications.items).toHaveLength(1);
  expect(tray.history).toEqual([]);
});

test('a deactivation found in the background clears the alerts', async () => {
  const { notify, ann, ticket, tray, runTask, phone } = await startSuspended();
  notify(ann, ticket);
  await runTask();
  ann.active = false;
  await runTask();
  expect(tray.history).toHaveLength(1);
  expect(tray.showing.size).toBe(0);
  expect([...phone.disk.rows.values()].join()).not.toContain('Bo commented');
});

test('signed out, the task asks the server nothing', async () => {
  const { server, runTask, phone } = await startSuspended();
  await phone.dispatch(signOut());
  await phone.settle();
  server.requests.length = 0;
  await runTask();
  expect(server.requests).toEqual([]);
});
