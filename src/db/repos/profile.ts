import { sql } from 'drizzle-orm';

import { Refusal } from '@/contract/problems';
import { PROFILE_ID } from '@/contract/record-types';
import type { Profile } from '@/contract/records';
import { currencyObstacle, currencyOf, type CurrencyTies } from '@/lib/currency';
import { dataOf } from '@/lib/versions';

import { recordById } from '../record-tables';
import { localState } from '../schema';
import type { Db } from '../sql';
import type { Tx } from '../transaction';
import { markMilestone, readMilestones } from './milestones';

/** Null until onboarding is done. */
export async function readProfile(db: Db): Promise<Profile | null> {
  const profile = await recordById(db, 'profile', PROFILE_ID);
  return profile ? dataOf('profile', profile) : null;
}

/** Deleted records count as amounts, because they can be brought back. */
export async function readCurrencyTies(db: Db): Promise<CurrencyTies> {
  const [ties] = await db
    .select({
      accountId: localState.accountId,
      hasAmounts: sql<number>`exists (select 1 from orders)
        or exists (select 1 from items where default_price > 0)`,
    })
    .from(localState);
  return { synced: Boolean(ties?.accountId), hasAmounts: Boolean(ties?.hasAmounts) };
}

export async function saveProfile(
  tx: Tx,
  profile: Profile,
  { currencyConfirmed = false } = {},
): Promise<void> {
  const { code } = currencyOf(profile.currency);
  const before = await readProfile(tx.db);
  const obstacle = currencyObstacle(before?.currency ?? code, code, await readCurrencyTies(tx.db));
  const overcome = obstacle === 'currencyUnconfirmed' && currencyConfirmed;
  if (obstacle && !overcome) throw new Refusal(obstacle, 'currency');
  await tx.save('profile', [{ ...profile, id: PROFILE_ID }]);
  const first = !before && (await recordById(tx.db, 'profile', PROFILE_ID));
  if (first) await markMilestone(tx, 'onboarded', first.updatedAt);
}

/** Whether the profile is still the very version that onboarding made on this phone. */
export async function isAsOnboarded(db: Db): Promise<boolean> {
  const profile = await recordById(db, 'profile', PROFILE_ID);
  return profile !== undefined && profile.updatedAt === (await readMilestones(db)).onboarded;
}
