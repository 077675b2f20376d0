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
import { daysOf, isAllTime, type DayRange, type Period } from '@/lib/periods';
import {
  chartSpan,
  trendOver,
  type DayRevenue,
  type Trend,
  type TrendPoint,
} from '@/lib/revenue-trend';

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

function revenueByDay(db: Db, range: DayRange): Promise<DayRevenue[]> {
  return db
    .select({ day: payments.paidAt, amount: sumOf(payments.amount) })
    .from(payments)
    .where(revenueWhere(range))
    .groupBy(payments.paidAt)
    .orderBy(payments.paidAt);
}

/** Latest first. */
export async function trendPointsPage(
  db: Db,
  span: DayRange,
  { offset, limit }: Page,
): Promise<(TrendPoint & { id: string })[]> {
  const { points } = trendOver(span, await revenueByDay(db, span));
  return points
    .reverse()
    .slice(offset, offset + limit)
    .map((point) => ({ ...point, id: point.from }));
}

async function readTrend(db: Db, range: DayRange, today: Day, days: DayRevenue[]): Promise<Trend> {
  const [first, last] = [days[0], days.at(-1)];
  const span = chartSpan(range, today, first && last ? { from: first.day, to: last.day } : null);
  return trendOver(span, span.from < range.from ? await revenueByDay(db, span) : days);
}

async function compare(
  db: Db,
  period: Period,
  today: Day,
  days: DayRevenue[],
): Promise<Comparison | null> {
  const range = daysToCompare(period, today);
  if (!range) return null;
  // Another phone's clock can date a payment after today.
  const now = days.reduce((sum, { day, amount }) => (day <= today ? sum + amount : sum), 0);
  return { range, before: (await tallyTakings(db, range)).revenue, now };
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

  const days = await revenueByDay(db, range);
  const orders = await breakDown(db, byStatus, summaries.total, ordersWhere({ range }));
  return {
    shopHasOrders:
      orders.count > 0 || (await ordersPage(db, {}, { offset: 0, limit: 1 })).length > 0,
    range,
    revenue: await breakDown(db, byMethod, payments.amount, revenueWhere(range)),
    comparison: await compare(db, period, today, days),
    trend: await readTrend(db, range, today, days),
    orders,
    customers: await topCustomersPage(db, range, andOneMore),
    items: await topItemsPage(db, { range }, andOneMore),
    unpaid: {
      oldest: await ordersPage(db, owing, { offset: 0, limit: SHORTLIST }),
      ofPeriod: await tallyOrders(db, owing),
      ofAllTime: await tallyOrders(db, { owing: true }),
    },
  };
}
