import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { balanceCard, expect, test } from './fixtures';
import { fileSharedBy, textSharedBy } from '../../dev/scripts/owner-files';
import { readPdf } from '../support/pdf';

const bytesSharedBy = async (owner, button) =>
  readFileSync(await (await fileSharedBy(owner, button)).path());

// Worked out on paper. #3 is cancelled, so the orders are worth 2,700.75 + 2,172 + 900.25.
const ORDERS = [
  {
    Customer: 'Nimal',
    Item: 'Butter cake',
    Quantity: '1.5',
    'Unit price': '1800.50',
    Advance: '1000',
  },
  { Customer: 'Nimal', Item: 'Cupcake', Quantity: '48', 'Unit price': '45.25' },
  { Customer: 'Nimal', Item: 'Love cake', Quantity: '1', 'Unit price': '3800', Advance: '1500' },
  {
    Customer: 'Kavitha',
    Item: 'Butter cake',
    Quantity: '0.5',
    'Unit price': '1800.50',
    Advance: '200',
  },
];
const ORDER_VALUE = 'Rs 5,773';
// 2,700 in advances, less a refund of 1,100.40, and a lump sum of 2,500.
const REVENUE = 'Rs 4,099.60';
const NIMAL_OWES = 'Rs 1,372.75';
const OUTSTANDING = 'Rs 2,073';

test("a baker's week ends with every account of it agreeing to the cent", async ({
  newcomer: owner,
  page,
}) => {
  await page.clock.install({ time: '2027-01-04T09:00+05:30' });
  await owner.onboard();
  const back = async (times) => {
    while (times--) await owner.tap('Back');
  };

  await test.step('Monday: orders with advances, the to-make list and labels', async () => {
    for (const fields of ORDERS) {
      await owner.tap('New order');
      await owner.fill(fields);
      await owner.tap('Tomorrow', 'checkbox');
      await owner.tap('Save');
      await balanceCard(owner).waitFor();
      await back(1);
    }
    const forTomorrow = (name) => owner.the('group', 'Tomorrow').getByRole('button', { name });
    await owner.tap(/^Due /);
    await owner.tap(forTomorrow('To make'));
    expect(await textSharedBy(owner, 'Share list')).toContain(
      '• Butter cake: 2\n• Cupcake: 48\n• Love cake: 1',
    );
    await back(1);
    await owner.tap(forTomorrow('Labels'));
    const { pages } = await readPdf(await bytesSharedBy(owner, 'Share'));
    expect(pages.map(({ text }) => text.match(/Rs [\d,.]+/g))).toEqual([
      ['Rs 1,700.75'],
      ['Rs 2,172'],
      ['Rs 2,300'],
      ['Rs 700.25'],
    ]);
    await back(2);
  });

  await test.step('Tuesday: a cancellation with a part refund', async () => {
    await page.clock.fastForward('24:00:00');
    await owner.tap(/#3 /);
    await owner.tap('Cancel order');
    await owner.fill({ Refund: '1100.40' });
    await owner.tap('Cancel order');
    await expect(owner.the('region', 'Kept')).toContainText('Rs 399.60');
    await back(1);
  });

  await test.step('Friday: a reminder and a lump sum', async () => {
    await page.clock.fastForward(3 * 86_400_000);
    await owner.tap(/^Total outstanding/);
    const reminder = await textSharedBy(owner, owner.all('button', 'Remind').first());
    expect(reminder).toMatch(/Nimal.*Balance to pay: Rs\s3,872.75/s);
    await owner.tap(owner.all('button', 'Collect').first());
    await owner.fill({ Amount: '2500' });
    await owner.tap('Save');
  });

  await test.step('Who owes and the statement', async () => {
    await expect(owner.the('region', 'Total outstanding')).toContainText(OUTSTANDING);
    await expect(owner.all('button', /since/)).toContainText([NIMAL_OWES, 'Rs 700.25']);
    await owner.tap(/^Nimal/);
    await owner.tap('Statement');
    const statement = await readPdf(await bytesSharedBy(owner, 'Share'));
    expect(statement.text).toContain(`Closing balance ${NIMAL_OWES}`);
    await back(3);
  });

  await test.step('the Dashboard and Reports', async () => {
    await expect(owner.the('button', /^Revenue collected/)).toContainText(REVENUE);
    await expect(owner.the('button', /^Value of orders/)).toContainText(ORDER_VALUE);
    await expect(owner.the('button', /^Total outstanding/)).toContainText(OUTSTANDING);
    await owner.tab('More');
    await owner.tap(/^Reports/);
    await expect(owner.the('button', /^Revenue collected/)).toContainText(REVENUE);
    await expect(owner.the('group', 'Orders by status')).toContainText(ORDER_VALUE);
    await expect(owner.the('button', /^Owed for this period/)).toContainText(OUTSTANDING);
    await back(1);
  });

  await test.step('the spreadsheets', async () => {
    await owner.tap(/^Export/);
    const files = unzipSync(await bytesSharedBy(owner, 'Share all as one zip'));
    const cents = (file, heading) =>
      Papa.parse(strFromU8(files[file]), { header: true, skipEmptyLines: true }).data.map((row) =>
        Math.round(row[heading] * 100),
      );
    const total = (...column) => cents(...column).reduce((sum, amount) => sum + amount);
    expect(cents('payments.csv', 'Amount')).toContain(-1100_40);
    expect(total('payments.csv', 'Amount')).toBe(4099_60);
    expect(total('orders.csv', 'Total')).toBe(5773_00);
    expect(total('orders.csv', 'Balance')).toBe(2073_00);
    expect(total('customers.csv', 'Outstanding')).toBe(2073_00);
    expect(total('customers.csv', 'Lifetime spend')).toBe(4099_60 + 2073_00);
  });
});
