import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'rovedesk.catch-up';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call it as the entry point loads: the OS runs the task without mounting any screen. */
export function runInBackground(work: () => Promise<unknown>): Promise<void> {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}
