import type { ApiErrorBody } from '@rovedesk/core';

type FailureKind =
  /** No answer, or one that isn't from our server. */
  | 'unreachable'
  /** A 5xx. */
  | 'server'
  /** A 4xx, or a rule that the phone checked itself. `refusal` says why. */
  | 'refused'
  /** The phone could not write to its disk. */
  | 'storage'
  /** The answer is to a request begun before a sign-out or a resync. */
  | 'stale';

export class Failure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly refusal?: ApiErrorBody & { status: number },
  ) {
    super(refusal?.message ?? kind);
  }
}

export function isFailure(error: unknown, ...kinds: FailureKind[]): error is Failure {
  return error instanceof Failure && kinds.includes(error.kind);
}

/** For a `catch`: reports any error of a disk call as the disk's. */
export function throwStorageFailure(): never {
  throw new Failure('storage');
}

/** For a `catch`, where the work is tried again later or loses nothing by failing. */
export function ignoreFailure(): undefined {
  return undefined;
}
