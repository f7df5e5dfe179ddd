import { backoffMs } from '@/services/backoff';
import type { Clock, Unsubscribe } from '@/services/Services';

export interface Loop {
  /** Resolves after a pass that began no earlier than this call. It never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/**
 * Runs `pass` one at a time. A pass returns how soon it wants to run again, if at all,
 * and one that throws runs again after a backoff.
 */
export function createLoop(clock: Clock, pass: () => Promise<number | void>): Loop {
  let running: Promise<void> | undefined;
  let waiting: Promise<void> | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let failures = 0;
  let stopped = false;

  async function runPass(): Promise<void> {
    cancelTimer?.();
    let waitMs: number | void;
    try {
      waitMs = await pass();
      failures = 0;
    } catch {
      failures += 1;
      waitMs = backoffMs(failures);
    }
    running = undefined;
    if (waitMs !== undefined && !stopped) cancelTimer = clock.after(waitMs, () => void run());
  }

  function run(): Promise<void> {
    if (stopped) return Promise.resolve();
    if (!running) return (running = Promise.resolve().then(runPass));
    return (waiting ??= running.then(() => {
      waiting = undefined;
      return run();
    }));
  }

  return {
    run,
    stop() {
      stopped = true;
      cancelTimer?.();
    },
  };
}
