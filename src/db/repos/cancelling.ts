import { Refusal } from '@/contract/problems';
import type { PaymentMethod } from '@/contract/records';
import { dayOf } from '@/lib/days';

import { stillThere } from '../amend';
import type { Reversal } from '../book';
import { recordById } from '../record-tables';
import type { Tx } from '../transaction';
import { readSummary } from './order-detail';
import { removePayment, savePayment } from './payments';

export interface Cancellation {
  /** How much of what was paid goes back to the customer. The rest is kept. */
  refund: number;
  method: PaymentMethod;
}

/** The status stays under the cancellation, so reopening returns the order to where it was. */
async function setCancelledAt(tx: Tx, id: string, cancelledAt: number | null): Promise<Reversal> {
  stillThere(await readSummary(tx.db, id));
  const held = await recordById(tx.db, 'orderStatus', id);
  const before = held?.cancelledAt ?? null;
  if ((before === null) === (cancelledAt === null)) throw new Refusal('changedSince');
  await tx.save('orderStatus', [
    { id, status: 'New', statusChangedAt: tx.now, ...held, cancelledAt },
  ]);
  await tx.refreshOrders();
  return (undo) => setCancelledAt(undo, id, before);
}

export async function cancelOrder(
  tx: Tx,
  orderId: string,
  { refund, method }: Cancellation,
): Promise<Reversal> {
  const reopen = await setCancelledAt(tx, orderId, tx.now);
  if (refund === 0) return reopen;

  const id = tx.newId();
  await savePayment(tx, {
    id,
    orderId,
    amount: -refund,
    method,
    paidAt: dayOf(tx.now),
    note: null,
  });
  return async (undo) => {
    await removePayment(undo, id);
    await reopen(undo);
  };
}

export const reopenOrder = (tx: Tx, id: string): Promise<Reversal> => setCancelledAt(tx, id, null);
