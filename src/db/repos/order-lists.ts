import {
  and,
  asc,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  lt,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { PaymentStatus, Stage } from '@/contract/records';
import { searchedNumber } from '@/lib/order-number';
import { instantsOf, type DayRange } from '@/lib/periods';

import { customers, orderSummaries as summaries } from '../schema';
import { sumOf, type Db, type Page } from '../sql';
import { customerMatches } from './customers';

/** The customer's name is null only while a sync has yet to bring the customer. */
export type OrderSummary = typeof summaries.$inferSelect & { customerName: string | null };

export interface OrderFilter {
  status?: Stage;
  /** Leaves out cancelled orders, as the shop's figures do. */
  standing?: boolean;
  paymentStatus?: PaymentStatus;
  /** Only orders with a balance. */
  owing?: boolean;
  customerId?: string;
  /** By the day the order was taken. */
  range?: DayRange;
}

export interface OrderListing extends OrderFilter {
  search?: string;
  oldestFirst?: boolean;
}

export const BY_DATE = [summaries.createdAt, summaries.number, summaries.twin];
// Fewer digits than this are an order number, not part of a phone number.
const PHONE_DIGITS = 7;
// Up to this many matching orders are quicker to sort than to find by walking through the dates.
const FEW_ORDERS = 1500;

export function selectSummaries(db: Db) {
  return db
    .select({ ...getTableColumns(summaries), customerName: customers.name })
    .from(summaries)
    .leftJoin(customers, eq(customers.id, summaries.customerId));
}

export function ordersWhere(filter: OrderFilter): SQL | undefined {
  const { status, standing, paymentStatus, owing, customerId, range } = filter;
  const period = range && instantsOf(range);
  return and(
    status && eq(summaries.status, status),
    standing ? ne(summaries.status, 'Cancelled') : undefined,
    paymentStatus && eq(summaries.paymentStatus, paymentStatus),
    // A literal, so that SQLite can use the partial index.
    owing ? sql`${summaries.balance} > 0` : undefined,
    customerId === undefined ? undefined : eq(summaries.customerId, customerId),
    period && and(gte(summaries.createdAt, period.start), lt(summaries.createdAt, period.end)),
  );
}

/** SQLite cannot tell a rare name from a common one, so a quick look decides how to search. */
async function searchCondition(db: Db, search: string): Promise<SQL | undefined> {
  const matches = customerMatches(search, PHONE_DIGITS);
  if (!matches) return undefined;
  const number = searchedNumber(search);
  const buyers = sql`(select customers.id from customers where ${matches})`;

  const [hits] = await db.values<[found: number, rowIds: string]>(sql`
    select count(*), json_group_array(hit) from (
      select rowid as hit from order_summaries where number = ${number}
      union all select rowid from order_summaries where customer_id in ${buyers}
      limit ${FEW_ORDERS})`);
  if (hits && hits[0] < FEW_ORDERS) {
    return sql`order_summaries.rowid in (select value from json_each(${hits[1]}))`;
  }
  // The unary plus keeps SQLite off these columns' indexes, and on the one in date order.
  return or(sql`+${summaries.number} = ${number}`, sql`+${summaries.customerId} in ${buyers}`);
}

export async function ordersPage(
  db: Db,
  listing: OrderListing,
  page: Page,
): Promise<OrderSummary[]> {
  return selectSummaries(db)
    .where(and(ordersWhere(listing), await searchCondition(db, listing.search ?? '')))
    .orderBy(...BY_DATE.map(listing.oldestFirst ? asc : desc))
    .limit(page.limit)
    .offset(page.offset);
}

export async function orderCount(db: Db): Promise<number> {
  const [row] = await db.select({ all: count() }).from(summaries);
  return row?.all ?? 0;
}

export interface OrderTally {
  count: number;
  value: number;
  outstanding: number;
}

/** What the orders behind a filter add up to. */
export async function tallyOrders(db: Db, filter: OrderFilter): Promise<OrderTally> {
  const [tally] = await db
    .select({
      count: count(),
      value: sumOf(summaries.total),
      outstanding: sumOf(sql`max(${summaries.balance}, 0)`),
    })
    .from(summaries)
    .where(ordersWhere(filter));
  return tally ?? { count: 0, value: 0, outstanding: 0 };
}

export function attentionPage(db: Db, page: Page): Promise<OrderSummary[]> {
  return selectSummaries(db)
    .where(isNotNull(summaries.attention))
    .orderBy(summaries.attention, ...BY_DATE)
    .limit(page.limit)
    .offset(page.offset);
}
