import { sheetOf } from '../support/files';
import { causesOf, importInto } from '../support/importing';
import * as samples from '../support/sample-sheets';
import { openShop } from '../support/shop';

async function imported(sample, part, headings) {
  const shop = await openShop();
  const { faults, remarks } = await importInto(shop, samples[sample]);
  const rows = (await sheetOf(shop, part)).map((row) =>
    headings.map((heading) => row[heading]).join('|'),
  );
  return { rows, findings: causesOf([...faults, ...remarks]) };
}

test.each([
  [
    'GOOGLE_CONTACTS',
    [
      'Amaya K Silva|077 111 2233 / +94 11 222 3344|4 Temple Lane\nGalle|No nuts',
      "Hill Cafe|'0812223344||",
    ],
  ],
  ['OLD_GOOGLE_CONTACTS', ['Amaya Silva|0771112233 / 0112223344||']],
  ['SHOPIFY_CUSTOMERS', ["Amaya Silva|'+94771112233|4 Temple Lane, Galle|Size M"]],
  ['WOOCOMMERCE_ORDERS', ["Amaya Silva|'0771112233|4 Temple Lane, Galle|"]],
])('the customers of %s', async (sample, rows) => {
  expect(await imported(sample, 'customers', ['Name', 'Phone', 'Address', 'Notes'])).toEqual({
    rows,
    findings: [],
  });
});

test.each([
  [
    'SHOPIFY_PRODUCTS',
    ['Batik sarong|2400|Yes', 'Linen kurta - L|4200|No', 'Linen kurta - S|3900|No'],
    [],
  ],
  ['WOOCOMMERCE_PRODUCTS', ['Tea tin|900|Yes'], []],
  ['LOYVERSE_ITEMS', ['Milk tea - Large|180|No', 'Milk tea - Small|120|Yes'], []],
  ['SQUARE_ITEMS', ['Brownie|350|Yes', 'Gift box - Large|2500|No'], [[4, 'notANumber']]],
])('the items of %s', async (sample, rows, findings) => {
  expect(await imported(sample, 'items', ['Name', 'Default price', 'Active'])).toEqual({
    rows,
    findings,
  });
});

test.each([
  [
    'SHOPIFY_ORDERS',
    [
      '2026-07-18|Amaya Silva|Delivered|8850|8850|Old number: #501',
      '2026-07-20|Ravi Kumar|New|2832|2000|Old number: #502',
      '2026-07-21|Ravi Kumar|Cancelled|0|0|Old number: #503',
      '2026-07-23|Walk-in|Delivered|4400|4400|Old number: #504',
    ],
    [
      [6, 'noCustomer'],
      [6, 'refundAsDiscount'],
    ],
  ],
  ['WOOCOMMERCE_ORDERS', ['2026-08-01|Amaya Silva|Delivered|3300|0|Old number: 88'], []],
  [
    'LOYVERSE_RECEIPTS',
    ['2026-08-25|Walk-in|Delivered|290|0|Old number: 1-1001'],
    [[2, 'noCustomer']],
  ],
])('the orders of %s', async (sample, rows, findings) => {
  const headings = ['Date', 'Customer', 'Status', 'Total', 'Paid', 'Notes'];
  expect(await imported(sample, 'orders', headings)).toEqual({ rows, findings });
});

test('a payment keeps its own day and method', async () => {
  const { rows } = await imported('SHOPIFY_ORDERS', 'payments', ['Date', 'Amount', 'Method']);
  expect(rows[0]).toBe('2026-07-19|8850|bank');
});
