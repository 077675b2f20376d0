import { and, between, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import { LIMITS } from '@/contract/limits';
import { Refusal } from '@/contract/problems';
import type { Payment } from '@/contract/records';
import type { PaymentEntry } from '@/lib/forms';
import type { OrderNumber } from '@/lib/order-number';
import { paymentProblem } from '@/lib/payment-rules';
import type { DayRange } from '@/lib/periods';

import { amend, stillThere, UNDELETED } from '../amend';
import type { Reversal } from '../book';
import { recordById } from '../record-tables';
import { customers, orderSummaries, payments } from '../schema';
import { sumOf, type Db, type Page } from '../sql';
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
  if (isNew && (await paymentsOf(tx.db, order.id)).length >= LIMITS.paymentsPerOrder) {
    throw new Refusal('tooManyPayments');
  }
  await tx.save('payment', [
    { ...payment, deleted: false, createdAt: before?.createdAt ?? tx.now },
  ]);
}

export async function removePayment(tx: Tx, id: string): Promise<Reversal> {
  const payment = stillThere(await recordById(tx.db, 'payment', id));
  const order = stillThere(await readSummary(tx.db, payment.orderId));
  const problem = paymentProblem(order, payment, { ...payment, deleted: true });
  if (problem) throw new Refusal(problem);
  await tx.save('payment', [{ ...payment, deleted: true }]);
  // A deleted order that is shown only for this payment's sake must not vanish with it.
  await amend(tx, 'order', payment.orderId, UNDELETED);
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
