import { commentDraftKey } from '@/features/drafts/draft';
import { setDraftValues } from '@/features/drafts/editDraft';
import { selectActions } from '@/features/queue/queueSlice';
import { beginSession } from '@/features/session/signIn';
import { catchUp } from '@/features/sync/pullChanges';
import { addComment } from '@/features/tickets/data/ticketActions';
import type { Services } from '@/services/Services';
import { engineFor, type Engine } from '@/store/engine';
import { createDisk, createMemoryDevice } from './memoryDevice';
import type { MemoryServer } from './memoryServer';

const running = new Set<Engine>();
afterEach(() => running.forEach((engine) => engine.stop()));

/** A phone whose timers fire only in `waitOutTimers`. */
export function createTestPhone(
  server: MemoryServer,
  { disk = createDisk(), services: given = {} as Partial<Services> } = {},
) {
  const timers = new Set<() => void>();
  const clock = {
    now: () => Date.now(),
    after(_ms: number, run: () => void) {
      timers.add(run);
      return () => void timers.delete(run);
    },
  };

  function launch() {
    const device = createMemoryDevice(disk, server.adapter, { clock, ...given });
    const engine = engineFor(device.services);
    running.add(engine);
    return { ...device, engine };
  }

  const phone = {
    ...launch(),
    disk,
    state: () => phone.engine.store.getState(),
    dispatch: (action) => phone.engine.store.dispatch(action),
    unsent: () => selectActions(phone.state()),
    settle: () => phone.dispatch(catchUp()),
    async signIn(user) {
      await phone.engine.ready;
      await phone.dispatch(beginSession(server.sessionOf({ ...user })));
      await phone.settle();
    },
    async restart() {
      phone.engine.stop();
      timers.clear();
      Object.assign(phone, launch());
      await phone.engine.ready;
      await phone.settle();
    },
    async waitOutTimers() {
      const due = [...timers];
      timers.clear();
      due.forEach((run) => run());
      await phone.settle();
    },
    async comment(ticketId: string, body: string, then?) {
      await phone.dispatch(setDraftValues(commentDraftKey(ticketId, false), { body }));
      await phone.dispatch(addComment(ticketId, { body, isPrivate: false }, then));
    },
  };
  return phone;
}
