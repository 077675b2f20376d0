import { rowKey, type PulledRow } from '@/contract/api';

import { setAside } from '../schema';
import { isOneOf, upsert, type Db, type Page } from '../sql';
import type { Tx } from '../transaction';

export type SetAsideRow = typeof setAside.$inferSelect;

export async function putAside(
  tx: Tx,
  reason: SetAsideRow['reason'],
  rows: readonly PulledRow[],
): Promise<void> {
  await upsert(
    tx.db,
    setAside,
    rows.map((row) => ({ id: rowKey(row), reason, row })),
  );
  if (rows.length) tx.announce('syncState');
}

export async function clearAside(tx: Tx, rows: readonly PulledRow[]): Promise<void> {
  // The table is almost always empty, and this runs for every pulled page.
  const [firstRow] = await tx.db.select({ id: setAside.id }).from(setAside).limit(1);
  if (!firstRow) return;
  await tx.db.delete(setAside).where(isOneOf(setAside.id, rows.map(rowKey)));
  tx.announce('syncState');
}

export function setAsidePage(db: Db, page: Page): Promise<SetAsideRow[]> {
  return db.select().from(setAside).orderBy(setAside.id).limit(page.limit).offset(page.offset);
}
