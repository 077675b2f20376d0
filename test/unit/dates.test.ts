import { readPeriodFigures } from '@/db/repos/dashboard';
import { formatterFor } from '@/i18n/formatter';
import { daysOf, instantsOf } from '@/lib/periods';

import { line, LKR, openShop, rupees } from '../support/shop';

const monthOf = (day) => daysOf({ name: 'month' }, day);

test("an order belongs to the month on the phone's clock", async () => {
  const shop = await openShop();
  shop.clock.time = Date.parse('2027-01-31T18:29:59Z');
  await shop.place({ lines: [line('January', 1, 1)] });
  shop.clock.time = Date.parse('2027-01-31T18:45:00Z');
  await shop.place({ lines: [line('February', 1, 2)] });

  expect((await shop.read(readPeriodFigures, monthOf('2027-01-15'))).orderValue).toBe(rupees(1));
  expect((await shop.read(readPeriodFigures, monthOf('2027-02-15'))).orderValue).toBe(rupees(2));
});

test("revenue follows the payment's date, and value the order's", async () => {
  const shop = await openShop();
  await shop.pay(await shop.place(), 1000, { paidAt: '2027-02-01' });
  expect(await shop.read(readPeriodFigures, monthOf('2027-01-15'))).toMatchObject({
    revenue: 0,
    orderValue: rupees(3000),
  });
  expect(await shop.read(readPeriodFigures, monthOf('2027-02-15'))).toMatchObject({
    revenue: rupees(1000),
    orderValue: 0,
  });
});

test('seven days end today, and a month runs to its last day', () => {
  expect(daysOf({ name: 'week' }, '2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('last month and this year are whole, also from the 31st and across New Year', () => {
  const lastMonth = (today) => daysOf({ name: 'lastMonth' }, today);
  expect(lastMonth('2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(lastMonth('2027-01-01')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  expect(daysOf({ name: 'year' }, '2027-06-15')).toEqual({ from: '2027-01-01', to: '2027-12-31' });
});

test('all time holds every record, whatever its date, and is shown by its name', async () => {
  const allTime = daysOf({ name: 'allTime' }, '2027-01-15');
  const shop = await openShop();
  await shop.pay(await shop.place(), 1000, { paidAt: '0027-01-15' });
  shop.clock.time = Date.parse('2099-01-01');
  await shop.pay(await shop.place(), 500, { paidAt: '2099-01-01' });

  expect(await shop.read(readPeriodFigures, allTime)).toMatchObject({
    revenue: rupees(1500),
    orderValue: rupees(6000),
  });
  expect(formatterFor('en', LKR).range(allTime)).toBe('All time');
});

test.each([
  ['America/Los_Angeles', '2027-03-14', 23],
  ['America/Los_Angeles', '2027-11-07', 25],
  ['America/Santiago', '2026-09-06', 23],
])('in %s, %s lasts %i hours', (zone, day, hours) => {
  setTimeZone(zone);
  const { start, end } = instantsOf({ from: day, to: day });
  expect((end - start) / 3_600_000).toBe(hours);
});

test.each([
  ['en', '15 Jan 2027'],
  ['si', '2027 ජනවාරි 15'],
  ['ta', '15 ஜனவரி 2027'],
])('in %s a day reads %s, in any time zone', (language, text) => {
  setTimeZone('America/Los_Angeles');
  expect(formatterFor(language, LKR).day('2027-01-15')).toBe(text);
});
