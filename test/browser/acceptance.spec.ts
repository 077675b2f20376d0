import {
  addPayment,
  balanceCard,
  expect,
  orderRows,
  SAMPLE_ORDER,
  takeOrder,
  test,
} from './fixtures';

test('1. a fresh install has no orders and 20 left, after two taps', async ({ owner }) => {
  await expect(owner.text('No orders yet')).toBeVisible();
  await expect(owner.text('20 of 20 left')).toBeVisible();
  expect(owner.taps).toBe(2);
});

test('2. a new order is totalled, New and Unpaid, and its customer is listed', async ({
  owner,
}) => {
  await owner.tap('Create order');
  await owner.fill(SAMPLE_ORDER);
  await expect(owner.the('region', 'Total')).toContainText('Rs 3,300');
  await owner.tap('Save');
  await expect(balanceCard(owner)).toHaveText('BalanceRs 3,300NewUnpaid');

  await owner.tap('Back');
  await expect(owner.text('19 of 20 left')).toBeVisible();
  await owner.tab('Customers');
  await expect(owner.the('button', /Sample Cakes/)).toContainText('Rs 3,300');
});

test('3. payments make an order Partial, then Paid, and one more is rejected', async ({
  owner,
}) => {
  await takeOrder(owner);
  await addPayment(owner, '1,000');
  await expect(balanceCard(owner)).toHaveText('BalanceRs 2,300NewPartial');
  await addPayment(owner, '2,300');
  await expect(balanceCard(owner)).toHaveText('BalanceRs 0NewPaid');
  await addPayment(owner, '1');
  await expect(owner.the('alert')).toHaveText("A payment can't be more than the balance");
  await expect(owner.field('Amount')).toHaveValue('1');
});

test('4. a saved customer and item fill in the name and price', async ({ owner }) => {
  await takeOrder(owner, { Phone: '077 123 4567' });
  await owner.tap('Back');
  await owner.tap('New order');
  await owner.tap('Sample Cakes 077 123 4567');
  await owner.tap('Butter cake Rs 1,500');
  await expect(owner.field('Customer')).toHaveValue('Sample Cakes');
  await expect(owner.field('Item')).toHaveValue('Butter cake');
  await expect(owner.field('Unit price')).toHaveValue('1500');

  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 1,500');
  await owner.tap(/Sample Cakes/);
  await expect(owner.the('region', 'Outstanding balance')).toContainText('Rs 4,800');
});

test('5. an order advanced twice is Delivered and leaves the New filter', async ({ owner }) => {
  await owner.tab('Orders');
  await takeOrder(owner);
  await owner.tap('Back');
  await owner.tap('New', 'radio');
  await owner.tap(orderRows(owner));
  await owner.tap('Mark Processing');
  await owner.tap('Mark Delivered');
  await expect(balanceCard(owner)).toContainText('Delivered');

  await owner.tap('Back');
  await expect(owner.text('Nothing found')).toBeVisible();
  await owner.tap('Delivered', 'radio');
  await expect(orderRows(owner)).toHaveCount(1);
});

test('9. orders are created and edited offline, and are there after a restart', async ({
  owner,
  context,
  page,
}) => {
  await context.setOffline(true);
  await takeOrder(owner, { Customer: 'නිමල් நிமல்' });
  await owner.tap('Edit');
  await owner.fill({ Quantity: '3' });
  await owner.tap('Save');
  await addPayment(owner, '800');
  await expect(balanceCard(owner)).toContainText('Rs 4,000');

  // A browser needs the network to fetch the app itself again.
  await context.setOffline(false);
  await page.goto('/orders');
  await expect(orderRows(owner)).toContainText(/නිමල් நிமல்Rs\s4,800.*Balance Rs\s4,000/);
});

test('12. Tamil changes the tabs and buttons, and no record', async ({ owner, page }) => {
  await takeOrder(owner);
  await owner.tap('Back');
  await owner.tab('More');
  await owner.tap(/^Language/);
  await owner.tap('தமிழ்', 'radio');
  await expect(owner.all('tab')).toContainText([
    'முகப்பு',
    'ஆர்டர்கள்',
    'வாடிக்கையாளர்',
    'பொருட்கள்',
    'மேலும்',
  ]);

  await page.reload();
  await owner.tab('ஆர்டர்கள்');
  await expect(owner.the('button', 'புதிய ஆர்டர்')).toBeVisible();
  await owner.tap(/Sample Cakes ரூ\.\s3,300/);
  await expect(owner.the('button', 'கொடுப்பனவு சேர்')).toBeVisible();
  await expect(owner.text('Butter cake')).toBeVisible();
});
