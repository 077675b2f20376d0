import { expect, takeOrder, test } from './fixtures';
import type { Owner } from '../../dev/scripts/owner';

async function deleteRecord(owner: Owner): Promise<void> {
  await owner.tap('Delete');
  await owner.tap(owner.the('dialog').getByRole('button', { name: 'Delete' }));
}

test('deleting an order removes its earlier route from the stack', async ({ owner }) => {
  await takeOrder(owner);
  await owner.tap(/^Sample Cakes/);
  await owner.tap(/^Order #1/);
  await owner.text('Generate receipt').waitFor();
  await deleteRecord(owner);
  await owner.text('Lifetime spend').waitFor();

  await owner.tap('Back');

  await expect(owner.text('Revenue collected')).toBeVisible();
});

test('deleting an order that is the only route opens the Dashboard', async ({ owner, page }) => {
  await takeOrder(owner);
  await page.reload();

  await deleteRecord(owner);

  await expect(owner.text('Revenue collected')).toBeVisible();
});

test('deleting a customer removes their earlier route from the stack', async ({ owner }) => {
  await takeOrder(owner);
  await owner.tap(/^Sample Cakes/);
  await owner.tap(/^Order #1/);
  await owner.tap(/^Sample Cakes/);
  await owner.tap(/^Order #1/);
  await owner.text('Generate receipt').waitFor();
  await deleteRecord(owner);
  await owner.text('No orders yet').waitFor();

  await deleteRecord(owner);

  await expect(owner.text('Revenue collected')).toBeVisible();
});
