import { cancelOrder } from '@/db/repos/cancelling';
import { moveOrder, removeOrder, reviseOrder } from '@/db/repos/orders';
import { queries } from '@/hooks/queries';

import { entry, openShop } from '../support/shop';

// The app keeps no statistics, so SQLite plans a shop of one order as it plans one of 100,000.

const PAGE = { offset: 0, limit: 40 };
const TODAY = '2027-01-07';
const range = { from: '2027-01-01', to: '2027-01-31' };

/** Whole tables of what grows with every order, by their names and their aliases. */
const SCANS_RECORDS = /^SCAN (orders|order_lines|order_statuses|payments|o|l|line|p)\b/;
/** Summaries may be walked through an index: for one page, or to add up a partial index. */
const SCANS_SUMMARIES = /^SCAN (order_summaries|s)$/;

let shop, order;

beforeAll(async () => {
  shop = await openShop();
  order = await shop.order(await shop.place({ advance: 100, dueDate: TODAY }));
});

async function scansIn(work) {
  const { mock } = jest.spyOn(shop.connection, 'query');
  await work();
  const statements = mock.calls.filter(([sql]) => !/^(begin|commit)/.test(sql));
  jest.restoreAllMocks();
  expect(statements).not.toEqual([]);

  const scans = [];
  for (const [sql, params] of statements) {
    const plan = await shop.connection.query(`explain query plan ${sql}`, params);
    const steps = plan.map(([, , , step]) => step);
    if (steps.some((step) => SCANS_RECORDS.test(step) || SCANS_SUMMARIES.test(step))) {
      scans.push({ sql, steps });
    }
  }
  return scans;
}

const paged = (...filters) => filters.map((filter) => [filter, PAGE]);

/** The ways that screens ask each query. One that takes no arguments needs no entry. */
const questions = () => ({
  backupDue: [[TODAY]],
  replacedEdits: paged(null),
  setAside: paged(null),
  dueCounts: [[TODAY]],
  schedule: paged(TODAY),
  dueOrders: paged(range),
  workloads: [[range]],
  linesToMake: paged({ range, item: 'cake' }),
  dispatch: [[{ day: TODAY }]],
  periodFigures: [[range]],
  attention: paged(null),
  order: [[order.id]],
  newOrderSources: [[{ repeat: order.id, customer: order.customerId }, order.id]],
  receipt: [[order.id]],
  orders: paged(
    {},
    { oldestFirst: true, status: 'New' },
    { paymentStatus: 'Partial', status: 'Delivered' },
    { search: 'sample' },
    { search: '1' },
    { customerId: order.customerId },
    { range, standing: true },
  ),
  orderTally: [[{ range, standing: true }], [{ owing: true }]],
  takings: paged(range, { ...range, method: 'cash' }),
  takingsTally: [[range]],
  exportedRowCounts: [[range]],
  report: [[{ name: 'year' }, TODAY]],
  trendPoints: paged(range),
  topCustomers: paged(range),
  topItems: paged({ range }),
  itemSales: [[{ range, item: 'butter cake' }]],
  soldLines: paged({ range, item: 'butter cake' }),
  customer: [[order.customerId]],
  customers: paged('', 'sample'),
  customersWithPhone: [['0771234567']],
  recognisedCustomer: [[{ name: 'Sample Cakes', phone: null, address: null }]],
  debtors: paged(null),
  debts: [[order.customerId]],
  statement: [[order.customerId, range]],
  items: paged('', 'cake'),
  suggestedCustomers: [[''], ['sample']],
  suggestedItems: [[''], ['cake']],
  suggestedRepeats: [[undefined], [order.customerId]],
});

test.each(Object.keys(queries))('reading %s scans no orders, lines or payments', async (name) => {
  const { read } = queries[name];
  const asked = questions()[name] ?? (read.length === 1 ? [[]] : []);
  const readAll = () => Promise.all(asked.map((args) => shop.read(read, ...args)));
  expect(await scansIn(readAll)).toEqual([]);
});

test('nor does any step in the life of an order', async () => {
  async function live() {
    const id = await shop.place();
    await shop.pay(id, 100);
    await shop.write(reviseOrder, id, entry({ discount: 100 }));
    await shop.write(moveOrder, id, 'New', 'Processing');
    await shop.write(cancelOrder, id, { refund: 50, method: 'cash' });
    await shop.write(removeOrder, id);
  }
  expect(await scansIn(live)).toEqual([]);
});
