import fc from 'fast-check';

import { customersPage, readCustomer } from '@/db/repos/customers';
import { readPeriodFigures, readStanding } from '@/db/repos/dashboard';
import { attentionPage, ordersPage } from '@/db/repos/order-lists';
import { takingsPage } from '@/db/repos/payments';
import { readLocalState } from '@/db/transaction';

import { anyActions, anyRange, playOnPaperToo, sum } from '../support/notebook';
import { EVERYTHING, openShop } from '../support/shop';

const numbers = (orders) => orders.map(({ number }) => number).sort((a, b) => a - b);
const inRange = (day, { from, to }) => from <= day && day <= to;

test.each(['Asia/Colombo', 'America/Los_Angeles'])(
  'in %s, lists, customers and the Dashboard agree with a notebook after any actions',
  async (zone) => {
    setTimeZone(zone);
    const property = fc.asyncProperty(anyActions, anyRange, async (actions, range) => {
      const shop = await openShop();
      const { orders, created } = await playOnPaperToo(shop, actions);

      const listed = await shop.read(ordersPage, { oldestFirst: true }, EVERYTHING);
      expect(listed).toMatchObject(
        orders.map(({ id, number, status, total, paid, balance }) => ({
          id,
          number,
          status,
          total,
          paid,
          balance,
        })),
      );
      expect((await shop.read(readLocalState)).ordersCreatedCount).toBe(created);

      const outstanding = sum(orders, 'balance');
      const needy = orders.filter(
        (order) =>
          /New|Processing/.test(order.status) ||
          order.balance > 0 ||
          (order.cancelled && order.paid > order.kept),
      );
      expect(await shop.read(readStanding)).toMatchObject({
        outstanding,
        attentionCount: needy.length,
      });
      expect(numbers(await shop.read(attentionPage, EVERYTHING))).toEqual(numbers(needy));
      expect(sum(await shop.read(ordersPage, { owing: true }, EVERYTHING), 'balance')).toBe(
        outstanding,
      );

      const customers = await shop.read(customersPage, '', EVERYTHING);
      expect(sum(customers, 'outstanding')).toBe(outstanding);
      for (const { id, name } of customers) {
        const theirs = orders.filter((order) => order.customer === name);
        expect(await shop.read(readCustomer, id)).toMatchObject({
          orderCount: theirs.length,
          spent: sum(theirs, 'charged'),
          outstanding: sum(theirs, 'balance'),
        });
      }

      const taken = orders.filter((order) => inRange(order.day, range));
      const countOf = (status) => taken.filter((order) => order.status === status).length;
      const revenue = sum(
        orders.flatMap((order) => order.payments).filter(({ paidAt }) => inRange(paidAt, range)),
        'amount',
      );
      expect(await shop.read(readPeriodFigures, range)).toEqual({
        revenue,
        orderValue: sum(taken, 'total'),
        statusCounts: {
          New: countOf('New'),
          Processing: countOf('Processing'),
          Delivered: countOf('Delivered'),
        },
      });
      expect(numbers(await shop.read(ordersPage, { range }, EVERYTHING))).toEqual(numbers(taken));
      expect(sum(await shop.read(takingsPage, range, EVERYTHING), 'amount')).toBe(revenue);
    });
    await fc.assert(property, { seed: 6, numRuns: 40 });
  },
);
