import { and, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import { LIMITS } from '@/contract/limits';
import { Refusal } from '@/contract/problems';
import type { Payment } from '@/contract/records';
import { dayOf } from '@/lib/days';
import type { PaymentEntry } from '@/lib/forms';
import type { OrderNumber } from '@/lib/order-number';
import { paymentProblem } from '@/lib/payment-rules';
import type { DayRange } from '@/lib/periods';

import { amend, stillThere, UNDELETED } from '../amend';
import type { Reversal } from '../book';
import { recordById, recordsById } from '../record-tables';
import { customers, orderSummaries, payments } from '../schema';
import { isOneOf, sumOf, type Db, type Page } from '../sql';
import type { Tx } from '../transaction';
import { paymentsOf, readSummary } from './order-detail';

/** Adds the payment, or corrects it if its id is known, so that saving twice makes one. */
export async function savePayment(
  tx: Tx,
  payment: PaymentEntry & Pick<Payment, 'id' | 'orderId'>,
): Promise<void> {
  const order = stillThere(await readSummary(tx.db, payment.orderId));
  const before = await recordById(tx.db, 'payment', payment.id);
  const isNew = !before || before.deleted;

  const problem = paymentProblem(order, before, { ...payment, deleted: false });
  if (problem) throw new Refusal(problem, 'amount');
  const recorded = await paymentsOf(tx.db, order.id);
  const firstPaidAt = recorded.find(({ amount }) => amount > 0)?.paidAt ?? '';
  // Today always passes, since another phone's clock can date a payment ahead.
  if (
    payment.amount < 0 &&
    payment.paidAt !== before?.paidAt &&
    payment.paidAt < firstPaidAt &&
    payment.paidAt < dayOf(tx.now)
  ) {
    throw new Refusal('refundTooEarly');
  }
  if (isNew && recorded.length >= LIMITS.paymentsPerOrder) {
    throw new Refusal('tooManyPayments');
  }
  await tx.save('payment', [
    { ...payment, deleted: false, createdAt: before?.createdAt ?? tx.now },
  ]);
}

/** Money in the owner's hand is recorded even if another phone has just deleted its order. */
export async function takePayment(
  tx: Tx,
  payment: Parameters<typeof savePayment>[1],
): Promise<void> {
  await amend(tx, 'order', payment.orderId, UNDELETED);
  await tx.refreshOrders();
  await savePayment(tx, payment);
}

/** Each must be on a different order. */
export async function removePayments(tx: Tx, ids: readonly string[]): Promise<void> {
  const held = await recordsById(tx.db, 'payment', ids);
  const going = ids.map((id) => stillThere(held.get(id)));
  const orderIds = going.map(({ orderId }) => orderId);
  const shown = await tx.db
    .select()
    .from(orderSummaries)
    .where(isOneOf(orderSummaries.id, orderIds));
  const summaries = new Map(shown.map((order) => [order.id, order]));
  const deleted = going.map((payment) => {
    const after = { ...payment, deleted: true };
    const problem = paymentProblem(stillThere(summaries.get(payment.orderId)), payment, after);
    if (problem) throw new Refusal(problem);
    return after;
  });
  await tx.save('payment', deleted);
  // A deleted order that is shown only for a payment's sake must not vanish with it.
  const orders = await recordsById(tx.db, 'order', orderIds);
  await tx.save(
    'order',
    [...orders.values()].map((order) => ({ ...order, ...UNDELETED })),
  );
}

export async function removePayment(tx: Tx, id: string): Promise<Reversal> {
  await removePayments(tx, [id]);
  return async (undo) => savePayment(undo, stillThere(await recordById(undo.db, 'payment', id)));
}

export type Taking = Pick<Payment, 'id' | 'orderId' | 'amount' | 'method' | 'paidAt'> &
  OrderNumber & { customerName: string | null };

export type TakingsFilter = DayRange & Partial<Pick<Payment, 'method'>>;

/** The payments that make up a period's revenue. */
export function revenueWhere({ from, to, method }: TakingsFilter): SQL | undefined {
  const paidBy = method && eq(payments.method, method);
  return and(sql`${payments.counted}`, between(payments.paidAt, from, to), paidBy);
}

export function takingsPage(db: Db, filter: TakingsFilter, page: Page): Promise<Taking[]> {
  const { id, orderId, amount, method, paidAt } = payments;
  const { number, twin } = orderSummaries;
  return db
    .select({ id, orderId, amount, method, paidAt, number, twin, customerName: customers.name })
    .from(payments)
    .innerJoin(orderSummaries, eq(orderSummaries.id, orderId))
    .leftJoin(customers, eq(customers.id, orderSummaries.customerId))
    .where(revenueWhere(filter))
    .orderBy(desc(paidAt), desc(payments.createdAt))
    .limit(page.limit)
    .offset(page.offset);
}

export async function tallyTakings(
  db: Db,
  filter: TakingsFilter,
): Promise<{ count: number; revenue: number }> {
  const [tally] = await db
    .select({ count: count(), revenue: sumOf(payments.amount) })
    .from(payments)
    .where(revenueWhere(filter));
  return tally ?? { count: 0, revenue: 0 };
}
