import { desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import {
  PAYMENT_METHODS,
  STATUS_STEPS,
  type Day,
  type PaymentMethod,
  type Status,
} from '@/contract/records';
import { daysToCompare } from '@/lib/comparison';
import { addDays } from '@/lib/days';
import { daysOf, isAllTime, type DayRange, type Period } from '@/lib/periods';
import { chartSpan, trendOver, type Trend, type TrendPoint } from '@/lib/revenue-trend';

import { customers, orderSummaries as summaries, payments } from '../schema';
import { sumOf, type Db, type Page } from '../sql';
import { topItemsPage, type ItemSales } from './item-sales';
import {
  ordersPage,
  ordersWhere,
  tallyOrders,
  type OrderSummary,
  type OrderTally,
} from './order-lists';
import { revenueWhere, tallyTakings } from './payments';

/** How many customers, items and unpaid orders the report itself lists. */
export const SHORTLIST = 5;

export interface Tally {
  count: number;
  amount: number;
}

/** A whole, and its parts. */
export interface Breakdown<Kind extends string> extends Tally {
  parts: (Tally & { kind: Kind })[];
}

export interface CustomerSales extends Tally {
  id: string;
  name: string | null;
}

export interface Comparison {
  range: DayRange;
  before: number;
  /** The period's revenue up to today. */
  now: number;
}

export interface Report {
  shopHasOrders: boolean;
  range: DayRange;
  revenue: Breakdown<PaymentMethod>;
  comparison: Comparison | null;
  trend: Trend;
  orders: Breakdown<Status>;
  /** Each has one more than the shortlist, if there are more to show. */
  customers: CustomerSales[];
  items: ItemSales[];
  unpaid: { oldest: OrderSummary[]; ofPeriod: OrderTally; ofAllTime: OrderTally };
}

/** One pass over an index, where `group by` would have to sort. */
async function breakDown<Kind extends string>(
  db: Db,
  { column, kinds }: { column: SQLiteColumn; kinds: readonly Kind[] },
  amount: SQLWrapper,
  where: SQL | undefined,
): Promise<Breakdown<Kind>> {
  const tallies = kinds.map((kind) => {
    const only = sql`filter (where ${column} = ${kind})`;
    return sql`count(*) ${only}, sum(${amount}) ${only}`;
  });
  const [row = []] = await db.values<(number | null)[]>(
    sql`select ${sql.join(tallies, sql`, `)} from ${column.table} where ${where}`,
  );
  const parts = kinds.map((kind, index) => ({
    kind,
    count: row[index * 2] ?? 0,
    amount: row[index * 2 + 1] ?? 0,
  }));
  const total = (field: keyof Tally): number => parts.reduce((sum, part) => sum + part[field], 0);
  return { count: total('count'), amount: total('amount'), parts };
}

async function readTrend(db: Db, span: DayRange): Promise<Trend> {
  const days = await db
    .select({ day: payments.paidAt, amount: sumOf(payments.amount) })
    .from(payments)
    .where(revenueWhere(span))
    .groupBy(payments.paidAt)
    .orderBy(payments.paidAt);
  return trendOver(span, days);
}

/** Latest first. */
export async function trendPointsPage(
  db: Db,
  span: DayRange,
  { offset, limit }: Page,
): Promise<(TrendPoint & { id: string })[]> {
  const { points } = await readTrend(db, span);
  return points
    .reverse()
    .slice(offset, offset + limit)
    .map((point) => ({ ...point, id: point.from }));
}

async function firstAndLastPaid(db: Db, range: DayRange): Promise<DayRange | null> {
  // Apart, each is one step into the index; together they would read all of it.
  const inPeriod = sql`from payments where ${revenueWhere(range)}`;
  const [[from, to] = []] = await db.values<(Day | null)[]>(
    sql`select (select min(paid_at) ${inPeriod}), (select max(paid_at) ${inPeriod})`,
  );
  return from && to ? { from, to } : null;
}

async function compare(
  db: Db,
  period: Period,
  today: Day,
  revenue: number,
): Promise<Comparison | null> {
  const range = daysToCompare(period, today);
  if (!range) return null;
  // Another phone's clock can date a payment after today.
  const ahead = await tallyTakings(db, { from: addDays(today, 1), to: daysOf(period, today).to });
  return { range, before: (await tallyTakings(db, range)).revenue, now: revenue - ahead.revenue };
}

export function topCustomersPage(db: Db, range: DayRange, page: Page): Promise<CustomerSales[]> {
  const best = db
    .select({
      id: summaries.customerId,
      count: sql<number>`count(*)`.as('count'),
      amount: sumOf(summaries.total).as('amount'),
    })
    .from(summaries)
    // With no dates to match, SQLite reads the index that is already in customers' order.
    .where(ordersWhere({ standing: true, range: isAllTime(range) ? undefined : range }))
    .groupBy(summaries.customerId)
    .orderBy(desc(sql`amount`), summaries.customerId)
    .limit(page.limit)
    .offset(page.offset)
    .as('best');
  return db
    .select({ id: best.id, count: best.count, amount: best.amount, name: customers.name })
    .from(best)
    .leftJoin(customers, eq(customers.id, best.id))
    .orderBy(desc(best.amount), best.id);
}

/** Read in one turn, so that no write can fall between two of its figures. */
export async function readReport(db: Db, period: Period, today: Day): Promise<Report> {
  const range = daysOf(period, today);
  const byMethod = { column: payments.method, kinds: PAYMENT_METHODS };
  const byStatus = { column: summaries.status, kinds: STATUS_STEPS };
  const andOneMore = { offset: 0, limit: SHORTLIST + 1 };
  const owing = { owing: true, oldestFirst: true, range };

  const revenue = await breakDown(db, byMethod, payments.amount, revenueWhere(range));
  return {
    shopHasOrders: (await ordersPage(db, {}, { offset: 0, limit: 1 })).length > 0,
    range,
    revenue,
    comparison: await compare(db, period, today, revenue.amount),
    trend: await readTrend(db, chartSpan(range, today, await firstAndLastPaid(db, range))),
    orders: await breakDown(db, byStatus, summaries.total, ordersWhere({ range })),
    customers: await topCustomersPage(db, range, andOneMore),
    items: await topItemsPage(db, { range }, andOneMore),
    unpaid: {
      oldest: await ordersPage(db, owing, { offset: 0, limit: SHORTLIST }),
      ofPeriod: await tallyOrders(db, owing),
      ofAllTime: await tallyOrders(db, { owing: true }),
    },
  };
}
