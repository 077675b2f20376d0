import { balanceCard, expect, orderRows, SAMPLE_ORDER, takeOrder, tapsFor, test } from './fixtures';

test('a new customer, a new item and an advance take two taps, and both are saved', async ({
  owner,
}) => {
  expect(
    await tapsFor(owner, () => takeOrder(owner, { Advance: 'Rs. 1,000/=', Discount: '10%' })),
  ).toBe(2);
  await expect(balanceCard(owner)).toHaveText('BalanceRs 2,000NewPartial');
  await expect(owner.the('button', /^Cash/)).toContainText('Rs 1,000');
  await owner.tap('Back');
  await owner.tab('Items');
  await expect(owner.the('button', 'Butter cake Rs 1,500')).toBeVisible();
});

test('a one-off customer and item are on the order and in neither list', async ({ owner }) => {
  await owner.tap('New order');
  await owner.fill(SAMPLE_ORDER);
  await owner.tap('Save customer for next time', 'checkbox');
  await owner.tap('Save item for next time', 'checkbox');
  await owner.tap('Save');
  await expect(owner.the('button', 'Sample Cakes')).toBeVisible();
  await owner.tap('Back');
  await owner.tab('Customers');
  await expect(owner.text('No customers yet')).toBeVisible();
  await owner.tab('Items');
  await expect(owner.text('No items yet')).toBeVisible();
});

test("a regular's order is repeated in three taps, at today's price", async ({ owner }) => {
  await takeOrder(owner);
  await owner.tap('Back');
  await owner.tab('Items');
  await owner.tap(/Butter cake/);
  await owner.fill({ 'Default price': '1600' });
  await owner.tap('Save');
  await owner.tab('Dashboard');

  const taps = await tapsFor(owner, async () => {
    await owner.tap('New order');
    await owner.tap(/2\s×\sButter cake/);
    await expect(owner.text('Last time it was Rs 1,500')).toBeVisible();
    await owner.tap('Save');
  });
  await expect(balanceCard(owner)).toContainText('Rs 3,500');
  expect(taps).toBe(3);
});

test("a known phone offers its customer, and another name drops that customer's details", async ({
  owner,
}) => {
  await takeOrder(owner, { Phone: '0771234567', Address: 'Kandy' });
  await owner.tap('Back');
  await owner.tap('New order');
  await owner.fill({ Customer: 'Somebody', Phone: '+94 77 123 4567' });
  await expect(owner.text('You already have this number')).toBeVisible();
  await owner.tap('Sample Cakes 0771234567');
  await expect(owner.field('Address')).toHaveValue('Kandy');

  await owner.fill({ Customer: 'Somebody else' });
  await expect(owner.field('Phone')).toHaveValue('');
  await expect(owner.field('Address')).toHaveValue('');
});

test("typing an item's whole name fills in its price, and typing on takes it away", async ({
  owner,
}) => {
  await takeOrder(owner);
  await owner.tap('Back');
  await owner.tap('New order');
  await owner.fill({ Item: 'butter cake' });
  await expect(owner.field('Unit price')).toHaveValue('1500');
  await owner.field('Item').pressSequentially(' box');
  await expect(owner.field('Unit price')).toHaveValue('');
  await expect(owner.the('checkbox', 'Save item for next time')).toBeChecked();
});

test('lines are added and removed, and each is rounded by itself on every screen', async ({
  owner,
}) => {
  await owner.tap('New order');
  await owner.fill({ Customer: 'Nimal', Item: 'Mistake', 'Unit price': '999' });
  for (const Item of ['A', 'B', 'C']) {
    await owner.tap('Add line');
    await expect(owner.field('Item')).toBeFocused();
    await owner.fill({ Item, Quantity: '0,5', 'Unit price': '10.01' });
  }
  await owner.tap('Remove line 1');
  await expect(owner.the('region', 'Total')).toContainText('Rs 15.03');
  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 15.03');
  await owner.tap('Back');
  await expect(owner.the('button', 'Value of orders Rs 15.03')).toBeVisible();
  await expect(orderRows(owner)).toContainText('Rs 15.03');
});

