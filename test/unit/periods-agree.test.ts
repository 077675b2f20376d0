import fc from 'fast-check';

import { PAYMENT_METHODS, STATUS_STEPS } from '@/contract/records';
import { readPeriodFigures, readStanding } from '@/db/repos/dashboard';
import { readItemSales, soldLinesPage } from '@/db/repos/item-sales';
import { ordersPage } from '@/db/repos/order-lists';
import { takingsPage } from '@/db/repos/payments';
import { readReport } from '@/db/repos/reports';
import { daysOf } from '@/lib/periods';

import { sheetOf } from '../support/files';
import { anyActions, playOnPaperToo, sum } from '../support/notebook';
import { anyPeriod, anyToday, dayAfter, everyHourAround, reckon } from '../support/reckoning';
import { EVERYTHING, openShop } from '../support/shop';

const ids = (records) => records.map(({ id }) => id).sort();
const tally = (records, field) => ({ count: records.length, amount: sum(records, field) });
const having = (records, field, value) => records.filter((record) => record[field] === value);
const distinct = (records, field) => [...new Set(records.map((record) => record[field]))].sort();
const largestFirst = (rows) => [...rows].sort((a, b) => b.amount - a.amount);

async function dashboardAgrees({ shop, range, paper }) {
  expect(await shop.read(readPeriodFigures, range)).toEqual({
    revenue: sum(paper.payments, 'amount'),
    orderValue: sum(paper.orders, 'total'),
    statusCounts: Object.fromEntries(
      STATUS_STEPS.map((status) => [status, having(paper.orders, 'status', status).length]),
    ),
  });
  expect((await shop.read(readStanding)).outstanding).toBe(paper.totalOutstanding);
}

async function breakdownsAgree({ shop, range, paper, report: { revenue, orders } }) {
  expect(revenue).toMatchObject(tally(paper.payments, 'amount'));
  for (const method of PAYMENT_METHODS) {
    const theirs = having(paper.payments, 'method', method);
    expect(revenue.parts).toContainEqual({ kind: method, ...tally(theirs, 'amount') });
    expect(ids(await shop.read(takingsPage, { ...range, method }, EVERYTHING))).toEqual(
      ids(theirs),
    );
  }

  expect(orders).toMatchObject(tally(paper.orders, 'total'));
  for (const status of STATUS_STEPS) {
    const theirs = having(paper.orders, 'status', status);
    expect(orders.parts).toContainEqual({ kind: status, ...tally(theirs, 'total') });
    expect(ids(await shop.read(ordersPage, { range, status }, EVERYTHING))).toEqual(ids(theirs));
  }
}

function chartAgrees({ range, paper, report: { trend } }) {
  const { points, span } = trend;
  expect(points.map(({ amount }) => amount)).toEqual(points.map(paper.revenueOver));
  expect([...points.map(({ from }) => from), dayAfter(span.to)]).toEqual([
    span.from,
    ...points.map(({ to }) => dayAfter(to)),
  ]);
  const inPeriod = points.filter(({ from }) => from >= range.from);
  expect(sum(inPeriod, 'amount')).toBe(sum(paper.payments, 'amount'));
}

function comparisonAgrees({ period, range, today, paper, report: { comparison } }) {
  if (period.name === 'allTime' || range.from > today) return expect(comparison).toBeNull();
  const soFar = paper.payments.filter(({ paidAt }) => paidAt <= today);
  expect(comparison.range.to < range.from).toBe(true);
  expect(comparison.before).toBe(paper.revenueOver(comparison.range));
  expect(comparison.now).toBe(sum(soFar, 'amount'));
}

async function topCustomersAgree({ shop, range, paper, report: { customers } }) {
  expect(customers.map(({ name }) => name).sort()).toEqual(distinct(paper.orders, 'customer'));
  expect(customers).toEqual(largestFirst(customers));
  for (const sales of customers) {
    const theirs = having(paper.orders, 'customer', sales.name);
    const listed = await shop.read(
      ordersPage,
      { range, customerId: sales.id, standing: true },
      EVERYTHING,
    );
    expect(sales).toMatchObject(tally(theirs, 'total'));
    expect(ids(listed)).toEqual(ids(theirs));
  }
}

