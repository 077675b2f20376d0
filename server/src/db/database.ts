import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { userInfo } from 'node:os';
import { DatabaseError, Pool, type PoolClient } from 'pg';

import { perConnection } from './per-connection';

export type Connection = PgDatabase<NodePgQueryResultHKT>;
type Work<T> = (connection: Connection) => PromiseLike<T>;

export interface Database {
  run<T>(work: Work<T>, deadlineMs?: number): Promise<T>;
  transaction<T>(work: Work<T>, deadlineMs?: number): Promise<T>;
  close(): Promise<void>;
}

// Together these stay under the 15 seconds that a phone waits.
const CONNECT_DEADLINE_MS = 4_000;
const WORK_DEADLINE_MS = 10_000;
/** For work that grows with the data: migrating, sweeping, and deleting an account. */
export const LONG_DEADLINE_MS = 3_600_000;

/** The database cannot do the work just now, and the same work may succeed later. */
export class DatabaseUnavailable extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // Node gives no message when it has tried several addresses.
    super(`PostgreSQL is not available: ${cause.message || cause.code}`);
    this.name = 'DatabaseUnavailable';
  }
}

/** SQLSTATEs for a lost connection, a standby, a timeout, a deadlock, a full disk or a shutdown. */
const PASSING_TROUBLE = /^(08|25006|25P03|40|53|55P03|57|58)/;

/** Drizzle's own error quotes the query's values, which must reach no log. */
function withoutValues({ cause = new Error('A query failed') }: DrizzleQueryError): Error {
  const isOurFault = cause instanceof DatabaseError && !PASSING_TROUBLE.test(cause.code ?? '');
  return isOurFault ? cause : new DatabaseUnavailable(cause);
}

/** `psql` falls back to the system's user name; `pg` only to `$USER`, which a service may lack. */
function withUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url.href;
}

// Drizzle is handed one connection: given the pool, it leaks a connection whose BEGIN fails.
const drizzleOver = perConnection((client: PoolClient) => drizzle({ client }));

export function connectDatabase(databaseUrl: string, poolSize?: number): Database {
  const pool = new Pool({
    connectionString: withUser(databaseUrl),
    application_name: 'kadebook',
    max: poolSize,
    connectionTimeoutMillis: CONNECT_DEADLINE_MS,
    // So that a server which vanishes neither waits for an account's lock nor keeps it.
    lock_timeout: WORK_DEADLINE_MS,
    idle_in_transaction_session_timeout: WORK_DEADLINE_MS,
  });
  // Unheard, these end the process. A broken connection fails its query and leaves the pool.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  async function run<T>(work: Work<T>, deadlineMs = WORK_DEADLINE_MS): Promise<T> {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DatabaseUnavailable(cause);
    });
    const deadline = setTimeout(() => client.end(), deadlineMs);
    let isSuspect = false;
    try {
      return await work(drizzleOver(client));
    } catch (error) {
      if (!(error instanceof DrizzleQueryError)) throw error;
      isSuspect = true;
      throw withoutValues(error);
    } finally {
      clearTimeout(deadline);
      client.release(isSuspect);
    }
  }

  return {
    run,
    // After waiting for a lock, a transaction must see what its holder wrote.
    transaction: (work, deadlineMs) =>
      run(
        (db) => db.transaction(async (tx) => work(tx), { isolationLevel: 'read committed' }),
        deadlineMs,
      ),
    close: () => pool.end(),
  };
}
