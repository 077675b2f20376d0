import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { readPeriodFigures, readStanding } from '@/db/repos/dashboard';
import { removeOrder } from '@/db/repos/orders';
import { daysOf } from '@/lib/periods';
import { textCell } from '@/transfer/csv';
import { EXPORT_PARTS, writeExport } from '@/transfer/export';

import { generateShop, shopOfSize } from '../../dev/shops/generate';
import { exportFrom, restoreOn, sheetOf } from '../support/files';
import { anyActions, anyRange, playOnPaperToo } from '../support/notebook';
import { rowsOf, send, twoPhones } from '../support/rows';
import { ALL_DAYS, buyer, line, LKR, openShop, PROFILE } from '../support/shop';

const column = (rows, heading) => rows.map((row) => row[heading]);
const cents = (rows, heading) =>
  column(rows, heading).reduce((all, cell) => all + Math.round(Number(cell) * 100), 0);

beforeEach(() => setTimeZone('Asia/Colombo'));

test("a month's sheets go by the order's day and the payment's day, on the phone's clock", async () => {
  const shop = await openShop();
  shop.clock.time = Date.parse('2027-01-31T18:29:59Z');
  const january = await shop.place({ buyer: buyer('January') });
  shop.clock.time = Date.parse('2027-01-31T18:45:00Z');
  await shop.place({ buyer: buyer('February') });
  await shop.pay(january, 1000);
  await shop.write(removeOrder, await shop.place({ advance: 500 }));

  const february = daysOf({ name: 'month' }, '2027-02-10');
  const second = { 'Order number': '2', Date: '2027-02-01', Customer: 'February' };
  expect(await sheetOf(shop, 'orders', february)).toMatchObject([second]);
  expect(await sheetOf(shop, 'lines', february)).toMatchObject([second]);
  expect(await sheetOf(shop, 'payments', february)).toMatchObject([
    { 'Order number': '1', Date: '2027-02-01', Customer: 'January', Amount: '1000' },
  ]);
  expect(await sheetOf(shop, 'customers', february)).toHaveLength(3);
  expect(await sheetOf(shop, 'orders', daysOf({ name: 'allTime' }, '2027-02-10'))).toHaveLength(2);
});

test('three lines of 0.5 × 10.01 come to 15.03', async () => {
  const shop = await openShop();
  await shop.place({ lines: ['A', 'B', 'C'].map((name) => line(name, 0.5, 10.01)) });
  expect(await sheetOf(shop, 'orders')).toMatchObject([{ Subtotal: '15.03', Total: '15.03' }]);
  expect(await sheetOf(shop, 'lines')).toMatchObject(
    ['A', 'B', 'C'].map((Item) => ({ Item, Quantity: '0.5', Amount: '5.01' })),
  );
});

test.each([
  ['JPY', '1005'],
  ['KWD', '1.005'],
])('1005 minor units of %s are written %s', async (currency, Total) => {
  const shop = await openShop({ profile: { ...PROFILE, currency } });
  await shop.place({ lines: [{ name: 'Cake', qty: 1000, unitPrice: 1005 }] });
  expect(await sheetOf(shop, 'orders')).toMatchObject([{ Total, Currency: currency }]);
});

test('a negative balance stays a number, and a twin keeps its letter', async () => {
  const { early, late, orderId } = await twoPhones();
  for (const phone of [early, late]) {
    await phone.pay(orderId, 2000.25);
    await phone.place();
  }
  await send(late, early);
  const orders = await sheetOf(early, 'orders');
  expect(orders[0].Balance).toBe('-1000.50');
  expect(column(orders, 'Order number')).toEqual(['1', '2', '2-B']);
});

test("the owner's text stays text, in all three scripts, after one byte-order mark", async () => {
  const shop = await openShop();
  const address = '12, "Lake" Road;\nKandy';
  const names = ['<b>A & B</b>', 'ශ්\u200dරී ලංකා', 'ஸ்ரீ கேக்'];
  for (const name of names) {
    await shop.place({ buyer: buyer(name, { phone: '0771234567', address }), notes: '=1+1' });
  }
  expect(await sheetOf(shop, 'orders')).toMatchObject(
    names.map((Customer) => ({ Customer, Phone: "'0771234567", Address: address, Notes: "'=1+1" })),
  );
  expect((await exportFrom(shop, 'orders')).bytes.toString().lastIndexOf('\ufeff')).toBe(0);
});

test('no cell of any sheet starts a formula', async () => {
  const shop = await openShop();
  const text = '=12345';
  const id = await shop.place({
    buyer: buyer(text, { phone: text, address: text }),
    lines: [line(text, 1, 100, { saveItem: true })],
    notes: text,
  });
  await shop.pay(id, 10, { note: text });
  await shop.connection.query('update items set unit = ?', [text]);
  await shop.connection.query('update customers set notes = ?', [text]);
  for (const sheet of ['orders', 'lines', 'payments', 'customers', 'items']) {
    const cells = (await sheetOf(shop, sheet)).flatMap(Object.values);
    expect(cells).toContain(`'${text}`);
    expect(cells).not.toContain(text);
  }
});

