import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { batchesOf } from '@/lib/batches';

import { BATCH_SIZE, isOneOf, type Db } from './sql';

type Columns = Record<string, SQLiteColumn | SQL>;

interface BulkQuery<C extends Columns> {
  columns: C;
  from: SQLiteTable;
  joins?: SQL;
  where?: SQL;
  orderBy?: (SQLiteColumn | SQL)[];
}

/** Rows too many to hold at once. */
export interface Selection<Row> {
  count: number;
  eachBatch(visit: (rows: Row[]) => void): Promise<void>;
}

/** The values come as one JSON text, which is several times quicker than cell by cell. */
async function listOf<T>(db: Db, value: SQL, query: BulkQuery<Columns>): Promise<T[]> {
  const { from, joins, where = sql`true`, orderBy } = query;
  const order = orderBy && sql`order by ${sql.join(orderBy, sql`, `)}`;
  const [found] = await db.values<[string]>(
    sql`select json_group_array(${value} ${order}) from ${from} ${joins} where ${where}`,
  );
  return JSON.parse(found?.[0] ?? '[]');
}

export async function selectMany<C extends Columns>(
  db: Db,
  query: BulkQuery<C>,
): Promise<SelectResultFields<C>[]> {
  const fields = Object.entries(query.columns).map(([key, field], index) => ({
    key,
    index,
    column: is(field, Column) ? field : null,
  }));
  const tuple = sql`json_array(${sql.join(Object.values(query.columns), sql`, `)})`;
  return (await listOf<unknown[]>(db, tuple, query)).map((cells) => {
    const row: Record<string, unknown> = {};
    for (const { key, index, column } of fields) {
      const cell = cells[index];
      row[key] = column && cell !== null ? column.mapFromDriverValue(cell) : cell;
    }
    return row as SelectResultFields<C>;
  });
}

/** Finds the rows' places first, so that the last batch costs no more than the first. */
export async function selectInBatches<C extends Columns>(
  db: Db,
  query: BulkQuery<C>,
): Promise<Selection<SelectResultFields<C>>> {
  const place = sql`${query.from}.rowid`;
  const ordered = { ...query, orderBy: [...(query.orderBy ?? []), place] };
  const places = await listOf<number>(db, place, ordered);
  return {
    count: places.length,
    async eachBatch(visit) {
      for (const batch of batchesOf(places, BATCH_SIZE)) {
        visit(await selectMany(db, { ...ordered, where: isOneOf(place, batch) }));
      }
    },
  };
}
