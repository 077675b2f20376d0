import { readFileSync } from 'node:fs';

import { expect, orderRows, takeOrder, test } from './fixtures';
import { fileSharedBy, pickWith } from '../../dev/scripts/owner-files';
import { GOOGLE_CONTACTS, OWN_SHEET, SQUARE_ITEMS } from '../support/sample-sheets';
import { workbookOf } from '../support/workbook';

const fileOf = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const card = (owner, name) => owner.the('region', name);

async function choose(owner, name, content) {
  await owner.tab('More');
  await owner.tap(/^Import/);
  await pickWith(owner, 'Choose file', fileOf(name, content));
}

async function answer(owner, ...options) {
  for (const option of options) {
    await owner.tap(option, 'checkbox');
    await expect(owner.the('checkbox', option)).toBeChecked();
  }
}

async function finish(owner, tab, button = 'Import') {
  await owner.tap(button);
  await owner.tap('Go to Dashboard');
  await owner.tab(tab);
}

test("an owner's orders are imported once the questions are answered, and only once", async ({
  owner,
}) => {
  const sheet = OWN_SHEET.replace('2026-11-03', '3/11/2026');
  await choose(owner, 'orders.csv', `${sheet}2026-12-05,Ann,,Bun,2,,`);
  await expect(card(owner, 'Lines left out')).toContainText('Line 6 · PriceThis is empty.');
  await expect(owner.the('button', 'Import')).toBeDisabled();
  await answer(owner, '3 Nov 2026', 'Delivered', 'Balance still owed');
  await expect(card(owner, 'Value of orders')).toContainText(/10,350\.50.*1,500.*8,850\.50/);
  await finish(owner, 'Orders');
  await expect(orderRows(owner)).toHaveCount(3);
  await expect(orderRows(owner).last()).toContainText('3 Nov');

  await choose(owner, 'orders.csv', `${sheet}2026-12-05,Ann,,Bun,2,80,`);
  await answer(owner, '3 Nov 2026', 'Delivered', 'Paid in full');
  await expect(card(owner, 'To be added')).toContainText('3 already here');
  await finish(owner, 'Orders');
  await expect(orderRows(owner)).toHaveCount(4);
});

test('contacts become customers, and a price list items, after a wrong file is refused', async ({
  owner,
}) => {
  await choose(owner, 'photo.jpg', [0xff, 0xd8, 0xff]);
  await expect(owner.the('alert')).toContainText('Save it as Excel (.xlsx)');
  await pickWith(owner, 'Choose file', fileOf('contacts.csv', GOOGLE_CONTACTS));
  await finish(owner, 'Customers');
  await expect(owner.the('button', /Amaya K Silva/)).toContainText('077 111 2233');

  await choose(owner, 'catalogue.csv', SQUARE_ITEMS);
  await expect(card(owner, 'Lines left out')).toContainText('Line 4 · Price: variable');
  await finish(owner, 'Items');
  await expect(owner.the('button', /Brownie/)).toContainText('350');
});

test("the owner corrects a workbook's columns", async ({ owner }) => {
  await choose(
    owner,
    'menu.xlsx',
    workbookOf({
      Menu: [
        ['Item', 'We charge'],
        ['කිරිබත්', 450.5],
      ],
    }),
  );
  await expect(owner.the('button', 'Import')).toBeDisabled();
  await owner.tap(/Menu.*Choose the column: Unit price/);
  await owner.tap(/^We charge/);
  await owner.tap('Unit price', 'checkbox');
  await owner.tap('Done');
  await finish(owner, 'Items');
  await expect(owner.the('button', /කිරිබත්/)).toContainText('450.50');
});

test('more orders than the trial has left offer Pro, or their customers and items alone', async ({
  owner,
}) => {
  const rows = Array.from({ length: 21 }, (_, at) => `2026-11-03,Buyer ${at},Cake,100,Yes,Yes`);
  const sheet = ['Date,Name,Item,Price,Paid,Delivered', ...rows].join('\n');
  await choose(owner, 'orders.csv', sheet);
  await finish(owner, 'Customers', 'Import customers and items only');
  await expect(owner.text('21 customers')).toBeVisible();
  await owner.tab('Dashboard');
  await expect(owner.text('20 of 20 left')).toBeVisible();

  await choose(owner, 'orders.csv', sheet);
  await owner.tap('Get Pro');
  await owner.tap('Buy Pro');
  await expect(owner.all('button', 'Buy Pro')).toHaveCount(0);
  await owner.tap('Back');
  await finish(owner, 'Orders');
  await expect(owner.text('21 orders')).toBeVisible();
});

test("Kadebook's own export fills an empty shop with the same orders and payments", async ({
  owner,
}) => {
  await takeOrder(owner, { Customer: '<b>A & B</b>', Advance: '1000' });
  await owner.tap('Back');
  await owner.tab('More');
  await owner.tap(/^Export/);
  await owner.tap('All time', 'radio');
  const zip = readFileSync(await (await fileSharedBy(owner, 'Share all as one zip')).path());
  await owner.tap('Back');
  await owner.erasePhone();
  await owner.onboard();

  await choose(owner, 'kadebook.zip', zip);
  await finish(owner, 'Orders');
  await expect(orderRows(owner)).toHaveText([/<b>A & B<\/b>.*3,300.*2,300/]);
});
