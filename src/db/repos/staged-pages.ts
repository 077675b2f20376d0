import { eq, sql } from 'drizzle-orm';

import type { PulledRow, PullPage } from '@/contract/api';

import { stagedPages, syncState } from '../schema';
import { sumOf, type Db } from '../sql';
import type { Tx } from '../transaction';

/** The page and the cursor are stored together, so an interrupted pull goes on from here. */
export async function stagePage(tx: Tx, { rows, lastPulledAt }: PullPage): Promise<void> {
  await tx.db.insert(stagedPages).values({ rowCount: rows.length, rows });
  // Unannounced, because no screen shows it.
  await tx.db.update(syncState).set({ lastPulledAt });
}

export async function stagedRowCount(db: Db): Promise<number> {
  const [staged] = await db.select({ rows: sumOf(stagedPages.rowCount) }).from(stagedPages);
  return staged?.rows ?? 0;
}

/** Removes the oldest page as it is read, so that its room on disk goes to its records. */
export async function takeStagedPage({ db }: Tx): Promise<PulledRow[] | undefined> {
  const [page] = await db
    .delete(stagedPages)
    .where(eq(stagedPages.id, sql`(select min(id) from staged_pages)`))
    .returning({ rows: stagedPages.rows });
  return page?.rows;
}
