import { milestones } from '../schema';
import { upsert, type Db } from '../sql';
import type { Tx } from '../transaction';

type Milestone = (typeof milestones.$inferSelect)['id'];

export async function readMilestones(db: Db): Promise<Partial<Record<Milestone, number>>> {
  const reached = await db.select().from(milestones);
  return Object.fromEntries(reached.map(({ id, at }) => [id, at]));
}

export async function markMilestone(tx: Tx, id: Milestone, at: number = tx.now): Promise<void> {
  await upsert(tx.db, milestones, [{ id, at }]);
  tx.announce('milestone');
}
