import { LIMITS } from '@/contract/limits';
import { cancelOrder } from '@/db/repos/cancelling';
import { readStatement } from '@/db/repos/statements';
import { statementOf } from '@/documents/statement';
import { addDays } from '@/lib/days';
import { ledgerOver } from '@/lib/ledger';
import { daysOf } from '@/lib/periods';

import { shopWithDebtor } from '../support/debtor';

const ALL_TIME = daysOf({ name: 'allTime' });

const markupOf = async (shop, range) =>
  statementOf(await shop.read(readStatement, shop.customerId, range), 'en', '2027-01-10').body
    .source;
const textOf = async (shop, range) =>
  (await markupOf(shop, range)).replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

test('a statement runs from its opening balance, and charges a cancelled order what was kept', async () => {
  const shop = await shopWithDebtor();
  await shop.lumpSum(2500);
  await shop.write(cancelOrder, shop.orderIds[1], { refund: 1100_00, method: 'cash' });
  const text = await textOf(shop, { from: '2027-01-08', to: '2027-01-31' });
  expect(text).toContain(
    [
      'Statement Period 8–31 Jan 2027 Date 10 Jan 2027 Date Details Amount Balance',
      '8 Jan Opening balance Rs 1,000',
      '8 Jan Order #2 Rs 2,000 Rs 3,000',
      '9 Jan Order #3 Rs 500 Rs 3,500',
      '10 Jan Paid on #1 · Bank −Rs 1,000 Rs 2,500',
      '10 Jan Paid on #2 · Bank −Rs 1,500 Rs 1,000',
      '10 Jan #2 cancelled, Rs 400 kept −Rs 1,600 −Rs 600',
      '10 Jan Refund on #2 · Cash Rs 1,100 Rs 500',
      'Opening balance Rs 1,000 Orders Rs 900 Payments −Rs 2,500 Refunds Rs 1,100',
      'Closing balance Rs 500 How to pay Sample Bank',
    ].join(' '),
  );
  expect(text).not.toContain('Private');
});

test('a past period closes on what was owed then, and asks for nothing once that is paid', async () => {
  const shop = await shopWithDebtor();
  await shop.lumpSum(3500);
  const text = await textOf(shop, { from: '2027-01-01', to: '2027-01-08' });
  expect(text).toContain('Payments Rs 0 Closing balance Rs 3,000');
  expect(text).not.toContain('How to pay');
});

test('an advance follows its order, and what a merge overpaid is in the customer’s favour', async () => {
  const shop = await shopWithDebtor();
  await shop.owe(300, { advance: 300_00 });
  await shop.merged(shop.orderIds[1], [2000, 2000]);
  const text = await textOf(shop, ALL_TIME);
  expect(text).toContain('Order #4 Rs 300 Rs 3,800 10 Jan 2027 Paid on #4 · Cash −Rs 300 Rs 3,500');
  expect(text).toMatch(
    /Period All time .* Balance Opening balance Rs 0 .* In your favour Rs 500 Thank/,
  );
});

test('a name stays text', async () => {
  const shop = await shopWithDebtor({ customer: { name: '<b>A & B</b>' } });
  expect(await markupOf(shop, ALL_TIME)).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
});

test('a period with too many entries starts later, and the earlier ones open it', () => {
  const orders = Array.from({ length: LIMITS.statementEntries + 5 }, (_, index) => ({
    kind: 'order',
    day: addDays('2020-01-01', index),
    change: 100,
  }));
  expect(ledgerOver(ALL_TIME, orders.length * 100, orders)).toMatchObject({
    shortened: true,
    range: { from: '2020-01-06', to: orders.at(-1).day },
    opening: 500,
    closing: orders.length * 100,
  });
});
