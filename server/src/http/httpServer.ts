import compress from '@fastify/compress';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { handleError, handleUnknownRoute } from './errorHandler';
import { HttpError } from './httpError';
import { openApiOptions } from './openApi';
import { RouteLogController } from './requestLogging';
import type { Server, ServerOptions } from './types';

const MAX_BODY_BYTES = 512 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
/** Asynchronous compression would wait behind route searches in libuv's thread pool. */
const MAX_SYNCHRONOUS_COMPRESSION_BYTES = 512 * 1024;
/** Compression runs on the event loop, so speed counts for more than the last bytes. */
const GZIP_LEVEL = 3;

/** Creates a Fastify instance with the behaviour that all endpoints share. */
export async function createHttpServer({
  logger,
  trustProxy,
  rateLimitPerMinute,
}: ServerOptions): Promise<Server> {
  const server = Fastify({
    logger,
    trustProxy,
    logController: new RouteLogController(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  // Many clients send Content-Type with every call, and Fastify refuses JSON without a body.
  server.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });

  await server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: () =>
      new HttpError(429, {
        code: 'too_many_requests',
        message: 'Too many requests. Please wait a minute and try again.',
      }),
  });
  await server.register(etag, { weak: true });
  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNCHRONOUS_COMPRESSION_BYTES,
    zlibOptions: { level: GZIP_LEVEL },
  });
  await server.register(swagger, openApiOptions);
  return server;
}
