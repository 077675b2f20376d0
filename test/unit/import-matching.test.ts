import fc from 'fast-check';

import { cancelOrder } from '@/db/repos/cancelling';
import { saveCustomer } from '@/db/repos/customers';
import { removeOrder } from '@/db/repos/orders';
import { readLocalState } from '@/db/transaction';
import { isPartOfExport } from '@/transfer/import/table';
import { writeImport } from '@/transfer/import/write';

import { backupOf, restoreOn, sheetOf } from '../support/files';
import {
  AS_PRO,
  causesOf,
  figuresOf,
  importInto,
  previewOf,
  STILL_OWED,
} from '../support/importing';
import { anyActions, anyRange, playOnPaperToo } from '../support/notebook';
import { send } from '../support/rows';
import { OWN_SHEET } from '../support/sample-sheets';
import { buyer, line, openShop } from '../support/shop';

const NOTHING = { orders: 0, customers: 0, items: 0, payments: 0 };
const PARTS = ['payments', 'lines', 'items', 'orders', 'customers'];
const sheet = (...rows) => ['Date,Name,Phone,Item,Qty,Price', ...rows].join('\n');
const manyOrders = (count) =>
  sheet(...Array.from({ length: count }, (_, at) => `2026-11-03,Buyer ${at},,Cake,1,100`));

beforeEach(() => setTimeZone('Asia/Colombo'));

async function awkwardShop() {
  const shop = await openShop();
  await shop.place({
    buyer: buyer('<b>A & B</b>', { phone: '0771234567', address: '1/2; "Sea View",\nGalle' }),
    lines: [line('ශ්‍රී cake 🎂', 0.145, 125, { saveItem: true }), line('-', 1.25, 10.01)],
    notes: '=1+1',
    discount: 1_00,
    deliveryFee: 300_00,
    dueDate: '2027-02-01',
  });
  const refunded = await shop.place({ buyer: buyer('Total', { saved: false }), advance: 1000_00 });
  shop.clock.time += 86_400_000;
  await shop.write(cancelOrder, refunded, { refund: 600_00, method: 'bank' });
  const last = await shop.place({ buyer: buyer('Total', { saved: false }), notes: "'=x" });
  await shop.pay(last, 18.1, { note: '+94', method: 'card' });
  const idle = buyer('நிமல்', { phone: '+94 71 234 5678 / 0112223344', notes: '@home' });
  await shop.write((tx) => saveCustomer(tx, tx.newId(), idle));
  return shop;
}

/** The shop's export, without what an import is meant to change. */
async function textOf(shop) {
  const rows = (await Promise.all(PARTS.map((part) => sheetOf(shop, part)))).flat();
  const kept = (heading, cell) => (heading.endsWith(' ID') ? undefined : cell);
  return rows.map((row) => JSON.stringify(row, kept).replace(/(\\n)?Old number: \d+/, '')).sort();
}

test.each([[['zip']], [PARTS]])(
  'our own export (%s) comes back with equal totals and unchanged text',
  async (parts) => {
    const [old, fresh] = [await awkwardShop(), await openShop({ time: Date.UTC(2027, 5) })];
    const files = await Promise.all(parts.map((part) => backupOf(old, part)));
    expect(await importInto(fresh, files, {})).toMatchObject({
      faults: [],
      remarks: [],
      questions: [],
    });
    expect(await figuresOf(fresh)).toEqual(await figuresOf(old));
    expect(await textOf(fresh)).toEqual(await textOf(old));
    expect((await previewOf(fresh, files)).added).toEqual(NOTHING);
  },
);

test('whatever was done in a shop, its sheets give an empty one the same figures for any period', async () => {
  const property = fc.asyncProperty(anyActions, anyRange, async (actions, range) => {
    const old = await openShop();
    await playOnPaperToo(old, actions);
    await old.place();
    const fresh = await openShop({ time: Date.UTC(2030, 0) });
    expect(await importInto(fresh, await backupOf(old, 'zip'), {})).toMatchObject({
      faults: [],
      remarks: [],
    });
    expect(await figuresOf(fresh)).toEqual(await figuresOf(old));
    expect(await figuresOf(fresh, range)).toEqual(await figuresOf(old, range));
  });
  await fc.assert(property, { seed: 7, numRuns: 12 });
});

test.each(['zip', 'orders', 'lines', 'customers', 'items'])(
  'a shop gains nothing from its own %s',
  async (part) => {
    const shop = await awkwardShop();
    const { added, tables } = await previewOf(shop, await backupOf(shop, part));
    expect(added).toEqual(NOTHING);
    expect(isPartOfExport(tables)).toBe(part === 'orders' || part === 'lines');
  },
);

test('orders.csv alone keeps the totals, and payments.csv after it is not counted twice', async () => {
  const [old, fresh] = [await awkwardShop(), await openShop({ time: Date.UTC(2027, 5) })];
  await importInto(fresh, await backupOf(old, 'orders'), {});
  await importInto(fresh, await backupOf(old, 'lines'), {});
  const { faults } = await importInto(fresh, await backupOf(old, 'payments'), {});
  expect(faults.map(({ cause }) => cause)).toEqual(Array(3).fill('noSuchOrder'));
  expect(await figuresOf(fresh)).toEqual(await figuresOf(old));
});

