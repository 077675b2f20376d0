import { syncNow, test } from './cloud-fixtures';
import { balanceCard, expect, takeOrder } from './fixtures';

for (const action of ['Edit', 'Repeat']) {
  test(`${action} asks before overwriting a pulled phone number`, async ({ phones }) => {
    const [remote, local] = phones;
    await takeOrder(remote);
    await remote.tap('Back');
    await syncNow(remote, local);
    await local.tap(/#1 /);
    await local.tap(action);
    await local.fill({ Phone: '0711111111' });

    await remote.tap(/#1 /);
    await remote.tap('Edit');
    await remote.fill({ Phone: '0722222222' });
    await remote.tap('Save');
    await balanceCard(remote).waitFor();
    await remote.tap('Back');
    await syncNow(remote);
    // Reconnecting starts a sync while the form stays open.
    await local.page.context().setOffline(true);
    await Promise.all([
      local.page.waitForEvent('requestfinished', (request) => request.url().includes('/sync/pull')),
      local.page.context().setOffline(false),
    ]);

    await local.tap('Save');
    await expect(local.text('Phone: 0722222222 there, 0711111111 here')).toBeVisible();
    await local.tap('Save mine');
    await expect(balanceCard(local)).toContainText('Rs 3,300');
  });
}
