import type { RecordType } from '@/contract/record-types';
import type { Stored } from '@/contract/records';
import { phoneKeys } from '@/lib/phone';
import { searchKey } from '@/lib/search-key';
import { soundKey } from '@/lib/sounds/sound-key';
import { lineAmount } from '@/lib/totals';

import { customers, items, orderLines, orders, orderStatuses, payments, profiles } from './schema';
import { isOneOf, upsert, type Db } from './sql';

export const RECORD_TABLES = {
  profile: profiles,
  customer: customers,
  item: items,
  order: orders,
  orderStatus: orderStatuses,
  orderLine: orderLines,
  payment: payments,
} satisfies Record<RecordType, unknown>;

type TableRow<T extends RecordType> = (typeof RECORD_TABLES)[T]['$inferSelect'];

function keysOfName(name: string): { nameKey: string; soundKey: string } {
  const nameKey = searchKey(name);
  return { nameKey, soundKey: soundKey(nameKey) };
}

/** Adds the columns that are worked out on this phone and never leave it. */
const WITH_LOCAL_COLUMNS: { [T in RecordType]: (record: Stored<T>) => TableRow<T> } = {
  profile: (profile) => profile,
  customer: (customer) => ({
    ...customer,
    ...keysOfName(customer.name),
    phoneKey: phoneKeys(customer.phone).join(' '),
  }),
  item: (item) => ({ ...item, ...keysOfName(item.name) }),
  order: (order) => order,
  orderStatus: (status) => status,
  orderLine: (line) => ({
    ...line,
    amount: lineAmount(line),
    itemKey: line.itemId ?? searchKey(line.name),
    soldAt: null,
  }),
  // Refreshing the order's summary decides whether it counts.
  payment: (payment) => ({ ...payment, counted: false }),
};

export function putRecords<T extends RecordType>(
  db: Db,
  type: T,
  records: readonly Stored<T>[],
): Promise<void> {
  return upsert(db, RECORD_TABLES[type], records.map(WITH_LOCAL_COLUMNS[type]));
}

/** The stored records with these ids, deleted ones too. */
export async function recordsById<T extends RecordType>(
  db: Db,
  type: T,
  ids: readonly string[],
): Promise<Map<string, Stored<T>>> {
  const table = RECORD_TABLES[type as RecordType];
  const rows = await db.select().from(table).where(isOneOf(table.id, ids));
  return new Map(rows.map((row) => [row.id, row as unknown as Stored<T>]));
}

export async function recordById<T extends RecordType>(
  db: Db,
  type: T,
  id: string,
): Promise<Stored<T> | undefined> {
  return (await recordsById(db, type, [id])).get(id);
}
