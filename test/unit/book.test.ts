import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { randomUUID } from 'node:crypto';

import { openBook } from '@/db/book';
import { NewerDatabaseError } from '@/db/migrations';
import { recordById } from '@/db/record-tables';
import { readOrder } from '@/db/repos/order-detail';
import { orderCount } from '@/db/repos/order-lists';
import { placeOrder, reviseOrder } from '@/db/repos/orders';
import * as schema from '@/db/schema';

import { entry, line, openShop, rupees } from '../support/shop';
import { memoryConnection } from '../support/sqlite';

const author = { deviceId: randomUUID(), now: Date.now, newId: randomUUID };

let shop;
beforeEach(async () => {
  shop = await openShop();
});

test('the migrations build the columns that the queries expect', async () => {
  for (const { name, columns } of Object.values(schema).map(getTableConfig)) {
    const built = await shop.connection.query(
      'select name, lower(type), "notnull" from pragma_table_info(?)',
      [name],
    );
    const expected = columns.map((column) => [
      column.name,
      column.getSQLType(),
      Number(column.notNull),
    ]);
    expect({ [name]: built.sort() }).toEqual({ [name]: expected.sort() });
  }
});

test('a reopened database has its records', async () => {
  const id = await shop.place();
  const reopened = await openBook(
    await memoryConnection(shop.connection.database.export()),
    author,
  );
  expect(await reopened.read((db) => readOrder(db, id))).toMatchObject({ total: rupees(3000) });
});

test('a database from a later release is refused, untouched', async () => {
  await shop.connection.query('pragma user_version = 999');
  const before = await shop.dump();
  await expect(openBook(shop.connection, author)).rejects.toThrow(NewerDatabaseError);
  expect(await shop.dump()).toEqual(before);
});

test('every record of a write is queued, and its topics are announced once', async () => {
  await shop.takeQueue();
  const heard = [];
  shop.book.onChange((topics) => heard.push([...topics].sort()));
  await shop.place({ lines: [line('Cake', 1, 10, { saveItem: true })], advance: 1 });

  const types = ['customer', 'item', 'order', 'orderLine', 'orderStatus', 'payment'];
  expect(await shop.takeQueue()).toEqual(types);
  expect(heard).toEqual([[...types, 'localState'].sort()]);
});

test("stamps follow the server's clock, and rise even when the phone's goes back", async () => {
  await shop.write((tx) => tx.setLocal({ clockOffset: 60_000 }));
  const placedAt = shop.clock.time;
  const id = await shop.place();
  shop.clock.time -= 3_600_000;
  await shop.write(reviseOrder, id, entry({ notes: 'Later' }));

  const updatedAt = placedAt + 60_001;
  const { deviceId } = shop;
  expect(await shop.read(recordById, 'order', id)).toMatchObject({
    updatedAt,
    deviceId,
    seen: { [deviceId]: updatedAt },
  });
});

test('a write that fills the disk changes nothing, announces nothing, and can be tried again', async () => {
  const [[pages]] = await shop.connection.query('pragma page_count');
  await shop.connection.query(`pragma max_page_count = ${pages}`);
  const before = await shop.dump();
  const listener = jest.fn();
  shop.book.onChange(listener);
  const large = { lines: Array(200).fill(line('x'.repeat(200), 1, 1)) };

  await expect(shop.place(large)).rejects.toMatchObject({
    cause: { message: 'database or disk is full' },
  });
  expect(await shop.dump()).toEqual(before);
  expect(listener).not.toHaveBeenCalled();

  await shop.connection.query('pragma max_page_count = 100000');
  expect((await shop.order(await shop.place(large))).number).toBe(1);
});

test("a slow write that fails is never seen, and takes nobody else's work with it", async () => {
  const failing = shop.write(async (tx) => {
    await placeOrder(tx, randomUUID(), entry(), { proUnlocked: true });
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('Interrupted');
  });
  const [, seen, saved] = await Promise.allSettled([failing, shop.read(orderCount), shop.place()]);
  expect(seen.value).toBe(0);
  expect((await shop.order(saved.value)).number).toBe(1);
});
