import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { SelectedFields } from 'drizzle-orm/sqlite-core';

import type { DayRange } from '@/lib/periods';
import { withTotals, type Workload } from '@/lib/to-make';

import { items, orderLines as lines, orders, orderSummaries as summaries } from '../schema';
import { sumOf, type Db, type Page } from '../sql';
import { dueWithin } from './due';
import { BY_DATE, type OrderSummary } from './order-lists';

// A saved item's lines follow it through a rename. A typed line joins the item of its name.
const itemOfLine = sql`coalesce(${lines.itemId},
  (select min(id) from items where name_key = ${lines.itemKey} and not deleted))`;
const unit = sql<string | null>`coalesce(${lines.unit}, ${items.unit})`;
const item = sql<string>`coalesce(${items.nameKey}, ${lines.itemKey}) || char(10) || coalesce(${unit}, '')`;
const name = sql<string>`coalesce(${items.name}, ${lines.name})`;

function selectLines<F extends SelectedFields>(db: Db, fields: F, where: SQL | undefined) {
  const query = db.select(fields).from(summaries).$dynamic();
  query.innerJoin(orders, eq(orders.id, summaries.id));
  query.innerJoin(lines, and(eq(lines.orderId, summaries.id), not(lines.deleted)));
  query.leftJoin(items, eq(items.id, itemOfLine));
  return query.where(where);
}

export async function readWorkloads(db: Db, range: DayRange): Promise<Workload[]> {
  const orderCount = sql<number>`count(distinct ${summaries.id})`;
  const fields = {
    id: sql<string>`${item} || char(10) || ${summaries.dueDate}`,
    day: summaries.dueDate,
    item,
    name: sql<string>`min(${name})`,
    unit,
    qty: sumOf(lines.qty),
    orders: orderCount,
    ordersWithNotes: sql<number>`${orderCount} filter (where ${orders.notes} is not null)`,
  };
  return withTotals(
    await selectLines(db, fields, dueWithin(range))
      .groupBy(summaries.attention, item)
      .orderBy(summaries.attention, item),
  );
}

export type LineToMake = Pick<Workload, 'id' | 'name' | 'unit' | 'qty'> &
  Pick<OrderSummary, 'number' | 'twin' | 'status' | 'dueDate' | 'customerName'> & {
    orderId: string;
    notes: string | null;
  };

/** The lines that add up to a workload. */
export function linesToMakePage(
  db: Db,
  filter: { range: DayRange; item: string },
  page: Page,
): Promise<LineToMake[]> {
  const { number, twin, status, dueDate } = summaries;
  const fields = {
    id: lines.id,
    orderId: lines.orderId,
    name,
    unit,
    qty: lines.qty,
    number,
    twin,
    status,
    dueDate,
    customerName: sql<
      string | null
    >`(select name from customers where id = ${summaries.customerId})`,
    notes: orders.notes,
  };
  return selectLines(db, fields, and(dueWithin(filter.range), eq(item, filter.item)))
    .orderBy(summaries.attention, ...BY_DATE, lines.position, lines.id)
    .limit(page.limit)
    .offset(page.offset);
}
