import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import path from 'node:path';

import { connectDatabase, type Connection, type Database, LONG_DEADLINE_MS } from './database';

/** "kade" in ASCII. */
const MIGRATION_LOCK = 0x6b616465;

async function requireUtf8(db: Connection): Promise<void> {
  const { rows } = await db.execute<{ server_encoding: string }>(sql`show server_encoding`);
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`The database's encoding is ${encoding}, not UTF8`);
}

/** Servers that start together take turns, and all but the first find nothing to do. */
async function migrateInTurn(db: Connection): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local lock_timeout = 0`);
    await tx.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK})`);
  });
  await migrate(db, { migrationsFolder: path.join(__dirname, 'migrations') });
  await db.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK})`);
}

/** Connects, and brings the tables up to this release. */
export async function openDatabase(databaseUrl: string, poolSize?: number): Promise<Database> {
  const database = connectDatabase(databaseUrl, poolSize);
  try {
    await database.run(requireUtf8);
    await database.run(migrateInTurn, LONG_DEADLINE_MS);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
