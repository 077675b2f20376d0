import type { RecordType } from '@/contract/record-types';
import type { OrderLine, Stored, Unstamped } from '@/contract/records';
import { differingFields, disagree } from '@/lib/conflicts';
import type { LineEntry, OrderEntry } from '@/lib/order-entry';

import { stillThere } from './amend';
import { recordById, recordsById } from './record-tables';
import { linesOf, readSummary, type Order } from './repos/order-detail';
import type { Db } from './sql';

// A pull can change a record while its form is open. Saving then writes only what the owner
// changed in the form, on top of the record as it is now.

/** The form and another phone changed the same thing. The two versions differ in that alone. */
export interface Clash {
  type: RecordType;
  ours: Stored<RecordType>;
  current: Stored<RecordType>;
}

export interface Rebased<Entry> {
  entry: Entry;
  clashes: Clash[];
}

type Fields = Record<string, unknown>;
type Opened = { id: string; deleted?: boolean };

function combine<Entry extends object>(
  type: RecordType,
  opened: Opened,
  edited: Entry,
  current: Stored<RecordType>,
): Rebased<Entry> {
  const entry: Fields = {};
  const ours: Fields = { ...current, deleted: current.deleted && opened.deleted === true };
  for (const [field, typed] of Object.entries(edited)) {
    const [then, now] = [opened, current].map((record) => (record as Fields)[field]);
    entry[field] = typed === then ? now : typed;
    if (now !== then) ours[field] = entry[field];
  }
  const clash = { type, ours, current } as unknown as Clash;
  return { entry: entry as Entry, clashes: disagree(type, clash.ours, current) ? [clash] : [] };
}

/** `opened` is the record that the form started from. A form for a new record has none. */
export async function rebaseEdit<T extends RecordType, Entry extends Partial<Unstamped<T>>>(
  db: Db,
  type: T,
  opened: (Opened & Partial<Unstamped<T>>) | undefined,
  edited: Entry,
): Promise<Rebased<Entry>> {
  if (!opened) return { entry: edited, clashes: [] };
  const current = stillThere(await recordById<RecordType>(db, type, opened.id));
  return combine(type, opened, edited, current);
}

async function rebaseLines(
  db: Db,
  opened: Order,
  edited: readonly LineEntry[],
): Promise<Rebased<LineEntry[]>> {
  const ids = opened.lines.map(({ id }) => id);
  const stored = await recordsById(db, 'orderLine', ids);
  const lines: LineEntry[] = [];
  const clashes: Clash[] = [];

  for (const then of opened.lines) {
    const current = stillThere(stored.get(then.id));
    const typed = edited.find(({ lineId }) => lineId === then.id);
    if (!typed) {
      const changedElsewhere = !current.deleted && disagree('orderLine', then, current);
      const ours = { ...current, deleted: true };
      if (changedElsewhere) clashes.push({ type: 'orderLine', ours, current });
      continue;
    }
    const { name, qty, unitPrice, itemId = null } = typed;
    const fields = { name, qty, unitPrice, itemId };
    const untouched = differingFields('orderLine', then, { ...then, ...fields }).length === 0;
    if (current.deleted && untouched) continue;
    const rebased = combine('orderLine', then, fields, current);
    lines.push({ ...typed, ...rebased.entry });
    clashes.push(...rebased.clashes);
  }

  const addedElsewhere = (await linesOf(db, opened.id)).filter(({ id }) => !stored.has(id));
  const asEntry = (line: OrderLine): LineEntry => ({ ...line, lineId: line.id });
  const addedHere = edited.filter(({ lineId }) => !lineId);
  return { entry: [...lines, ...addedElsewhere.map(asEntry), ...addedHere], clashes };
}

export async function rebaseOrderEdit(
  db: Db,
  opened: Order,
  edited: OrderEntry,
): Promise<Rebased<OrderEntry>> {
  stillThere(await readSummary(db, opened.id));
  const { buyer, discount, deliveryFee, dueDate, notes } = edited;
  const picked = 'id' in buyer ? buyer.id : '';
  const fields = { customerId: picked, discount, deliveryFee, dueDate, notes };
  const current = stillThere(await recordById(db, 'order', opened.id));
  const heading = combine('order', opened, fields, { ...current, deleted: false });
  const lines = await rebaseLines(db, opened, edited.lines);

  const { customerId, ...charges } = heading.entry;
  return {
    entry: {
      ...edited,
      ...charges,
      buyer: customerId === picked ? buyer : { id: customerId },
      lines: lines.entry,
    },
    clashes: [...heading.clashes, ...lines.clashes],
  };
}
