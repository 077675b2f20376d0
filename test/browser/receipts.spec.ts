import { readFile } from 'node:fs/promises';
import { extractImages } from 'unpdf';

import { addPayment, balanceCard, expect, orderRows, takeOrder, tapsFor, test } from './fixtures';
import { readPdf } from '../support/pdf';

/** Taps a button, and reads the file that it hands to the share sheet. */
async function sharedBy(owner, button) {
  const [download] = await Promise.all([owner.page.waitForEvent('download'), owner.tap(button)]);
  return {
    name: download.suggestedFilename(),
    ...(await readPdf(await readFile(await download.path()))),
  };
}

function watchShares(page) {
  const shares = [];
  page.on('download', (download) => shares.push(download.suggestedFilename()));
  return shares;
}

const previewOf = (owner) => owner.page.frameLocator('iframe[title]').locator('body');
const flip = (owner, label) => owner.inDeveloperTools(() => owner.tap(label, 'checkbox'));

async function darkPixels(pdf, pageNumber) {
  const [{ data, channels }] = await extractImages(pdf, pageNumber);
  return data.filter((value, index) => index % channels === 1 && value < 60).length;
}

test('8. Share receipt shares a PDF with the right totals, and WhatsApp is absent when not installed', async ({
  owner,
  context,
}) => {
  await context.setOffline(true);
  await takeOrder(owner, { Notes: 'Slow to pay' });
  await addPayment(owner, '1,000');
  const { name, pdf, pages, text } = await sharedBy(owner, 'Share receipt');
  expect(name).toBe('Receipt 1 - Test Bakes.pdf');
  expect(pages.map(({ size }) => size)).toEqual([[595, 842]]);
  expect(text).toMatch(/^Test Bakes Customer Sample Cakes Receipt #1 Date .* Payment Partial/);
  expect(text).toContain(
    'Butter cake 2 × Rs 1,500 Rs 3,000 Subtotal Rs 3,000 Delivery fee Rs 300 Total Rs 3,300',
  );
  expect(text).toMatch(/Cash Rs 1,000 Paid Rs 1,000 Balance Rs 2,300$/);
  expect(text).not.toContain('Slow');
  expect(await darkPixels(pdf, 1)).toBeGreaterThan(10_000);

  await owner.tap('Generate receipt');
  await expect(previewOf(owner)).toHaveText(text, { useInnerText: true });
  await expect(owner.all('button', /WhatsApp/)).toHaveCount(0);
  expect((await sharedBy(owner, 'Share')).text).toBe(text);
});

test('with WhatsApp installed, its button shares the same file', async ({ owner }) => {
  await flip(owner, 'WhatsApp is installed');
  await takeOrder(owner);
  await owner.tap('Generate receipt');
  const { text } = await sharedBy(owner, 'Share to WhatsApp');
  await expect(previewOf(owner)).toHaveText(text, { useInnerText: true });

  await owner.tap('Back');
  await owner.tap('Back');
  await flip(owner, 'WhatsApp is installed');
  await owner.tap(orderRows(owner));
  await owner.tap('Generate receipt');
  await expect(owner.the('button', 'Share')).toBeVisible();
  await expect(owner.all('button', /WhatsApp/)).toHaveCount(0);
});

test('a receipt is shared in two taps from the Dashboard, with no scrolling on a small phone', async ({
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await takeOrder(owner);
  await owner.tap('Back');
  const taps = await tapsFor(owner, async () => {
    await owner.tap(orderRows(owner));
    await expect(owner.the('button', 'Share receipt')).toBeInViewport({ ratio: 1 });
    expect((await sharedBy(owner, 'Share receipt')).text).toContain('Balance Rs 3,300');
  });
  expect(taps).toBe(2);

  await addPayment(owner, '3,300');
  await expect(balanceCard(owner)).toContainText('Paid');
  await expect(owner.the('button', 'Share receipt')).toBeInViewport({ ratio: 1 });
});

test('a notice floats clear of the failure and its Retry', async ({ owner }) => {
  await flip(owner, 'The next PDF fails');
  await takeOrder(owner);
  await owner.tap('Share receipt');
  const retry = await owner.the('button', 'Retry').boundingBox();
  await owner.tap('Mark Processing');
  const noticeEnd = () =>
    owner.the('status').evaluate((notice) => notice.getBoundingClientRect().bottom);
  await expect.poll(noticeEnd).toBeLessThan(retry.y);
});

test('Share tapped twice opens one sheet', async ({ owner, page }) => {
  await takeOrder(owner);
  const shares = watchShares(page);
  await owner.the('button', 'Share receipt').evaluate((button) => [button.click(), button.click()]);
  await expect.poll(() => shares).toHaveLength(1);
  // A second file would arrive before this later one.
  await owner.tap('Generate receipt');
  await owner.tap('සිංහල', 'radio');
  await sharedBy(owner, 'Share');
  expect(shares).toHaveLength(2);
});

test('a failed PDF says so, and Retry shares it', async ({ owner, page }) => {
  const shares = watchShares(page);
  await takeOrder(owner);
  for (const buttons of [['Share receipt'], ['Generate receipt', 'Share']]) {
    await owner.tap('Back');
    await flip(owner, 'The next PDF fails');
    await owner.tap(orderRows(owner));
    for (const button of buttons) await owner.tap(button);
    await expect(owner.the('alert')).toHaveText("Couldn't create receipt");
    expect((await sharedBy(owner, 'Retry')).text).toContain('Balance Rs 3,300');
    await expect(owner.all('alert')).toHaveCount(0);
  }
  expect(shares).toHaveLength(2);
});

test("a language chosen in the preview stays with that customer, and others get the app's", async ({
  owner,
  page,
}) => {
  await takeOrder(owner);
  await owner.tap('Generate receipt');
  await owner.tap('தமிழ்', 'radio');
  await expect(previewOf(owner)).toContainText('மீதி ரூ. 3,300');
  expect((await sharedBy(owner, 'Share')).text).toContain('மீதி ரூ. 3,300');

  await page.goto('/');
  await takeOrder(owner, { Quantity: '1' });
  expect((await sharedBy(owner, 'Share receipt')).text).toContain('மீதி ரூ. 1,800');
  await owner.tap('Back');
  await takeOrder(owner, { Customer: 'Other Buyer' });
  expect((await sharedBy(owner, 'Share receipt')).text).toContain('Balance Rs 3,300');

  const otherOrder = page.url();
  await page.goto('/settings/language');
  await owner.tap('සිංහල', 'radio');
  await page.goto(otherOrder);
  expect((await sharedBy(owner, 'ලදුපත යවන්න')).text).toContain('ඉතිරි මුදල රු. 3,300');
});

test('bank details from the Business profile are on a receipt until it is paid', async ({
  owner,
}) => {
  await owner.tab('More');
  await owner.tap(/Business profile/);
  await owner.fill({ 'Business name': 'A/B [Cakes]', 'Bank details': 'Sample Bank\n0000 1234' });
  await owner.tap('Save');
  await owner.tab('Dashboard');
  await takeOrder(owner);
  const unpaid = await sharedBy(owner, 'Share receipt');
  expect(unpaid.name).toBe('Receipt 1 - A B Cakes.pdf');
  expect(unpaid.text).toContain('How to pay Sample Bank 0000 1234');
  await addPayment(owner, '3,300');
  expect((await sharedBy(owner, 'Share receipt')).text).toMatch(/Balance Rs 0$/);
});

test('a long order is shared on several pages that together hold the whole preview', async ({
  owner,
}) => {
  await owner.tap('New order');
  await owner.fill({ Customer: 'Sample Cakes' });
  for (let index = 0; index < 6; index++) {
    if (index > 0) await owner.tap('Add line');
    await owner.fill({ Item: `Start ${'very '.repeat(30)}long ${index}`, 'Unit price': '100' });
  }
  await owner.tap('Save');
  await owner.tap('Generate receipt');
  const { pdf, pages, text } = await sharedBy(owner, 'Share');
  await expect(previewOf(owner)).toHaveText(text, { useInnerText: true });
  expect(pages.map((sheet) => sheet.text.slice(0, 10))).toEqual(['Test Bakes', 'Start very']);
  expect(await darkPixels(pdf, 2)).toBeGreaterThan(10_000);
});
