import type { Day, Unstamped } from '@/contract/records';
import { UNCANCELLED, UNDELETED } from '@/db/amend';
import { takeOrderNumber } from '@/db/repos/counters';
import { BATCH_SIZE } from '@/db/sql';
import type { Tx } from '@/db/transaction';
import { batchesOf } from '@/lib/batches';
import { dayOf, startOfDay } from '@/lib/days';
import { stageOf, type OnProgress } from '@/lib/progress';

import { remembering } from './collections';
import type { TableKind } from './headings';
import { importedLineId, importedPaymentId } from './ids';
import { matchContents, type Matches } from './matching/matches';
import { isAnswered, type ImportPreview } from './preview';
import type { FileOrder } from './reading/orders';

export type ImportOutcome = Record<TableKind, number>;

export interface ImportScope {
  /** False brings in only the customers and the items. */
  withOrders: boolean;
  proUnlocked: boolean;
}

const HALF_A_DAY_MS = 43_200_000;
const MATCHING_SHARE = 0.05;

/** Noon, which stays the same day on a phone in a nearby time zone. Today's is never ahead of now. */
function instantFinder(now: number): (day: Day) => number {
  return remembering((day) => {
    const noon = startOfDay(day) + HALF_A_DAY_MS;
    return day === dayOf(now) ? Math.min(noon, now) : noon;
  });
}

async function saveOrders(
  tx: Tx,
  orders: readonly FileOrder[],
  firstNumber: number,
  { customers, items }: Matches,
): Promise<number> {
  const instantOf = instantFinder(tx.now);
  const headings: Unstamped<'order'>[] = [];
  const statuses: Unstamped<'orderStatus'>[] = [];
  const lines: Unstamped<'orderLine'>[] = [];
  const payments: Unstamped<'payment'>[] = [];

  for (const [index, order] of orders.entries()) {
    const { id, discount, deliveryFee, dueDate, notes, status, cancelledOn } = order;
    const createdAt = instantOf(order.day);
    const paid = order.payments.reduce((sum, { amount }) => sum + amount, 0);
    headings.push({
      id,
      number: firstNumber + index,
      customerId: customers.idOf(order.buyer),
      discount,
      deliveryFee,
      dueDate,
      notes,
      createdAt,
      deliverTo: null,
      ...UNDELETED,
      ...(cancelledOn
        ? { cancelledAt: instantOf(cancelledOn), keptOnCancelling: Math.max(0, paid) }
        : UNCANCELLED),
    });
    statuses.push({ id, status, statusChangedAt: createdAt });
    order.lines.forEach(({ item, ...line }, position) => {
      const itemId = (item && items.idByKey.get(item.key)) ?? null;
      lines.push({
        ...line,
        id: importedLineId(id, position),
        orderId: id,
        itemId,
        unit: item?.unit ?? null,
        position,
      });
    });
    order.payments.forEach((payment, at) =>
      payments.push({
        ...payment,
        id: importedPaymentId(id, at),
        orderId: id,
        createdAt: createdAt + at,
      }),
    );
  }
  await tx.save('order', headings);
  await tx.save('orderStatus', statuses);
  await tx.save('orderLine', lines);
  await tx.save('payment', payments);
  await tx.refreshOrders();
  return payments.length;
}

/** Matches the file with the book again, since a sync may have come in after the preview. */
export async function writeImport(
  tx: Tx,
  preview: ImportPreview,
  { withOrders, proUnlocked }: ImportScope,
  onProgress?: OnProgress,
): Promise<ImportOutcome> {
  if (!isAnswered(preview, withOrders)) throw new Error('The import has an unanswered question');
  const matches = await matchContents(
    tx.db,
    preview.contents,
    stageOf(onProgress, 0, MATCHING_SHARE),
  );
  const orders = withOrders ? matches.orders.added : [];
  let nextNumber = orders.length && (await takeOrderNumber(tx, proUnlocked, orders.length));

  const instantOf = instantFinder(tx.now);
  const items = matches.items.added;
  const customers = [...matches.customers.added].map(([id, customer]) => ({
    ...customer,
    id,
    language: null,
    createdAt: customer.since ? instantOf(customer.since) : tx.now,
  }));

  const saving = stageOf(onProgress, MATCHING_SHARE, 1);
  let saved = 0;
  async function inBatches<T>(records: T[], save: (batch: T[]) => Promise<void>): Promise<void> {
    for (const batch of batchesOf(records, BATCH_SIZE)) {
      await save(batch);
      saved += batch.length;
      saving(saved / (customers.length + items.length + orders.length));
    }
  }

  let payments = 0;
  await inBatches(customers, (batch) => tx.save('customer', batch));
  await inBatches(items, (batch) => tx.save('item', batch));
  await inBatches(orders, async (batch) => {
    payments += await saveOrders(tx, batch, nextNumber, matches);
    nextNumber += batch.length;
  });
  return { orders: orders.length, customers: customers.length, items: items.length, payments };
}
