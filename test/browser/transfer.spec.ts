import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { addPayment, balanceCard, expect, orderRows, takeOrder, test } from './fixtures';
import { Owner } from '../../dev/scripts/owner';
import { fileSharedBy, pickWith } from '../../dev/scripts/owner-files';

const ZIP = 'Share all as one zip';

async function shared(owner, button) {
  const download = await fileSharedBy(owner, button);
  const buffer = readFileSync(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

const rowsIn = (bytes) => Papa.parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data;

async function openFromMore(owner, row) {
  await owner.tab('More');
  await owner.tap(row);
}

/** From a tab, to the Dashboard. */
async function backUp(owner, button = ZIP) {
  await openFromMore(owner, /^Export/);
  const file = await shared(owner, button);
  await owner.tap('Back');
  await owner.tab('Dashboard');
  return file;
}

async function restore(owner, file) {
  await pickWith(owner, 'Choose file', file);
  await owner.tap('Restore');
  await owner.tap('Go to Dashboard');
}

async function newPhoneFrom(browser, file) {
  const owner = new Owner(await browser.newPage());
  await owner.page.goto('/');
  await owner.tap('English');
  await owner.tap(/^Restore backup/);
  await restore(owner, file);
  return owner;
}

test("check 11: This month's CSVs hold exactly that month's orders and payments", async ({
  newcomer: owner,
  page,
}) => {
  await page.clock.setFixedTime('2027-01-31T18:29:59Z');
  await owner.onboard();
  await takeOrder(owner, { Customer: 'නිමල්', Advance: '500' });
  await page.clock.setFixedTime('2027-01-31T18:45:00Z');
  await page.reload();
  await addPayment(owner, '1000');
  await expect(balanceCard(owner)).toContainText('1,800');
  await page.goto('/');
  await takeOrder(owner, { Customer: 'கவிதா', Phone: '0771234567', Advance: '200.50' });
  await owner.tap('Back');

  await openFromMore(owner, /^Export/);
  await owner.tap('This month', 'radio');
  const zip = await shared(owner, ZIP);
  const files = unzipSync(zip.buffer);
  expect([zip.name, ...Object.keys(files)].join(' ')).toBe(
    'kadebook-2027-02-01.zip orders.csv order-lines.csv payments.csv customers.csv items.csv backup.json',
  );
  expect(rowsIn(files['orders.csv'])).toMatchObject([
    { 'Order number': '2', Date: '2027-02-01', Phone: "'0771234567", Balance: '3099.50' },
  ]);
  expect(rowsIn(files['order-lines.csv'])).toMatchObject([{ 'Order number': '2', Amount: '3000' }]);
  expect(rowsIn(files['payments.csv'])).toMatchObject([
    { 'Order number': '1', Customer: 'නිමල්', Amount: '1000' },
    { 'Order number': '2', Customer: 'கவிதா', Amount: '200.50' },
  ]);
  expect(rowsIn(files['customers.csv'])).toHaveLength(2);

  await owner.tap('Last month', 'radio');
  const alone = await shared(owner, /payments\.csv/);
  expect(alone.name).toBe('payments.csv');
  expect(rowsIn(alone.buffer)).toMatchObject([{ Date: '2027-01-31', Amount: '500' }]);
});

test('a bad file and a failed write change nothing, and a deleted order can come back', async ({
  owner,
}) => {
  await takeOrder(owner, { Advance: '500' });
  await owner.tap('Back');
  const file = await backUp(owner, /backup\.json/);
  await owner.tap(orderRows(owner).first());
  await owner.tap('Delete');
  await owner.tap('Delete');
  await expect(owner.text('No orders yet')).toBeVisible();
  await owner.inDeveloperTools(() => owner.tap('The next save fails', 'checkbox'));

  await openFromMore(owner, /^Restore backup/);
  await pickWith(owner, 'Choose file', { ...file, buffer: file.buffer.subarray(0, 900) });
  await expect(owner.the('alert')).toContainText('This file is cut off');
  await pickWith(owner, 'Choose file', file);
  await expect(owner.the('region', 'In this backup')).toContainText(/Test Bakes.*Orders1Payments1/);
  await expect(owner.the('button', 'Restore')).toBeDisabled();
  await owner.tap('Bring back 1 order', 'checkbox');
  await owner.tap('Restore');
  await expect(owner.the('alert')).toContainText('nothing was changed');
  await owner.tap('Restore');
  await owner.tap('Go to Dashboard');
  await expect(orderRows(owner)).toContainText(['2,800']);
});

test('an edit replaced by a second phone is pointed to, shown and put back', async ({
  owner,
  browser,
}) => {
  await takeOrder(owner);
  await owner.tap('Back');
  const second = await newPhoneFrom(browser, await backUp(owner));
  await expect(second.text(/19 of 20 left/)).toBeVisible();
  for (const [phone, Discount] of [
    [owner, '100'],
    [second, '250'],
  ]) {
    await phone.tap(orderRows(phone).first());
    await phone.tap('Edit');
    await phone.fill({ Discount });
    await phone.tap('Save');
    await balanceCard(phone).waitFor();
    await phone.tap('Back');
  }
  const theirs = await backUp(second);
  await second.page.close();
  await openFromMore(owner, /^Restore backup/);
  await restore(owner, theirs);

  await owner.tap(/^Replaced edits/);
  await expect(owner.the('group', 'Discount')).toContainText(/You hadRs\s100It is nowRs\s250/);
  await owner.tap('Put mine back');
  await owner.tap('Done');
  await expect(orderRows(owner)).toContainText(['3,200']);
  await expect(owner.all('button', /^Replaced edits/)).toHaveCount(0);
});

test('the Dashboard asks for a backup after 30 days, until it is put off or made', async ({
  newcomer: owner,
  page,
}) => {
  const prompt = owner.all('button', 'Back up now');
  async function openOn(day) {
    await page.clock.setFixedTime(`${day}T06:00:00Z`);
    await page.goto('/');
    await orderRows(owner).waitFor();
  }
  await page.clock.setFixedTime('2027-01-01T06:00:00Z');
  await owner.onboard();
  await takeOrder(owner);

  await openOn('2027-01-31');
  await owner.tap('Not now');
  await expect(prompt).toHaveCount(0);
  await openOn('2027-03-02');
  await owner.tap(prompt);
  await shared(owner, /backup\.json/);
  await owner.the('button', 'Yes, it is saved').waitFor();
  await expect(owner.text('Last made: Today')).toBeHidden();
  await owner.tap('Yes, it is saved');
  await expect(owner.text('Last made: Today')).toBeVisible();
  await owner.tap('Back');
  await orderRows(owner).waitFor();
  await expect(prompt).toHaveCount(0);
});
