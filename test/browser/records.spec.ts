import { balanceCard, expect, orderRows, takeOrder, test } from './fixtures';
import { Owner } from '../../dev/scripts/owner';

test('a mistaken payment is corrected, deleted and brought back', async ({ owner }) => {
  await takeOrder(owner, { Advance: '100' });
  await owner.tap(/^Cash/);
  await owner.fill({ Amount: '1000' });
  await owner.tap('Bank', 'radio');
  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 2,300');

  await owner.tap(/^Bank/);
  await owner.tap(owner.the('dialog').getByRole('button', { name: 'Delete' }));
  await expect(balanceCard(owner)).toContainText('Rs 3,300');
  await owner.tap('Undo');
  await expect(balanceCard(owner)).toContainText('Rs 2,300');
});

test('deleting an order says that its payments leave the revenue, and can be undone', async ({
  owner,
}) => {
  await takeOrder(owner, { Advance: '1000' });
  await owner.tap('Delete');
  await expect(owner.the('dialog')).toContainText(
    'Its payments of Rs 1,000 will leave your revenue',
  );
  await owner.tap('Delete');
  await expect(owner.text('No orders yet')).toBeVisible();
  await expect(owner.text('19 of 20 left')).toBeVisible();
  await owner.tap('Undo');
  await expect(owner.the('button', /^Revenue collected/)).toContainText('Rs 1,000');
});

test('a customer is added, edited, deleted, brought back, and kept while they have orders', async ({
  owner,
}) => {
  await owner.tab('Customers');
  await owner.tap('Add customer');
  await owner.fill({ Name: 'Nimal' });
  for (const name of ['Save', 'Nimal', 'Edit']) await owner.tap(name);
  await owner.fill({ Notes: 'No nuts' });
  await owner.tap('Save');
  await owner.tap('Delete');
  await expect(owner.the('dialog')).toContainText('Delete Nimal?');
  await owner.tap('Delete');
  await expect(owner.text('No customers yet')).toBeVisible();
  await owner.tap('Undo');
  await owner.tap('Nimal');
  await expect(owner.text('No nuts')).toBeVisible();

  await owner.tap('New order for this customer');
  await owner.fill({ Item: 'Cake', 'Unit price': '900' });
  await owner.tap('Save');
  await balanceCard(owner).waitFor();
  await owner.tap('Back');
  await expect(owner.the('region', 'Outstanding balance')).toContainText('Lifetime spendRs 900');
  await owner.tap('Delete');
  await expect(owner.the('dialog')).toContainText('Customer has orders');
});

test('the currency is corrected freely at first, and later only with its decimals and a yes', async ({
  owner,
}) => {
  async function chooseCurrency(search) {
    await owner.tap('Currency');
    await owner.fill({ Search: search });
    await owner.tap(new RegExp(search, 'i'), 'radio');
    await owner.tap('Save');
  }
  await owner.tab('More');
  await owner.tap(/^Business profile/);
  await chooseCurrency('kuwait');
  await owner.tab('Dashboard');
  await takeOrder(owner, { 'Unit price': '1.005', 'Delivery fee': '' });
  await expect(balanceCard(owner)).toContainText('KWD 2.010');

  await owner.tap('Back');
  await owner.tab('More');
  await owner.tap(/^Business profile/);
  await chooseCurrency('LKR');
  await expect(owner.the('alert')).toContainText('Your saved amounts have 3 decimals');
  await chooseCurrency('OMR');
  await expect(owner.the('dialog')).toContainText('Amounts are not converted');
  await owner.tap('Change currency');
  await owner.tab('Orders');
  await expect(orderRows(owner)).toContainText('OMR 2.010');
});

test('every way to a 21st order leads to the Paywall, and old orders can still be edited', async ({
  owner,
  page,
}) => {
  await owner.loadShop({ orders: 20, seed: 1 });
  await owner.inDeveloperTools(() => owner.tap('Pro unlocked', 'checkbox'));
  await expect(owner.text(/\b0 of 20 left/)).toBeVisible();
  async function expectPaywall() {
    await expect(owner.text('You have used your 20 free orders')).toBeVisible();
    await owner.tap('Back');
  }

  await owner.tap('New order');
  await expectPaywall();
  await page.goto('/orders/new');
  await expectPaywall();
  await owner.tab('Orders');
  await owner.tap('New order');
  await expectPaywall();
  await owner.tab('Customers');
  await owner.tap(/Owes/);
  await owner.tap('New order for this customer');
  await expectPaywall();
  await owner.tap(orderRows(owner).first());
  await owner.tap('Repeat');
  await expectPaywall();

  await owner.tap('Edit');
  await owner.fill({ Notes: 'Still editable' });
  await owner.tap('Save');
  await balanceCard(owner).waitFor();
  await expect(owner.text('Still editable')).toBeVisible();
});

test('a long list draws few rows, pages as it scrolls, and keeps its place', async ({
  owner,
  page,
}) => {
  await owner.loadShop({ orders: 500, seed: 2 });
  await owner.tab('Orders');
  const farDown = owner.the('button', /#400 /);
  await orderRows(owner).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(farDown).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });

  await owner.tap(farDown);
  await owner.the('heading', 'Order #400').waitFor();
  await owner.tap('Back');
  await expect(farDown).toBeInViewport();
  expect(await orderRows(owner).count()).toBeLessThan(30);

  await owner.tap('Sort by date');
  await expect(owner.the('button', /#1 /)).toBeInViewport();
  await owner.fill({ Search: '123' });
  await expect(orderRows(owner)).toHaveText([/#123 /]);
});

test('a link to nothing has a way home', async ({ owner, page }) => {
  for (const path of ['/orders/gone', '/no/such/page']) {
    await page.goto(path);
    await owner.tap('Go to Dashboard');
    await expect(owner.text('No orders yet')).toBeVisible();
  }
});

test('a second tab says why it waits, and starts when the first closes', async ({
  owner,
  context,
}) => {
  const second = new Owner(await context.newPage());
  await second.page.goto('/');
  await expect(second.text('Kadebook is open in another tab')).toBeVisible();
  await owner.page.close();
  await expect(second.text('Test Bakes')).toBeVisible();
});
