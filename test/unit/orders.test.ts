import { randomUUID } from 'node:crypto';

import { customersPage } from '@/db/repos/customers';
import { readPeriodFigures } from '@/db/repos/dashboard';
import { itemsPage, removeItem, saveItem } from '@/db/repos/items';
import { readToRepeat } from '@/db/repos/order-detail';
import { attentionPage, ordersPage } from '@/db/repos/order-lists';
import { moveOrder, removeOrder, reviseOrder } from '@/db/repos/orders';
import { readLocalState } from '@/db/transaction';
import { draftToEdit, draftToRepeat } from '@/lib/order-draft';
import { readDraft } from '@/lib/order-entry';

import { ALL_DAYS, buyer, entry, EVERYTHING, line, LKR, openShop, rupees } from '../support/shop';

let shop;
beforeEach(async () => {
  shop = await openShop();
});

const asEntry = async (id) => readDraft(draftToEdit(await shop.order(id), LKR), LKR).entry;
async function deliver(id) {
  await shop.write(moveOrder, id, 'New', 'Processing');
  await shop.write(moveOrder, id, 'Processing', 'Delivered');
}

describe('a new order', () => {
  test('is numbered, totalled, New and Unpaid', async () => {
    expect(await shop.order(await shop.place({ deliveryFee: rupees(300) }))).toMatchObject({
      number: 1,
      total: rupees(3300),
      status: 'New',
      paymentStatus: 'Unpaid',
      customerName: 'Sample Cakes',
    });
  });

  test('saved twice in one tick is one order, one advance and one trial place', async () => {
    const id = randomUUID();
    await Promise.all(
      [1, 2].map(() => shop.place({ advance: rupees(500), advanceMethod: 'bank' }, { id })),
    );
    expect(await shop.read(ordersPage, {}, EVERYTHING)).toHaveLength(1);
    expect((await shop.order(id)).payments).toMatchObject([
      { amount: rupees(500), method: 'bank', paidAt: '2027-01-07' },
    ]);
    expect(await shop.read(readLocalState)).toMatchObject({
      ordersCreatedCount: 1,
      nextOrderNo: 2,
    });
  });

  test.each([
    ['itemRequired', { lines: [] }],
    ['tooManyLines', { lines: Array(201).fill(line('Bun', 1, 1)) }],
    ['mustBePositive', { lines: [line('Bun', 0, 1)] }],
    ['quantityTooLarge', { lines: [line('Bun', 100_000, 1)] }],
    ['negative', { lines: [line('Bun', 1, 5), line('Bun', 1, -1)] }],
    ['negative', { deliveryFee: -1 }],
    ['negative', { advance: -1 }],
    ['lineTooLarge', { lines: [line('Bun', 2, 999_999_999)] }],
    ['totalTooLarge', { lines: Array(2).fill(line('Bun', 1, 999_999_999)) }],
    ['discountExceedsSubtotal', { discount: rupees(3000.01), deliveryFee: rupees(300) }],
    ['advanceExceedsTotal', { advance: rupees(3000.01) }],
    ['nameRequired', { buyer: buyer('  ') }],
    ['nameTooLong', { lines: [line('x'.repeat(201), 1, 1)] }],
    ['noteTooLong', { notes: 'x'.repeat(5001) }],
    ['recordGone', { buyer: { id: randomUUID() } }],
  ])('is refused by the write itself with %s, leaving nothing behind', async (code, changes) => {
    const before = await shop.dump();
    await expect(shop.place(changes)).rejects.toMatchObject({ code });
    expect(await shop.dump()).toEqual(before);
  });

  test('may be as large as the limits say', async () => {
    const lines = Array(200).fill(line('x'.repeat(200), 1, 1));
    const order = await shop.order(await shop.place({ lines, notes: 'ක'.repeat(5000) }));
    expect(order.total).toBe(rupees(200));
  });

  test('saves its customer and items for reuse only when asked, and each name once', async () => {
    await shop.place({
      buyer: buyer('Passer-by', { saved: false }),
      lines: [line('Candle', 1, 50)],
    });
    await shop.place({
      lines: [line('Bun', 1, 80, { saveItem: true }), line(' bun', 1, 70, { saveItem: true })],
    });
    await shop.place({ lines: [line('BUN', 1, 90, { saveItem: true })] });
    expect(await shop.read(customersPage, '', EVERYTHING)).toMatchObject([
      { name: 'Sample Cakes' },
    ]);
    expect(await shop.read(itemsPage, '', EVERYTHING)).toMatchObject([
      { name: 'Bun', defaultPrice: rupees(80) },
    ]);
  });
});

test('the 21st order needs Pro, however many were deleted, and the rest stay editable', async () => {
  const free = { proUnlocked: false };
  const ids = [];
  for (let n = 0; n < 20; n++) ids.push(await shop.place({}, free));
  await shop.write(removeOrder, ids[19]);

  await expect(shop.place({}, free)).rejects.toMatchObject({ code: 'trialEnded' });
  await shop.write(reviseOrder, ids[0], entry({ notes: 'Still mine' }));
  await shop.pay(ids[0], 100);
  expect(await shop.order(ids[0])).toMatchObject({ notes: 'Still mine', paid: rupees(100) });
  expect((await shop.order(await shop.place())).number).toBe(21);
});

