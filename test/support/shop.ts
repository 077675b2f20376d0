import { randomUUID } from 'node:crypto';

import { openBook } from '@/db/book';
import { readOrder } from '@/db/repos/order-detail';
import { placeOrder } from '@/db/repos/orders';
import { savePayment } from '@/db/repos/payments';
import { saveProfile } from '@/db/repos/profile';
import { currencyOf } from '@/lib/currency';
import { dayOf } from '@/lib/days';

import { memoryConnection } from './sqlite';

export const LKR = currencyOf('LKR');
export const EVERYTHING = { offset: 0, limit: 100_000 };
export const ALL_DAYS = { from: '2000-01-01', to: '2100-01-01' };
export const PROFILE = {
  name: 'Test Bakes',
  currency: 'LKR',
  phone: null,
  address: null,
  receiptFooter: null,
  bankDetails: null,
};

export const rupees = (amount: number) => Math.round(amount * 100);

export const line = (name: string, qty: number, price: number, rest = {}) => ({
  name,
  qty: Math.round(qty * 1000),
  unitPrice: rupees(price),
  ...rest,
});

export const buyer = (name: string, rest = {}) => ({
  name,
  phone: null,
  address: null,
  saved: true,
  ...rest,
});

export const entry = (changes = {}) => ({
  buyer: buyer('Sample Cakes'),
  lines: [line('Butter cake', 2, 1500)],
  discount: 0,
  deliveryFee: 0,
  advance: 0,
  advanceMethod: 'cash',
  dueDate: null,
  notes: null,
  ...changes,
});

/** A phone's book, with a clock that the test sets and that moves a millisecond with each write. */
export async function openShop({
  profile = PROFILE,
  time = Date.UTC(2027, 0, 7, 9),
  newId = randomUUID,
  sqlDump = '',
} = {}) {
  const connection = await memoryConnection();
  connection.database.exec(sqlDump);
  const clock = { time };
  const deviceId = newId();
  const book = await openBook(connection, { deviceId, now: () => clock.time++, newId });
  if (profile) await book.write((tx) => saveProfile(tx, profile));

  return {
    book,
    clock,
    connection,
    deviceId,
    read: (query, ...args) => book.read((db) => query(db, ...args)),
    write: (change, ...args) => book.write((tx) => change(tx, ...args)),
    order: (id: string) => book.read((db) => readOrder(db, id)),

    async place(changes = {}, { id = newId(), proUnlocked = true } = {}) {
      await book.write((tx) => placeOrder(tx, id, entry(changes), { proUnlocked }));
      return id;
    },

    async pay(orderId: string, amount: number, rest = {}) {
      const usual = { id: newId(), method: 'cash', paidAt: dayOf(clock.time), note: null };
      const payment = { ...usual, orderId, amount: rupees(amount), ...rest };
      await book.write((tx) => savePayment(tx, payment));
      return payment.id;
    },

    /** Every row of every table, for showing that nothing changed. */
    async dump() {
      const tables = await connection.query("select name from sqlite_schema where type = 'table'");
      const contents = tables.map(async ([name]) => [
        name,
        await connection.query(`select * from ${name}`),
      ]);
      return Object.fromEntries(await Promise.all(contents));
    },

    /** The types of the queued records. Empties the queue. */
    async takeQueue() {
      return (await connection.query('delete from sync_queue returning type')).flat().sort();
    },
  };
}
