/** A phone has no page to reload or leave. */
export function useAskBeforeUnload(_dirty: boolean): void {}
