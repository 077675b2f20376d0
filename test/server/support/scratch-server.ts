import type { FastifyInstance } from 'fastify';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Backend } from '@/contract/backend';
import { createHttpBackend } from '@/sync/http-backend';

import { createScratchDatabase, type ScratchDatabase } from './database';
import { startDevServer } from '../../../dev/server/start';
import { changePlan } from '../../../server/src/accounts/accounts';
import { type AppOptions, buildApp } from '../../../server/src/app';
import { openDatabase } from '../../../server/src/db/open';
import type { Mail, Mailer } from '../../../server/src/mailer';
import type { BackendControls } from '../../support/backend/memory-backend';

const execute = promisify(execFile);

/** A server in this process, on a database of its own, with a client that calls it over HTTP. */
export interface ScratchServer extends Backend, BackendControls {
  app: FastifyInstance;
  url: string;
  database: ScratchDatabase;
  mails: Mail[];
  /** Closes the server and drops its database. */
  stop(): Promise<void>;
}

/** Everything in the database, as `pg_dump` writes it. */
export async function dump({ url }: ScratchDatabase): Promise<string> {
  return (await execute('pg_dump', ['--clean', url], { maxBuffer: Infinity })).stdout;
}

async function restoreDump({ url }: ScratchDatabase, sqlDump: string): Promise<void> {
  const restoring = execute('psql', ['-X1', '-v', 'ON_ERROR_STOP=1', '-f-', url]);
  restoring.child.stdin?.end(sqlDump);
  await restoring;
}

export function clientOf(url: string, database: ScratchDatabase) {
  return {
    ...createHttpBackend(url),
    setPlan: async (email, plan) => void (await changePlan(database, email, plan)),
  } satisfies Backend & Partial<BackendControls>;
}

async function startOnScratchDatabase(
  listen: (database: ScratchDatabase, mailer: Mailer) => Promise<FastifyInstance>,
): Promise<ScratchServer> {
  const database = await createScratchDatabase();
  const mails: Mail[] = [];
  const app = await listen(database, async (mail) => void mails.push(mail)).catch(async (error) => {
    await database.drop();
    throw error;
  });
  const url = app.listeningOrigin;

  return {
    ...clientOf(url, database),
    app,
    url,
    database,
    mails,
    lastResetCode: (email) => mails.findLast(({ to }) => to === email)?.text.match(/\d{8}/)?.[0],
    async expireAccessTokens() {
      await database.query('update tokens set access_expires_at = now()');
    },
    async backUp() {
      const backup = await dump(database);
      return () => restoreDump(database, backup);
    },
    async stop() {
      await app.close();
      await database.drop();
    },
  };
}

/** The production routes alone. `sqlDump` is restored before the migrations run. */
export const startScratchServer = (
  options: Partial<AppOptions> = {},
  sqlDump?: string,
): Promise<ScratchServer> =>
  startOnScratchDatabase(async (scratchDatabase, mailer) => {
    if (sqlDump) await restoreDump(scratchDatabase, sqlDump);
    const database = await openDatabase(scratchDatabase.url);
    const app = await buildApp({ database, mailer, logLevel: 'silent', ...options });
    await app.listen({ host: '127.0.0.1', port: 0 });
    return app;
  });

/** With the test logins and the plan route, and open to a preview on any local port. */
export const startScratchDevServer = ({ port = 0 } = {}): Promise<ScratchServer> =>
  startOnScratchDatabase(({ name }, mailer) =>
    startDevServer({ databaseName: name, port, mailer }),
  );
