import { count, max } from 'drizzle-orm';

import { Refusal } from '@/contract/problems';
import { mayCreateOrder } from '@/lib/trial';

import { orders } from '../schema';
import type { Tx } from '../transaction';

/** Takes the next order number and a place in the trial. Neither is ever given back. */
export async function takeOrderNumber(tx: Tx, proUnlocked: boolean): Promise<number> {
  const { nextOrderNo, ordersCreatedCount } = tx.local;
  if (!mayCreateOrder(ordersCreatedCount, proUnlocked)) throw new Refusal('trialEnded');
  await tx.setLocal({ nextOrderNo: nextOrderNo + 1, ordersCreatedCount: ordersCreatedCount + 1 });
  return nextOrderNo;
}

/** After orders arrive from elsewhere, lifts both counters to cover them, deleted ones too. */
export async function raiseCounters(tx: Tx): Promise<void> {
  const [stored] = await tx.db.select({ highest: max(orders.number), all: count() }).from(orders);
  await tx.setLocal({
    nextOrderNo: Math.max(tx.local.nextOrderNo, (stored?.highest ?? 0) + 1),
    ordersCreatedCount: Math.max(tx.local.ordersCreatedCount, stored?.all ?? 0),
  });
}
