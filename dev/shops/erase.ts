import { eraseRecords } from '@/db/repos/belonging';
import type { Tx } from '@/db/transaction';

/** Leaves the database as after a fresh install. */
export async function eraseShop(tx: Tx): Promise<void> {
  await eraseRecords(tx);
  await tx.setLocal({ nextOrderNo: 1, ordersCreatedCount: 0 });
}
