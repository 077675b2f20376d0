import { runWithDatabasePaused } from '../database-pause';

/** Each failure has a way on, and the shop's one order is still there after it. */
export async function mishaps(visitor) {
  const { page } = visitor;
  const flip = (label) => visitor.inDeveloperTools(() => visitor.tap(label, 'checkbox'));
  async function recover(button) {
    await visitor.tap(button);
    await visitor.the('button', /Nimal/).waitFor();
  }

  await visitor.onboard();
  await flip('The next save fails');
  await visitor.tap('orders.create');
  await visitor.fill({
    'editor.customer': 'Nimal',
    'editor.item': 'Bun',
    'editor.unitPrice': '80',
  });
  await visitor.tap('common.save');
  await visitor.the('alert').waitFor();
  await visitor.see('save-failed', 'orders.new');
  await visitor.tap('common.save');
  await visitor.text('receipts.generate').waitFor();

  await flip('The next PDF fails');
  await visitor.tapRow('Nimal');
  await visitor.tap('receipts.shareReceipt');
  await visitor.see('receipt-failed', 'receipts.failed');

  await flip('The next preview fails');
  await visitor.tapRow('Nimal');
  await visitor.detour('preview-failed', 'receipts.generate', 'receipts.failedBody');

  await flip('The next save fails');
  await visitor.tapRow('Nimal');
  await visitor.tap('payments.add');
  await visitor.tap('common.save');
  await visitor.see('payment-failed', 'problems.writeFailed');
  await visitor.tap('common.close');

  await runWithDatabasePaused(page, async () => {
    await visitor.open('/due');
    await visitor.the('progressbar', 'common.loading').waitFor();
    await visitor.onStop('loading');
  });

  for (const path of ['/orders/gone', '/customers/gone', '/items/gone', '/nowhere']) {
    await visitor.visit(path, 'shell.missing');
    await recover('shell.goHome');
  }

  await flip('Notifications are blocked');
  await visitor.open('/settings/morning');
  await visitor.tap('morning.tellMe', 'switch');
  await visitor.see('morning-blocked', 'morning.blocked');
  await flip('The phone has a screen lock');
  await visitor.visit('/settings/lock', 'lock.noScreenLock');
  await flip('Reading fails');
  await visitor.visit('/who-owes', 'shell.loadFailed');
  await visitor.visit('/reports', 'shell.loadFailed');

  await page.goto('/?newer-database');
  await visitor.see('newer-database', 'shell.newerDatabase');
  await page.goto('/?no-database');
  await visitor.see('start-failed', 'shell.startFailed');
  await recover('common.retry');

  await visitor.tab('shell.more');
  await visitor.tap('Developer tools');
  await visitor.tap('This screen crashes', 'checkbox');
  await visitor.see('crash', 'shell.loadFailed');
  await recover('common.retry');

  await visitor.open('/settings/morning');
  await visitor.tap('morning.tellMe', 'switch');
  await visitor.see('morning', '7:00');
  await visitor.open('/settings/lock');
  page.once('dialog', (prompt) => prompt.accept());
  await visitor.tap('lock.lockApp', 'switch');
  await page.getByRole('switch', { checked: true }).waitFor();
  await page.reload();
  await visitor.see('locked', 'lock.locked');
}
