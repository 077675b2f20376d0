import { API_LIMITS, jsonBytes, type SyncRow } from '@/contract/api';
import { RECORD_TYPES, type RecordType } from '@/contract/record-types';
import { isOrderPart, queuedAfter, queuedOrderParts, queuedRows } from '@/db/repos/queued-rows';
import { putAside } from '@/db/repos/set-aside';
import type { Db } from '@/db/sql';

import type { SyncRun } from './run';

export const LARGEST_PUSH_BYTES = 256 * 1024;
const EMPTY_PUSH_BYTES = jsonBytes({ rows: [] });
// The queue is read in short turns, so that taking an order never waits behind it.
const STRETCH = 200;

/** Rows that go in one push if they can, so that no other phone sees some without the rest. */
type Parcel = SyncRow[];

/** `claim` is true only the first time that it is asked about an id. */
async function parcelsFor(
  db: Db,
  type: RecordType,
  owners: string[],
  claim: (id: string) => boolean,
): Promise<Parcel[]> {
  const ids = owners.filter(claim);
  if (ids.length === 0) return [];
  if (!isOrderPart(type)) return (await queuedRows(db, type, ids)).map((row) => [row]);

  const orders = await queuedOrderParts(db, ids);
  // An order taken during this push can have a customer whose turn has already gone by.
  const buyers = orders.flatMap(([row]) => (row?.type === 'order' ? `${row.data.customerId}` : []));
  return [...(await parcelsFor(db, 'customer', buyers, claim)), ...orders];
}

/** Gathers parcels into pushes of about `budget` bytes. */
function createPacker(budget: number, send: (rows: SyncRow[]) => Promise<void>) {
  const rows: SyncRow[] = [];
  let bytes = EMPTY_PUSH_BYTES;

  async function flush(): Promise<void> {
    bytes = EMPTY_PUSH_BYTES;
    if (rows.length) await send(rows.splice(0));
  }
  async function makeRoom(count: number, size: number, limit: number): Promise<void> {
    if (rows.length + count > API_LIMITS.pushRows || bytes + size > limit) await flush();
  }
  async function add(parcel: Parcel): Promise<void> {
    const sized = parcel.map((row) => ({ row, size: jsonBytes(row) + 1 }));
    const parcelBytes = sized.reduce((sum, { size }) => sum + size, 0);
    await makeRoom(parcel.length, parcelBytes, budget);
    for (const { row, size } of sized) {
      await makeRoom(1, size, LARGEST_PUSH_BYTES);
      rows.push(row);
      bytes += size;
    }
  }
  return { add, flush };
}

/** Sends the queue, parents first, and gives the number of rows. Only a pull empties the queue. */
export async function push(run: SyncRun, budget: number): Promise<number> {
  let sent = 0;
  const packer = createPacker(budget, async (rows) => {
    run.report({ step: 'sending', rows: sent });
    const { rejected } = await run.push(rows);
    const refused = rows.filter((row) =>
      rejected.some(({ type, id }) => type === row.type && id === row.id),
    );
    if (refused.length) await run.write((tx) => putAside(tx, 'refused', refused));
    sent += rows.length;
  });

  const packed = new Set<string>();
  const claim = (id: string): boolean => !packed.has(id) && packed.add(id).has(id);
  for (const type of RECORD_TYPES) {
    for (let after: string | undefined = ''; after !== undefined;) {
      const from: string = after;
      const queued = await run.read((db) => queuedAfter(db, type, from, STRETCH));
      const owners = queued.map(({ owner }) => owner);
      for (const parcel of await run.read((db) => parcelsFor(db, type, owners, claim))) {
        await packer.add(parcel);
      }
      after = queued[STRETCH - 1]?.id;
    }
  }
  await packer.flush();
  return sent;
}
