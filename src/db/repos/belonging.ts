import { RECORD_TYPES } from '@/contract/record-types';

import * as tables from '../schema';
import type { Tx } from '../transaction';
import { queueEverything } from './queued-rows';
import { readSyncState, setSyncState } from './sync-state';

// Which account this phone's records belong to, and how far it has read that account.

export async function forgetPulled(tx: Tx): Promise<void> {
  await tx.db.delete(tables.stagedPages);
  await tx.db.delete(tables.setAside);
  await setSyncState(tx, { lastPulledAt: null });
}

/** For when the server may lack anything: every record is offered again. */
export async function syncFromTheStart(tx: Tx): Promise<void> {
  await forgetPulled(tx);
  await queueEverything(tx);
}

/** Gives the records to another account, or to none. The next sync is a first one. */
export async function handRecordsTo(tx: Tx, accountId: string | null): Promise<void> {
  await syncFromTheStart(tx);
  await tx.setLocal({ accountId });
  await setSyncState(tx, { joined: false, lastSyncedAt: null, lastError: null });
}

/** Reverts the link made by a first sync that pulled but never finished. This unlocks the currency. */
export async function revertUnfinishedFirstSync(tx: Tx): Promise<void> {
  const { joined, lastSyncedAt } = await readSyncState(tx.db);
  if (joined && lastSyncedAt === null) await handRecordsTo(tx, null);
}

/** Leaves no tombstones, so no other phone loses anything. The counters stay. */
export async function eraseRecords(tx: Tx): Promise<void> {
  for (const table of Object.values(tables)) {
    if (table !== tables.localState && table !== tables.syncState) await tx.db.delete(table);
  }
  await handRecordsTo(tx, null);
  for (const topic of [...RECORD_TYPES, 'replacedEdit', 'milestone'] as const) tx.announce(topic);
}
