import { PUSH_SIGNED_OUT } from '@rovedesk/core';
import { createDisk, createMemoryDevice } from '../../../test/app/memoryDevice';
import { createSocketPush } from './socketPush';

const notification = {
  id: 'n1',
  userId: 'u1',
  ticketId: 't1',
  kind: 'assigned',
  text: 'Bo assigned you #1',
  read: false,
  createdAt: '2027-01-07T09:00:00.000Z',
};

let sockets;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    const socket = {
      url,
      send: jest.fn(),
      close: jest.fn(),
      hear: (message) => socket.onmessage({ data: JSON.stringify(message) }),
    };
    sockets.push(socket);
    return socket;
  });
});
afterEach(() => jest.useRealTimers());

function connect(disk = createDisk()) {
  const device = createMemoryDevice(disk, jest.fn());
  const push = createSocketPush(device.services.push, device.services);
  const [onGap, onReceive] = [jest.fn(), jest.fn()];
  push.onReceive(onReceive);
  return { ...device, push, onGap, onReceive, disconnect: push.connect('secret', onGap) };
}

test('the token goes in the first message, not in the address', () => {
  connect();
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://helpdesk.test/push');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('notifications are handed on, and unreadable messages are skipped', () => {
  const { onReceive } = connect();
  sockets[0].onmessage({ data: '<html>' });
  sockets[0].hear({ type: 'typing' });
  sockets[0].hear({ type: 'notification', notification });
  expect(onReceive.mock.calls).toEqual([[notification]]);
});

test('a lost connection is reopened after a wait, and reports a gap', () => {
  const { onGap } = connect();
  sockets[0].onclose({ code: 1006 });
  expect(sockets).toHaveLength(1);
  jest.runOnlyPendingTimers();
  sockets[1].hear({ type: 'ready' });
  expect(onGap).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a connection that never gets ready is replaced, and is not used if it opens late', () => {
  connect();
  jest.runOnlyPendingTimers();
  sockets[0].onopen();
  expect(sockets).toHaveLength(2);
  expect(sockets[0].send).not.toHaveBeenCalled();
});

test('an ended session is reported and not retried', () => {
  const { onGap } = connect();
  sockets[0].onclose({ code: PUSH_SIGNED_OUT });
  expect(onGap).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('it rests with no network, and redials on its return and on foreground', () => {
  const { announceNetwork, announceForeground } = connect();
  announceNetwork(false);
  expect(jest.getTimerCount()).toBe(0);
  announceNetwork(true);
  announceForeground(true);
  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 1, 0]);
});

test('nothing is received or redialled after disconnecting', () => {
  const { disconnect, onReceive, announceForeground } = connect();
  disconnect();
  sockets[0].hear({ type: 'notification', notification });
  sockets[0].onclose({ code: 1000 });
  announceForeground(true);
  jest.runOnlyPendingTimers();
  expect(onReceive).not.toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('each install keeps a push token of its own', async () => {
  const disk = createDisk();
  const token = await connect(disk).push.register();
  expect(await connect(disk).push.register()).toBe(token);
  expect(await connect().push.register()).not.toBe(token);
});
