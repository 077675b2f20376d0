import { between, eq, sql } from 'drizzle-orm';

import type { Item } from '@/contract/records';
import type { Contact } from '@/lib/order-draft';

import { customers, items, orderLines, orders, orderSummaries } from '../schema';
import { isOneOf, type Db } from '../sql';
import { contactColumns, isListedCustomer } from './customers';

// What an import holds a file against. Deleted records count, so that importing does not undo a deletion.

export type HeldCustomer = Contact & { listed: boolean };
export type HeldItem = Pick<Item, 'id' | 'name' | 'defaultPrice' | 'deleted'>;

export function heldCustomers(db: Db): Promise<HeldCustomer[]> {
  const listed = sql`${isListedCustomer}`.mapWith(Boolean);
  return db.select({ ...contactColumns, listed }).from(customers);
}

export function heldItems(db: Db): Promise<HeldItem[]> {
  const { id, name, defaultPrice, deleted } = items;
  return db.select({ id, name, defaultPrice, deleted }).from(items);
}

/** The amounts are null for a deleted order. */
export function heldOrders(
  db: Db,
  ids: readonly string[],
): Promise<
  { id: string; quoted: number | null; paid: number | null; cancelledAt: number | null }[]
> {
  return db
    .select({
      id: orders.id,
      quoted: orderSummaries.quoted,
      paid: orderSummaries.paid,
      cancelledAt: orders.cancelledAt,
    })
    .from(orders)
    .leftJoin(orderSummaries, eq(orderSummaries.id, orders.id))
    .where(isOneOf(orders.id, ids));
}

export function ordersNumbered(
  db: Db,
  numbers: readonly number[],
): Promise<{ id: string; number: number; createdAt: number; name: string }[]> {
  const { id, number, createdAt } = orders;
  return db
    .select({ id, number, createdAt, name: customers.name })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(isOneOf(number, numbers));
}

export interface OrderOutline {
  id: string;
  createdAt: number;
  quoted: number;
  notes: string | null;
  name: string;
  firstItem: string | null;
}

/** Without the deleted ones, which have no total to compare. */
export function ordersBetween(db: Db, from: number, to: number): Promise<OrderOutline[]> {
  const { id, createdAt, quoted } = orderSummaries;
  const firstItem = sql<string | null>`(select ${orderLines.name} from ${orderLines}
    where ${orderLines.orderId} = ${id} and not ${orderLines.deleted}
    order by ${orderLines.position} limit 1)`;
  return db
    .select({ id, createdAt, quoted, notes: orders.notes, name: customers.name, firstItem })
    .from(orderSummaries)
    .innerJoin(orders, eq(orders.id, id))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(between(createdAt, from, to));
}
