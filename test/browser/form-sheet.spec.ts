import { addPayment, balanceCard, expect, takeOrder, test } from './fixtures';

test.beforeEach(async ({ owner }) => {
  await takeOrder(owner);
  await addPayment(owner, '1000');
  await expect(balanceCard(owner)).toContainText('Rs 2,300');
  await owner.tap('Cancel order');
});

test('an unedited form sheet closes without a question', async ({ owner }) => {
  await owner.tap('Close');
  await expect(owner.all('dialog')).toHaveCount(0);
});

test('an edited form sheet asks before its input is discarded', async ({ owner }) => {
  await owner.fill({ Refund: '400' });
  await owner.tap('Close');
  await owner.tap('Keep editing');
  await expect(owner.the('textbox', 'Refund')).toHaveValue('400');
});
