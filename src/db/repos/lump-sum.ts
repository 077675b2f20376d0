import { and, count, gte, not } from 'drizzle-orm';

import { LIMITS } from '@/contract/limits';
import { Refusal } from '@/contract/problems';
import { owedOn, spreadOver } from '@/lib/debts';
import type { PaymentEntry } from '@/lib/forms';

import type { Reversal } from '../book';
import { payments } from '../schema';
import { isOneOf, type Db } from '../sql';
import type { Tx } from '../transaction';
import { debtsOf } from './debts';
import { ordersPage } from './order-lists';
import { removePayments } from './payments';

async function anyIsFull(db: Db, orderIds: string[]): Promise<boolean> {
  const full = await db
    .select({ orderId: payments.orderId })
    .from(payments)
    .where(and(isOneOf(payments.orderId, orderIds), not(payments.deleted)))
    .groupBy(payments.orderId)
    .having(gte(count(), LIMITS.paymentsPerOrder));
  return full.length > 0;
}

/**
 * Saves one amount as ordinary payments on a customer's oldest orders. `owedShown` is the balance
 * that the owner saw it spread over, so that saving twice pays once.
 */
export async function payLumpSum(
  tx: Tx,
  customerId: string,
  entry: PaymentEntry,
  owedShown: number,
): Promise<Reversal> {
  const debts = await debtsOf(tx.db, customerId);
  if (owedOn(debts) !== owedShown) throw new Refusal('changedSince');
  if (entry.amount <= 0) throw new Refusal('mustBePositive', 'amount');
  if (entry.amount > owedShown) throw new Refusal('paymentExceedsBalance', 'amount');

  const reached = spreadOver(debts, entry.amount).filter(({ amount }) => amount > 0);
  const orders = await ordersPage(
    tx.db,
    { customerId, owing: true, oldestFirst: true },
    { offset: 0, limit: reached.length },
  );
  const orderIds = orders.map(({ id }) => id);
  if (await anyIsFull(tx.db, orderIds)) throw new Refusal('tooManyPayments');

  const made = spreadOver(orders, entry.amount).map(({ id: orderId, amount }) => ({
    ...entry,
    id: tx.newId(),
    orderId,
    amount,
    createdAt: tx.now,
  }));
  await tx.save('payment', made);
  const ids = made.map(({ id }) => id);
  return (undo) => removePayments(undo, ids);
}
