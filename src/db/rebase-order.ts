import type { Stored } from '@/contract/records';
import { differingFields, disagree } from '@/lib/conflicts';
import type { Contact } from '@/lib/order-draft';
import type { Buyer, LineEntry, OrderEntry } from '@/lib/order-entry';

import { stillThere } from './amend';
import { rebaseFields, type Conflict, type Rebased } from './rebase';
import { recordById, recordsById } from './record-tables';
import { recogniseCustomer } from './repos/customers';
import { linesOf, readSummary, type Order } from './repos/order-detail';
import type { Db } from './sql';

/** Identifies, in a conflict, the customer that saving would create. */
const NEW_CUSTOMER_ID = 'new';

/** `picked` is the customer as the form first showed them. */
async function findCustomerConflicts(
  db: Db,
  picked: Contact | null,
  buyer: Buyer,
): Promise<Conflict[]> {
  if (!('id' in buyer) || buyer.id !== picked?.id) return [];
  // A typed address never overwrites the customer's own.
  const { address: _, ...details } = buyer;
  const stored = stillThere(await recordById(db, 'customer', buyer.id));
  return rebaseFields('customer', picked, details, { ...stored, deleted: false }).conflicts;
}

/** Compares `customerId`, and the address as the form shows it: `deliverTo`, else the customer's. */
async function findRecipientConflicts(
  db: Db,
  opened: Order,
  buyer: Buyer,
  stored: Stored<'order'>,
): Promise<Conflict[]> {
  const storedCustomer = await recordById(db, 'customer', stored.customerId);
  const current = { ...stored, deliverTo: stored.deliverTo ?? storedCustomer?.address ?? null };
  const selectedCustomer = await ('id' in buyer
    ? recordById(db, 'customer', buyer.id)
    : recogniseCustomer(db, buyer));
  const customerId = selectedCustomer?.id ?? NEW_CUSTOMER_ID;
  const overwritesAddress =
    customerId === stored.customerId ? buyer.address !== undefined : stored.deliverTo !== null;

  const ours = { ...current };
  if (current.customerId !== opened.customerId) ours.customerId = customerId;
  if (overwritesAddress && current.deliverTo !== opened.customer?.address) {
    ours.deliverTo = buyer.address ?? selectedCustomer?.address ?? null;
  }
  const customerNames = 'id' in buyer ? undefined : { [NEW_CUSTOMER_ID]: buyer.name };
  return disagree('order', ours, current) ? [{ type: 'order', ours, current, customerNames }] : [];
}

/** An edit of a customer's details also selects that customer, so a reassignment cannot drop it. */
async function rebaseBuyer(
  db: Db,
  opened: Order,
  { buyer: editedBuyer, picked = opened.customer }: OrderEntry,
  stored: Stored<'order'>,
): Promise<Rebased<Buyer>> {
  // Picking the order's customer again shows their own address in place of `deliverTo`.
  const isAddressReset =
    picked?.id === opened.customerId && picked.address !== opened.customer?.address;
  const buyer = isAddressReset ? { address: null, ...editedBuyer } : editedBuyer;
  const hasEditedDetails = Object.keys(buyer).some((field) => field !== 'id');
  if ('id' in buyer && buyer.id === opened.customerId && !hasEditedDetails) {
    return { entry: { id: stored.customerId }, conflicts: [] };
  }
  const conflicts = [
    ...(await findCustomerConflicts(db, picked, buyer)),
    ...(await findRecipientConflicts(db, opened, buyer, stored)),
  ];
  return { entry: buyer, conflicts };
}

async function rebaseLines(
  db: Db,
  opened: Order,
  edited: readonly LineEntry[],
): Promise<Rebased<LineEntry[]>> {
  const openedIds = opened.lines.map(({ id }) => id);
  const storedLines = await recordsById(db, 'orderLine', openedIds);
  const lines: LineEntry[] = [];
  const conflicts: Conflict[] = [];

  for (const openedLine of opened.lines) {
    const current = stillThere(storedLines.get(openedLine.id));
    const editedLine = edited.find(({ lineId }) => lineId === openedLine.id);
    if (!editedLine) {
      const isChangedRemotely = !current.deleted && disagree('orderLine', openedLine, current);
      const ours = { ...current, deleted: true };
      if (isChangedRemotely) conflicts.push({ type: 'orderLine', ours, current });
      continue;
    }
    const fields = { ...editedLine, itemId: editedLine.itemId ?? null };
    const editedFields = differingFields('orderLine', openedLine, { ...openedLine, ...fields });
    if (current.deleted && editedFields.length === 0) continue;
    const rebased = rebaseFields('orderLine', openedLine, fields, current);
    // itemId comes from the same side as the name, or sales would count under another item.
    const { itemId } = rebased.entry.name === current.name ? rebased.entry : fields;
    lines.push({ ...rebased.entry, itemId });
    conflicts.push(...rebased.conflicts);
  }

  const addedRemotely = (await linesOf(db, opened.id))
    .filter(({ id }) => !storedLines.has(id))
    .map((line) => ({ ...line, lineId: line.id }));
  const addedLocally = edited.filter(({ lineId }) => !lineId);
  return { entry: [...lines, ...addedRemotely, ...addedLocally], conflicts };
}

/** The order editor writes an order, its lines and its customer, so it rebases all three. */
export async function rebaseOrderEdit(
  db: Db,
  opened: Order,
  edited: OrderEntry,
): Promise<Rebased<OrderEntry>> {
  stillThere(await readSummary(db, opened.id));
  // An order with a summary is visible, even if its record is a tombstone.
  const stored = { ...stillThere(await recordById(db, 'order', opened.id)), deleted: false };
  const buyer = await rebaseBuyer(db, opened, edited, stored);
  const order = rebaseFields('order', opened, edited, stored);
  const lines = await rebaseLines(db, opened, edited.lines);
  return {
    entry: { ...order.entry, buyer: buyer.entry, lines: lines.entry },
    conflicts: [...buyer.conflicts, ...order.conflicts, ...lines.conflicts],
  };
}

/** A new order can conflict only in the details of its picked customer. */
export async function rebaseNewOrder(db: Db, entry: OrderEntry): Promise<Rebased<OrderEntry>> {
  return { entry, conflicts: await findCustomerConflicts(db, entry.picked ?? null, entry.buyer) };
}
