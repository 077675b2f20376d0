import { randomUUID } from 'node:crypto';

import { tallyOrders } from '@/db/repos/order-lists';
import { removeOrder } from '@/db/repos/orders';
import { removePayment } from '@/db/repos/payments';

import { line, openShop, rupees } from '../support/shop';

let shop;
let orderId;
beforeEach(async () => {
  shop = await openShop();
  orderId = await shop.place({ deliveryFee: rupees(300) });
});
const TOO_MUCH = { code: 'paymentExceedsBalance', field: 'amount' };

test('payments take an order through Partial to Paid, and no further', async () => {
  await shop.pay(orderId, 1000);
  expect(await shop.order(orderId)).toMatchObject({
    balance: rupees(2300),
    paymentStatus: 'Partial',
  });
  await shop.pay(orderId, 2300);
  expect(await shop.order(orderId)).toMatchObject({ balance: 0, paymentStatus: 'Paid' });
  await expect(shop.pay(orderId, 0.01)).rejects.toMatchObject(TOO_MUCH);
});

test('a payment of nothing, or on a deleted order, is refused', async () => {
  await expect(shop.pay(orderId, 0)).rejects.toMatchObject({ code: 'mustBePositive' });
  await shop.write(removeOrder, orderId);
  await expect(shop.pay(orderId, 1)).rejects.toMatchObject({ code: 'recordGone' });
});

test('paying the rounded total settles the order', async () => {
  const id = await shop.place({ lines: [line('Cashews', 0.145, 125)] });
  await shop.pay(id, 18.13);
  expect((await shop.order(id)).paymentStatus).toBe('Paid');
});

test('a payment saved twice in one tick is one payment', async () => {
  const id = randomUUID();
  await Promise.all([1, 2].map(() => shop.pay(orderId, 3000, { id })));
  expect((await shop.order(orderId)).payments).toHaveLength(1);
});

test('of two payments racing for the same balance, one is refused', async () => {
  const outcomes = await Promise.allSettled([1, 2].map(() => shop.pay(orderId, 3000)));
  expect(outcomes).toMatchObject([{ status: 'fulfilled' }, { reason: TOO_MUCH }]);
});

test('a corrected payment may take its own amount and the balance', async () => {
  await shop.pay(orderId, 300);
  const id = await shop.pay(orderId, 1000);
  await expect(shop.pay(orderId, 3000.01, { id })).rejects.toMatchObject(TOO_MUCH);
  await shop.pay(orderId, 3000, { id });
  expect((await shop.order(orderId)).balance).toBe(0);
});

test('a deleted payment comes back with Undo only while the balance has room for it', async () => {
  const undo = await shop.write(removePayment, await shop.pay(orderId, 3000));
  const other = await shop.pay(orderId, 500);
  await expect(shop.write(undo)).rejects.toMatchObject(TOO_MUCH);

  await shop.write(removePayment, other);
  await shop.write(undo);
  expect((await shop.order(orderId)).paid).toBe(rupees(3000));
});

test('what is owed covers both partly paid and unpaid orders', async () => {
  await shop.pay(orderId, 3300);
  await shop.place({ lines: [line('Cake', 1, 2000)], advance: rupees(1000) });
  await shop.place({ lines: [line('Bun', 1, 500)] });
  expect(await shop.read(tallyOrders, { owing: true })).toMatchObject({
    count: 2,
    outstanding: rupees(1500),
  });
});
