import { eq, sql } from 'drizzle-orm';

import { flawOf } from '@/lib/order-rules';
import { attentionKey } from '@/lib/status';
import { paymentStatusOf, totalOf } from '@/lib/totals';

import { orders, orderStatuses, orderSummaries } from './schema';
import { isOneOf, upsert, type Db } from './sql';

const ofLines = sql`from order_lines l where l.order_id = orders.id and not l.deleted`;
const ofPayments = sql`from payments p where p.order_id = orders.id and not p.deleted`;
export const orderSubtotal = sql<number>`(select coalesce(sum(l.amount), 0) ${ofLines})`;
const soldAt = sql`(select s.created_at from order_summaries s
  where s.id = order_lines.order_id and not order_lines.deleted and s.status != 'Cancelled')`;

/** These orders and their twins, since a newcomer can change which of them is "21-B". */
function factsAbout(db: Db, orderIds: readonly string[]) {
  return db
    .select({
      id: orders.id,
      number: orders.number,
      customerId: orders.customerId,
      dueDate: orders.dueDate,
      createdAt: orders.createdAt,
      discount: orders.discount,
      deliveryFee: orders.deliveryFee,
      status: orderStatuses.status,
      cancelledAt: orders.cancelledAt,
      keptOnCancelling: orders.keptOnCancelling,
      lineCount: sql<number>`(select count(*) ${ofLines})`,
      subtotal: orderSubtotal,
      paid: sql<number>`(select coalesce(sum(p.amount), 0) ${ofPayments})`,
      lastPaidAt: sql<string | null>`(select max(p.paid_at) ${ofPayments})`,
      twin: sql<number>`(select count(*) from orders o where o.number = orders.number
        and (o.created_at, o.id) < (orders.created_at, orders.id))`,
      // Money that the deleting phone never saw must not vanish with the order.
      shown: sql<number>`not orders.deleted or exists (select 1 ${ofPayments}
        and p.id not in (select value from json_each(orders.known_payments)))`,
    })
    .from(orders)
    .leftJoin(orderStatuses, eq(orderStatuses.id, orders.id))
    .where(
      sql`orders.number in (select number from orders o where ${isOneOf(sql`o.id`, orderIds)})`,
    );
}

type Facts = Awaited<ReturnType<typeof factsAbout>>[number];

const CANCELLED = {
  status: 'Cancelled',
  paymentStatus: 'Cancelled',
  total: 0,
  balance: 0,
} as const;

function summarise(facts: Facts): typeof orderSummaries.$inferSelect {
  const { status, paid, cancelledAt } = facts;
  const quoted = totalOf(facts.subtotal, facts);
  const order = {
    ...facts,
    quoted,
    status: status ?? 'New',
    total: quoted,
    balance: quoted - paid,
    paymentStatus: paymentStatusOf(quoted, paid),
    ...(cancelledAt !== null && CANCELLED),
  };
  const flaw = flawOf(order);
  return {
    ...order,
    flaw,
    attention: attentionKey({ ...order, flaw }),
  };
}

/** Works out again, from their records, everything that screens show of these orders. */
export async function refreshSummaries(db: Db, orderIds: readonly string[]): Promise<void> {
  const facts = await factsAbout(db, orderIds);
  const hidden = facts.filter((order) => !order.shown).map((order) => order.id);
  if (hidden.length) await db.delete(orderSummaries).where(isOneOf(orderSummaries.id, hidden));
  await upsert(db, orderSummaries, facts.filter((order) => order.shown).map(summarise));
  await db.run(sql`
    update payments set counted = not counted
    where ${isOneOf(sql`order_id`, orderIds)} and counted !=
      (not deleted and exists (select 1 from order_summaries s where s.id = payments.order_id))`);
  await db.run(sql`
    update order_lines set sold_at = ${soldAt}
    where ${isOneOf(sql`order_id`, orderIds)} and sold_at is not ${soldAt}`);
}
