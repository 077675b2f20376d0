const YEARS = 'from=2020-01-01&to=2049-12-31';
const AN_ORDER = /#\d/;

export async function demoShop(visitor) {
  await visitor.onboard();
  await visitor.loadShop();
  await visitor.see('dashboard', 'dashboard.attention');
  await visitor.peek('period', 'calendar.custom', 'radio');
  await visitor.visit('/orders', AN_ORDER);
  await visitor.fill({ 'common.search': '99999' });
  await visitor.see('nothing-found', 'orders.noMatchBody');
  await visitor.visit('/customers', 'customers.count_other');
  await visitor.visit('/items', 'items.count_other');
  await visitor.visit('/due', AN_ORDER);
  await visitor.detour('labels', 'labels.many', 'receipts.share');
  await visitor.visit('/to-make?span=week', 'day.shareList');
  await visitor.detour('to-make-item', 'orders.count_other', AN_ORDER);
  await visitor.visit('/who-owes', 'collecting.remind');
  await visitor.visit(`/figures/revenue?${YEARS}`, 'payments.count_other');
  await visitor.visit(`/figures/orders?${YEARS}`, 'dashboard.orderValue');
  await visitor.visit('/figures/outstanding', 'dashboard.outstanding');
  await visitor.open('/reports');
  await visitor.tap('calendar.lastMonth', 'radio');
  await visitor.see('reports', 'reports.topItems');
  await visitor.detour('reports-trend', 'reports.asList', 'reports.dayTrend');
  await visitor.visit(`/reports/customers?${YEARS}`, 'orders.count_other');
  await visitor.visit(`/reports/items?${YEARS}`, 'reports.sold');
  await visitor.detour('item-sales', 'reports.sold', AN_ORDER);
  await visitor.visit('/settings/profile', 'profile.receipts');

  await visitor.visit('/orders/new', 'editor.repeatRecent');
  await visitor.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await visitor.page.evaluate(() =>
    navigator.clipboard.writeText('Name: Ruwan\n0770000001\n2 butter cake for tomorrow'),
  );
  await visitor.tap('paste.action');
  await visitor.see('pasted', 'paste.filled');
  await visitor.peek('replace-draft', visitor.all('button', /×/).first());
}
