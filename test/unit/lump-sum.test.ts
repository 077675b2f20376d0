import fc from 'fast-check';

import { LIMITS } from '@/contract/limits';
import { cancelOrder } from '@/db/repos/cancelling';
import { inFewGroups, owedOn, spreadOver } from '@/lib/debts';

import { shopWithDebtor } from '../support/debtor';

let shop;
const orders = () => Promise.all(shop.orderIds.map(shop.order));
const balances = async () => (await orders()).map(({ balance }) => balance / 100);

async function expectRefused(write, code) {
  const before = await shop.dump();
  await expect(write()).rejects.toThrow(code);
  expect(await shop.dump()).toEqual(before);
}

beforeEach(async () => {
  shop = await shopWithDebtor();
});

test('2,500 settles the oldest order, pays part of the next, and leaves the last alone', async () => {
  await shop.takeQueue();
  await shop.lumpSum(2500);
  const payment = { method: 'bank', paidAt: '2027-01-10', note: 'Private' };
  expect(await orders()).toMatchObject([
    { paymentStatus: 'Paid', payments: [{ ...payment, amount: 1000_00 }] },
    { paymentStatus: 'Partial', balance: 500_00, payments: [{ ...payment, amount: 1500_00 }] },
    { paymentStatus: 'Unpaid', payments: [] },
  ]);
  expect(await shop.takeQueue()).toEqual(['payment', 'payment']);
});

test.each([
  [3500.01, 'paymentExceedsBalance'],
  [0, 'mustBePositive'],
  [-100, 'mustBePositive'],
])('%d is refused', (amount, code) => expectRefused(() => shop.lumpSum(amount), code));

test('saving twice pays once', async () => {
  await Promise.allSettled([shop.lumpSum(1200), shop.lumpSum(1200)]);
  expect(await balances()).toEqual([0, 1800, 500]);
});

test('one Undo takes back every part, and no other payment', async () => {
  const undo = await shop.lumpSum(2500);
  await shop.pay(shop.orderIds[1], 100);
  await shop.write(undo);
  expect(await balances()).toEqual([1000, 1900, 500]);
});

test('Undo takes back no part once one of them has been refunded', async () => {
  const undo = await shop.lumpSum(2500);
  await shop.write(cancelOrder, shop.orderIds[1], { refund: 1_00, method: 'cash' });
  await expectRefused(() => shop.write(undo), 'refundExceedsPaid');
});

test('cancelled and overpaid orders get none of it', async () => {
  await shop.write(cancelOrder, shop.orderIds[0], { refund: 0, method: 'cash' });
  await shop.merged(shop.orderIds[1], [2000, 300]);
  await shop.lumpSum(500, 500);
  expect(await balances()).toEqual([0, -300, 0]);
});

test('an order that has all the payments it can hold stops the whole sum', async () => {
  await shop.merged(shop.orderIds[1], Array(LIMITS.paymentsPerOrder).fill(1));
  await expectRefused(() => shop.lumpSum(1001, 3500 - LIMITS.paymentsPerOrder), 'tooManyPayments');
});

test('a spread in short hides no order, and a part-paid one has its own line', () => {
  const anyBalances = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 12 });
  const property = fc.property(anyBalances, fc.nat(), (each, handed) => {
    const debts = each.map((balance, number) => ({ number, balance }));
    const portions = spreadOver(debts, handed % (owedOn(debts) + 1));
    const groups = inFewGroups(portions);
    expect(groups.flat()).toEqual(portions);
    expect(groups.filter((group) => group.length)).toHaveLength(Math.min(4, debts.length));
    const bundled = groups.filter((group) => group.length > 1).flat();
    expect(bundled.filter(({ amount, balance }) => amount > 0 && amount < balance)).toEqual([]);
  });
  fc.assert(property, { seed: 6 });
});
