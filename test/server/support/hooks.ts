import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Backend } from '@/contract/backend';
import { createHttpBackend } from '@/sync/http-backend';

import { createScratchDatabase, type ScratchDatabase } from './database';
import { buildRelease, type Release } from './release';
import { changePlan } from '../../../server/src/accounts/accounts';
import { type AppOptions, buildApp } from '../../../server/src/app';
import { openDatabase } from '../../../server/src/db/open';
import type { Mail } from '../../../server/src/mailer';
import type { BackendControls } from '../../support/backend/memory-backend';

const execute = promisify(execFile);

/** An object that is filled in before the file's first test, and cleared away after its last. */
function forAllTests<T extends object>(create: () => Promise<T>, destroy: (made: T) => unknown): T {
  const made = {} as T;
  beforeAll(async () => void Object.assign(made, await create()));
  afterAll(() => destroy(made));
  return made;
}

export const withDatabase = (): ScratchDatabase =>
  forAllTests(createScratchDatabase, (database) => database.drop());

export function withRelease(): Release {
  const release = forAllTests(buildRelease, (made) => made.remove());
  afterEach(() => release.stopAll());
  return release;
}

/** Everything in the database, as `pg_dump` writes it. */
export async function dump({ url }: ScratchDatabase): Promise<string> {
  return (await execute('pg_dump', ['--clean', url], { maxBuffer: Infinity })).stdout;
}

export function clientOf(url: string, database: ScratchDatabase) {
  return {
    ...createHttpBackend(url),
    setPlan: async (email, plan) => void (await changePlan(database, email, plan)),
  } satisfies Backend & Partial<BackendControls>;
}

async function startApp(options: Partial<AppOptions>) {
  const database = await createScratchDatabase();
  const mails: Mail[] = [];
  const app = await buildApp({
    database: await openDatabase(database.url),
    mailer: async (mail) => void mails.push(mail),
    logLevel: 'silent',
    ...options,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const backend: Backend & BackendControls = {
    ...clientOf(url, database),
    lastResetCode: (email) => mails.findLast(({ to }) => to === email)?.text.match(/\d{8}/)?.[0],
    async expireAccessTokens() {
      await database.query('update tokens set access_expires_at = now()');
    },
    async backUp() {
      const backup = await dump(database);
      return async () => {
        const restoring = execute('psql', ['-X1', '-v', 'ON_ERROR_STOP=1', '-f-', database.url]);
        restoring.child.stdin?.end(backup);
        await restoring;
      };
    },
  };
  return { ...backend, app, url, database, mails };
}

/** The real app in this process, on a database of its own, called over HTTP. */
export const withServer = (options: Partial<AppOptions> = {}) =>
  forAllTests(
    () => startApp(options),
    async ({ app, database }) => {
      await app.close();
      await database.drop();
    },
  );
