import { itemCount } from '@/db/repos/items';
import { BATCH_SIZE } from '@/db/sql';

import { openShop } from '../support/shop';

let shop;
beforeEach(async () => {
  shop = await openShop();
  // sql.js has no shared memory, so it allows WAL mode only with an exclusive lock.
  await shop.connection.query('pragma locking_mode = exclusive');
  await shop.connection.query('pragma journal_mode = wal');
});
afterEach(() => jest.restoreAllMocks());

function saveItems(count) {
  return shop.write((tx) => {
    const createItem = () => ({
      id: tx.newId(),
      name: 'Cake',
      defaultPrice: 100,
      unit: null,
      active: true,
    });
    return tx.save('item', Array.from({ length: count }, createItem));
  });
}

async function getWalFrameCount() {
  const [[, frameCount]] = await shop.connection.query('pragma wal_checkpoint(passive)');
  return frameCount;
}

test('a bulk write leaves an empty WAL file', async () => {
  await saveItems(BATCH_SIZE);
  expect(await getWalFrameCount()).toBe(0);
});

test('an ordinary write does not wait for a checkpoint', async () => {
  await saveItems(1);
  expect(await getWalFrameCount()).toBeGreaterThan(0);
});

test('a failed checkpoint does not fail the committed write', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const runQuery = shop.connection.query;
  shop.connection.query = (sql, params) =>
    sql.includes('wal_checkpoint')
      ? Promise.reject(new Error('disk is full'))
      : runQuery(sql, params);

  await saveItems(BATCH_SIZE);
  expect(await shop.read(itemCount)).toBe(BATCH_SIZE);
});
