import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type Db = SqliteRemoteDatabase;

export interface Page {
  offset: number;
  limit: number;
}

/** How many rows one statement reads or writes in bulk work. */
export const BATCH_SIZE = 1000;

// Lists travel as one JSON parameter, so a statement's text, and its prepared form, is the same
// for one value or a thousand.

export function isOneOf(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts rows, or overwrites those whose `id` is already there. */
export async function upsert<T extends SQLiteTable>(
  db: Db,
  table: T,
  rows: readonly T['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const tuples = rows.map((row) => columns.map(([key]) => row[key]));
  const names = columns.map(([, column]) => column.name);
  const values = names.map((_, index) => `value ->> ${index}`);
  const updates = names.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  await db.run(sql`
    insert into ${table} (${sql.raw(names.join())})
    select ${sql.raw(values.join())} from json_each(${JSON.stringify(tuples)}) where true
    on conflict (id) do update set ${sql.raw(updates.join())}`);
}

/** An integer sum that is 0, not null, over no rows. */
export function sumOf(value: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${value}), 0)`;
}
