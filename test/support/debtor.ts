import { payLumpSum } from '@/db/repos/lump-sum';

import { FULL_PROFILE } from './receipts';
import { buyer, line, openShop, rupees } from './shop';

/** Nimal owes 1,000, 2,000 and 500 on orders of 7, 8 and 9 January. It is now the 10th. */
export async function shopWithDebtor({ profile = {}, customer = {} } = {}) {
  setTimeZone('Asia/Colombo');
  const shop = await openShop({ profile: { ...FULL_PROFILE, ...profile } });
  const nimal = buyer('Nimal', { phone: '077 123 4567', ...customer });
  const owe = (price, rest = {}) =>
    shop.place({ buyer: nimal, lines: [line('Cake', 1, price)], notes: 'Private', ...rest });
  const orderIds = [];
  for (const price of [1000, 2000, 500]) {
    orderIds.push(await owe(price));
    shop.clock.time += 86_400_000;
  }
  const { customerId } = await shop.order(orderIds[0]);
  const details = { method: 'bank', paidAt: '2027-01-10', note: 'Private' };

  return {
    ...shop,
    customerId,
    orderIds,
    owe,
    lumpSum: (amount, owedShown = 3500) =>
      shop.write(payLumpSum, customerId, { ...details, amount: rupees(amount) }, rupees(owedShown)),
    /** Payments as a merge brings them: unchecked. */
    merged: (orderId, amounts) =>
      shop.write((tx) =>
        tx.save(
          'payment',
          amounts.map((amount) => ({
            ...details,
            id: tx.newId(),
            orderId,
            amount: rupees(amount),
            createdAt: tx.now,
          })),
        ),
      ),
  };
}
