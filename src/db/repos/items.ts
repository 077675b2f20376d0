import { and, count, desc, not } from 'drizzle-orm';

import { Refusal } from '@/contract/problems';
import type { Item, RecordData } from '@/contract/records';
import { searchKey } from '@/lib/search-key';

import { amend, stillThere } from '../amend';
import type { Reversal } from '../book';
import { closestFirst, nameMatches } from '../name-search';
import { recordById } from '../record-tables';
import { items } from '../schema';
import { isOneOf, type Db, type Page } from '../sql';
import type { Tx } from '../transaction';

export function itemsPage(db: Db, search: string, page: Page): Promise<Item[]> {
  return db
    .select()
    .from(items)
    .where(and(not(items.deleted), nameMatches(items, search)))
    .orderBy(...closestFirst(items, search), desc(items.active), items.nameKey)
    .limit(page.limit)
    .offset(page.offset);
}

export async function itemCount(db: Db): Promise<number> {
  const [row] = await db.select({ all: count() }).from(items).where(not(items.deleted));
  return row?.all ?? 0;
}

export async function readItem(db: Db, id: string): Promise<Item | null> {
  const item = await recordById(db, 'item', id);
  return item && !item.deleted ? item : null;
}

/** The items that have these names, active or not, by each name's search key. */
export async function itemsNamed(db: Db, names: readonly string[]): Promise<Map<string, Item>> {
  if (names.length === 0) return new Map();
  const found = await db
    .select()
    .from(items)
    .where(and(not(items.deleted), isOneOf(items.nameKey, names.map(searchKey))));
  return new Map(found.map((item) => [item.nameKey, item]));
}

/** A typed name has to mean one price, so a name can belong to only one item. */
export async function saveItem(tx: Tx, id: string, entry: RecordData<'item'>): Promise<void> {
  const before = await readItem(tx.db, id);
  const keepsName = before && searchKey(before.name) === searchKey(entry.name);
  if (!keepsName && (await itemsNamed(tx.db, [entry.name])).size) {
    throw new Refusal('itemNameTaken', 'name');
  }
  await tx.save('item', [{ ...entry, id, deleted: false }]);
}

export async function removeItem(tx: Tx, id: string): Promise<Reversal> {
  await amend(tx, 'item', id, { deleted: true });
  return async (undo) => saveItem(undo, id, stillThere(await recordById(undo.db, 'item', id)));
}
