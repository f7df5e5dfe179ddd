import { isAdmin, REFUSALS, type User } from '@rovedesk/core';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../http/errors';
import type { Services } from '../http/routes';
import { resumeSession, SIGNED_OUT, type SignIn } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * Who may call the route; by default, any active user. `token` also admits a token from before
     * first-run set-up, which has no user.
     */
    access?: 'public' | 'token' | 'admin';
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: SignIn;
    /** Set on every route that needs a user. */
    user: User;
  }
}

/** Guards every route that does not opt out, before its body is read. */
export function requireSignIn(app: FastifyInstance, { db, clock }: Services): void {
  app.decorateRequest('session');
  app.decorateRequest('user');

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ApiError(SIGNED_OUT);
    request.session = await resumeSession(db, token, clock.now());
    if (access === 'token') return;

    const { user } = request.session;
    if (!user) throw new ApiError(SIGNED_OUT);
    if (access === 'admin' && !isAdmin(user)) throw new ApiError(REFUSALS.adminOnly);
    request.user = user;
  });
}
