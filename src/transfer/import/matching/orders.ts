import { heldOrders, ordersNumbered } from '@/db/repos/imported';
import { BATCH_SIZE, type Db } from '@/db/sql';
import { batchesOf } from '@/lib/batches';
import { dayOf } from '@/lib/days';
import { searchedNumber } from '@/lib/order-number';
import { searchKey } from '@/lib/search-key';

import { findNearOrders } from './near-orders';
import { distinct, fileUnder, remembering } from '../collections';
import { lookalikeId } from '../ids';
import type { Finding, ReadingLog } from '../reading/context';
import type { FileOrder } from '../reading/orders';

export interface OrderMatches {
  /** Oldest first, each with an id of its own. */
  added: FileOrder[];
  remarks: Finding[];
}

/** What each held order comes to, by id. Null if it was deleted. */
type HeldTotals = ReadonlyMap<string, number | null>;

async function inBatches<T, R>(values: T[], read: (batch: T[]) => Promise<R[]>): Promise<R[]> {
  const found: R[][] = [];
  for (const batch of batchesOf(values, BATCH_SIZE)) found.push(await read(batch));
  return found.flat();
}

/** Finds the id that an order has here, if the file is this shop's own export. */
async function ownIdFinder(
  db: Db,
  orders: readonly FileOrder[],
): Promise<(order: FileOrder) => string> {
  const nameKey = remembering(searchKey);
  const numbers = distinct(orders.flatMap(({ oldNumber }) => searchedNumber(oldNumber) ?? []));
  const own = await inBatches(numbers, (batch) => ordersNumbered(db, batch));
  const ids = new Map(
    own.map(({ id, number, createdAt, name }) => [
      `${number} ${dayOf(createdAt)} ${nameKey(name)}`,
      id,
    ]),
  );
  return ({ sourceId, oldNumber, day, buyer }) =>
    sourceId || (ids.get(`${searchedNumber(oldNumber)} ${day} ${nameKey(buyer.name)}`) ?? '');
}

/**
 * Shares out the ids of orders that look alike. Each takes a held one of its own total if it can,
 * so that a new row is found to be the new one wherever in the file it was put.
 */
function withOwnIds(lookalikes: readonly FileOrder[], held: HeldTotals): readonly FileOrder[] {
  if (lookalikes.length === 1) return lookalikes;
  const ids = lookalikes.map(({ id }, rank) => lookalikeId(id, rank)).reverse();
  const byTotal = new Map<number | null | undefined, string[]>();
  ids.forEach((id) => fileUnder(byTotal, held.get(id), id));

  const exact = lookalikes.map(({ quoted }) => byTotal.get(quoted)?.pop());
  const taken = new Set(exact);
  const free = ids.filter((id) => !taken.has(id));
  return lookalikes.map((order, at) => ({ ...order, id: exact[at] ?? free.pop() ?? order.id }));
}

const addsDoubtful = (log: ReadingLog, orderCount: number): boolean =>
  log.ask({
    id: 'lookalikes',
    topic: 'lookalikes',
    options: ['skipThem', 'addThem'],
    orderCount,
  }) === 'addThem';

export async function matchOrders(
  db: Db,
  orders: readonly FileOrder[],
  log: ReadingLog,
): Promise<OrderMatches> {
  const groups = new Map<string, FileOrder[]>();
  orders.forEach((order) => fileUnder(groups, order.id, order));
  const lookalikes = [...groups.values()];

  const ownIdOf = await ownIdFinder(db, orders);
  const ids = lookalikes
    .flatMap((group) => group.map(({ id }, rank) => (rank ? lookalikeId(id, rank) : id)))
    .concat(orders.map(ownIdOf).filter(Boolean));
  const found = await inBatches(ids, (batch) => heldOrders(db, batch));
  const held: HeldTotals = new Map(found.map(({ id, quoted }) => [id, quoted]));
  const placed = lookalikes.flatMap((group) => withOwnIds(group, held));
  const heldIdOf = (order: FileOrder): string => (held.has(order.id) ? order.id : ownIdOf(order));
  const fresh = placed.filter((order) => !held.has(heldIdOf(order)));
  const { corrected, doubtful } = await findNearOrders(db, fresh, held.keys());
  const renamed = await inBatches([...corrected.values()], (batch) => heldOrders(db, batch));
  const byId = new Map(found.concat(renamed).map((order) => [order.id, order]));

  const added: FileOrder[] = [];
  const remarks: Finding[] = [];
  for (const order of placed) {
    const remark = (cause: Finding['cause'], amounts?: Pick<Finding, 'theirs' | 'ours'>): void =>
      void remarks.push({ sheet: order.sheet, line: order.line, cause, ...amounts });
    if (corrected.has(order)) remark('sameNumber');
    if (doubtful.has(order)) remark('lookalike');

    const ours = byId.get(corrected.get(order) ?? heldIdOf(order));
    if (!ours && (!doubtful.has(order) || addsDoubtful(log, doubtful.size))) added.push(order);
    if (!ours || ours.quoted === null || ours.paid === null) continue;
    if (ours.quoted !== order.quoted) {
      remark('changedSinceImport', { theirs: order.quoted, ours: ours.quoted });
    }
    if (order.statedPaid > ours.paid) {
      remark('paidSinceImport', { theirs: order.statedPaid, ours: ours.paid });
    }
    if (order.cancelledOn && ours.cancelledAt === null) remark('cancelledSinceImport');
  }
  added.sort((a, b) => (a.day === b.day ? a.line - b.line : a.day < b.day ? -1 : 1));
  return { added, remarks };
}
