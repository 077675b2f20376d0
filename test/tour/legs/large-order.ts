import { LONG_BUSINESS_NAME, LONG_CUSTOMER_NAME, LONG_ITEM_NAME } from '../long-names';

const DAYS_LATER = 3 * 86_400_000;

/** One order's life, with long names and nine-digit amounts. */
export async function largeOrder(visitor) {
  const { page } = visitor;
  await visitor.onboard(LONG_BUSINESS_NAME);
  await visitor.tap('orders.create');
  await visitor.fill({
    'editor.customer': LONG_CUSTOMER_NAME,
    'common.phone': '077 000 0001',
    'common.address': '1182/14B, Sri Jayawardenepura Mawatha, Rajagiriya',
    'editor.item': LONG_ITEM_NAME,
    'editor.unitPrice': '987654321.50',
    'money.deliveryFee': '1500',
    'editor.advance': '123456789',
    'common.notes': 'No nuts. Ring twice.',
  });
  await visitor.peek('calendar', 'editor.dueDate');
  await visitor.tap('editor.dueDate');
  await visitor.tap('common.done');
  await visitor.see('editor', 'money.total');
  await visitor.tap('common.save');
  await visitor.see('order', 'receipts.generate');
  const order = new URL(page.url()).pathname;

  await visitor.tap('payments.add');
  await visitor.fill({ 'payments.amount': '999999999' });
  await visitor.tap('common.save');
  await visitor.the('alert').waitFor();
  await visitor.see('payment-error', 'payments.method');
  await page.clock.setSystemTime(Date.now() + DAYS_LATER);
  await page.reload();
  await visitor.peek('payment-edit', visitor.holding('payments.cash'));
  await visitor.peek('order-delete', 'common.delete');
  await visitor.detour('order-edit', 'common.edit', 'editor.editTitle');
  await visitor.detour('receipt', 'receipts.generate', 'receipts.title');
  await visitor.detour('label', 'labels.one', 'English');
  await visitor.tapRow(LONG_CUSTOMER_NAME);
  await visitor.see('customer', 'customers.history');
  await visitor.peek('lump-sum', 'dashboard.collect');
  await visitor.peek('customer-has-orders', 'common.delete');
  await visitor.detour('statement', 'statements.title', 'receipts.share');
  await visitor.detour('customer-edit', 'common.edit', 'customers.edit');

  for (const path of ['/', '/orders', '/customers', '/who-owes', '/due/overdue']) {
    await visitor.visit(path, LONG_CUSTOMER_NAME);
  }
  await visitor.open('/reports');
  await visitor.tap('calendar.week', 'radio');
  await visitor.see('reports', 'reports.topItems');
  await visitor.visit('/items', LONG_ITEM_NAME);
  await visitor.tapRow(LONG_ITEM_NAME);
  await visitor.see('item-edit', 'items.edit');
  await visitor.peek('item-delete', 'common.delete');

  await visitor.open(order);
  await visitor.tap('cancelling.action');
  await visitor.tap('cancelling.nothing', 'checkbox');
  await visitor.see('cancel', 'cancelling.youKeep');
  await visitor.tap('cancelling.action');
  await visitor.see('cancelled', 'cancelling.kept');
  await visitor.peek('refund', 'cancelling.addRefund');

  await visitor.open('/orders/new');
  await visitor.fill({ 'editor.customer': 'Nimal' });
  await visitor.tap('common.back');
  await page.goto(order);
  await visitor.detour('unfinished', 'orders.repeat', 'editor.unfinishedTitle');

  await visitor.open('/settings/profile');
  await visitor.tap('profile.currency');
  await visitor.fill({ 'common.search': 'USD' });
  await visitor.tap(/USD/, 'radio');
  await visitor.peek('currency-change', 'common.save');
}