test('a file that has gained rows adds only those, wherever they were put', async () => {
  const shop = await openShop();
  const [one, five] = ['2026-11-03,Ann,,Cake,1,100', '2026-11-03,Ann,,Cake,5,100'];
  expect((await importInto(shop, sheet(one, one))).outcome.orders).toBe(2);
  const again = await importInto(shop, sheet(five, one, '1 Nov 2026,Ben,,Bun,1,30', one, one));
  expect(again).toMatchObject({ added: { orders: 3 }, known: { orders: 2 }, remarks: [] });
  expect((await figuresOf(shop)).orderValue).toBe(830_00);
});

test('an order that has changed in the file is not made twice, and the owner is told', async () => {
  const shop = await openShop();
  await importInto(shop, OWN_SHEET);
  const { added, remarks, questions } = await previewOf(
    shop,
    OWN_SHEET.replace('2700,500', '2800,900'),
  );
  expect([added, questions]).toEqual([NOTHING, []]);
  expect(remarks).toMatchObject([
    { line: 4, cause: 'changedSinceImport', theirs: 4200_00, ours: 4050_00 },
    { line: 4, cause: 'paidSinceImport', theirs: 900_00, ours: 500_00 },
  ]);
});

test('what was imported is known on the other phone and after a restore, even once deleted', async () => {
  const shop = await openShop();
  await importInto(shop, OWN_SHEET);
  await shop.write(removeOrder, (await sheetOf(shop, 'orders'))[0]['Order ID']);
  const [other, restored] = [await openShop({ profile: null }), await openShop({ profile: null })];
  await send(shop, other);
  await restoreOn(restored, await backupOf(shop));
  for (const phone of [shop, other, restored]) {
    expect(await previewOf(phone, OWN_SHEET)).toMatchObject({
      added: NOTHING,
      known: { orders: 3 },
    });
  }
});

test('two phones that import one file while offline end with one set of records', async () => {
  const [first, second] = [await openShop(), await openShop({ time: Date.UTC(2027, 1) })];
  await importInto(first, OWN_SHEET);
  await importInto(second, OWN_SHEET);
  const before = await textOf(first);
  await send(second, first);
  expect(await textOf(first)).toEqual(before);
});

test('saved customers and items are recognised and left as they are', async () => {
  const shop = await openShop();
  await shop.place({
    buyer: buyer('Ann', { phone: '0771234567' }),
    lines: [line('Cake', 1, 900, { saveItem: true })],
  });
  const orders = sheet(
    '2026-11-03,ANN,+94 (0)77 123 4567,cake,1,100',
    '2026-11-04,Ann,0719999999,Cake,1,100',
    '2026-11-05,Ben,,Cake,1,100',
    '2026-11-06,Ben,771112233,Cake,1,100',
    '2026-11-07,Cara,9.47712E+10,Cake,1,100',
  );
  const { added, known, remarks } = await importInto(shop, [orders, 'Item,Price\nCAKE,950']);
  expect([added, known]).toMatchObject([
    { customers: 3, items: 0 },
    { customers: 1, items: 1 },
  ]);
  expect(causesOf(remarks)).toEqual([
    [2, 'priceKept'],
    [6, 'badPhone'],
  ]);
  expect(await sheetOf(shop, 'items')).toMatchObject([{ Name: 'Cake', 'Default price': '900' }]);
});

test('imported orders take the next numbers and count towards the trial', async () => {
  const shop = await openShop();
  await shop.place();
  const onTrial = { withOrders: true, proUnlocked: false };
  await expect(importInto(shop, manyOrders(20), STILL_OWED, onTrial)).rejects.toThrow('trialEnded');

  const { outcome } = await importInto(shop, manyOrders(20), {}, { ...onTrial, withOrders: false });
  expect(outcome).toEqual({ ...NOTHING, customers: 20, items: 1 });
  expect((await importInto(shop, manyOrders(19), STILL_OWED, onTrial)).outcome).toEqual({
    ...NOTHING,
    orders: 19,
  });
  expect(await shop.read(readLocalState)).toMatchObject({
    nextOrderNo: 21,
    ordersCreatedCount: 20,
  });
});

test('an import that fails part of the way leaves nothing, and one that runs twice adds once', async () => {
  const shop = await openShop();
  const [before, preview] = [await shop.dump(), await previewOf(shop, manyOrders(1001))];
  const failLate = (share) => {
    if (share > 0.9) throw new Error('disk full');
  };
  await expect(shop.write(writeImport, preview, AS_PRO, failLate)).rejects.toThrow('disk full');
  expect(await shop.dump()).toEqual(before);

  await shop.write(writeImport, preview, AS_PRO);
  expect(await shop.write(writeImport, preview, AS_PRO)).toEqual(NOTHING);
  expect((await sheetOf(shop, 'orders')).at(-1)).toMatchObject({
    'Order number': '1001',
    Customer: 'Buyer 1000',
  });
});

test("an order's id stays what earlier versions made it, or its file would be imported again", async () => {
  const { contents } = await previewOf(await openShop(), sheet('2026-03-04,නිමල් 🎂 A&B,,Cake,1,9'));
  expect(contents.orders[0].id).toBe('5f922523-d0d8-50d0-8fbf-f982bec99ace');
});
