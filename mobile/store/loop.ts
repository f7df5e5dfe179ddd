import type { Clock, Unsubscribe } from '@/services/Services';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/** Jittered, so that phones which lost the server together don't return together. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);
}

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
