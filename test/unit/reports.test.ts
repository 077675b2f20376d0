import { readItemSales, soldLinesPage } from '@/db/repos/item-sales';
import { removeItem, saveItem } from '@/db/repos/items';
import { readReport, topCustomersPage } from '@/db/repos/reports';
import { dayOf } from '@/lib/days';

import { ALL_DAYS, buyer, line, openShop, rupees } from '../support/shop';

const ITEM = '00000000-0000-4000-8000-000000000001';
const OTHER_ITEM = '00000000-0000-4000-8000-000000000002';
const item = (name, unit = 'kg') => ({ name, unit, defaultPrice: 0, active: true });
const reportOf = (shop, name = 'month') => shop.read(readReport, { name }, dayOf(shop.clock.time));

test('the unpaid list has part-paid orders as well as unpaid ones', async () => {
  const shop = await openShop();
  await shop.place({ lines: [line('Cake', 1, 2000)], advance: rupees(1000) });
  await shop.place({ lines: [line('Bun', 1, 500)] });
  await shop.place({ lines: [line('Tea', 1, 80)], advance: rupees(80) });
  expect((await reportOf(shop)).unpaid).toMatchObject({
    oldest: [{ balance: rupees(1000) }, { balance: rupees(500) }],
    ofPeriod: { count: 2, outstanding: rupees(1500) },
  });
});

test('three lines of 0.5 × 10.01 sell for 15.03', async () => {
  const shop = await openShop();
  await shop.place({ lines: Array(3).fill(line('Tea', 0.5, 10.01)) });
  expect((await reportOf(shop)).items).toMatchObject([{ qty: 1500, amount: 15_03 }]);
});

test.each([
  ['Asia/Colombo', '2027-01-31T18:29:59.999Z'],
  ['America/Los_Angeles', '2027-04-01T06:59:59.999Z'],
])("in %s a sale belongs to the month on the phone's clock", async (zone, lastInstant) => {
  setTimeZone(zone);
  const shop = await openShop();
  shop.clock.time = Date.parse(lastInstant);
  for (const name of ['Before', 'After'])
    await shop.place({ buyer: buyer(name), lines: [line(name, 1, 1)] });
  const only = (name) => ({ customers: [{ name }], items: [{ name }] });
  expect(await reportOf(shop, 'lastMonth')).toMatchObject(only('Before'));
  expect(await reportOf(shop, 'month')).toMatchObject(only('After'));
});

test('an item is one row through other spellings, a rename, and being deleted and made again', async () => {
  const shop = await openShop();
  await shop.place({ lines: [line('butter  CAKE', 1, 100)] });
  await shop.write(saveItem, OTHER_ITEM, item('Cake'));
  await shop.place({ lines: [line('Cake', 2, 100)] });
  await shop.write(saveItem, OTHER_ITEM, item('Butter Cake'));
  await shop.write(removeItem, OTHER_ITEM);
  await shop.write(saveItem, ITEM, item('Butter cake'));
  await shop.place({ lines: [line('Butter cake', 4, 100)] });

  const { items, range } = await reportOf(shop);
  expect(items).toMatchObject([{ name: 'Butter cake', unit: 'kg', qty: 7000, amount: 700_00 }]);
  expect(await shop.read(readItemSales, { range, item: items[0].id })).toEqual(items[0]);
});

test('a line whose item has yet to arrive from another phone counts under its own name', async () => {
  const shop = await openShop();
  await shop.place({ lines: [line('Kokis', 3, 35, { itemId: ITEM })] });
  const { items, range } = await reportOf(shop);
  expect(items).toMatchObject([{ name: 'Kokis', amount: rupees(105) }]);
  expect(await shop.read(readItemSales, { range, item: items[0].id })).toEqual(items[0]);
});

test('pages of equal rows neither repeat nor skip one, and sales come latest first', async () => {
  const shop = await openShop();
  for (const name of 'ABCDEFG') {
    await shop.place({ buyer: buyer(name) });
    shop.clock.time += 10 * 86_400_000;
  }
  const inPages = async (query, filter) =>
    (
      await Promise.all([0, 3, 6].map((offset) => shop.read(query, filter, { offset, limit: 3 })))
    ).flat();

  const customers = await inPages(topCustomersPage, ALL_DAYS);
  const sales = await inPages(soldLinesPage, { range: ALL_DAYS, item: 'butter cake' });
  expect(customers.map(({ name }) => name).sort()).toEqual([...'ABCDEFG']);
  expect(sales.map(({ customerName }) => customerName)).toEqual([...'GFEDCBA']);
});
