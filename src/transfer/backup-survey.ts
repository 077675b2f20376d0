import { supersedes } from '@/contract/api';
import type { PickedFile } from '@/contract/picked-file';
import type { Profile, Stored } from '@/contract/records';
import type { DeletedIds, ReturnableType } from '@/db/repos/bring-back';
import { heldVersions } from '@/db/repos/held-versions';
import { isAsOnboarded, readCurrencyTies, readProfile } from '@/db/repos/profile';
import type { Db } from '@/db/sql';
import { currencyObstacle } from '@/lib/currency';
import type { OnProgress } from '@/lib/progress';
import { sortRows, type RecordGroup, type SortedRows } from '@/lib/sort-rows';

import { readBackupRows } from './backup-reader';
import { FileProblem } from './file-problem';

/** What a backup holds, and what restoring it on this phone would do. */
export interface BackupSurvey {
  file: PickedFile;
  profile: Profile;
  madeAt: number;
  /** Without the deleted ones. */
  counts: Record<ReturnableType, number>;
  /** Whether anything in it is missing from this phone, or newer. */
  hasNews: boolean;
  /** Deleted here since it was made. */
  deletedSince: DeletedIds;
}

/** Only a shop that is just onboarded, and has no amounts yet, takes a backup's other currency. */
export async function checkCurrency(db: Db, { currency: theirs }: Profile): Promise<void> {
  const ours = (await readProfile(db))?.currency ?? theirs;
  if (ours === theirs) return;
  const obstacle = currencyObstacle(ours, theirs, await readCurrencyTies(db));
  if (obstacle || !(await isAsOnboarded(db))) {
    throw new FileProblem('otherCurrency', { ours, theirs });
  }
}

/** Reads and checks the whole file. It changes nothing. */
export async function surveyBackup(
  db: Db,
  file: PickedFile,
  onProgress?: OnProgress,
): Promise<BackupSurvey> {
  const profileWins = await isAsOnboarded(db);
  const counts = { customer: 0, item: 0, order: 0, payment: 0 };
  const deletedSince: DeletedIds = { customer: [], item: [], order: [], payment: [] };
  const deletedOrders = new Set<string>();
  const profiles: Profile[] = [];
  let hasNews = false;

  const isListed = (record: Stored<ReturnableType>): boolean =>
    'orderId' in record ? !deletedOrders.has(record.orderId) : !('saved' in record) || record.saved;

  async function tally({ type, records }: RecordGroup): Promise<void> {
    if (type === 'profile') profiles.push(...records);
    const versions = await heldVersions(db, type, records);
    for (const record of records) {
      const held = versions.get(record.id);
      const heldIsLater = held !== undefined && supersedes(held, record);
      hasNews ||= heldIsLater
        ? type === 'profile' && profileWins
        : !held || supersedes(record, held);

      if (type === 'profile' || type === 'orderStatus' || type === 'orderLine') continue;
      if (type === 'order' && record.deleted) deletedOrders.add(record.id);
      if (record.deleted || !isListed(record as Stored<ReturnableType>)) continue;
      counts[type] += 1;
      if (heldIsLater && held.deleted) deletedSince[type].push(record.id);
    }
  }

  async function visit(rows: unknown[]): Promise<SortedRows> {
    const sorted = sortRows(rows);
    for (const group of sorted.groups) await tally(group);
    return sorted;
  }

  const { createdAt } = await readBackupRows(file, visit, onProgress);
  const [profile, another] = profiles;
  if (!profile || another) throw new FileProblem('damaged');
  await checkCurrency(db, profile);
  return { file, profile, madeAt: Date.parse(createdAt), counts, hasNews, deletedSince };
}
