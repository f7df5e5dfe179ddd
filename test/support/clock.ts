/** Follows the real time until it is set, and then stands still between moves. */
export function createTestClock() {
  let fixedAt: number | undefined;
  const read = () => fixedAt ?? Date.now();
  return {
    now: () => new Date(read()).toISOString(),
    set(time: string) {
      fixedAt = Date.parse(time);
    },
    advance(ms: number) {
      fixedAt = read() + ms;
    },
  };
}
