import { mergeRows } from '@/db/merge';
import { bringBack, type ReturnableType } from '@/db/repos/bring-back';
import { raiseCounters } from '@/db/repos/counters';
import { markMilestone } from '@/db/repos/milestones';
import { isAsOnboarded } from '@/db/repos/profile';
import type { Tx } from '@/db/transaction';
import { stageOf, type OnProgress } from '@/lib/progress';

import { readBackupRows } from './backup-reader';
import { checkCurrency, type BackupSurvey } from './backup-survey';

export interface RestoreOutcome {
  /** Records that were asked back, but that no longer fit. */
  leftDeleted: number;
}

// The rest of the time goes on working out the orders' totals.
const MERGING_SHARE = 0.75;

/** Merges a surveyed backup, and brings back what was deleted since, of the types asked for. */
export async function mergeBackup(
  tx: Tx,
  { file, profile, madeAt, deletedSince }: BackupSurvey,
  returning: readonly ReturnableType[] = [],
  onProgress?: OnProgress,
): Promise<RestoreOutcome> {
  await checkCurrency(tx.db, profile);
  const isUnused = tx.local.ordersCreatedCount === 0 && !tx.local.accountId;
  const options = {
    source: 'backup',
    profileWins: isUnused || (await isAsOnboarded(tx.db)),
  } as const;
  // On a phone that has taken no orders of its own, this file is the backup of them all.
  if (tx.local.ordersCreatedCount === 0) await markMilestone(tx, 'backedUp', madeAt);

  const merging = stageOf(onProgress, 0, MERGING_SHARE);
  await readBackupRows(file, (rows) => mergeRows(tx, rows, options), merging);
  await raiseCounters(tx);
  await tx.refreshOrders(stageOf(onProgress, MERGING_SHARE, 1));

  const wanted = Object.fromEntries(returning.map((type) => [type, deletedSince[type]]));
  return { leftDeleted: await bringBack(tx, wanted) };
}
