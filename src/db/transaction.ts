import { sql } from 'drizzle-orm';

import { asProblemCode, Refusal } from '@/contract/problems';
import type { RecordType } from '@/contract/record-types';
import { RECORD_SHAPES, type Stored, type Unstamped } from '@/contract/records';
import { batchesOf } from '@/lib/batches';
import { nextStamp, sameContent } from '@/lib/versions';

import { putRecords, recordsById } from './record-tables';
import { localState, syncQueue } from './schema';
import { BATCH_SIZE, type Db } from './sql';
import { refreshSummaries } from './summaries';

/** What a write changed, and what a live query depends on. */
export type Topic = RecordType | 'localState' | 'syncState' | 'replacedEdit' | 'milestone';
export type LocalState = typeof localState.$inferSelect;

/** Who is writing, and when. */
export interface Author {
  deviceId: string;
  now(): number;
  newId(): string;
}

/** The one write path. Records change only through `save` and `store`. */
export interface Tx {
  db: Db;
  /** The phone's clock when the write began. */
  now: number;
  deviceId: string;
  newId(): string;
  local: Readonly<LocalState>;
  setLocal(changes: Partial<LocalState>): Promise<void>;
  /** An edit made here: checks the records, then stamps, stores and queues those that changed. */
  save<T extends RecordType>(type: T, records: readonly Unstamped<T>[]): Promise<void>;
  /** Stores records that already have their stamps, as they are. */
  store<T extends RecordType>(type: T, records: readonly Stored<T>[]): Promise<void>;
  enqueue(type: RecordType, ids: readonly string[]): Promise<void>;
  /** Reports a change to a table that holds no records. */
  announce(topic: Topic): void;
  /** Refreshes the orders touched so far, which otherwise waits for the end of the write. */
  refreshOrders(onProgress?: (share: number) => void): Promise<void>;
}

export async function readLocalState(db: Db): Promise<LocalState> {
  const [state] = await db.select().from(localState);
  if (!state) throw new Error('The database has no local state');
  return state;
}

function checked<T extends RecordType>(type: T, record: Unstamped<T>): Required<Unstamped<T>> {
  const { data, error } = RECORD_SHAPES[type].safeParse(record);
  const issue = error?.issues[0];
  if (issue) throw new Refusal(asProblemCode(issue.message), issue.path.join('.'));
  return { ...data, id: record.id, deleted: record.deleted ?? false } as Required<Unstamped<T>>;
}

export function orderIdOf(
  type: RecordType,
  record: { id: string; orderId?: string },
): string | undefined {
  return type === 'order' || type === 'orderStatus' ? record.id : record.orderId;
}

/** Runs `change` in an open SQL transaction, then refreshes the orders that it touched. */
export async function applyChange<R>(
  db: Db,
  author: Author,
  change: (tx: Tx) => Promise<R>,
): Promise<{ result: R; topics: Set<Topic>; storedRecordCount: number }> {
  const topics = new Set<Topic>();
  const touchedOrders = new Set<string>();
  let storedRecordCount = 0;

  const tx: Tx = {
    db,
    now: author.now(),
    deviceId: author.deviceId,
    newId: author.newId,
    local: await readLocalState(db),

    async setLocal(changes) {
      await db.update(localState).set(changes);
      tx.local = { ...tx.local, ...changes };
      topics.add('localState');
    },

    async save<T extends RecordType>(type: T, records: readonly Unstamped<T>[]) {
      const time = tx.now + tx.local.clockOffset;
      for (const batch of batchesOf(records, BATCH_SIZE)) {
        const previous = await recordsById(
          db,
          type,
          batch.map(({ id }) => id),
        );
        const changed = batch.flatMap((unchecked) => {
          const before = previous.get(unchecked.id);
          const stamp = nextStamp(before, author.deviceId, time);
          const record = { ...checked(type, unchecked), ...stamp } as Stored<T>;
          return before && sameContent(type, before, record) ? [] : [record];
        });
        await tx.store(type, changed);
        await tx.enqueue(
          type,
          changed.map(({ id }) => id),
        );
      }
    },

    async store(type, records) {
      for (const batch of batchesOf(records, BATCH_SIZE)) {
        await putRecords(db, type, batch);
        topics.add(type);
      }
      storedRecordCount += records.length;
      for (const record of records) {
        const orderId = orderIdOf(type, record);
        if (orderId) touchedOrders.add(orderId);
      }
    },

    async enqueue(type, ids) {
      for (const batch of batchesOf(ids, BATCH_SIZE)) {
        await db.run(sql`insert or ignore into ${syncQueue}
          select ${type}, value from json_each(${JSON.stringify(batch)})`);
      }
    },

    announce: (topic) => void topics.add(topic),

    async refreshOrders(onProgress) {
      const batches = batchesOf([...touchedOrders], BATCH_SIZE);
      touchedOrders.clear();
      for (const [index, batch] of batches.entries()) {
        await refreshSummaries(db, batch);
        onProgress?.((index + 1) / batches.length);
      }
    },
  };

  const result = await change(tx);
  await tx.refreshOrders();
  return { result, topics, storedRecordCount };
}
