import { count, max } from 'drizzle-orm';

import { Refusal } from '@/contract/problems';
import { mayCreateOrder } from '@/lib/trial';

import { orders } from '../schema';
import type { Tx } from '../transaction';

/** Takes the next order number, or a run of them, and places in the trial. None is ever given back. */
export async function takeOrderNumber(tx: Tx, proUnlocked: boolean, run = 1): Promise<number> {
  const { nextOrderNo, ordersCreatedCount } = tx.local;
  if (!mayCreateOrder(ordersCreatedCount + run - 1, proUnlocked)) throw new Refusal('trialEnded');
  await tx.setLocal({
    nextOrderNo: nextOrderNo + run,
    ordersCreatedCount: ordersCreatedCount + run,
  });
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
