import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { API_HEADER, API_VERSION } from '@rovedesk/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { notFound, replyWithError } from './errors';

const hasBody = ({ headers }: FastifyRequest): boolean =>
  'transfer-encoding' in headers || Number(headers['content-length']) > 0;

/** What all routes share: validation, the form of errors, common headers and compression. */
export async function applyConventions(app: FastifyInstance): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('There is no such route.');
  });
  app.removeContentTypeParser('text/plain');

  app.addHook('onRequest', (request, reply, done) => {
    void reply.header(API_HEADER, API_VERSION).header('cache-control', 'no-store');
    // Many clients name a content type on every request, even one with nothing to parse.
    if (!hasBody(request)) delete request.headers['content-type'];
    done();
  });

  // Any origin may call: a request proves itself with a bearer token, never with a cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [API_HEADER, 'retry-after'],
    maxAge: 86_400,
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
}