test('mistakes are named under their fields, stay as typed, and clear as they are mended', async ({
  owner,
}) => {
  await owner.tap('New order');
  await owner.fill({ Item: 'Cake', Quantity: '1,250', 'Unit price': '12abc', Discount: '500' });
  await owner.tap('Save');
  await expect(owner.all('alert')).toHaveText([
    'Enter or pick a customer',
    'Is that 1250 or 1.25? Type one of those',
    'Use digits only',
  ]);
  await expect(owner.field('Customer')).toBeFocused();
  await expect(owner.field('Unit price')).toHaveValue('12abc');

  await owner.fill({ Customer: 'Nimal', Quantity: '1', 'Unit price': '100' });
  await expect(owner.all('alert')).toHaveText(["The discount can't be more than the subtotal"]);
  await owner.fill({ 'Unit price': '500' });
  await expect(owner.all('alert')).toHaveCount(0);
  await owner.tap('Save');
  await expect(balanceCard(owner)).toHaveText('BalanceRs 0NewPaid');
});

test('a draft survives Back and a restart, and is gone once saved', async ({ owner, page }) => {
  await owner.tap('New order');
  await owner.fill(SAMPLE_ORDER);
  await owner.tap('Back');
  await page.reload();
  await owner.tap('New order');
  await expect(owner.text('Your unfinished order is back')).toBeVisible();
  await expect(owner.field('Unit price')).toHaveValue('1,500');

  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 3,300');
  await owner.tap('Back');
  await owner.tap('New order');
  await expect(owner.field('Customer')).toHaveValue('');
});

test('Repeat asks before it takes the place of a draft', async ({ owner }) => {
  await takeOrder(owner);
  await owner.tap('Back');
  await owner.tap('New order');
  await owner.fill({ Customer: 'Half typed' });
  await owner.tap('Back');
  await owner.tap(orderRows(owner));

  await owner.tap('Repeat');
  await owner.tap('Continue that order');
  await expect(owner.field('Customer')).toHaveValue('Half typed');
  await owner.tap('Back');
  await owner.tap('Repeat');
  await owner.tap('Discard it and start this one');
  await expect(owner.field('Customer')).toHaveValue('Sample Cakes');
});

test('Save pressed twice in one tick makes one order', async ({ owner }) => {
  await owner.tap('New order');
  await owner.fill(SAMPLE_ORDER);
  await owner.the('button', 'Save').evaluate((save) => [save.click(), save.click()]);
  await balanceCard(owner).waitFor();
  await owner.tap('Back');
  await expect(owner.text('19 of 20 left')).toBeVisible();
  await expect(orderRows(owner)).toHaveCount(1);
});

test('a failed write says so and uses up nothing', async ({ owner }) => {
  await owner.inDeveloperTools(() => owner.tap('The next save fails', 'checkbox'));
  await owner.tap('New order');
  await owner.fill(SAMPLE_ORDER);
  await owner.tap('Save');
  await expect(owner.the('alert')).toContainText("Couldn't save, so nothing was changed");
  await owner.tap('Save');
  await expect(owner.the('heading', 'Order #1')).toBeVisible();
});

test('an edit below what was paid is refused, and leaving it asks first', async ({ owner }) => {
  await takeOrder(owner, { Advance: '3000' });
  await owner.tap('Edit');
  await owner.fill({ Quantity: '1' });
  await owner.tap('Save');
  await expect(owner.the('alert')).toHaveText('Payments exceed new total');

  await owner.tap('Back');
  await owner.tap('Keep editing');
  await expect(owner.field('Quantity')).toHaveValue('1');
  await owner.tap('Back');
  await owner.tap('Discard');
  await expect(balanceCard(owner)).toContainText('Rs 300');
});

for (const timezoneId of ['Asia/Colombo', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a due date that is picked, reopened and confirmed stays the same', async ({
      newcomer: owner,
      page,
    }) => {
      await page.clock.install({ time: '2027-04-02T12:00Z' });
      await owner.onboard();
      await owner.tap('New order');
      await owner.fill(SAMPLE_ORDER);
      for (const name of ['Due date', '14 Apr 2027', 'Done', 'Due date', 'Done', 'Save'])
        await owner.tap(name);
      await expect(balanceCard(owner)).toContainText('Due 14 Apr');
    });
  });
}
