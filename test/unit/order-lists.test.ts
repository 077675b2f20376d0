import { ordersPage } from '@/db/repos/order-lists';

import { generateShop, shopOfSize } from '../../dev/shops/generate';
import { EVERYTHING, openShop } from '../support/shop';

let shop;
let all;
beforeAll(async () => {
  shop = await openShop({ profile: null });
  await shop.write(generateShop, shopOfSize(4000, 5));
  all = await shop.read(ordersPage, {}, EVERYTHING);
});

const numbers = (orders) => orders.map(({ number }) => number);
const listed = async (listing, page = EVERYTHING) =>
  numbers(await shop.read(ordersPage, listing, page));

test('a generated shop is as large as asked, and breaks no rule', () => {
  expect(all).toHaveLength(4000);
  expect(all.filter(({ flaw }) => flaw)).toEqual([]);
});

test('pages follow each other by date, either way', async () => {
  expect(await listed({}, { offset: 2, limit: 3 })).toEqual([3998, 3997, 3996]);
  expect(await listed({ oldestFirst: true }, { offset: 2, limit: 3 })).toEqual([3, 4, 5]);
});

test.each(['21', '#21', ' 21-B'])('searching for %s finds that order alone', async (search) => {
  expect(await listed({ search })).toEqual([21]);
});

// Common and rare names take different routes through the indexes.
test.each([
  ['a', /a|අ/i],
  ['perera', /Perera|පෙරේරා/],
  ['නිමල්', /Nimal|නිමල්|நிமல்/],
])('searching for %s combines with both filters', async (search, name) => {
  const named = all.filter(({ customerName }) => name.test(customerName));
  const narrowed = named.filter(
    (order) => order.status === 'New' && order.paymentStatus === 'Unpaid',
  );
  expect(narrowed.length).toBeGreaterThan(0);
  expect(await listed({ search })).toEqual(numbers(named));
  expect(await listed({ search, status: 'New', paymentStatus: 'Unpaid' })).toEqual(
    numbers(narrowed),
  );
});
