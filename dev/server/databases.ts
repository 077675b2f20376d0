import { type SQL, sql } from 'drizzle-orm';
import type { QueryResult } from 'pg';

import { readDatabaseUrl } from '../../server/src/config';
import { connectDatabase } from '../../server/src/db/database';

const LOCAL_SERVER = 'postgres://127.0.0.1:5432';

/** Takes only the server from `DATABASE_URL`: the database that it names may be a real one. */
export function urlOfDatabase(name: string): string {
  const url = new URL(readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || LOCAL_SERVER }));
  url.pathname = `/${name}`;
  // `psql` and `pg_dump` would prefer this to the path.
  url.searchParams.delete('dbname');
  return url.href;
}

export async function administer(statement: SQL): Promise<QueryResult> {
  const database = connectDatabase(urlOfDatabase('postgres'));
  try {
    return await database.run((db) => db.execute(statement), 120_000);
  } finally {
    await database.close();
  }
}

/** Creates the database unless it exists, and gives its address. */
export async function provideDatabase(name: string): Promise<string> {
  const { rowCount } = await administer(sql`select from pg_database where datname = ${name}`);
  if (!rowCount) {
    await administer(
      sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8' locale 'C'`,
    );
  }
  return urlOfDatabase(name);
}
