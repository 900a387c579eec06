import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { notFound } from '../errors.js';
import { errorHandler } from './errorHandling.js';
import { jsonWriter } from './jsonWriter.js';
import { securityHeaders } from './securityHeaders.js';
import { createValidatorCompiler } from './validation.js';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

// The route's pattern is logged, never the URL, which can hold a signature or a home address.
function logRequest(request, reply, done) {
  const { method, routeOptions } = request;
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  done();
}

/** Fastify with everything that does not depend on a feature. */
export async function createHttpApp(ctx) {
  const { config, clock, log } = ctx;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: errorHandler(ctx),
  });

  app.setValidatorCompiler(createValidatorCompiler());
  app.setSerializerCompiler(({ schema }) => jsonWriter(schema));
  app.setErrorHandler(errorHandler(ctx));
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  const fixedHeaders = { ...securityHeaders(config), 'cache-control': 'no-store' };
  app.addHook('onRequest', (request, reply, done) => {
    // The app counts deadlines down by this clock, not by the phone's.
    reply.headers(fixedHeaders).header('x-server-time', clock.now());
    // Many clients name a type on every POST, also on one that has no body.
    const { headers } = request.raw;
    const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
    if (isEmpty) delete headers['content-type'];
    done();
  });
  app.addHook('onResponse', logRequest);

  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time'],
    maxAge: 7200,
  });
  if (config.rateLimit) await app.register(rateLimit, { global: false, hook: 'preHandler' });
  return app;
}
