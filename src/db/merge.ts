import { and, eq } from 'drizzle-orm';

import { rowKey, supersedes } from '@/contract/api';
import { PROFILE_ID, type RecordType } from '@/contract/record-types';
import type { Stored } from '@/contract/records';
import { disagree, hasSeen } from '@/lib/conflicts';
import { toRow } from '@/lib/envelope';
import { sortRows, type UnreadableRow } from '@/lib/sort-rows';
import { nextStamp } from '@/lib/versions';

import { recordById, recordsById } from './record-tables';
import { heldVersions } from './repos/held-versions';
import { paymentsOf } from './repos/order-detail';
import { latestEditsIn } from './repos/order-parts';
import { isAsOnboarded } from './repos/profile';
import { readSyncState } from './repos/sync-state';
import { orders, replacedEdits, syncQueue } from './schema';
import { isOneOf, upsert } from './sql';
import type { Tx } from './transaction';

interface MergeOptions {
  /**
   * What is taken from a backup joins the queue. A record leaves the queue when the server sends
   * this phone's version of it, or a later one.
   */
  source: 'backup' | 'server';
  /** An incoming profile replaces this phone's even if its stamp is the earlier. */
  profileWins?: boolean;
}

interface MergeOutcome {
  /** How many records were added or changed. */
  taken: number;
  /** These were passed over. Throw to roll the whole write back. */
  unreadable: UnreadableRow[];
}

type Source = MergeOptions['source'];

const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

async function keepReplaced<T extends RecordType>(
  tx: Tx,
  type: T,
  winners: readonly Stored<T>[],
): Promise<void> {
  if (winners.length === 0) return;
  const held = await recordsById(tx.db, type, idsOf(winners));
  const edits = winners.flatMap((winner) => {
    const loser = held.get(winner.id);
    if (!loser || !disagree(type, loser, winner)) return [];
    const version = toRow(type, loser);
    const id = `${rowKey(version)}/${version.deviceId}/${version.updatedAt}`;
    return [{ id, version, replacedAt: tx.now }];
  });
  await upsert(tx.db, replacedEdits, edits);
  if (edits.length) tx.announce('replacedEdit');
}

/** An order's deletion hides its lines, status and payments, which this phone may have changed since. */
async function hidesUnseenWork(tx: Tx, record: Stored<RecordType>): Promise<boolean> {
  if (!record.deleted || !('knownEdits' in record)) return false;
  const ourLatest = (await latestEditsIn(tx.db, record.id))[tx.deviceId] ?? 0;
  if (ourLatest <= (record.knownEdits[tx.deviceId] ?? 0)) return false;
  // A new payment brings the order back by itself.
  return (await paymentsOf(tx.db, record.id)).every(({ id }) => record.knownPayments.includes(id));
}

async function dequeue(tx: Tx, type: RecordType, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.db.delete(syncQueue).where(and(eq(syncQueue.type, type), isOneOf(syncQueue.id, ids)));
}

async function mergeByStamp<T extends RecordType>(
  tx: Tx,
  type: T,
  incoming: readonly Stored<T>[],
  source: Source,
): Promise<number> {
  const versions = await heldVersions(tx.db, type, incoming);
  const winners: Stored<T>[] = [];
  const overUnseenEdits: Stored<T>[] = [];
  const caughtUp: string[] = [];
  for (const record of incoming) {
    const held = versions.get(record.id);
    if (held?.queued && !supersedes(held, record)) caughtUp.push(record.id);
    if (held && !supersedes(record, held)) continue;
    winners.push(record);
    const ours = held && (held.queued || held.deviceId === tx.deviceId);
    const unseen = ours && !hasSeen(record, held, tx.deviceId);
    if (unseen || (held && (await hidesUnseenWork(tx, record)))) overUnseenEdits.push(record);
  }

  await keepReplaced(tx, type, overUnseenEdits);
  await tx.store(type, winners);
  await (source === 'backup' ? tx.enqueue(type, idsOf(winners)) : dequeue(tx, type, caughtUp));
  return winners.length;
}

/** A name typed only to get past onboarding is no edit to ask the owner about. */
async function profileWasInUse({ db, deviceId }: Tx): Promise<boolean> {
  if (!(await isAsOnboarded(db))) return true;
  const takenHere = db.select({ id: orders.id }).from(orders).where(eq(orders.deviceId, deviceId));
  return (await takenHere.limit(1)).length > 0;
}

async function adoptProfile(tx: Tx, incoming: Stored<'profile'>, source: Source): Promise<number> {
  const held = await recordById(tx.db, 'profile', PROFILE_ID);
  const heldIsLater = held !== undefined && supersedes(held, incoming);
  if (!held || (!heldIsLater && hasSeen(incoming, held, tx.deviceId))) {
    return mergeByStamp(tx, 'profile', [incoming], source);
  }
  if (await profileWasInUse(tx)) await keepReplaced(tx, 'profile', [incoming]);

  // Once a shop has synced, other phones may hold the loser, so the winner has to outrank it. It
  // does so by the least step, which leaves any edit made since then ahead of both.
  const restamp = heldIsLater && (await readSyncState(tx.db)).joined;
  const stamp = restamp && nextStamp({ ...held, seen: incoming.seen }, tx.deviceId, 0);
  await tx.store('profile', [{ ...incoming, ...stamp }]);
  if (restamp || source === 'backup') await tx.enqueue('profile', [PROFILE_ID]);
  else await dequeue(tx, 'profile', [PROFILE_ID]);
  return 1;
}

/**
 * Merges one batch of rows, in any order: the later stamp wins, and an edit of this phone's that
 * the winner never saw goes to Replaced edits. After the last batch, call `raiseCounters`.
 * Whether the rows' currency is this shop's is for the caller to check first.
 */
export async function mergeRows(
  tx: Tx,
  rows: readonly unknown[],
  { source, profileWins = false }: MergeOptions,
): Promise<MergeOutcome> {
  const { groups, unreadable } = sortRows(rows);
  let taken = 0;
  for (const { type, records } of groups) {
    taken += await (type === 'profile' && profileWins && records[0]
      ? adoptProfile(tx, records[0], source)
      : mergeByStamp<RecordType>(tx, type, records, source));
  }
  return { taken, unreadable };
}
