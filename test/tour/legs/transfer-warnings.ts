import { fileSharedBy, pickWith } from '../../../dev/scripts/owner-files';
import type { Visitor } from '../visitor';

const TRIAL_OVERFLOW_ROWS = Array.from(
  { length: 21 },
  (_, index) => `${index + 1},2026-11-03,Customer ${index + 1},LKR,Bun,1,80`,
);
// Its first four headings are those of one file of a Kadebook export.
const ORDERS_CSV = [
  'Order number,Date,Customer,Currency,Item,Qty,Price',
  ...TRIAL_OVERFLOW_ROWS,
].join('\n');
const CUSTOMERS_CSV = 'Name,Phone\nCustomer 1,\n';

/** The warnings of the import and restore previews. */
export async function visitTransferWarnings(visitor: Visitor): Promise<void> {
  await visitor.onboard();
  await visitor.open('/import');
  await pickCsv(visitor, 'orders.csv', ORDERS_CSV);
  await visitor.text('importing.partOfExport').waitFor();
  await visitor.see('import-over-trial', 'importing.overTrial');
  await visitor.tap('importing.withoutOrders');
  await visitor.text('importing.done').waitFor();

  await visitor.open('/export');
  const backupPath = await (await fileSharedBy(visitor, 'exporting.zip')).path();
  await pickBackup(visitor, backupPath);
  await visitor.see('restore-nothing-new', 'restore.nothingNew');

  await visitor.open('/import');
  await pickCsv(visitor, 'people.csv', CUSTOMERS_CSV);
  await visitor.see('import-nothing-new', 'importing.nothingNew');
  await visitor.tap(/^people/);
  await visitor.tap('shell.items', 'checkbox');
  await visitor.tap(/^Phone/);
  await visitor.see('import-missing-column', 'importing.sayColumn');
  await visitor.tap('common.done');

  await recreateItem(visitor, 'Bun');
  await pickBackup(visitor, backupPath);
  await visitor.tap(visitor.holding('restore.bringBack'), 'checkbox');
  await visitor.tap('restore.restore');
  await visitor.see('restore-item-skipped', 'restore.leftDeleted');
  await visitor.tap('shell.goHome');
  await visitor.text('orders.empty').waitFor();

  await visitor.loadShop({ orders: 1, seed: 1 });
  await pickBackup(visitor, backupPath);
  await visitor.see('restore-other-name', 'restore.otherName');
}

/** Deletes the item and creates another with its `name`, which blocks restoring the first. */
async function recreateItem(visitor: Visitor, name: string): Promise<void> {
  await visitor.open('/items');
  await visitor.tapRow(name);
  await visitor.tap('common.delete');
  await visitor.the('dialog').waitFor();
  await visitor.tap('common.delete');
  await visitor.tap('items.add');
  await visitor.fill({ 'common.name': name, 'items.price': '90' });
  await visitor.tap('common.save');
  await visitor.the('heading', 'shell.items').waitFor();
}

async function pickBackup(visitor: Visitor, path: string): Promise<void> {
  await visitor.open('/restore');
  await pickWith(visitor, 'restore.choose', path);
}

function pickCsv(visitor: Visitor, name: string, content: string): Promise<void> {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return pickWith(visitor, 'restore.choose', file);
}
