import type { RouteOptions } from 'fastify';
import { createTestServer } from '../support/server';

/** The real server, with each route that it registered, named like `GET /tickets/:id`. */
export async function serverWithRoutes() {
  const registered: RouteOptions[] = [];
  const server = await createTestServer({
    extend: (app) => void app.addHook('onRoute', (route) => void registered.push(route)),
  });
  const routes = registered.flatMap(({ method: methods, url, schema }) =>
    [methods].flat().map((method) => ({ name: `${method} ${url}`, method, url, schema })),
  );
  return { server, routes };
}
