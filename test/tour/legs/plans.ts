export async function plans(visitor) {
  const { page } = visitor;
  await visitor.onboard();
  await visitor.loadShop({ orders: 20, seed: 1 });
  await visitor.inDeveloperTools(() => visitor.tap('Pro unlocked', 'checkbox'));
  await visitor.see('trial-over', 'trial.left');
  await visitor.visit('/orders/new', 'purchases.proBuy');
  await visitor.visit('/purchases', 'purchases.cloudBuy');

  await page.goto('/?no-store');
  await visitor.tap('orders.new');
  await visitor.see('no-store', 'purchases.noStore');

  await page.goto('/purchases');
  await visitor.tap('purchases.proBuy');
  await visitor.text('purchases.proBought').waitFor();
  await page.context().setOffline(true);
  await visitor.see('bought-and-offline', 'problems.offline');
}
