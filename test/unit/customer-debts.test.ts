import { randomUUID } from 'node:crypto';

import { openBook } from '@/db/book';
import { records } from '@/db/migrations/001-records';
import { eraseRecords } from '@/db/repos/belonging';
import { debtorsPage, readDebtTotals } from '@/db/repos/debts';
import { removeOrder, reviseOrder } from '@/db/repos/orders';

import { shopWithDebtor } from '../support/debtor';
import { buyer, entry, EVERYTHING, line } from '../support/shop';
import { memoryConnection } from '../support/sqlite';

// Nimal owes 1,000, 2,000 and 500.
let shop;
beforeEach(async () => {
  shop = await shopWithDebtor();
});

test("an order's balance moves with it to another customer", async () => {
  const changes = { buyer: buyer('Kamala'), lines: [line('Cake', 1, 2000)] };
  await shop.write(reviseOrder, shop.orderIds[1], entry(changes));
  expect(await shop.read(debtorsPage, EVERYTHING)).toMatchObject([
    { name: 'Kamala', outstanding: 2000_00, debtCount: 1 },
    { name: 'Nimal', outstanding: 1500_00, debtCount: 2 },
  ]);
});

test("a deleted order's balance is subtracted", async () => {
  await shop.write(removeOrder, shop.orderIds[0]);
  expect(await shop.read(readDebtTotals)).toEqual({ debtorCount: 1, outstanding: 2500_00 });
});

test('a customer who has paid everything is not a debtor', async () => {
  await shop.lumpSum(3500);
  expect(await shop.read(readDebtTotals)).toEqual({ debtorCount: 0, outstanding: 0 });
});

test('erasing the records leaves no debtor', async () => {
  await shop.write(eraseRecords);
  expect(await shop.read(readDebtTotals)).toEqual({ debtorCount: 0, outstanding: 0 });
});

test('of two equal balances, the older is listed first', async () => {
  await shop.place({ buyer: buyer('Amal'), lines: [line('Cake', 1, 3500)] });
  const debtors = await shop.read(debtorsPage, EVERYTHING);
  expect(debtors.map(({ name }) => name)).toEqual(['Nimal', 'Amal']);
});

test('the migration fills the table from existing positive balances', async () => {
  const connection = await memoryConnection();
  for (const statement of records) await connection.query(statement);
  await connection.query('pragma user_version = 1');
  const insertSummary = `insert into order_summaries
    (id, customer_id, balance, number, created_at, twin, status, quoted, total, paid, payment_status)
    values (?, ?, ?, 1, 0, 0, 'New', 0, 0, 0, 'Partial')`;
  const balances = [
    ['a', 700],
    ['a', 300],
    ['a', -50],
    ['b', 0],
    ['c', 20],
  ];
  for (const row of balances) await connection.query(insertSummary, [randomUUID(), ...row]);

  const book = await openBook(connection, {
    deviceId: randomUUID(),
    now: Date.now,
    newId: randomUUID,
  });
  expect(await book.read((db) => debtorsPage(db, EVERYTHING))).toMatchObject([
    { id: 'a', outstanding: 1000, debtCount: 2 },
    { id: 'c', outstanding: 20, debtCount: 1 },
  ]);
});