test.each(['+94 77 123 4567', '-5 off', '@home', '＝1', '94771234567', '1/2', '1e5', "'=1"])(
  '%s gains an apostrophe',
  (text) => expect(textCell(text)).toBe(`'${text}`),
);

test.each(['077 123 4567', '12, Lake Road', "'Tis cake", 'a=b', '500g'])(
  '%s is left alone',
  (text) => expect(textCell(text)).toBe(text),
);

test('the apostrophe can always be taken away again', () => {
  const typed = (cell) => (textCell(cell.slice(1)) === cell ? cell.slice(1) : cell);
  const anyText = fc.string({ unit: fc.constantFrom(..."''=+-@07 .a"), maxLength: 5 });
  fc.assert(
    fc.property(anyText, (text) => void expect(typed(textCell(text))).toBe(text)),
    { seed: 2, numRuns: 1000 },
  );
});

test('a one-off buyer is listed only while they have an order', async () => {
  const shop = await openShop();
  const id = await shop.place({ buyer: buyer('Passer-by', { saved: false }) });
  expect(await sheetOf(shop, 'customers')).toMatchObject([{ Saved: 'No', Outstanding: '3000' }]);
  await shop.write(removeOrder, id);
  expect(await sheetOf(shop, 'customers')).toEqual([]);
});

test.each([0, 1])(
  'with %i orders, the zip holds the six files as they are alone',
  async (orders) => {
    const shop = await openShop();
    if (orders) await shop.place({ advance: 500 });
    const zip = await exportFrom(shop, 'zip');
    expect(zip).toMatchObject({ name: 'kadebook-2027-01-07.zip', mimeType: 'application/zip' });
    const entries = unzipSync(zip.bytes);
    expect(Object.keys(entries)).toHaveLength(6);
    for (const part of Object.keys(EXPORT_PARTS)) {
      const { name, bytes } = await exportFrom(shop, part);
      expect(Buffer.from(entries[name])).toEqual(bytes);
    }
  },
);

test.each(['zip', 'backup'])(
  'a full disk fails the %s, so half a file is not shared',
  async (choice) => {
    const shop = await openShop();
    const append = jest.fn().mockImplementationOnce(() => undefined);
    append.mockImplementation(() => {
      throw new Error('No space left');
    });
    const scope = { range: ALL_DAYS, currency: LKR, now: 0 };
    const writing = shop.read(writeExport, { create: () => ({ append }) }, choice, scope);
    await expect(writing).rejects.toThrow('No space left');
  },
);

test('a shop of many batches is written in pieces, in order, and restores whole', async () => {
  const shop = await openShop({ profile: null });
  await shop.write(generateShop, shopOfSize(1200, 1));
  const shares = [];
  const zip = await exportFrom(shop, 'zip', ALL_DAYS, (share) => shares.push(share));
  expect(Math.max(...zip.pieces.map(({ length }) => length))).toBeLessThan(zip.bytes.length / 4);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);

  const numbers = column(await sheetOf(shop, 'lines'), 'Order number').map(Number);
  expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
  expect(new Set(numbers).size).toBe(1200);

  const fresh = await openShop({ profile: null });
  await restoreOn(fresh, zip.bytes);
  expect(JSON.stringify(await rowsOf(fresh))).toBe(JSON.stringify(await rowsOf(shop)));
});

test.each(['Asia/Colombo', 'America/Los_Angeles'])(
  'in %s, the sheets agree with a notebook and the Dashboard for any period',
  async (zone) => {
    setTimeZone(zone);
    const property = fc.asyncProperty(anyActions, anyRange, async (actions, range) => {
      const shop = await openShop();
      const paper = await playOnPaperToo(shop, actions);
      const taken = paper.orders.filter(({ day }) => range.from <= day && day <= range.to);
      const { revenue, orderValue } = await shop.read(readPeriodFigures, range);

      const orders = await sheetOf(shop, 'orders', range);
      expect(orders.map((row) => [row['Order ID'], row.Date, Number(row.Balance)])).toEqual(
        taken.map(({ id, day, balance }) => [id, day, balance / 100]),
      );
      expect(cents(orders, 'Total')).toBe(orderValue);
      expect(cents(await sheetOf(shop, 'lines', range), 'Amount')).toBe(cents(orders, 'Subtotal'));
      expect(cents(await sheetOf(shop, 'payments', range), 'Amount')).toBe(revenue);
      expect(cents(await sheetOf(shop, 'customers', range), 'Outstanding')).toBe(
        (await shop.read(readStanding)).outstanding,
      );
    });
    await fc.assert(property, { seed: 3, numRuns: 15 });
  },
);
