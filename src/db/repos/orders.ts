import { Refusal } from '@/contract/problems';
import type { OrderLine, RecordData, Stage, Status, Unstamped } from '@/contract/records';
import { dayOf } from '@/lib/days';
import type { Buyer, LineEntry, OrderEntry } from '@/lib/order-entry';
import { orderProblem } from '@/lib/order-rules';
import { searchKey } from '@/lib/search-key';
import { isOneStep } from '@/lib/status';

import { latestEditsIn } from './order-parts';
import { amend, stillThere, UNCANCELLED, UNDELETED } from '../amend';
import type { Reversal } from '../book';
import { recordById, recordsById } from '../record-tables';
import type { Tx } from '../transaction';
import { takeOrderNumber } from './counters';
import { recogniseCustomer } from './customers';
import { itemsNamed } from './items';
import { linesOf, paymentsOf, readSummary } from './order-detail';

function enforceRules(figures: Parameters<typeof orderProblem>[0]): void {
  const problem = orderProblem(figures);
  if (problem) throw new Refusal(problem.code, problem.field);
}

type Recipient = Pick<RecordData<'order'>, 'customerId' | 'deliverTo'>;

/** An address other than the saved one is for this order alone, so no other parcel changes course. */
async function recipientFor(tx: Tx, buyer: Buyer, before?: Recipient): Promise<Recipient> {
  if ('id' in buyer) {
    const { id: customerId, address: typed } = buyer;
    const saved = stillThere(await recordById(tx.db, 'customer', customerId));
    const address = saved.address ?? typed ?? null;
    await amend(tx, 'customer', customerId, { ...buyer, address, deleted: false });
    if (typed === undefined && before?.customerId === customerId) {
      return { customerId, deliverTo: before.deliverTo };
    }
    const differs = typed && searchKey(typed) !== searchKey(address ?? '');
    return { customerId, deliverTo: differs ? typed : null };
  }
  const known = await recogniseCustomer(tx.db, buyer);
  if (known) return recipientFor(tx, { id: known.id, address: buyer.address });

  const id = tx.newId();
  await tx.save('customer', [{ ...buyer, id, notes: null, language: null, createdAt: tx.now }]);
  return { customerId: id, deliverTo: null };
}

/** Points each typed name at the item that has it, and makes the items that were asked for. */
async function linkItems(tx: Tx, lines: readonly LineEntry[]): Promise<LineEntry[]> {
  const typed = lines.filter((line) => !line.itemId && (line.saveItem || !line.lineId));
  const known: Map<string, Unstamped<'item'>> = await itemsNamed(
    tx.db,
    typed.map(({ name }) => name),
  );
  const created: Unstamped<'item'>[] = [];
  for (const { name, unitPrice, saveItem } of typed) {
    if (!saveItem || known.has(searchKey(name))) continue;
    const item = { id: tx.newId(), name, defaultPrice: unitPrice, unit: null, active: true };
    known.set(searchKey(name), item);
    created.push(item);
  }
  await tx.save('item', created);
  return lines.map((line) =>
    typed.includes(line) ? { ...line, itemId: known.get(searchKey(line.name))?.id } : line,
  );
}

/** Kept lines keep their positions, so that removing one does not restamp the others. */
async function saveLines(
  tx: Tx,
  orderId: string,
  entries: readonly LineEntry[],
  before: readonly OrderLine[],
): Promise<void> {
  let nextPosition = Math.max(-1, ...before.map((line) => line.position)) + 1;
  const linked = await linkItems(tx, entries);
  const items = await recordsById(
    tx.db,
    'item',
    linked.flatMap(({ itemId }) => itemId ?? []),
  );
  const lines = linked.map(({ lineId, itemId = null, ...line }) => {
    const kept = before.find(({ id }) => id === lineId);
    const { id, position } = kept ?? { id: lineId ?? tx.newId(), position: nextPosition++ };
    // Like its name and price, a line keeps the unit that it was sold in.
    const unit = (kept?.itemId === itemId ? kept : items.get(itemId ?? ''))?.unit ?? null;
    return { ...line, id, position, orderId, itemId, unit };
  });
  const removed = before.filter((old) => !lines.some(({ id }) => id === old.id));
  await tx.save('orderLine', [...lines, ...removed.map((line) => ({ ...line, deleted: true }))]);
}

/** The draft brings its id, so that saving it twice makes one order. */
export async function placeOrder(
  tx: Tx,
  id: string,
  entry: OrderEntry,
  { proUnlocked }: { proUnlocked: boolean },
): Promise<void> {
  if (await recordById(tx.db, 'order', id)) return;
  const number = await takeOrderNumber(tx, proUnlocked);
  enforceRules(entry);

  const recipient = await recipientFor(tx, entry.buyer);
  const createdAt = tx.now;
  await tx.save('order', [
    { ...entry, ...recipient, id, number, createdAt, ...UNDELETED, ...UNCANCELLED },
  ]);
  await tx.save('orderStatus', [{ id, status: 'New', statusChangedAt: createdAt }]);
  await saveLines(tx, id, entry.lines, []);
  if (entry.advance === 0) return;

  const advance = { amount: entry.advance, method: entry.advanceMethod, paidAt: dayOf(createdAt) };
  await tx.save('payment', [{ ...advance, id: tx.newId(), orderId: id, note: null, createdAt }]);
}

export async function reviseOrder(tx: Tx, id: string, entry: OrderEntry): Promise<void> {
  const { lines, discount, deliveryFee } = entry;
  const { paid } = stillThere(await readSummary(tx.db, id));
  enforceRules({ lines, discount, deliveryFee, paid });

  const recipient = await recipientFor(tx, entry.buyer, await recordById(tx.db, 'order', id));
  // Editing an order that a payment brought back is the owner's word that it stays.
  await amend(tx, 'order', id, { ...entry, ...recipient, ...UNDELETED });
  await saveLines(tx, id, lines, await linesOf(tx.db, id));
}

/** `from` is the status that the owner was looking at, so a repeated tap cannot skip a step. */
export async function moveOrder(tx: Tx, id: string, from: Stage, to: Status): Promise<Reversal> {
  if (from === 'Cancelled' || !isOneStep(from, to)) throw new Refusal('statusStep');
  const { status } = stillThere(await readSummary(tx.db, id));
  if (status === 'Cancelled') throw new Refusal('orderCancelled');
  if (status === from) await tx.save('orderStatus', [{ id, status: to, statusChangedAt: tx.now }]);
  else if (status !== to) throw new Refusal('changedSince');
  return (undo) => moveOrder(undo, id, to, from);
}

/**
 * Lines and payments are left as they are; they are hidden with their order. `paidShown` is what
 * the owner was told would leave the revenue.
 */
export async function removeOrder(tx: Tx, id: string, paidShown?: number): Promise<Reversal> {
  const paid = (await readSummary(tx.db, id))?.paid ?? 0;
  if (paid > (paidShown ?? paid)) throw new Refusal('changedSince');
  const knownPayments = (await paymentsOf(tx.db, id)).map((payment) => payment.id);
  const knownEdits = await latestEditsIn(tx.db, id);
  await amend(tx, 'order', id, { deleted: true, knownPayments, knownEdits });
  return (undo) => amend(undo, 'order', id, UNDELETED);
}
