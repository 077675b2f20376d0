import { getTableColumns, sql } from 'drizzle-orm';

import { syncState } from '../schema';
import type { Db } from '../sql';
import type { Tx } from '../transaction';

export type SyncState = typeof syncState.$inferSelect;
export type SyncStanding = SyncState & { hasWaiting: boolean; setAsideCount: number };

// What is set aside is shown as that, and not also as waiting.
const ofWaiting = sql`from sync_queue q where q.type || '/' || q.id not in (select id from set_aside)`;

export async function readSyncState(db: Db): Promise<SyncStanding> {
  const [state] = await db
    .select({
      ...getTableColumns(syncState),
      hasWaiting: sql`exists (select 1 ${ofWaiting})`.mapWith(Boolean),
      setAsideCount: sql<number>`(select count(*) from set_aside)`,
    })
    .from(syncState);
  if (!state) throw new Error('The database has no sync state');
  return state;
}

export async function pendingCount(db: Db): Promise<number> {
  const [row] = await db.values<[number]>(sql`select count(*) ${ofWaiting}`);
  return row?.[0] ?? 0;
}

export async function setSyncState(tx: Tx, changes: Partial<SyncState>): Promise<void> {
  await tx.db.update(syncState).set(changes);
  tx.announce('syncState');
}
