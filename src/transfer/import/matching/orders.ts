import { heldOrders, ordersNumbered } from '@/db/repos/imported';
import { BATCH_SIZE, type Db } from '@/db/sql';
import { batchesOf } from '@/lib/batches';
import { dayOf } from '@/lib/days';
import { searchedNumber } from '@/lib/order-number';
import { searchKey } from '@/lib/search-key';

import { distinct, fileUnder, remembering } from '../collections';
import { lookalikeId } from '../ids';
import type { Finding } from '../reading/context';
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

export async function matchOrders(db: Db, orders: readonly FileOrder[]): Promise<OrderMatches> {
  const groups = new Map<string, FileOrder[]>();
  orders.forEach((order) => fileUnder(groups, order.id, order));
  const lookalikes = [...groups.values()];

  const ownIdOf = await ownIdFinder(db, orders);
  const ids = lookalikes
    .flatMap((group) => group.map(({ id }, rank) => (rank ? lookalikeId(id, rank) : id)))
    .concat(orders.map(ownIdOf).filter(Boolean));
  const found = await inBatches(ids, (batch) => heldOrders(db, batch));
  const held: HeldTotals = new Map(found.map(({ id, quoted }) => [id, quoted]));
  const heldPaid = new Map(found.map(({ id, paid }) => [id, paid]));

  const added: FileOrder[] = [];
  const remarks: Finding[] = [];
  for (const order of lookalikes.flatMap((group) => withOwnIds(group, held))) {
    const { sheet, line, quoted: theirs } = order;
    const id = held.has(order.id) ? order.id : ownIdOf(order);
    const ours = held.get(id);
    if (ours === undefined) added.push(order);
    else if (ours !== null && ours !== theirs) {
      remarks.push({ sheet, line, cause: 'changedSinceImport', theirs, ours });
    }
    const paid = heldPaid.get(id) ?? Infinity;
    if (order.statedPaid > paid) {
      remarks.push({ sheet, line, cause: 'paidSinceImport', theirs: order.statedPaid, ours: paid });
    }
  }
  added.sort((a, b) => (a.day === b.day ? a.line - b.line : a.day < b.day ? -1 : 1));
  return { added, remarks };
}
