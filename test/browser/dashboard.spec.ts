import { expect, orderRows, takeOrder, tapsFor, test } from './fixtures';

test('a status moves in one tap and can be undone, and an order is settled in two', async ({
  owner,
}) => {
  await takeOrder(owner, { Advance: '300' });
  await owner.tap('Back');
  expect(await tapsFor(owner, () => owner.tap('Mark Processing'))).toBe(1);
  await expect(owner.the('button', 'Processing: 1')).toBeVisible();
  await owner.tap('Undo');
  await expect(owner.the('button', 'New: 1')).toBeVisible();

  await owner.tap('Mark Processing');
  await owner.tap('Mark Delivered');
  const taps = await tapsFor(owner, async () => {
    await owner.tap('Collect');
    await expect(owner.field('Amount')).toHaveValue('3000');
    await owner.tap('Save');
  });
  expect(taps).toBe(2);
  await expect(owner.text('All caught up')).toBeVisible();
  await expect(owner.the('button', /^Revenue collected/)).toContainText('Rs 3,300');
});

test('each card opens a list that adds up to its figure', async ({ owner }) => {
  await owner.loadShop();
  await owner.tap('7 days', 'radio');
  for (const label of ['Revenue collected', 'Value of orders', 'Total outstanding']) {
    const card = owner.the('button', new RegExp(`^${label}`));
    await owner.tap(card);
    await expect(owner.all('button', /#\d|^Remind$/).first()).toBeVisible();
    const [figure] = (await owner.the('region').innerText()).match(/Rs\s[1-9][\d,.]+/);
    await owner.tap('Back');
    await expect(card).toContainText(figure);
  }
});

test('Today rolls over at midnight, and a custom period reaches back', async ({
  newcomer: owner,
  page,
}) => {
  await page.clock.install({ time: '2027-01-20T23:50+05:30' });
  await owner.onboard();
  await takeOrder(owner);
  await owner.tap('Edit');
  await owner.tap('Today', 'checkbox');
  await owner.tap('Save');
  await owner.the('heading', 'Order #1').waitFor();
  await owner.tap('Back');
  await owner.tap('Today', 'radio');
  await expect(owner.the('button', 'Value of orders Rs 3,300')).toBeVisible();

  await page.clock.fastForward('11:00');
  await expect(owner.the('button', 'Value of orders Rs 0')).toBeVisible();
  await expect(owner.the('button', 'Total outstanding Rs 3,300')).toBeVisible();
  await expect(owner.text('Overdue')).toBeVisible();

  await owner.tap('Custom', 'radio');
  for (const name of ['From', '20 Jan 2027', 'Done', 'Show', 'New: 1']) await owner.tap(name);
  await expect(owner.text('20–21 Jan 2027')).toBeVisible();
  await expect(orderRows(owner)).toHaveCount(1);
});
