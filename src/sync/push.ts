import { API_LIMITS, jsonBytes, type SyncRow } from '@/contract/api';
import { RECORD_TYPES, type RecordType } from '@/contract/record-types';
import { isOrderPart, queuedAfter, queuedOrderParts, queuedRows } from '@/db/repos/queued-rows';
import { putAside } from '@/db/repos/set-aside';
import type { Db } from '@/db/sql';

import type { SyncRun } from './run';

export const LARGEST_PUSH_BYTES = 256 * 1024;
const EMPTY_PUSH_BYTES = jsonBytes({ rows: [] });
// The queue is read in short turns, so that taking an order never waits behind it.
const QUEUE_PAGE_SIZE = 200;

/** Rows that go in one push if they can, so that no other phone sees some without the rest. */
type RowGroup = SyncRow[];

/** The queued rows of `ownerIds`, except those of `batchedIds`, and the ids that they cover. */
async function readRowGroups(
  db: Db,
  type: RecordType,
  ownerIds: readonly string[],
  batchedIds: ReadonlySet<string>,
): Promise<{ ids: string[]; rowGroups: RowGroup[] }> {
  const ids = [...new Set(ownerIds)].filter((id) => !batchedIds.has(id));
  if (ids.length === 0) return { ids, rowGroups: [] };
  if (!isOrderPart(type)) {
    const rows = await queuedRows(db, type, ids);
    return { ids, rowGroups: rows.map((row) => [row]) };
  }

  const orders = await queuedOrderParts(db, ids);
  // An order created during this push can have a customer queued after the customers were read.
  const customerIds = orders.flatMap(([row]) =>
    row?.type === 'order' ? `${row.data.customerId}` : [],
  );
  const customers = await readRowGroups(db, 'customer', customerIds, batchedIds);
  return { ids: [...customers.ids, ...ids], rowGroups: [...customers.rowGroups, ...orders] };
}

/** Combines row groups into pushes of about `budget` bytes. */
function createBatcher(budget: number, send: (rows: SyncRow[]) => Promise<void>) {
  const rows: SyncRow[] = [];
  let bytes = EMPTY_PUSH_BYTES;

  async function flush(): Promise<void> {
    bytes = EMPTY_PUSH_BYTES;
    if (rows.length) await send(rows.splice(0));
  }
  async function flushIfFull(count: number, size: number, limit: number): Promise<void> {
    if (rows.length + count > API_LIMITS.pushRows || bytes + size > limit) await flush();
  }
  async function add(rowGroup: RowGroup): Promise<void> {
    const sized = rowGroup.map((row) => ({ row, size: jsonBytes(row) + 1 }));
    const groupBytes = sized.reduce((sum, { size }) => sum + size, 0);
    await flushIfFull(rowGroup.length, groupBytes, budget);
    for (const { row, size } of sized) {
      await flushIfFull(1, size, LARGEST_PUSH_BYTES);
      rows.push(row);
      bytes += size;
    }
  }
  return { add, flush };
}

/** Sends the queue, parents first, and gives the number of rows. Only a pull empties the queue. */
export async function push(run: SyncRun, budget: number): Promise<number> {
  let sent = 0;
  const batcher = createBatcher(budget, async (rows) => {
    run.report({ step: 'sending', rows: sent });
    const { rejected } = await run.push(rows);
    const refused = rows.filter((row) =>
      rejected.some(({ type, id }) => type === row.type && id === row.id),
    );
    if (refused.length) await run.write((tx) => putAside(tx, 'refused', refused));
    sent += rows.length;
  });

  // An order is reached once through each of its record types, and must be sent only once.
  const batchedIds = new Set<string>();
  for (const type of RECORD_TYPES) {
    let cursor: string | undefined = '';
    while (cursor !== undefined) {
      const afterId: string = cursor;
      const page = await run.read((db) => queuedAfter(db, type, afterId, QUEUE_PAGE_SIZE));
      const ownerIds = page.map(({ owner }) => owner);
      const { ids, rowGroups } = await run.read((db) =>
        readRowGroups(db, type, ownerIds, batchedIds),
      );
      for (const id of ids) batchedIds.add(id);
      for (const rowGroup of rowGroups) await batcher.add(rowGroup);
      cursor = page[QUEUE_PAGE_SIZE - 1]?.id;
    }
  }
  await batcher.flush();
  return sent;
}
