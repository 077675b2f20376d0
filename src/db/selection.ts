import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { batchesOf } from '@/lib/batches';

import { BATCH_SIZE, isOneOf, type Db } from './sql';

/** Rows too many to hold at once. */
export interface Selection<Row> {
  count: number;
  eachBatch(visit: (rows: Row[]) => void): Promise<void>;
}

interface Choice {
  from: SQLiteTable;
  /** For a filter or an order that is another table's. */
  join?: SQL;
  where?: SQL;
  orderBy?: SQLiteColumn[];
}

/** Finds the rows' places first, so that the last batch costs no more than the first. */
export async function selectInBatches<Row>(
  db: Db,
  { from, join, where = sql`true`, orderBy = [] }: Choice,
  read: (inBatch: SQL, order: SQL) => Promise<Row[]>,
): Promise<Selection<Row>> {
  const place = sql`${from}.rowid`;
  const order = sql.join([...orderBy, place], sql`, `);
  const [found] = await db.values<[string]>(sql`select json_group_array(place) from (
    select ${place} as place from ${from} ${join} where ${where} order by ${order})`);
  const places: number[] = JSON.parse(found?.[0] ?? '[]');
  return {
    count: places.length,
    async eachBatch(visit) {
      for (const batch of batchesOf(places, BATCH_SIZE)) {
        visit(await read(isOneOf(place, batch), order));
      }
    },
  };
}
