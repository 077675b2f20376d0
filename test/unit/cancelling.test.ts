import { cancelOrder, reopenOrder } from '@/db/repos/cancelling';
import { readCustomer } from '@/db/repos/customers';
import { readPeriodFigures, readStanding } from '@/db/repos/dashboard';
import { attentionPage } from '@/db/repos/order-lists';
import { moveOrder } from '@/db/repos/orders';
import { removePayment } from '@/db/repos/payments';

import { receiptPage } from '../support/receipts';
import { ALL_DAYS, EVERYTHING, openShop, rupees } from '../support/shop';

let shop, id;
const cancel = (refund) => shop.write(cancelOrder, id, { refund: rupees(refund), method: 'cash' });
const revenueOn = async (day) =>
  (await shop.read(readPeriodFigures, { from: day, to: day })).revenue;

/** A payment or refund as a merge brings it: unchecked. */
async function merged(amount) {
  const [first] = (await shop.order(id)).payments;
  await shop.write((tx) =>
    tx.save('payment', [{ ...first, id: tx.newId(), amount: rupees(amount) }]),
  );
}

beforeEach(async () => {
  setTimeZone('Asia/Colombo');
  shop = await openShop();
  id = await shop.place({ advance: rupees(1000) });
  await shop.write(moveOrder, id, 'New', 'Processing');
  shop.clock.time += 86_400_000;
});

test('a cancelled order leaves the figures, and its refund lowers revenue on its own day', async () => {
  await cancel(600);
  const order = await shop.order(id);
  expect(order).toMatchObject({ number: 1, status: 'Cancelled', quoted: 3000_00, paid: 400_00 });
  expect([await revenueOn('2027-01-07'), await revenueOn('2027-01-08')]).toEqual([
    1000_00, -600_00,
  ]);
  expect(await shop.read(readPeriodFigures, ALL_DAYS)).toMatchObject({ orderValue: 0 });
  expect(await shop.read(readStanding)).toMatchObject({ outstanding: 0, attentionCount: 0 });
  expect((await shop.read(readCustomer, order.customerId)).spent).toBe(400_00);
});

test("a cancelled order's receipt adds up to its balance of nothing", async () => {
  await cancel(600);
  const text = (await receiptPage(shop, id)).replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  expect(text).toMatch(/Total Rs 3,000 .* Paid Rs 400 Cancelled Rs 2,600 Balance Rs 0/);
});

test('a refund of more than was paid cancels nothing', async () => {
  const before = await shop.dump();
  await expect(cancel(1000.01)).rejects.toThrow('refundExceedsPaid');
  expect(await shop.dump()).toEqual(before);
});

test('Undo takes the refund back too, and Reopen leaves it', async () => {
  await shop.write(await cancel(600));
  expect(await shop.order(id)).toMatchObject({ status: 'Processing', balance: 2000_00 });
  await cancel(600);
  await shop.write(reopenOrder, id);
  expect(await shop.order(id)).toMatchObject({ status: 'Processing', balance: 2600_00 });
});

test('cancelling twice refunds once', async () => {
  await Promise.allSettled([cancel(400), cancel(400)]);
  expect((await shop.order(id)).paid).toBe(600_00);
});

test('a cancelled order takes no payment or status, and keeps a payment that was refunded', async () => {
  await cancel(600);
  await expect(shop.pay(id, 1)).rejects.toThrow('orderCancelled');
  await expect(shop.write(moveOrder, id, 'Processing', 'New')).rejects.toThrow('orderCancelled');
  const [advance] = (await shop.order(id)).payments;
  await expect(shop.write(removePayment, advance.id)).rejects.toThrow('refundExceedsPaid');
});

test('an order that stands takes a refund only of what a merge left overpaid', async () => {
  await expect(shop.pay(id, -1)).rejects.toThrow('refundNotDue');
  await merged(2500);
  await expect(shop.pay(id, -501)).rejects.toThrow('refundNotDue');
  await shop.pay(id, -500);
  expect(await shop.order(id)).toMatchObject({ paymentStatus: 'Paid', balance: 0, flaw: null });
});

test('a refund recorded on two phones needs attention until one is deleted', async () => {
  await cancel(1000);
  await merged(-1000);
  expect(await shop.read(attentionPage, EVERYTHING)).toMatchObject([{ flaw: 'overRefunded' }]);
  await shop.write(removePayment, (await shop.order(id)).payments.at(-1).id);
  expect(await shop.read(attentionPage, EVERYTHING)).toEqual([]);
});

test('a refund cannot be dated before the money came in', async () => {
  await cancel(0);
  await expect(shop.pay(id, -100, { paidAt: '2027-01-06' })).rejects.toThrow('refundTooEarly');
  await shop.pay(id, -100, { paidAt: '2027-01-07' });
  expect(await revenueOn('2027-01-07')).toBe(900_00);
});
