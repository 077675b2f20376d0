import fc from 'fast-check';

import { customersPage } from '@/db/repos/customers';
import { debtorsPage, debtsOf, readDebtTotals } from '@/db/repos/debts';
import { readStatement } from '@/db/repos/statements';
import { dayOf } from '@/lib/days';
import { daysOf } from '@/lib/periods';

import { shopWithDebtor } from '../support/debtor';
import { anyActions, anyRange, playOnPaperToo, sum } from '../support/notebook';
import { EVERYTHING, openShop } from '../support/shop';

const asLines = (entries) =>
  entries.map(({ day, number, change }) => `${day} #${number} ${change}`).sort();

function expectStatement(statement, orders, { from, to }) {
  const onPaper = orders.flatMap(({ day, number, quoted, charged, cancelled, payments }) => [
    { day, number, change: quoted },
    ...(cancelled ? [{ day: cancelled, number, change: charged - quoted }] : []),
    ...payments.map(({ paidAt, amount }) => ({ day: paidAt, number, change: -amount })),
  ]);
  const netWhere = (test) =>
    sum(
      onPaper.filter(({ day }) => test(day)),
      'change',
    );
  const { opening, entries, closing } = statement;
  expect([opening, closing]).toEqual([netWhere((day) => day < from), netWhere((day) => day <= to)]);
  expect(asLines(entries)).toEqual(asLines(onPaper.filter(({ day }) => from <= day && day <= to)));

  const days = entries.map(({ day }) => day);
  expect(days).toEqual([...days].sort());
  expect(entries.map(({ balance }) => balance)).toEqual(
    entries.map((_, index) => opening + sum(entries.slice(0, index + 1), 'change')),
  );
}

test.each(['Asia/Colombo', 'America/Los_Angeles'])(
  'in %s, Who owes and statements agree with a notebook after any actions',
  async (zone) => {
    setTimeZone(zone);
    const property = fc.asyncProperty(anyActions, anyRange, async (actions, range) => {
      const shop = await openShop();
      const { orders } = await playOnPaperToo(shop, actions);

      const debtors = [
        ...(await shop.read(debtorsPage, { offset: 0, limit: 1 })),
        ...(await shop.read(debtorsPage, { offset: 1, limit: 40 })),
      ];
      const balances = debtors.map(({ outstanding }) => outstanding);
      expect(balances).toEqual([...balances].sort((a, b) => b - a));
      expect(sum(debtors, 'outstanding')).toBe(sum(orders, 'balance'));
      expect(await shop.read(readDebtTotals)).toEqual({
        debtorCount: debtors.length,
        outstanding: sum(orders, 'balance'),
      });

      for (const { id, name } of await shop.read(customersPage, '', EVERYTHING)) {
        const theirs = orders.filter((order) => order.customer === name);
        const owing = theirs.filter(({ balance }) => balance > 0);
        const listed = debtors.find((debtor) => debtor.id === id);
        expect(listed && { ...listed, since: dayOf(listed.since) }).toEqual(
          owing[0] && {
            id,
            name,
            outstanding: sum(owing, 'balance'),
            debtCount: owing.length,
            since: owing[0].day,
          },
        );
        expect(await shop.read(debtsOf, id)).toMatchObject(
          owing.map(({ number, balance }) => ({ number, balance })),
        );
        for (const period of [range, daysOf({ name: 'allTime' })]) {
          expectStatement(await shop.read(readStatement, id, period), theirs, period);
        }
      }
    });
    await fc.assert(property, { seed: 16, numRuns: 40 });
  },
);

test('an overpaid order does not lower what its customer is listed as owing', async () => {
  const shop = await shopWithDebtor();
  await shop.merged(shop.orderIds[0], [1000, 1000]);
  expect(await shop.read(debtorsPage, EVERYTHING)).toMatchObject([
    { outstanding: 2500_00, debtCount: 2 },
  ]);
});

test('debts are read from their own index, without visiting the orders', async () => {
  const shop = await shopWithDebtor();
  const asked = jest.spyOn(shop.connection, 'query');
  await shop.read(debtorsPage, EVERYTHING);
  await shop.read(debtsOf, shop.customerId);
  const plans = asked.mock.calls.map(([text, params]) =>
    shop.connection.database.exec(`explain query plan ${text}`, params)[0].values.join(),
  );
  expect(plans).toEqual(Array(2).fill(expect.stringContaining('COVERING INDEX debts_by_customer')));
});
