import {
  PUSH_SIGNED_OUT,
  pushMessageSchema,
  type Notification,
  type PushMessage,
} from '@rovedesk/core';
import { backoffMs } from '../backoff';
import type { Services, Unsubscribe } from '../Services';
import { createSignal } from '../signal';
import type { PushService, SystemAlerts } from './PushService';

const TOKEN_KEY = 'pushToken';
const READY_TIMEOUT_MS = 20_000;

type Needs = Pick<Services, 'apiUrl' | 'clock' | 'connectivity' | 'storage' | 'newId'>;

/** Undefined for what this release can't read, such as a newer server's message. */
function readMessage(data: string): PushMessage | undefined {
  try {
    return pushMessageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** Push with no vendor: the helpdesk's own server delivers over a WebSocket. */
export function createSocketPush(alerts: SystemAlerts, needs: Needs): PushService {
  const { apiUrl, clock, connectivity, storage, newId } = needs;
  const received = createSignal<Notification>();

  async function register(): Promise<string> {
    const saved = (await storage.read(TOKEN_KEY)).get(TOKEN_KEY);
    if (saved) return saved;
    const pushToken = newId();
    await storage.write({ [TOKEN_KEY]: pushToken });
    return pushToken;
  }

  function connect(token: string, onGap: () => void): Unsubscribe {
    let current: WebSocket | undefined;
    let cancelRetry: Unsubscribe | undefined;
    let failures = 0;

    function hangUp(): void {
      const socket = current;
      current = undefined;
      cancelRetry?.();
      socket?.close();
    }

    function dial(): void {
      hangUp();
      const socket = new WebSocket(`${(apiUrl || location.origin).replace(/^http/, 'ws')}/push`);
      current = socket;
      cancelRetry = clock.after(READY_TIMEOUT_MS, dial);
      // Android can't close a socket that is still connecting, so a replaced one may yet open.
      socket.onopen = () =>
        socket === current ? socket.send(JSON.stringify({ token })) : socket.close();
      socket.onmessage = ({ data }) => {
        const message = socket === current ? readMessage(data) : undefined;
        if (message?.type === 'notification') received.emit(message.notification);
        if (message?.type !== 'ready') return;
        cancelRetry?.();
        failures = 0;
        onGap();
      };
      socket.onclose = ({ code }) => {
        if (socket !== current) return;
        hangUp();
        if (code === PUSH_SIGNED_OUT) onGap();
        else cancelRetry = clock.after(backoffMs(failures++), dial);
      };
    }

    // A suspension or a change of network kills a socket without a word, so each redials.
    const subscriptions = [
      connectivity.onNetworkChange((connected) => (connected ? dial() : hangUp())),
      connectivity.onForegroundChange((inForeground) => inForeground && dial()),
    ];
    dial();
    return () => [hangUp, ...subscriptions].forEach((stop) => stop());
  }

  return { ...alerts, register, connect, onReceive: received.subscribe };
}
