/** A browser has nothing to schedule: a hidden tab keeps its connection and its timers. */
export async function runInBackground(): Promise<void> {}
