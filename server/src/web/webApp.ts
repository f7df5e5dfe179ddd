import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../http/errors';

const NAMED_BY_CONTENT = /[0-9a-f]{32}[^/]*$/;
const page = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Serves the app's web build under `/app`. Every screen's address gets the one page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(root),
    serve: false,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  for (const url of ['/', '/app']) app.get(url, page, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', page, ({ params, headers }, reply) => {
    const path = params['*'];
    const isScreen = headers.accept?.includes('text/html') || !/\.\w+$/.test(path);
    if (isScreen) return reply.sendFile('index.html');
    if (!/^[\w@./-]+$/.test(path)) throw notFound('There is no such file.');
    // The service worker also answers for `/`, so that the bare address opens offline.
    return reply.header('service-worker-allowed', '/').sendFile(path);
  });
}
