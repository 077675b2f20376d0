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

/** The values come as one JSON text, which is quicker than cell by cell. */
function fetchList(db: Db, value: SQL, query: BulkQuery<Columns>): Promise<string> {
  const { from, joins, where = sql`true`, orderBy = [] } = query;
  const order = orderBy.length ? sql`order by ${sql.join(orderBy, sql`, `)}` : undefined;
  return db
    .values<[string]>(
      sql`select json_group_array(${value} ${order}) from ${from} ${joins} where ${where}`,
    )
    .then(([found]) => found?.[0] ?? '[]');
}

const tupleOf = (fields: (SQLiteColumn | SQL)[]): SQL =>
  sql`json_array(${sql.join(fields, sql`, `)})`;

function rowsFrom<C extends Columns>(columns: C, tuples: unknown[][]): SelectResultFields<C>[] {
  const fields = Object.entries(columns).map(([key, field], index) => ({
    key,
    index,
    column: is(field, Column) ? field : null,
  }));
  return tuples.map((cells) => {
    const row: Record<string, unknown> = {};
    for (const { key, index, column } of fields) {
      const cell = cells[index];
      row[key] = column && cell !== null ? column.mapFromDriverValue(cell) : cell;
    }
    return row as SelectResultFields<C>;
  });
}

export async function selectMany<C extends Columns>(
  db: Db,
  query: BulkQuery<C>,
): Promise<SelectResultFields<C>[]> {
  const text = await fetchList(db, tupleOf(Object.values(query.columns)), query);
  return rowsFrom(query.columns, JSON.parse(text));
}

/** Finds the rows' places first, so that the last batch costs no more than the first. */
export async function selectInBatches<C extends Columns>(
  db: Db,
  query: BulkQuery<C>,
): Promise<Selection<SelectResultFields<C>>> {
  const place = sql`${query.from}.rowid`;
  const orderBy = [...(query.orderBy ?? []), place];
  const places: number[] = JSON.parse(await fetchList(db, place, { ...query, orderBy }));
  const batches = batchesOf(places, BATCH_SIZE);

  const tuple = tupleOf([...Object.values(query.columns), place]);
  const fetchBatch = async (batch: number[] | undefined): Promise<string> =>
    batch ? fetchList(db, tuple, { ...query, where: isOneOf(place, batch), orderBy: [] }) : '[]';

  return {
    count: places.length,
    async eachBatch(visit) {
      let fetching = fetchBatch(batches[0]);
      try {
        for (const [index, batch] of batches.entries()) {
          const text = await fetching;
          // SQLite has a thread of its own, so it reads the next batch while this one is used.
          fetching = fetchBatch(batches[index + 1]);
          const tuples: unknown[][] = JSON.parse(text);
          const byPlace = new Map(tuples.map((cells) => [cells.at(-1), cells]));
          visit(
            rowsFrom(
              query.columns,
              batch.map((one) => byPlace.get(one) as unknown[]),
            ),
          );
        }
      } finally {
        // The book's next turn must not start while a statement runs.
        await fetching;
      }
    },
  };
}
