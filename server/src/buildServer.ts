import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { attachmentRoutes } from './attachments/routes';
import { requireSignIn } from './auth/requireSignIn';
import { authRoutes } from './auth/routes';
import { customerRoutes } from './customers/routes';
import { applyConventions } from './http/conventions';
import { replyWithError } from './http/errors';
import { healthRoutes } from './http/health';
import type { Routes, Services } from './http/routes';
import { listRoutes } from './lists/routes';
import { mailRoutes } from './mail/routes';
import { notificationRoutes } from './notifications/routes';
import { acceptWebSockets, pushRoutes } from './push/routes';
import { savedReplyRoutes } from './savedReplies/routes';
import { syncRoutes } from './sync/routes';
import { ticketReadRoutes } from './tickets/readRoutes';
import { ticketWriteRoutes } from './tickets/writeRoutes';
import { userRoutes } from './users/routes';

export interface ServerOptions extends Services {
  /** Fastify's own options, such as `logger` and `trustProxy`. */
  fastify?: FastifyServerOptions;
  /** Runs before any route exists, for plugins that must see them all. */
  extend?: (app: FastifyInstance) => Promise<void> | void;
}

const FEATURES: Routes[] = [
  healthRoutes,
  authRoutes,
  ticketReadRoutes,
  ticketWriteRoutes,
  attachmentRoutes,
  customerRoutes,
  syncRoutes,
  mailRoutes,
  notificationRoutes,
  pushRoutes,
  userRoutes,
  listRoutes,
  savedReplyRoutes,
];

/** The API, not yet listening. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { fastify, extend, ...services } = options;
  const app = Fastify({ ...fastify, frameworkErrors: replyWithError });
  await acceptWebSockets(app);
  await extend?.(app);
  await applyConventions(app);
  requireSignIn(app, services);
  for (const routes of FEATURES) await app.register(routes, services);
  return app;
}
