import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type LogLevel } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { Database } from './db/database';
import { guardRoutes } from './http/access';
import { subscriberAddress } from './http/address';
import { refuseUnreadable, sendError } from './http/errors';
import { acceptOnlyJson } from './http/json-body';
import { loggerOptions, OneLinePerRequest } from './http/logging';
import { manageLifetime } from './lifetime';
import type { Mailer } from './mailer';
import { createOutbox } from './outbox';
import { Refusal } from './refusal';
import { accountRoutes } from './routes/account';
import { authRoutes } from './routes/auth';
import { healthRoute } from './routes/health';
import { syncRoutes } from './routes/sync';

export interface AppOptions {
  /** Closed with the app. */
  database: Database;
  logLevel: LogLevel;
  mailer?: Mailer;
  certificate?: { cert: Buffer; key: Buffer };
  /** The addresses whose `X-Forwarded-For` is believed. */
  proxies?: string[];
  /** For each account, or each address before sign-in. Every copy counts by itself. */
  requestsPerMinute?: number;
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, mailer, requestsPerMinute = 6000 } = options;
  const app: FastifyInstance = Fastify({
    https: options.certificate ?? null,
    trustProxy: options.proxies ?? false,
    logger: loggerOptions(options.logLevel),
    logController: new OneLinePerRequest(),
    // Only a push may be larger.
    bodyLimit: 8 * 1024,
    requestTimeout: 60_000,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadable,
    // That reply is not in our format, and the database stays open until the last request ends.
    return503OnClosing: false,
  });
  const outbox = mailer && createOutbox(mailer, app.log);

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  acceptOnlyJson(app);
  guardRoutes(app, database);
  manageLifetime(app, database, outbox);

  await app.register(helmet);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(rateLimit, {
    hook: 'preParsing',
    max: requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: ({ caller, ip }) => caller?.account.id ?? subscriberAddress(ip),
    errorResponseBuilder: () => new Refusal('too_many_requests'),
  });

  await app.register(healthRoute, { database });
  await app.register(authRoutes, { database, outbox });
  await app.register(accountRoutes, { database });
  await app.register(syncRoutes, { database });
  return app;
}
