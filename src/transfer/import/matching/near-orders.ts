import { ordersBetween, type OrderOutline } from '@/db/repos/imported';
import type { Db } from '@/db/sql';
import { STRINGS } from '@/i18n/strings';
import { addDays, dayOf, startOfDay } from '@/lib/days';
import { searchKey } from '@/lib/search-key';

import { distinct, fileUnder, remembering } from '../collections';
import { numberKey } from '../reading/order-rows';
import type { FileOrder } from '../reading/orders';

export interface NearOrders {
  /** The held order that has the same old number and day, and the same customer or total. */
  corrected: Map<FileOrder, string>;
  /** Those that may be a held order, typed in or spelled otherwise. */
  doubtful: Set<FileOrder>;
}

const OLD_NUMBER = new RegExp(
  `^(?:${Object.values(STRINGS.importing.oldNumber).join('|')}): (.+)$`,
  'm',
);

/** Holds orders whose ids are new against the held ones that no row of the file accounts for. */
export async function findNearOrders(
  db: Db,
  fresh: readonly FileOrder[],
  accountedFor: Iterable<string>,
): Promise<NearOrders> {
  const near: NearOrders = { corrected: new Map(), doubtful: new Set() };
  const days = distinct(fresh.map(({ day }) => day)).sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return near;

  const nameKey = remembering(searchKey);
  const taken = new Set(accountedFor);
  const index = new Map<string, OrderOutline[]>();
  for (const held of await ordersBetween(db, startOfDay(first), startOfDay(addDays(last, 1)))) {
    if (taken.has(held.id)) continue;
    const day = dayOf(held.createdAt);
    const number = OLD_NUMBER.exec(held.notes ?? '')?.[1];
    if (number) fileUnder(index, `${day} #${numberKey(number)}`, held);
    fileUnder(index, `${day} ${held.quoted} for ${nameKey(held.name)}`, held);
    if (!number)
      fileUnder(index, `${day} ${held.quoted} of ${nameKey(held.firstItem ?? '')}`, held);
  }
  if (index.size === 0) return near;

  function take(key: string): OrderOutline | undefined {
    const candidates = index.get(key);
    let held = candidates?.pop();
    while (held && taken.has(held.id)) held = candidates?.pop();
    if (held) taken.add(held.id);
    return held;
  }

  // The surest likeness goes first, since a held order stands for only one of the file's.
  const likenesses: ((order: FileOrder) => string)[] = [
    ({ day, oldNumber }) => `${day} #${oldNumber}`,
    ({ day, quoted, buyer }) => `${day} ${quoted} for ${nameKey(buyer.name)}`,
    ({ day, quoted, lines }) => `${day} ${quoted} of ${nameKey(lines[0]?.name ?? '')}`,
  ];
  for (const [rank, keyOf] of likenesses.entries()) {
    for (const order of fresh) {
      const held = !near.corrected.has(order) && !near.doubtful.has(order) && take(keyOf(order));
      if (!held) continue;
      const agrees =
        held.quoted === order.quoted || nameKey(held.name) === nameKey(order.buyer.name);
      if (rank === 0 && agrees) near.corrected.set(order, held.id);
      else near.doubtful.add(order);
    }
  }
  return near;
}
