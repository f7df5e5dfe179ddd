import type { Tabs } from './Services';

/** A phone runs one copy of the app, so it takes turns only with itself. */
export function createTabs(): Tabs {
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    exclusive(name, work) {
      const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
      lastInLine.set(name, turn);
      return turn;
    },
    tryToLead: async () => true,
    announceWrite: () => undefined,
    onWriteElsewhere: () => () => undefined,
  };
}
