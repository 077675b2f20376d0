import { differencesIn } from '@/components/replaced-edits/differences';
import { PROFILE_ID } from '@/contract/record-types';
import { recordById } from '@/db/record-tables';
import { removeOrder } from '@/db/repos/orders';
import { dismissEdit, putEditBack, replacedEditsPage } from '@/db/repos/replaced-edits';
import { i18n } from '@/i18n';
import { formatterFor } from '@/i18n/formatter';

import { edit, rowsOf, send, twoPhones } from '../support/rows';
import { buyer, EVERYTHING, line, LKR, rupees } from '../support/shop';

const listedOn = (shop) => shop.read(replacedEditsPage, null, EVERYTHING);

/** Both phones edit one record of an order of Rs 3,000 with Rs 500 paid, and the first loses. */
async function conflict(type, ours, theirs) {
  const lines = [line('Cake', 2, 1500, { saveItem: true })];
  const { early, late, orderId, order } = await twoPhones({ lines, advance: rupees(500) });
  const id = {
    profile: PROFILE_ID,
    customer: order.customerId,
    item: order.lines[0].itemId,
    order: orderId,
    orderStatus: orderId,
    orderLine: order.lines[0].id,
    payment: order.payments[0].id,
  }[type];
  await edit(early, type, id, ours);
  await edit(late, type, id, theirs);
  await send(late, early);
  const [replaced] = await listedOn(early);
  return { early, late, orderId, id, replaced };
}

test.each([
  ['profile', { name: 'Ours' }, { name: 'Theirs' }, ['Name', 'Ours', 'Theirs']],
  ['customer', { phone: '0771234567' }, { deleted: true }, ['Kept or deleted', 'Kept', 'Deleted']],
  ['item', { deleted: true }, { unit: 'kg' }, ['Unit', 'Nothing', 'kg']],
  ['order', { dueDate: '2027-01-15' }, { discount: 1 }, ['Due date', '15 Jan 2027', 'Nothing']],
  [
    'orderStatus',
    { status: 'Delivered' },
    { status: 'Processing' },
    ['Status', 'Delivered', 'Processing'],
  ],
  ['orderLine', { qty: 2500 }, { qty: 3000 }, ['Quantity', '2.5', '3']],
  ['payment', { amount: 600_50 }, { amount: 700_00 }, ['Amount', 'Rs\u00a0600.50', 'Rs\u00a0700']],
])(
  'a replaced %s reads in plain words, and put back wins on both phones',
  async (type, ours, theirs, words) => {
    const { early, late, id, replaced } = await conflict(type, ours, theirs);
    const shown = differencesIn(replaced, { t: i18n.t, format: formatterFor('en', LKR) });
    expect(shown.map(Object.values)).toContainEqual(words);

    await early.write(putEditBack, replaced);
    expect(await early.takeQueue()).toEqual([type]);
    await send(early, late);
    expect(await late.read(recordById, type, id)).toMatchObject(ours);
    expect(await rowsOf(late)).toEqual(await rowsOf(early));
    expect([await listedOn(early), await listedOn(late)]).toEqual([[], []]);
  },
);

test("an order's customer is shown by name", async () => {
  const { early, late, orderId } = await twoPhones();
  const { customerId } = await early.order(await early.place({ buyer: buyer('Nimal') }));
  await edit(early, 'order', orderId, { customerId });
  await edit(late, 'order', orderId, { notes: 'No nuts' });
  await send(late, early);
  const [replaced] = await listedOn(early);
  expect(differencesIn(replaced, { t: i18n.t })[0]).toEqual({
    label: 'Customer',
    ours: 'Nimal',
    current: 'Sample Cakes',
  });
});

test('putting back and dismissing can both be undone', async () => {
  const { early, orderId, replaced } = await conflict(
    'order',
    { discount: 100 },
    { discount: 200 },
  );
  for (const [action, argument, discount] of [
    [dismissEdit, replaced.id, 200],
    [putEditBack, replaced, 100],
  ]) {
    const undo = await early.write(action, argument);
    expect([(await early.order(orderId)).discount, await listedOn(early)]).toEqual([discount, []]);
    await early.write(undo);
    expect((await early.order(orderId)).discount).toBe(200);
    expect(await listedOn(early)).toHaveLength(1);
  }
});

const payInFull = (shop, orderId) => shop.pay(orderId, 2500);

test.each([
  ['paymentsExceedTotal', 'order', { discount: 100 }, { notes: 'x' }, payInFull],
  ['paymentsExceedTotal', 'orderLine', { qty: 1000 }, { name: 'x' }, payInFull],
  ['paymentExceedsBalance', 'payment', { amount: 600_00 }, { note: 'x' }, payInFull],
  ['itemRequired', 'orderLine', { deleted: true }, { name: 'x' }, () => undefined],
  ['customerHasOrders', 'customer', { deleted: true }, { name: 'x' }, () => undefined],
  ['recordGone', 'orderLine', { qty: 1 }, { qty: 2 }, (shop, id) => shop.write(removeOrder, id)],
  [
    'changedSince',
    'order',
    { notes: 'a' },
    { notes: 'b' },
    (shop, id) => edit(shop, 'order', id, { notes: 'c' }),
  ],
])('%s stops a %s being put back, and it stays listed', async (code, type, ours, theirs, then) => {
  const { early, orderId, replaced } = await conflict(type, ours, theirs);
  await then(early, orderId);
  const before = await early.dump();
  await expect(early.write(putEditBack, replaced)).rejects.toMatchObject({ code });
  expect(await early.dump()).toEqual(before);
});

test('a line that only partly mends an overpaid order can be put back', async () => {
  const { early, orderId, replaced } = await conflict('orderLine', { qty: 200 }, { qty: 100 });
  await early.write(putEditBack, replaced);
  expect(await early.order(orderId)).toMatchObject({ total: rupees(300), flaw: 'overpaid' });
});

test('an order deleted on the other phone comes back with our edit', async () => {
  const { early, late, orderId } = await twoPhones({ advance: rupees(500) });
  await edit(early, 'order', orderId, { notes: 'Still wanted' });
  await late.write(removeOrder, orderId);
  await send(late, early);
  const [replaced] = await listedOn(early);
  expect(replaced.order).toEqual({ number: 1, twin: 0 });
  await early.write(putEditBack, replaced);
  expect(await early.order(orderId)).toMatchObject({ notes: 'Still wanted', paid: rupees(500) });
});
