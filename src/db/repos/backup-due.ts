import { gt, min } from 'drizzle-orm';

import type { Day } from '@/contract/records';
import { addDays, dayOf } from '@/lib/days';

import { orderSummaries } from '../schema';
import type { Db } from '../sql';
import { readMilestones } from './milestones';

export const DAYS_BETWEEN_BACKUPS = 30;

/** The wait runs from the last backup, or else the first order, and starts again when put off. */
export async function isBackupDue(db: Db, today: Day): Promise<boolean> {
  const { backedUp, backupPutOff = 0 } = await readMilestones(db);
  const [unsaved] = await db
    .select({ since: min(orderSummaries.createdAt) })
    .from(orderSummaries)
    .where(gt(orderSummaries.createdAt, backedUp ?? 0));
  if (!unsaved?.since) return false;
  const waitingSince = Math.max(backedUp ?? unsaved.since, backupPutOff);
  return addDays(dayOf(waitingSince), DAYS_BETWEEN_BACKUPS) <= today;
}
