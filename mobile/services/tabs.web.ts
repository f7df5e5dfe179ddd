import type { Tabs } from './Services';

export function createTabs(): Tabs {
  const channel = new BroadcastChannel('rovedesk-writes');
  let leading = false;

  const takeTheLead = (): Promise<boolean> =>
    new Promise((answer) => {
      void navigator.locks.request('lead', { ifAvailable: true }, (lock) => {
        answer(lock !== null);
        // The browser releases the lock when this tab closes.
        return lock && new Promise(() => undefined);
      });
    });

  return {
    exclusive: async (name, work) => navigator.locks.request(name, work),
    tryToLead: async () => (leading ||= await takeTheLead()),
    announceWrite: (keys) => channel.postMessage(keys),
    onWriteElsewhere(handler) {
      const listener = (event: MessageEvent<string[]>): void => handler(event.data);
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
