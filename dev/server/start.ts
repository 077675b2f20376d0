import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { provideDatabase } from './databases';
import { planRoute } from './plan-route';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins';
import { changePlan, insertAccount } from '../../server/src/accounts/accounts';
import { hashSecret } from '../../server/src/accounts/secrets';
import { buildApp } from '../../server/src/app';
import type { Database } from '../../server/src/db/database';
import { openDatabase } from '../../server/src/db/open';
import type { Mailer } from '../../server/src/mailer';

const PAGES_ON_THIS_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const PREVIEW_ON_NETWORK = /^http:\/\/[\d.]+:8081$/;

const consoleMailer: Mailer = async ({ to, subject, text }) => {
  console.log(`Mail to ${to}: ${subject}\n${text}`);
};

async function addTestLogins(database: Database): Promise<void> {
  const passwordHash = await hashSecret(TEST_PASSWORD);
  for (const [email, plan] of Object.entries(TEST_LOGINS)) {
    await database.run((db) => insertAccount(db, email, passwordHash));
    await changePlan(database, email, plan);
  }
}

/** The real server, with what only development needs handed in. */
export async function startDevServer(options: {
  databaseName: string;
  port: number;
  lan?: boolean;
  mailer?: Mailer;
}): Promise<FastifyInstance> {
  const database = await openDatabase(await provideDatabase(options.databaseName));
  await addTestLogins(database);

  const app = await buildApp({
    database,
    mailer: options.mailer ?? consoleMailer,
    logLevel: 'warn',
  });
  const origin = options.lan ? [PAGES_ON_THIS_MACHINE, PREVIEW_ON_NETWORK] : PAGES_ON_THIS_MACHINE;
  await app.register(cors, { origin, methods: ['GET', 'POST', 'DELETE'] });
  await app.register(planRoute, { database });
  await app.listen({ host: options.lan ? '0.0.0.0' : '127.0.0.1', port: options.port });
  return app;
}
