import { readFile } from 'node:fs/promises';

import { balanceCard, expect, takeOrder, tapsFor, test } from './fixtures';
import { fileSharedBy, textSharedBy } from '../../dev/scripts/owner-files';
import { readPdf } from '../support/pdf';

const installWhatsApp = (owner) =>
  owner.inDeveloperTools(() => owner.tap('WhatsApp is installed', 'checkbox'));

/** Takes an order for each price, and ends on the Dashboard. */
async function sell(owner, prices, buyer = { Customer: 'Nimal', Phone: '077 123 4567' }) {
  for (const price of prices) {
    await takeOrder(owner, { ...buyer, Quantity: '1', 'Unit price': price, 'Delivery fee': '' });
    await owner.tap('Back');
  }
}

test('someone who owes is reminded in two taps, offline, in their own language', async ({
  owner,
  context,
}) => {
  await installWhatsApp(owner);
  await sell(owner, ['1000', '2000']);
  await context.setOffline(true);
  const taps = await tapsFor(owner, async () => {
    await owner.tap(/^Total outstanding/);
    const link = new URL(await textSharedBy(owner, 'Remind'));
    expect(link.origin + link.pathname).toBe('https://wa.me/94771234567');
    expect(link.searchParams.get('text')).toMatch(
      /#1 .*1,000\n.*#2 .*2,000\n\nBalance to pay: Rs\s3,000/,
    );
  });
  expect(taps).toBe(2);

  await owner.tap(/^Nimal/);
  expect(await textSharedBy(owner, 'Call')).toBe('tel:+94771234567');
  expect(await textSharedBy(owner, 'WhatsApp')).toBe('https://wa.me/94771234567');
  await owner.tap('தமிழ்', 'radio');
  expect(decodeURIComponent(await textSharedBy(owner, 'Remind'))).toContain('வணக்கம் Nimal');

  await owner.tap('Statement');
  await owner.the('button', 'Share').waitFor();
  await owner.tap('සිංහල', 'radio');
  await owner.tap('Back');
  await owner.the('button', 'Call').waitFor();
  await expect(owner.the('radio', 'සිංහල')).toBeChecked();
  expect(context.pages()).toHaveLength(1);
});

test('without WhatsApp or a number, messages go to the share sheet', async ({ owner }) => {
  await takeOrder(owner, { Phone: '077 123 4567', Notes: 'Slow to pay' });
  const confirmation = await textSharedBy(owner, 'Send confirmation');
  expect(confirmation).toMatch(/^Hello Sample Cakes,.*Butter cake.*Balance: Rs\s3,300$/s);
  expect(confirmation).not.toContain('Slow');
  await owner.tap(/^Sample Cakes/);
  await owner.the('button', 'Call').waitFor();
  await expect(owner.all('button', 'WhatsApp')).toHaveCount(0);

  await owner.tap('Back');
  await owner.tap('Back');
  await installWhatsApp(owner);
  await sell(owner, ['5000'], { Customer: 'Kavitha' });
  await owner.tap(/^Total outstanding/);
  await expect(owner.all('button', /since/)).toHaveText([/Kavitha.*5,000/, /Sample Cakes.*3,300/]);
  await owner.tap(/^Kavitha/);
  await owner.the('button', 'Statement').waitFor();
  expect(await textSharedBy(owner, 'Remind')).toMatch(/^Hello Kavitha/);
  await expect(owner.all('button', /^(Call|WhatsApp)$/)).toHaveCount(0);
});

test('a lump sum shows its spread, refuses too much, and has one Undo', async ({ owner }) => {
  await sell(owner, ['1000', '2000', '500']);
  await owner.tap(/^Total outstanding/);
  const total = owner.the('region', 'Total outstanding');
  await owner.tap('Collect');
  await expect(owner.field('Amount')).toHaveValue('3500');
  await owner.fill({ Amount: '3,500.01' });
  await owner.tap('Save');
  await expect(owner.the('alert')).toHaveText("A payment can't be more than the balance");

  await owner.fill({ Amount: '2,500' });
  await expect(owner.the('group', 'Oldest orders are paid first')).toHaveText(
    'Order #1 Rs 1,000 Today Paid Order #2 Rs 1,500 Today Balance Rs 500 Order #3 Rs 0 Today Balance Rs 500',
    { useInnerText: true },
  );
  await owner.the('button', 'Save').evaluate((button) => [button.click(), button.click()]);
  await expect(total).toContainText('Rs 1,000');
  await owner.tap('Undo');
  await expect(total).toContainText('Rs 3,500');

  await owner.tap(/^Nimal/);
  await owner.the('button', 'Statement').waitFor();
  await owner.tap('Collect');
  await owner.tap('Save');
  await expect(owner.the('region', 'Outstanding balance')).toContainText('balanceRs 0');
  await owner.tap('Back');
  await expect(owner.text('Nobody owes you anything')).toBeVisible();
});

test('a debt ages, and opens the next month’s statement', async ({ newcomer: owner, page }) => {
  await page.clock.install({ time: '2027-01-20T10:00+05:30' });
  await owner.onboard();
  await sell(owner, ['1000']);
  await page.clock.fastForward(14 * 86_400_000);
  await sell(owner, ['2000']);
  await owner.tap(/^Total outstanding/);
  await expect(owner.text('14 days')).toBeVisible();
  await owner.tap(/^Nimal.*2 orders · since 20 Jan 2027/);
  await owner.tap('Statement');

  const file = await fileSharedBy(owner, 'Share');
  const { pages, text } = await readPdf(await readFile(await file.path()));
  expect(file.suggestedFilename()).toBe('Statement - Nimal - 2027-02-03.pdf');
  expect(pages.map(({ size }) => size)).toEqual([[595, 842]]);
  expect(text).toContain('1 Feb Opening balance Rs 1,000 3 Feb Order #2 Rs 2,000 Rs 3,000');
  await owner.tap('Last month', 'radio');
  await expect(page.frameLocator('iframe[title]').locator('body')).toContainText(
    'Closing balance Rs 1,000',
  );
});

test('an order is cancelled with a part refund, refunded more, and reopened', async ({ owner }) => {
  await takeOrder(owner);
  await owner.tap('Add payment');
  await owner.fill({ Amount: '1000' });
  await owner.tap('Bank', 'radio');
  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 2,300');
  await owner.tap('Cancel order');
  await expect(owner.the('radio', 'Bank')).toBeChecked();
  await owner.fill({ Refund: '1001' });
  await owner.tap('Cancel order');
  await expect(owner.the('alert')).toHaveText("Refunds can't be more than what was paid");
  await owner.fill({ Refund: '600' });
  await expect(owner.text('You keep Rs 400')).toBeVisible();
  await owner.tap('Cancel order');
  await expect(owner.the('region', 'Kept')).toContainText('Rs 400');
  await expect(owner.all('button', 'Send confirmation')).toHaveCount(0);

  await owner.tap('Add refund');
  await expect(owner.the('radio', 'Bank')).toBeChecked();
  await owner.fill({ Amount: '100' });
  await owner.tap('Save');
  await expect(owner.the('region', 'Kept')).toContainText('Rs 300');
  await owner.tap('Reopen');
  await expect(balanceCard(owner)).toContainText('Rs 3,000');
});
