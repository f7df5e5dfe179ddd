import type { FastifyServerOptions } from 'fastify';

/** A request is logged by its route's pattern, since its address may hold a search. */
export function loggerAt(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({
        method: request.method,
        url: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      // An error's other properties can quote a row or an upload.
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  };
}
