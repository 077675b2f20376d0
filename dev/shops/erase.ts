import * as schema from '@/db/schema';
import type { Tx } from '@/db/transaction';

/** Empties every table, leaving no tombstones. */
export async function eraseShop(tx: Tx): Promise<void> {
  for (const table of Object.values(schema)) {
    if (table !== schema.localState) await tx.db.delete(table);
  }
  await tx.setLocal({ nextOrderNo: 1, ordersCreatedCount: 0, accountId: null });
}
