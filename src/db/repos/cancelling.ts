import { Refusal } from '@/contract/problems';
import type { PaymentMethod, RecordData } from '@/contract/records';
import { dayOf } from '@/lib/days';

import { amend, stillThere, UNCANCELLED, UNDELETED } from '../amend';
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

type Marks = Pick<RecordData<'order'>, 'cancelledAt' | 'keptOnCancelling'>;

/** The status is left alone, so no tap on another phone undoes this, and reopening finds it again. */
async function mark(tx: Tx, id: string, marks: Marks): Promise<Reversal> {
  stillThere(await readSummary(tx.db, id));
  const { cancelledAt, keptOnCancelling } = stillThere(await recordById(tx.db, 'order', id));
  if ((cancelledAt === null) === (marks.cancelledAt === null)) throw new Refusal('changedSince');
  await amend(tx, 'order', id, { ...marks, ...UNDELETED });
  await tx.refreshOrders();
  return (undo) => mark(undo, id, { cancelledAt, keptOnCancelling });
}

export async function cancelOrder(
  tx: Tx,
  orderId: string,
  { refund, method }: Cancellation,
): Promise<Reversal> {
  const { paid } = stillThere(await readSummary(tx.db, orderId));
  const keptOnCancelling = Math.max(0, paid - refund);
  const reopen = await mark(tx, orderId, { cancelledAt: tx.now, keptOnCancelling });
  if (refund === 0) return reopen;

  const id = tx.newId();
  const paidAt = dayOf(tx.now);
  await savePayment(tx, { id, orderId, amount: -refund, method, paidAt, note: null });
  return async (undo) => {
    await removePayment(undo, id);
    await reopen(undo);
  };
}

export const reopenOrder = (tx: Tx, id: string): Promise<Reversal> => mark(tx, id, UNCANCELLED);

/** The owner has seen that a cancelled order holds this much, and keeps it. */
export async function keepOnCancelled(tx: Tx, id: string, amount: number): Promise<Reversal> {
  const { keptOnCancelling } = stillThere(await recordById(tx.db, 'order', id));
  await amend(tx, 'order', id, { keptOnCancelling: amount });
  return (undo) => keepOnCancelled(undo, id, keptOnCancelling);
}