describe('an edit', () => {
  test('cannot take the total below what was paid', async () => {
    const id = await shop.place({ advance: rupees(2000) });
    const priced = (price) =>
      shop.write(reviseOrder, id, entry({ lines: [line('Cake', 1, price)] }));
    await expect(priced(1999.99)).rejects.toMatchObject({ code: 'paymentsExceedTotal' });
    await priced(2000);
    expect((await shop.order(id)).paymentStatus).toBe('Paid');
  });

  test('queues only the records that it changed', async () => {
    const id = await shop.place({
      lines: [line('A', 1, 1), line('B', 1, 2, { saveItem: true }), line('C', 1, 3)],
    });
    const unchanged = await asEntry(id);
    await shop.takeQueue();

    await shop.write(reviseOrder, id, unchanged);
    expect(await shop.takeQueue()).toEqual([]);
    await shop.write(reviseOrder, id, { ...unchanged, lines: unchanged.lines.slice(1) });
    expect(await shop.takeQueue()).toEqual(['orderLine']);
    expect((await shop.order(id)).lines.map(({ name }) => name)).toEqual(['B', 'C']);
  });

  test('of a deleted order is refused', async () => {
    const id = await shop.place();
    await shop.write(removeOrder, id);
    await expect(shop.write(reviseOrder, id, entry())).rejects.toMatchObject({
      code: 'recordGone',
    });
  });
});

describe('a status', () => {
  test('moves one step at a time, and each move is dated and queued alone', async () => {
    const id = await shop.place();
    await shop.takeQueue();
    await expect(shop.write(moveOrder, id, 'New', 'Delivered')).rejects.toMatchObject({
      code: 'statusStep',
    });

    const movedAt = (shop.clock.time += 5000);
    await Promise.all([1, 2].map(() => shop.write(moveOrder, id, 'New', 'Processing')));
    expect(await shop.order(id)).toMatchObject({ status: 'Processing', statusChangedAt: movedAt });
    expect(await shop.takeQueue()).toEqual(['orderStatus']);
  });

  test('is undone without undoing an edit made since', async () => {
    const id = await shop.place();
    const undo = await shop.write(moveOrder, id, 'New', 'Processing');
    await shop.write(reviseOrder, id, entry({ discount: rupees(100) }));
    await shop.write(undo);
    expect(await shop.order(id)).toMatchObject({ status: 'New', discount: rupees(100) });
  });

  test('is not undone once it has moved on', async () => {
    const id = await shop.place();
    const undo = await shop.write(moveOrder, id, 'New', 'Processing');
    await shop.write(moveOrder, id, 'Processing', 'Delivered');
    await expect(shop.write(undo)).rejects.toMatchObject({ code: 'changedSince' });
  });
});

test('deleting an order takes its payments out of the revenue, and Undo puts them back', async () => {
  const id = await shop.place({ advance: rupees(1000) });
  await shop.takeQueue();
  const undo = await shop.write(removeOrder, id);
  expect(await shop.order(id)).toBeNull();
  expect(await shop.read(readPeriodFigures, ALL_DAYS)).toMatchObject({ revenue: 0, orderValue: 0 });
  expect(await shop.takeQueue()).toEqual(['order']);

  await shop.write(undo);
  expect(await shop.read(readPeriodFigures, ALL_DAYS)).toMatchObject({
    revenue: rupees(1000),
    orderValue: rupees(3000),
  });
  expect(await shop.takeQueue()).toEqual(['order']);
});

test('Needs attention has the overdue first, and keeps delivered orders until they are paid', async () => {
  const owing = await shop.place({ dueDate: '2026-12-01' });
  const settled = await shop.place({ advance: rupees(3000) });
  await Promise.all([owing, settled].map(deliver));
  const undated = await shop.place();
  const later = await shop.place({ dueDate: '2027-02-01' });
  const overdue = await shop.place({ dueDate: '2027-01-05', advance: rupees(3000) });

  const ids = (await shop.read(attentionPage, EVERYTHING)).map(({ id }) => id);
  expect(ids).toEqual([overdue, later, undated, owing]);
});

test("Repeat uses today's prices, says which changed, and keeps lines whose item is gone", async () => {
  const lines = ['Bun', 'Cake', 'Roll'].map((name) => line(name, 2, 100, { saveItem: true }));
  const id = await shop.place({
    lines,
    discount: rupees(50),
    deliveryFee: rupees(300),
    dueDate: '2027-01-09',
  });
  const [, cake, roll] = await shop.read(itemsPage, '', EVERYTHING);
  await shop.write(saveItem, cake.id, { ...cake, defaultPrice: rupees(120) });
  await shop.write(removeItem, roll.id);

  expect(draftToRepeat(await shop.read(readToRepeat, id), LKR)).toMatchObject({
    name: 'Sample Cakes',
    deliveryFee: '300',
    discount: '',
    dueDate: null,
    lines: [
      { name: 'Bun', qty: '2', unitPrice: '100', lastPrice: null },
      { name: 'Cake', unitPrice: '120', lastPrice: rupees(100) },
      { name: 'Roll', unitPrice: '100', itemId: null },
    ],
  });
  expect((await shop.order(id)).lines).toMatchObject(
    lines.map(({ name, unitPrice }) => ({ name, unitPrice })),
  );
});
