import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';

import { administer, provideDatabase, urlOfDatabase } from '../../../dev/server/databases';
import { connectDatabase, type Database, LONG_DEADLINE_MS } from '../../../server/src/db/database';

export interface ScratchDatabase extends Database {
  name: string;
  url: string;
  query(text: string): Promise<Record<string, unknown>[]>;
  drop(): Promise<void>;
}

/** A handle on a database with a name of its own, which does not exist yet. */
export function nameScratchDatabase(): ScratchDatabase {
  const name = `kadebook_test_${randomBytes(6).toString('hex')}`;
  const url = urlOfDatabase(name);
  const database = connectDatabase(url, 4);
  return {
    ...database,
    name,
    url,
    query: async (text) => (await database.run((db) => db.execute(text), LONG_DEADLINE_MS)).rows,
    async drop() {
      await database.close();
      await administer(sql`drop database if exists ${sql.identifier(name)} with (force)`);
    },
  };
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const database = nameScratchDatabase();
  await provideDatabase(database.name);
  return database;
}
