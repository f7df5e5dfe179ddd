import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

// Enough for a whole office behind one address. Each e-mail address has far tighter limits.
const SIGN_IN_LIMIT = { max: 300, timeWindow: '1 minute' };
const SIGN_IN_ROUTES = ['/auth/code', '/auth/verify'];

/** Security headers, and a limit per client address on the routes that need no token. */
export async function protect(app: FastifyInstance, publicUrl: string): Promise<void> {
  const self = ["'self'"];
  const none = ["'none'"];
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: none,
        scriptSrc: self,
        // React Native for Web writes its styles into the page.
        styleSrc: [...self, "'unsafe-inline'"],
        fontSrc: self,
        imgSrc: [...self, 'blob:', 'data:'],
        connectSrc: [...self, 'blob:', publicUrl.replace(/^http/, 'ws')],
        baseUri: none,
        formAction: none,
        frameAncestors: none,
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  });

  app.addHook('onRoute', (route) => {
    if (SIGN_IN_ROUTES.includes(route.url))
      route.config = { ...route.config, rateLimit: SIGN_IN_LIMIT };
  });
  await app.register(rateLimit, { global: false });
}
