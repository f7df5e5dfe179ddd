import { DAY_MS } from '@rovedesk/core';
import { pendingActionSchema, type PendingAction } from '@/features/queue/pendingAction';
import { beginSession } from '@/features/session/signIn';
import { engineFor } from '@/store/engine';
import { Failure } from '@/store/Failure';
import { decodeRow } from '@/store/storedFormat';
import { createDisk, createMemoryDevice } from '../app/memoryDevice';
import type { SignedInUser } from '../support/helpdesk';
import { createDice } from './dice';
import { faultyNetwork } from './faultyNetwork';
import type { World } from './world';

const TIME_SPEED = 100;
const forever = () => new Promise<never>(() => {});

/** The app's real store, queue and sync, on a disk and a network that fail. */
export function createPhone(world: World, user: SignedInUser, seed: number, idempotency: boolean) {
  const dice = createDice(seed);
  const disk = createDisk();
  const link = { offline: false, idempotency };
  /** Every action that ever reached the disk, in the order that it first did. */
  const ledger = new Map<string, { action: PendingAction; refusal?: string }>();

  function strikes(fault: string, probability: number) {
    const struck = world.faulty && dice.chance(probability);
    if (struck) world.count(fault);
    return struck;
  }

  function record(rows: Record<string, string | null>) {
    for (const [key, row] of Object.entries(rows)) {
      const action = row && key.includes('/action/') && decodeRow(row, pendingActionSchema);
      if (!action) continue;
      const { id, failure } = action;
      const refusal = failure?.cause === 'refused' ? failure.code : ledger.get(id)?.refusal;
      ledger.set(id, { action, refusal });
    }
  }

  function launch() {
    let alive = true;
    let onKilled: () => void;
    const killed = new Promise<void>((resolve) => (onKilled = resolve));
    function kill() {
      alive = false;
      queueMicrotask(() => engine.stop());
      onKilled();
    }

    // A killed app runs no more code: whatever it was waiting for never returns.
    const mortal =
      (call) =>
      async (...args) => {
        if (alive && strikes('kills before a call', 0.001)) kill();
        if (!alive) return forever();
        const [outcome] = await Promise.allSettled([call(...args)]);
        if (alive && strikes('kills after a call', 0.001)) kill();
        if (!alive) return forever();
        if (outcome.status === 'rejected') throw outcome.reason;
        return outcome.value;
      };

    const skew = strikes('wrong clocks', 0.3) ? dice.below(60 * DAY_MS) - 30 * DAY_MS : 0;
    const device = createMemoryDevice(disk, mortal(faultyNetwork(world, link, dice, strikes)), {
      clock: {
        now: () => Date.now() + skew,
        after(ms, run) {
          const timer = setTimeout(() => alive && run(), ms / TIME_SPEED);
          return () => clearTimeout(timer);
        },
      },
    });

    const { storage, photos, vault } = device.services;
    const { write } = storage;
    storage.write = async (rows) => {
      if (strikes('failed storage writes', 0.01)) throw new Error('I/O error');
      await write(rows);
      record(rows);
    };
    for (const service of [storage, photos, vault]) {
      for (const name of Object.keys(service)) service[name] = mortal(service[name]);
    }

    const engine = engineFor(device.services);
    return { ...device, engine, kill, killed, isAlive: () => alive };
  }

  let app = launch();

  /** Whether the app confirmed it: not if it failed, or the app was killed first. */
  function tap(thunk) {
    const confirmed = app.engine.store.dispatch(thunk).then(
      () => true,
      (error) => (error instanceof Failure ? false : Promise.reject(error)),
    );
    return Promise.race([confirmed, app.killed.then(() => false)]);
  }

  /** Opens the app, and signs in, as often as it takes. */
  async function open() {
    for (;;) {
      if (!app.isAlive()) app = launch();
      await Promise.race([app.engine.ready, app.killed]);
      if (!app.isAlive()) continue;
      if (app.engine.store.getState().session.status === 'signedIn') return;
      const token = await world.team.signIn(user);
      await tap(beginSession({ token, user, helpdesk: world.team.helpdesk }));
    }
  }

  return {
    user,
    disk,
    ledger,
    /** The unique text of each comment, ticket and subject that the app confirmed. */
    confirmed: new Set<string>(),
    discarded: new Set<string>(),
    open,
    tap,
    kill: () => app.kill(),
    state: () => app.engine.store.getState(),
    isOffline: () => link.offline,
    setOffline(offline: boolean) {
      link.offline = offline;
      app.announceNetwork(!offline);
    },
  };
}
export type Phone = ReturnType<typeof createPhone>;
