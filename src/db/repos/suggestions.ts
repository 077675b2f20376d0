import { and, desc, eq, not, sql, type SQL } from 'drizzle-orm';

import type { Item, OrderLine } from '@/contract/records';
import type { Contact } from '@/lib/order-draft';

import { closestFirst, nameMatches } from '../name-search';
import { customers, items, orderLines } from '../schema';
import { isOneOf, type Db } from '../sql';
import { closestCustomers, contactColumns, customerMatches, isListedCustomer } from './customers';
import { ordersPage, type OrderSummary } from './order-lists';

const SUGGESTIONS = 8;
const REPEATS = 6;

// The latest 200 orders, each weighing less than the one after it, so that both the last buyer
// and a regular rank high. The cost does not grow with the shop.
const latestOrders = sql`(
  select id, customer_id, 1.0 / (5 + row_number() over (order by created_at desc)) as weight
  from (select id, customer_id, created_at from order_summaries order by created_at desc limit 200)
) latest`;
const favouritesFirst: SQL = desc(sql`favourites.score`);

export function suggestCustomers(db: Db, typed: string): Promise<Contact[]> {
  const favourites = sql`(select customer_id, sum(weight) as score from ${latestOrders}
    group by customer_id) favourites`;
  // Before any typing, only these can make the list, so the rest need not be sorted.
  const likely = sql`${customers.id} in (select customer_id from ${latestOrders} union all
    select id from (select id from customers where saved and not deleted
      order by name_key limit ${SUGGESTIONS}))`;
  return db
    .select(contactColumns)
    .from(customers)
    .leftJoin(favourites, sql`favourites.customer_id = ${customers.id}`)
    .where(and(customerMatches(typed) ?? likely, isListedCustomer))
    .orderBy(...closestCustomers(typed), favouritesFirst, customers.nameKey)
    .limit(SUGGESTIONS);
}

export async function suggestItems(db: Db, typed: string): Promise<Item[]> {
  const favourites = sql`(select l.item_id, sum(weight) as score from ${latestOrders}
    cross join order_lines l on l.order_id = latest.id and not l.deleted
    group by l.item_id) favourites`;
  const rows = await db
    .select({ item: items })
    .from(items)
    .leftJoin(favourites, sql`favourites.item_id = ${items.id}`)
    .where(and(not(items.deleted), eq(items.active, true), nameMatches(items, typed)))
    .orderBy(...closestFirst(items, typed), favouritesFirst, items.nameKey)
    .limit(SUGGESTIONS);
  return rows.map(({ item }) => item);
}

export type RecentOrder = OrderSummary & { lines: Pick<OrderLine, 'name' | 'qty'>[] };

/** The latest orders worth repeating: a customer's same basket is offered once. */
export async function suggestRepeats(db: Db, customerId?: string): Promise<RecentOrder[]> {
  const latest = await ordersPage(
    db,
    { customerId, standing: true },
    { offset: 0, limit: REPEATS * 3 },
  );
  const allLines = await db
    .select({ orderId: orderLines.orderId, name: orderLines.name, qty: orderLines.qty })
    .from(orderLines)
    .where(
      and(
        isOneOf(
          orderLines.orderId,
          latest.map(({ id }) => id),
        ),
        not(orderLines.deleted),
      ),
    )
    .orderBy(orderLines.position);

  const baskets = new Map<string, RecentOrder>();
  for (const order of latest) {
    const lines = allLines.filter((line) => line.orderId === order.id);
    const basket = JSON.stringify([order.customerId, lines.map(({ name, qty }) => [name, qty])]);
    if (!baskets.has(basket)) baskets.set(basket, { ...order, lines });
  }
  return [...baskets.values()].slice(0, REPEATS);
}
