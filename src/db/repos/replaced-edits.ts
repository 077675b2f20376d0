import { count, desc, eq } from 'drizzle-orm';

import { Refusal } from '@/contract/problems';
import type { RecordType } from '@/contract/record-types';
import type { Stored } from '@/contract/records';
import { fromRow, type TypedRecord } from '@/lib/envelope';

import { stillThere } from '../amend';
import type { Reversal } from '../book';
import { recordById, recordsById } from '../record-tables';
import { replacedEdits } from '../schema';
import { upsert, type Db, type Page } from '../sql';
import { orderIdOf, type Tx } from '../transaction';
import { readSummary } from './order-detail';
import type { OrderSummary } from './order-lists';
import { putVersionBack } from './put-back';

export interface ReplacedEdit {
  id: string;
  type: RecordType;
  /** What this phone had. */
  ours: Stored<RecordType>;
  current: Stored<RecordType>;
  /** The order that it is part of. Of a deleted order, only the number. */
  order: OrderSummary | { number: number; twin: number } | null;
  /** By id, for the customers that the two versions name. */
  customerNames: Record<string, string>;
}

type Kept = typeof replacedEdits.$inferSelect;

function versionIn({ version }: Kept): TypedRecord {
  const read = fromRow(version);
  if ('reason' in read) throw new Error(`A replaced edit cannot be read: ${read.reason}`);
  return read;
}

async function orderHeading(db: Db, id: string): Promise<ReplacedEdit['order']> {
  const record = await recordById(db, 'order', id);
  return record ? ((await readSummary(db, id)) ?? { number: record.number, twin: 0 }) : null;
}

export async function customerNamesIn(
  db: Db,
  versions: readonly Stored<RecordType>[],
): Promise<Record<string, string>> {
  const ids = versions.flatMap((one) => ('customerId' in one ? one.customerId : []));
  const customers = await recordsById(db, 'customer', ids);
  return Object.fromEntries([...customers].map(([id, { name }]) => [id, name]));
}

async function describe(db: Db, kept: Kept): Promise<ReplacedEdit> {
  const { type, record: ours } = versionIn(kept);
  const current = stillThere(await recordById(db, type, ours.id));
  const orderId = orderIdOf(type, ours);
  return {
    id: kept.id,
    type,
    ours,
    current,
    order: orderId ? await orderHeading(db, orderId) : null,
    customerNames: await customerNamesIn(db, [ours, current]),
  };
}

export async function replacedEditsPage(db: Db, _: null, page: Page): Promise<ReplacedEdit[]> {
  const found = await db
    .select()
    .from(replacedEdits)
    .orderBy(desc(replacedEdits.replacedAt), replacedEdits.id)
    .limit(page.limit)
    .offset(page.offset);
  const edits: ReplacedEdit[] = [];
  for (const kept of found) edits.push(await describe(db, kept));
  return edits;
}

export async function replacedEditCount(db: Db): Promise<number> {
  const [row] = await db.select({ all: count() }).from(replacedEdits);
  return row?.all ?? 0;
}

export async function dismissEdit(tx: Tx, id: string): Promise<Reversal> {
  const dismissed = await tx.db.select().from(replacedEdits).where(eq(replacedEdits.id, id));
  await tx.db.delete(replacedEdits).where(eq(replacedEdits.id, id));
  tx.announce('replacedEdit');
  return async (undo) => {
    await upsert(undo.db, replacedEdits, dismissed);
    undo.announce('replacedEdit');
  };
}

/** Refuses unless `from` is still the current version, so that nothing unseen is overwritten. */
async function swap(
  tx: Tx,
  type: RecordType,
  from: Stored<RecordType>,
  to: Stored<RecordType>,
): Promise<Stored<RecordType>> {
  const held = await recordById(tx.db, type, from.id);
  if (held?.updatedAt !== from.updatedAt || held.deviceId !== from.deviceId) {
    throw new Refusal('changedSince');
  }
  await putVersionBack(tx, { type, record: to } as TypedRecord);
  return stillThere(await recordById(tx.db, type, from.id));
}

/** `edit` is what the owner was looking at. */
export async function putEditBack(tx: Tx, edit: ReplacedEdit): Promise<Reversal> {
  const { id, type, ours, current } = edit;
  const written = await swap(tx, type, current, ours);
  const listAgain = await dismissEdit(tx, id);
  return async (undo) => {
    await swap(undo, type, written, current);
    await listAgain(undo);
  };
}
