import { randomUUID } from 'node:crypto';

import { PROFILE_ID, RECORD_TYPES } from '@/contract/record-types';
import { RECORD_SHAPES } from '@/contract/records';
import { amend } from '@/db/amend';
import { rebaseEdit } from '@/db/rebase';
import { rebaseOrderEdit } from '@/db/rebase-order';
import { recordById } from '@/db/record-tables';
import { differingFields, listOwnerFields } from '@/lib/conflicts';
import { blankDraft, draftToEdit } from '@/lib/order-draft';
import { readDraft } from '@/lib/order-entry';

import { line, LKR, openShop } from '../support/shop';

/** Record type, record field, the value that a pull stores, and the change made in the draft. */
const ORDER_EDITOR_CASES = [
  ['order', 'customerId', randomUUID(), { picked: null, name: 'Nimal' }],
  ['order', 'deliverTo', 'Remote Road', { address: 'Local Road' }],
  ['order', 'discount', 10_00, { discount: '20' }],
  ['order', 'discount', 10_00, { discount: '5', discountIsPercent: true }],
  ['order', 'deliveryFee', 10_00, { deliveryFee: '20' }],
  ['order', 'dueDate', '2027-02-01', { dueDate: '2027-02-02' }],
  ['order', 'notes', 'Remote', { notes: 'Local' }],
  ['customer', 'name', 'Remote', { name: 'Local' }],
  ['customer', 'phone', '0711111111', { phone: '0722222222' }],
  ['orderLine', 'name', 'Remote', { lines: [{ name: 'Local' }] }],
  ['orderLine', 'qty', 2000, { lines: [{ qty: '3' }] }],
  ['orderLine', 'unitPrice', 700_00, { lines: [{ unitPrice: '800' }] }],
] as const;

/** Record type, record field, the value that a pull stores, and the value entered in the form. */
const RECORD_FORM_CASES = [
  ['profile', 'name', 'Remote', 'Local'],
  ['profile', 'phone', '0711111111', '0722222222'],
  ['profile', 'address', 'Remote', 'Local'],
  ['profile', 'currency', 'USD', 'EUR'],
  ['profile', 'receiptFooter', 'Remote', 'Local'],
  ['profile', 'bankDetails', 'Remote', 'Local'],
  ['customer', 'name', 'Remote', 'Local'],
  ['customer', 'phone', '0711111111', '0722222222'],
  ['customer', 'address', 'Remote', 'Local'],
  ['customer', 'notes', 'Remote', 'Local'],
  ['item', 'name', 'Remote', 'Local'],
  ['item', 'defaultPrice', 10_00, 20_00],
  ['item', 'unit', 'kg', 'box'],
  ['payment', 'amount', 10_00, 20_00],
  ['payment', 'method', 'bank', 'card'],
  ['payment', 'paidAt', '2027-01-01', '2027-01-02'],
  ['payment', 'note', 'Remote', 'Local'],
] as const;

/** Two changes of a boolean always agree, and no form edits the other fields. */
const FIELDS_WITHOUT_CONFLICTS = [
  'customer.saved',
  'item.active',
  'customer.language',
  'order.cancelledAt',
  'orderLine.unit',
  'orderStatus.status',
];
/** These apply only to a record that does not exist yet. */
const CREATION_INPUTS = ['saveCustomer', 'advance', 'advanceMethod'];

async function createOrder() {
  const shop = await openShop();
  const lines = [line('Cake', 1, 1000, { saveItem: true })];
  const order = await shop.order(await shop.place({ lines, advance: 500_00 }));
  const recordIds = {
    profile: PROFILE_ID,
    customer: order.customerId,
    item: order.lines[0].itemId,
    order: order.id,
    orderLine: order.lines[0].id,
    payment: order.payments[0].id,
  };
  return { shop, order, recordIds };
}

const listConflictingFields = ({ conflicts }): string[] =>
  conflicts.flatMap(({ type, ours, current }) =>
    differingFields(type, ours, current).map((field) => `${type}.${field}`),
  );

test.each(ORDER_EDITOR_CASES)(
  'the order editor reports a conflict on %s.%s',
  async (type, field, remoteValue, draftChanges) => {
    const { shop, order, recordIds } = await createOrder();
    const draft = draftToEdit(order, LKR);
    const lines = [{ ...draft.lines[0], ...draftChanges.lines?.[0] }];
    const { entry } = readDraft({ ...draft, ...draftChanges, lines }, LKR);
    await shop.write(amend, type, recordIds[type], { [field]: remoteValue });
    const rebased = await shop.read(rebaseOrderEdit, order, entry);
    expect(listConflictingFields(rebased)).toEqual([`${type}.${field}`]);
  },
);

test.each(RECORD_FORM_CASES)(
  'the %s form reports a conflict on %s',
  async (type, field, remoteValue, localValue) => {
    const { shop, recordIds } = await createOrder();
    const opened = await shop.read(recordById, type, recordIds[type]);
    const entry = RECORD_SHAPES[type].parse({ ...opened, [field]: localValue });
    await shop.write(amend, type, opened.id, { [field]: remoteValue });
    const rebased = await shop.read(rebaseEdit, type, opened, entry);
    expect(listConflictingFields(rebased)).toEqual([`${type}.${field}`]);
  },
);

test('every record field that an owner sets has a case', () => {
  const testedFields = [...ORDER_EDITOR_CASES, ...RECORD_FORM_CASES].map(
    ([type, field]) => `${type}.${field}`,
  );
  const ownerFields = RECORD_TYPES.flatMap((type) =>
    listOwnerFields(type).map((field) => `${type}.${field}`),
  );
  expect(new Set([...testedFields, ...FIELDS_WITHOUT_CONFLICTS])).toEqual(new Set(ownerFields));
});

test('every input of the order editor has a case', () => {
  const testedInputs = ORDER_EDITOR_CASES.flatMap(([, , , changes]) => Object.keys(changes));
  expect(new Set([...testedInputs, ...CREATION_INPUTS])).toEqual(
    new Set(Object.keys(blankDraft())),
  );
});
