import { inAccount, syncCard, test } from './cloud-fixtures';
import { balanceCard, expect, orderRows } from './fixtures';
import { signIn } from '../../dev/scripts/owner-account';

const TRIAL_ENDED = /20 free orders/;

async function finishTrial(owner) {
  await owner.loadShop({ orders: 20, seed: 1 });
  await owner.inDeveloperTools(() => owner.tap('Pro unlocked', 'checkbox'));
}

async function openPurchases(owner) {
  await owner.tab('More');
  await owner.tap(/^Purchases/);
}

test('6, 7. Pro is bought at the Paywall, works offline, and is restored after a reinstall', async ({
  owner,
  context,
}) => {
  await finishTrial(owner);
  await owner.tab('Orders');
  await owner.tap(orderRows(owner).first());
  await owner.tap('Repeat');
  await expect(owner.the('region', 'Pro unlock')).toContainText('Rs 2,900');
  await expect(owner.text(/Your records stay available/)).toBeVisible();
  await expect(owner.the('button', 'Restore')).toBeEnabled();

  await owner.tap('Buy Pro');
  await expect(owner.field('Customer')).not.toHaveValue('');
  await context.setOffline(true);
  await owner.tap('Save');
  await balanceCard(owner).waitFor();
  await expect(owner.the('heading', 'Order #21')).toBeVisible();
  await context.setOffline(false);

  await owner.page.goto('/extras/developer');
  await owner.tap('Simulate a reinstall');
  await owner.tap('Reinstall');
  await owner.the('button', 'English').waitFor();
  await owner.onboard();
  await expect(owner.text('20 of 20 left')).toBeVisible();
  await openPurchases(owner);
  await owner.tap('Restore');
  await expect(owner.the('region', 'Pro unlock')).toContainText('Pro is unlocked');
});

test('a purchase that is cancelled, fails or is offline changes nothing', async ({
  owner,
  context,
}) => {
  await finishTrial(owner);
  for (const outcome of ['is cancelled', 'fails']) {
    await owner.inDeveloperTools(() => owner.tap(outcome, 'radio'));
    await owner.tap('New order');
    await owner.tap('Buy Pro');
    await expect(owner.text(/Nothing has changed/)).toBeVisible({ visible: outcome === 'fails' });
    await owner.tap('Back');
  }
  await context.setOffline(true);
  await owner.tap('New order');
  await expect(owner.text(TRIAL_ENDED)).toBeVisible();
  for (const name of ['Buy Pro', 'Restore']) {
    await expect(owner.the('button', `${name} · You're offline`)).toBeDisabled();
  }
});

test('Cloud bought before signing in syncs, and stops when it expires', async ({
  owner,
  login,
}) => {
  await openPurchases(owner);
  await owner.tap('Buy the Cloud plan');
  await expect(owner.the('region', 'Cloud plan')).toContainText(/Active until \d+ \w+ \d{4}/);
  await owner.tap('Create account');
  await signIn(owner, login, 'Create account');
  await owner.the('heading', 'Purchases').waitFor();
  await owner.tap('Back');
  await inAccount(owner, () => expect(syncCard(owner)).toContainText('Up to date'));

  await owner.inDeveloperTools(async () => {
    await owner.tap('Expire the Cloud plan');
    await expect(owner.the('checkbox', 'Cloud plan')).not.toBeChecked();
  });
  await inAccount(owner, async () => {
    await owner.tap('Sync now');
    await expect(syncCard(owner)).toContainText('Syncing needs an active Cloud plan');
    await expect(owner.text(/^Ended on/)).toBeVisible();
  });
});

test('Cloud bought after signing in starts syncing by itself', async ({ owner, login }) => {
  await inAccount(owner, async () => {
    await owner.tap('Create account');
    await signIn(owner, login, 'Create account');
    await owner.tap('See the Cloud plan');
    await owner.tap('Buy the Cloud plan');
    await owner.tap('Back');
    await expect(syncCard(owner)).toContainText('Up to date');
  });
});

test('with no store, the Paywall says whom to ask, and Restore brings what was granted', async ({
  owner,
  server,
  login,
}) => {
  await finishTrial(owner);
  await owner.page.goto('/?no-store');
  await owner.tap('New order');
  await expect(owner.text(/contact help@kadebook.test/)).toBeVisible();
  await expect(owner.all('button', 'Buy Pro')).toHaveCount(0);
  await owner.tap('Create account');
  await signIn(owner, login, 'Create account');
  await owner.tap('Restore');
  await expect(owner.text('No purchase was found to restore')).toBeVisible();

  await server.setPlan(login.email, { proUnlocked: true });
  await owner.tap('Restore');
  await expect(owner.field('Customer')).toBeVisible();

  await owner.tap('Back');
  await inAccount(owner, () => owner.tap('Sign out'));
  await owner.page.goto('/?no-store');
  await owner.tap('New order');
  await expect(owner.field('Customer')).toBeVisible();
});
