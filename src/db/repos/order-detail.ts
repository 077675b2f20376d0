import { and, eq, not } from 'drizzle-orm';

import type { OrderLine, Payment } from '@/contract/records';
import type { Contact, RepeatableOrder } from '@/lib/order-draft';
import { searchKey } from '@/lib/search-key';
import { subtotalOf, type Adjustments } from '@/lib/totals';

import { recordById, recordsById } from '../record-tables';
import { customers, orderLines, orders, orderStatuses, orderSummaries, payments } from '../schema';
import type { Db } from '../sql';
import { contactColumns, deliveryAddress } from './customers';
import { itemsNamed } from './items';
import { selectSummaries, type OrderSummary } from './order-lists';

export type ShownLine = OrderLine & { amount: number };

export interface Order extends OrderSummary, Adjustments {
  /** With the address that this order goes to. */
  customer: Contact | null;
  lines: ShownLine[];
  payments: Payment[];
  subtotal: number;
  notes: string | null;
  statusChangedAt: number | null;
  cancelledAt: number | null;
}

export async function readSummary(db: Db, id: string): Promise<OrderSummary | null> {
  const [summary] = await selectSummaries(db).where(eq(orderSummaries.id, id));
  return summary ?? null;
}

export function linesOf(db: Db, orderId: string): Promise<ShownLine[]> {
  return db
    .select()
    .from(orderLines)
    .where(and(eq(orderLines.orderId, orderId), not(orderLines.deleted)))
    .orderBy(orderLines.position, orderLines.id);
}

export function paymentsOf(db: Db, orderId: string): Promise<Payment[]> {
  return db
    .select()
    .from(payments)
    .where(and(eq(payments.orderId, orderId), not(payments.deleted)))
    .orderBy(payments.paidAt, payments.createdAt, payments.id);
}

/** Null when the order is deleted or was never there. */
export async function readOrder(db: Db, id: string): Promise<Order | null> {
  const [row] = await db
    .select({
      summary: orderSummaries,
      customer: { ...contactColumns, address: deliveryAddress },
      discount: orders.discount,
      deliveryFee: orders.deliveryFee,
      notes: orders.notes,
      statusChangedAt: orderStatuses.statusChangedAt,
      cancelledAt: orders.cancelledAt,
    })
    .from(orderSummaries)
    .innerJoin(orders, eq(orders.id, orderSummaries.id))
    .leftJoin(orderStatuses, eq(orderStatuses.id, orders.id))
    .leftJoin(customers, eq(customers.id, orders.customerId))
    .where(eq(orderSummaries.id, id));
  if (!row) return null;

  const { summary, ...details } = row;
  const lines = await linesOf(db, id);
  return {
    ...summary,
    ...details,
    customerName: details.customer?.name ?? null,
    lines,
    subtotal: subtotalOf(lines),
    payments: await paymentsOf(db, id),
  };
}

/** An old order at today's names and prices. A line with no item any more stays as it was. */
export async function readToRepeat(db: Db, id: string): Promise<RepeatableOrder | null> {
  const order = await readOrder(db, id);
  if (!order) return null;
  const linked = await recordsById(
    db,
    'item',
    order.lines.flatMap((line) => line.itemId ?? []),
  );
  const named = await itemsNamed(
    db,
    order.lines.map((line) => line.name),
  );

  const lines = order.lines.map(({ itemId, name, qty, unitPrice }) => {
    const own = itemId ? linked.get(itemId) : undefined;
    const item = own && !own.deleted ? own : named.get(searchKey(name));
    return {
      itemId: item?.id ?? null,
      unit: item?.unit ?? null,
      name: item?.name ?? name,
      qty,
      unitPrice: item?.defaultPrice ?? unitPrice,
      lastPrice: unitPrice,
    };
  });
  // With their own address, wherever the old order went.
  const customer = (await recordById(db, 'customer', order.customerId)) ?? null;
  return { customer, deliveryFee: order.deliveryFee, lines };
}
