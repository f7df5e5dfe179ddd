import type { FastifyBaseLogger } from 'fastify';
import type { JobPayloads } from '../db/jobs';
import type { Services } from '../http/routes';

export interface JobContext extends Pick<Services, 'db' | 'mailer' | 'clock'> {
  /** The address that people open, for links in mail. */
  publicUrl: string;
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>;
}

/** Runs one enqueued job, with `db` a transaction. If it throws, the job is tried again later. */
export type Task<Name extends keyof JobPayloads> = (
  context: JobContext,
  payload: JobPayloads[Name],
  attempt: number,
) => Promise<void>;

/** Work that falls due with time. It reads what is due from the data, so downtime loses none. */
export type Sweep = (context: JobContext, stopping?: AbortSignal) => Promise<void>;
