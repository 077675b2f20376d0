import { and, eq, gt, sql, type SQL } from 'drizzle-orm';

import type { SyncRow } from '@/contract/api';
import { RECORD_TYPES, type RecordType } from '@/contract/record-types';
import type { Stored } from '@/contract/records';
import { toRow } from '@/lib/envelope';

import { RECORD_TABLES } from '../record-tables';
import { orderLines, orders, orderStatuses, payments, syncQueue } from '../schema';
import { isOneOf, type Db } from '../sql';
import type { Tx } from '../transaction';

/** The records that make up an order, and the column in which each names it. */
const ORDER_ID_IN = {
  order: orders.id,
  orderStatus: orderStatuses.id,
  orderLine: orderLines.orderId,
  payment: payments.orderId,
};
type OrderPart = keyof typeof ORDER_ID_IN;

export const isOrderPart = (type: RecordType): type is OrderPart => type in ORDER_ID_IN;

/** The next stretch of the queue. `owner` is a part's order, and any other record's own id. */
export function queuedAfter(
  db: Db,
  type: RecordType,
  afterId: string,
  limit: number,
): Promise<{ id: string; owner: string }[]> {
  const table = RECORD_TABLES[type];
  return db
    .select({ id: syncQueue.id, owner: isOrderPart(type) ? ORDER_ID_IN[type] : table.id })
    .from(syncQueue)
    .crossJoin(table)
    .where(and(eq(syncQueue.type, type), gt(syncQueue.id, afterId), eq(table.id, syncQueue.id)))
    .orderBy(syncQueue.id)
    .limit(limit);
}

async function queuedWhere(db: Db, type: RecordType, condition: SQL): Promise<SyncRow[]> {
  const table = RECORD_TABLES[type];
  const records = await db
    .select()
    .from(table)
    .where(and(condition, isQueued(type)));
  return records.map((record) => toRow(type, record as Stored<RecordType>));
}

export function isQueued(type: RecordType): SQL<0 | 1> {
  return sql<0 | 1>`exists (select 1 from sync_queue q
    where q.type = ${type} and q.id = ${RECORD_TABLES[type]}.id)`;
}

export function queuedRows(db: Db, type: RecordType, ids: readonly string[]): Promise<SyncRow[]> {
  return queuedWhere(db, type, isOneOf(RECORD_TABLES[type].id, ids));
}

/** For each of these orders, whatever is queued of it: itself, then status, lines and payments. */
export async function queuedOrderParts(db: Db, orderIds: readonly string[]): Promise<SyncRow[][]> {
  const parts = new Map<unknown, SyncRow[]>(orderIds.map((id) => [id, []]));
  for (const type of RECORD_TYPES.filter(isOrderPart)) {
    const rows = await queuedWhere(db, type, isOneOf(ORDER_ID_IN[type], orderIds));
    for (const row of rows) parts.get(row.data.orderId ?? row.id)?.push(row);
  }
  return [...parts.values()];
}

export async function queueEverything({ db }: Tx): Promise<void> {
  for (const type of RECORD_TYPES) {
    await db.run(
      sql`insert or ignore into ${syncQueue} select ${type}, id from ${RECORD_TABLES[type]}`,
    );
  }
}
