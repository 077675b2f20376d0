import { LANGUAGE_NAMES } from '@/i18n';

const SCREENS = {
  '/orders': 'orders.empty',
  '/customers': 'customers.empty',
  '/items': 'items.empty',
  '/more': 'reports.summary',
  '/due': 'day.nothingDue',
  '/due/overdue': 'day.nothingOverdue',
  '/due/labels': 'labels.none',
  '/to-make': 'day.nothingToMake',
  '/who-owes': 'collecting.nobodyBody',
  '/figures/revenue': 'dashboard.nothingInPeriod',
  '/figures/outstanding': 'dashboard.nobodyOwesBody',
  '/figures/orders': 'dashboard.nothingInPeriod',
  '/reports': 'orders.empty',
  '/reports/items': 'reports.topItems',
  '/reports/customers': 'reports.topCustomers',
  '/settings/language': 'profile.languageHint',
  '/help': 'help.ordering',
  '/privacy': 'privacy.onPhone',
};

export async function emptyShop(visitor) {
  await visitor.page.goto('/');
  await visitor.see('welcome', 'English');
  await visitor.tap(LANGUAGE_NAMES[visitor.language]);
  await visitor.tap('profile.start');
  await visitor.the('alert').waitFor();
  await visitor.see('onboarding-error', 'profile.businessName');
  await visitor.peek('currency', 'profile.currency');
  await visitor.fill({ 'profile.businessName': 'Test Bakes' });
  await visitor.tap('profile.start');
  await visitor.see('dashboard', 'orders.empty');

  for (const [path, proof] of Object.entries(SCREENS)) await visitor.visit(path, proof);

  for (const records of ['orders', 'items', 'customers']) {
    await visitor.open(`/${records}/new`);
    await visitor.the('heading', `${records}.new`).waitFor();
    await visitor.tap('common.save');
    await visitor.the('alert').waitFor();
    await visitor.see(`${records}-new-error`, `${records}.new`);
  }
  visitor.page.once('dialog', (prompt) => prompt.accept('refused'));
  await visitor.peek('contacts-refused', 'phoneBook.pick');
  await visitor.fill({ 'common.name': 'Nimal' });
  await visitor.peek('discard', 'common.back');
  await visitor.tap('common.save');
  await visitor.field('common.name').waitFor({ state: 'hidden' });
  await visitor.open('/customers');
  await visitor.tapRow('Nimal');
  await visitor.see('customer', 'customers.noDetails');
  await visitor.peek('customer-delete', 'common.delete');
}
