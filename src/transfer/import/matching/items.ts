import type { RecordData, Unstamped } from '@/contract/records';
import type { HeldItem } from '@/db/repos/imported';
import { searchKey } from '@/lib/search-key';

import { importedId } from '../ids';
import { visitPaced } from '../pace';
import type { Finding } from '../reading/context';
import type { FileItem } from '../reading/items';
import type { FileOrder } from '../reading/orders';

export interface ItemMatches {
  added: Unstamped<'item'>[];
  matchedCount: number;
  /** The item that a line of each name is linked to. */
  idByKey: Map<string, string>;
  remarks: Finding[];
}

/** Each at the last price that it was sold for. The orders come oldest first. */
function itemsSoldIn(orders: readonly FileOrder[]): Map<string, RecordData<'item'>> {
  const sold = new Map<string, RecordData<'item'>>();
  for (const { item, name, unitPrice } of orders.flatMap(({ lines }) => lines)) {
    if (item) sold.set(item.key, { name, defaultPrice: unitPrice, unit: item.unit, active: true });
  }
  return sold;
}

export async function matchItems(
  held: readonly HeldItem[],
  listed: ReadonlyMap<string, FileItem>,
  orders: readonly FileOrder[],
): Promise<ItemMatches> {
  const byId = new Map(held.map((item) => [item.id, item]));
  const byKey = new Map(
    held.filter((item) => !item.deleted).map((item) => [searchKey(item.name), item]),
  );
  const idByKey = new Map([...byKey].map(([key, { id }]) => [key, id]));
  const matches: ItemMatches = { added: [], matchedCount: 0, idByKey, remarks: [] };

  // Where the owner brings a list of items, what is not on it was a one-off.
  await visitPaced([...(listed.size ? listed : itemsSoldIn(orders))], ([key, item]) => {
    const id = idByKey.get(key) ?? importedId('item', key);
    const known = byId.get(id);
    if (!known?.deleted) idByKey.set(key, id);
    if (!known) return void matches.added.push({ ...item, id });

    matches.matchedCount += 1;
    const place = listed.get(key);
    if (!place || known.deleted || known.defaultPrice === item.defaultPrice) return;
    const prices = { theirs: item.defaultPrice, ours: known.defaultPrice };
    matches.remarks.push({
      sheet: place.sheet,
      line: place.line,
      cause: 'priceKept',
      text: item.name,
      ...prices,
    });
  });
  return matches;
}
