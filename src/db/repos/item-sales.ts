import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';

import type { OrderLine } from '@/contract/records';
import { instantsOf, type DayRange } from '@/lib/periods';

import { customers, orderLines as lines, orderSummaries as summaries } from '../schema';
import type { Db, Page } from '../sql';
import type { OrderSummary } from './order-lists';

/**
 * What was sold under one name. A saved item's lines follow it through a rename, and lines that
 * were only typed join the item or the other lines of the same name.
 */
export interface ItemSales {
  /** The name's search key. */
  id: string;
  name: string;
  unit: string | null;
  qty: number;
  /** Before discounts and delivery fees, which belong to whole orders. */
  amount: number;
}

export interface SalesFilter {
  range: DayRange;
  /** The `id` of an `ItemSales`. */
  item?: string;
}

// The index keeps each item's lines together within stretches of about 25 days, so SQLite adds
// them up as it reads, and sorts only the stretches' sums.
const STRETCH_BITS = 31;
const stretch = sql`${lines.soldAt} >> ${sql.raw(String(STRETCH_BITS))}`;
const stretchOf = (instant: number): number => Math.floor(instant / 2 ** STRETCH_BITS);

function salesWhere({ range, item }: SalesFilter): SQL | undefined {
  const { start, end } = instantsOf(range);
  return and(
    sql`${stretch} between ${stretchOf(start)} and ${stretchOf(end)}`,
    gte(lines.soldAt, start),
    lt(lines.soldAt, end),
    item === undefined
      ? undefined
      : sql`${lines.itemKey} in (select ${item} union all select id from items where name_key = ${item})`,
  );
}

export async function topItemsPage(db: Db, filter: SalesFilter, page: Page): Promise<ItemSales[]> {
  const rows = await db.values<[string, string, string | null, number, number]>(sql`
    with by_stretch as (
      select item_key, sum(qty) as qty, sum(amount) as amount, rowid as any_line
      from order_lines where ${salesWhere(filter)} group by ${stretch}, item_key
    ), best as (
      select coalesce(items.name_key, item_key) as sold_as, sum(qty) as qty, sum(amount) as amount,
        max(any_line) as any_line,
        coalesce(max(items.id) filter (where not items.deleted), max(items.id)) as item_id
      from by_stretch left join items on items.id = item_key
      group by sold_as order by 3 desc, sold_as limit ${page.limit} offset ${page.offset}
    )
    select sold_as, coalesce(items.name, line.name), items.unit, best.qty, best.amount
    from best join order_lines line on line.rowid = any_line
    left join items on items.id = best.item_id
    order by best.amount desc, sold_as`);
  return rows.map(([id, name, unit, qty, amount]) => ({ id, name, unit, qty, amount }));
}

/** Null when none of it was sold in the period. */
export async function readItemSales(
  db: Db,
  filter: Required<SalesFilter>,
): Promise<ItemSales | null> {
  const [sales] = await topItemsPage(db, filter, { offset: 0, limit: 1 });
  return sales ?? null;
}

export type SoldLine = Pick<OrderLine, 'id' | 'orderId' | 'qty' | 'unitPrice'> &
  Pick<OrderSummary, 'number' | 'twin' | 'createdAt' | 'customerName'> & { amount: number };

export function soldLinesPage(db: Db, filter: SalesFilter, page: Page): Promise<SoldLine[]> {
  const { id, orderId, qty, unitPrice, amount } = lines;
  const { number, twin, createdAt } = summaries;
  // The page is picked from the index alone, before any order is looked up.
  const picked = sql`(select rowid from order_lines where ${salesWhere(filter)}
    order by ${stretch} desc, sold_at desc, rowid limit ${page.limit} offset ${page.offset})`;
  return db
    .select({
      id,
      orderId,
      qty,
      unitPrice,
      amount,
      number,
      twin,
      createdAt,
      customerName: customers.name,
    })
    .from(lines)
    .innerJoin(summaries, eq(summaries.id, orderId))
    .leftJoin(customers, eq(customers.id, summaries.customerId))
    .where(sql`order_lines.rowid in ${picked}`)
    .orderBy(desc(lines.soldAt), sql`order_lines.rowid`);
}
