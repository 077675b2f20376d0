import { LONG_CUSTOMER_NAME } from '../long-names';
import type { Visitor } from '../visitor';

const PHONE_NUMBER = '077 000 0001';
const ONE_MONTH_MS = 31 * 86_400_000;
const LONG_ORDER_ITEMS = [
  'Love cake',
  'කිරිබත්',
  'பால் அப்பம்',
  'Ribbon cake with sugar flowers',
  'Rolls',
  'Kokis',
];

/** A settled order, the same shop a month later, and the editor's banners and collapsed lines. */
export async function visitRepeatOrder(visitor: Visitor): Promise<void> {
  const { page } = visitor;
  await visitor.onboard();
  await visitor.tap('orders.create');
  await visitor.fill({
    'editor.customer': LONG_CUSTOMER_NAME,
    'common.phone': PHONE_NUMBER,
    'editor.item': 'Butter cake',
    'editor.unitPrice': '1500',
    'editor.advance': '1500',
  });
  await visitor.tap('common.save');
  await visitor.detour('label-without-address', 'labels.one', 'labels.noAddress');
  await visitor.tap('status.markProcessing');
  await visitor.tap('status.markDelivered');
  await visitor.see('undo', 'common.undo');
  const orderPath = new URL(page.url()).pathname;

  await page.clock.setSystemTime(Date.now() + ONE_MONTH_MS);
  await page.goto('/');
  await visitor.see('all-done', 'dashboard.allDone');
  await visitor.visit('/reports', 'reports.noOrders');

  await visitor.open('/items');
  await visitor.tapRow('Butter cake');
  await visitor.fill({ 'items.price': '1800' });
  await visitor.tap('common.save');
  await visitor.fill({ 'common.search': 'Sarong' });
  await visitor.see('nothing-found', 'common.nothingFoundBody');

  await visitor.open(orderPath);
  await visitor.tapRow('orders.repeat');
  await visitor.see('price-changed', 'editor.priceChanged');
  await visitor.fill({ 'common.phone': '077 000 0002' });
  await visitor.tap('common.back');
  await visitor.text('receipts.generate').waitFor();
  await page.goto('/orders/new');
  await visitor.text('editor.resumed').waitFor();
  await visitor.see('resumed-with-new-phone', 'editor.updatesCustomer');
  await visitor.fill({ 'editor.customer': 'Nimal', 'common.phone': PHONE_NUMBER });
  await visitor.text('editor.knownPhone').waitFor();
  await visitor.see('name-changed', 'editor.stillThem');

  await visitor.fill({ 'common.phone': '' });
  await visitor.tap('editor.saveCustomer', 'checkbox');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('Name: Ruwan\n500g butter cake'));
  await visitor.tap('paste.action');
  await visitor.see('paste-warnings', 'paste.keptTyped');
  await visitor.tap('common.save');
  await visitor.text('receipts.generate').waitFor();
  await visitor.tapRow('Nimal');
  await visitor.see('one-time-buyer', 'customers.oneOff');

  await visitor.tap('customers.newOrder');
  for (const item of LONG_ORDER_ITEMS) {
    await visitor.fill({ 'editor.item': item, 'editor.unitPrice': '1250' });
    await visitor.tap('editor.addLine');
  }
  await visitor.see('collapsed-lines', 'Love cake');
}
