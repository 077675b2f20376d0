import { gt, min } from 'drizzle-orm';

import type { Day } from '@/contract/records';
import { addDays, dayOf } from '@/lib/days';

import { readSyncState } from './sync-state';
import { orderSummaries } from '../schema';
import type { Db } from '../sql';
import { readMilestones } from './milestones';

const DAYS_BETWEEN_BACKUPS = 30;

/** The wait runs from the last backup or sync, or else the first order. Putting off restarts it. */
export async function isBackupDue(db: Db, today: Day): Promise<boolean> {
  const { backedUp: exported = 0, backupPutOff = 0 } = await readMilestones(db);
  const backedUp = Math.max(exported, (await readSyncState(db)).lastSyncedAt ?? 0);
  const [unsaved] = await db
    .select({ since: min(orderSummaries.createdAt) })
    .from(orderSummaries)
    .where(gt(orderSummaries.createdAt, backedUp));
  if (!unsaved?.since) return false;
  const waitingSince = Math.max(backedUp || unsaved.since, backupPutOff);
  return addDays(dayOf(waitingSince), DAYS_BETWEEN_BACKUPS) <= today;
}