async function topItemsAgree({ shop, range, paper, report: { items } }) {
  expect(items.map(({ name }) => name).sort()).toEqual(distinct(paper.lines, 'name'));
  expect(items).toEqual(largestFirst(items));
  for (const sales of items) {
    const theirs = having(paper.lines, 'name', sales.name);
    const filter = { range, item: sales.id };
    const listed = await shop.read(soldLinesPage, filter, EVERYTHING);
    expect(sales).toMatchObject({ qty: sum(theirs, 'qty'), amount: sum(theirs, 'amount') });
    expect(tally(listed, 'amount')).toEqual(tally(theirs, 'amount'));
    expect(await shop.read(readItemSales, filter)).toEqual(sales);
  }
}

async function unpaidListAgrees({ shop, range, paper, report: { unpaid } }) {
  const owing = paper.orders.filter(({ balance }) => balance > 0);
  expect(unpaid).toMatchObject({
    oldest: owing.slice(0, 5).map(({ id, balance }) => ({ id, balance })),
    ofPeriod: { count: owing.length, outstanding: sum(owing, 'balance') },
    ofAllTime: { outstanding: paper.totalOutstanding },
  });
  expect(ids(await shop.read(ordersPage, { range, owing: true }, EVERYTHING))).toEqual(ids(owing));
}

async function sheetsAgree({ shop, range, paper }) {
  const cents = (rows, heading) =>
    rows.reduce((total, row) => total + Math.round(Number(row[heading]) * 100), 0);
  const orders = await sheetOf(shop, 'orders', range);
  expect(orders.map((row) => [row['Order ID'], row.Status])).toEqual(
    paper.history.map(({ id, status }) => [id, status]),
  );
  expect(cents(orders, 'Total')).toBe(sum(paper.orders, 'total'));
  expect(cents(orders, 'Balance')).toBe(sum(paper.orders, 'balance'));

  const lines = await sheetOf(shop, 'lines', range);
  const sold = lines.filter((row) => row.Status !== 'Cancelled');
  expect(cents(sold, 'Amount')).toBe(sum(paper.lines, 'amount'));

  const payments = await sheetOf(shop, 'payments', range);
  expect(distinct(payments, 'Payment ID')).toEqual(ids(paper.payments));
  expect(cents(payments, 'Amount')).toBe(sum(paper.payments, 'amount'));
  expect(cents(await sheetOf(shop, 'customers'), 'Outstanding')).toBe(paper.totalOutstanding);
}

/** Everything that tells of a period. Each is held against `paper`, so all agree with each other. */
const CHECKS = [
  dashboardAgrees,
  breakdownsAgree,
  chartAgrees,
  comparisonAgrees,
  topCustomersAgree,
  topItemsAgree,
  unpaidListAgrees,
  sheetsAgree,
];

const anyQuestions = fc.array(fc.tuple(anyPeriod, anyToday), { minLength: 5, maxLength: 5 });

// Colombo's clocks never change. Los Angeles skips 2 am, Havana skips midnight, Santiago goes back.
test.each([
  ['Asia/Colombo', '2027-04-01'],
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Havana', '2027-03-14'],
  ['America/Santiago', '2027-04-04'],
])(
  'in %s, every account of any period agrees with a notebook, around %s too',
  async (zone, day) => {
    setTimeZone(zone);
    const property = fc.asyncProperty(anyActions, anyQuestions, async (actions, questions) => {
      const shop = await openShop();
      const notebook = await playOnPaperToo(shop, actions);
      for (const [period, today] of questions) {
        const range = daysOf(period, today);
        const paper = reckon(notebook, period, today);
        const report = await shop.read(readReport, period, today);
        for (const check of CHECKS) await check({ shop, period, today, range, paper, report });
      }
    });
    await fc.assert(property, { seed: 3, numRuns: 12, examples: [everyHourAround(day)] });
  },
);
