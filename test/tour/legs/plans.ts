import { SUBSCRIBED } from '../../support/synced-shop';

export async function plans(visitor, { server, login }) {
  const { page } = visitor;
  await server.register(login);
  await visitor.chooseLanguage();
  await visitor.tapRow('account.haveOne');
  await visitor.signIn(login);
  await visitor.see('account-without-plan', 'problems.plan_inactive');
  await server.setPlan(login.email, SUBSCRIBED);
  await visitor.tap('sync.now');
  await visitor.see('account-without-shop', 'account.noShopYet');
  await visitor.fill({ 'profile.businessName': 'Test Bakes' });
  await visitor.tap('profile.start');
  await visitor.text('orders.empty').waitFor();
  await page.goto('/purchases');
  await visitor.see('cloud-active', 'purchases.activeUntil');
  await visitor.inDeveloperTools(() => visitor.tap('Expire the Cloud plan'));
  await visitor.open('/purchases');
  await visitor.see('cloud-expired', 'purchases.endedOn');

  await visitor.loadShop({ orders: 20, seed: 1 });
  await visitor.inDeveloperTools(() => visitor.tap('Pro unlocked', 'checkbox'));
  await visitor.see('trial-over', 'trial.left');
  await visitor.visit('/orders/new', 'purchases.proBuy');
  await visitor.visit('/purchases', 'purchases.cloudBuy');

  await page.goto('/?no-store');
  await visitor.tap('orders.new');
  await visitor.see('no-store', 'purchases.noStore');

  await page.goto('/account?no-server');
  await visitor.see('no-server', 'account.noServer');
  await page.goto('/purchases?no-server&no-store');
  await visitor.see('no-server-or-store', 'purchases.justAskUs');

  await page.goto('/purchases');
  await visitor.tap('purchases.proBuy');
  await visitor.text('purchases.proBought').waitFor();
  await page.context().setOffline(true);
  await visitor.see('bought-and-offline', 'problems.offline');
}
