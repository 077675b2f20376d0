import { pickWith } from '../../../dev/scripts/owner-files';
import { OWN_SHEET } from '../../support/sample-sheets';
import { runWithDatabasePaused } from '../database-pause';
import type { Visitor } from '../visitor';

const SHEET = OWN_SHEET.replace('2026-11-03', '3/11/2026') + '2026-12-05,Ann,,Bun,2,,\n'.repeat(4);

export async function files(visitor) {
  const pick = (name, content) =>
    pickWith(visitor, 'restore.choose', { name, mimeType: '*/*', buffer: Buffer.from(content) });

  await visitor.onboard();
  await visitor.visit('/import', 'importing.invite');
  await pick('photo.jpg', [0xff, 0xd8, 0xff]);
  await visitor.see('import-refused', 'importing.notASheet');
  await pick('orders.csv', SHEET);
  await visitor.see('import-review', 'importing.questions');
  await visitor.peek('import-columns', /^orders/);
  await visitor.peek('import-findings', 'common.showAll');
  for (const answer of [/2026/, 'importing.Delivered', 'importing.owed']) {
    await visitor.tap(answer, 'checkbox');
    await visitor
      .the('checkbox', answer)
      .and(visitor.page.locator('[aria-checked=true]'))
      .waitFor();
  }
  await visitor.see('import-answered', 'importing.leftOut_other');
  await captureProgress(visitor, 'importing.start', 'importing.working');
  await visitor.see('import-done', 'importing.done');

  await visitor.visit('/export', 'exporting.neverBackedUp');
  const [backup] = await Promise.all([
    visitor.page.waitForEvent('download', { timeout: 0 }),
    captureProgress(visitor, 'exporting.zip', 'exporting.working'),
  ]);
  await visitor.see('export-shared', 'exporting.didItLeave');

  await visitor.open('/orders');
  await visitor.tapRow('#1');
  await visitor.tap('common.delete');
  await visitor.tap('common.delete');
  await visitor.text('orders.deleted').waitFor();
  await visitor.page.goto('/restore');
  await visitor.see('restore', 'restore.invite');
  await pick('notes.json', '{}');
  await visitor.see('restore-refused', 'restore.foreign');
  await pickWith(visitor, 'restore.choose', await backup.path());
  await visitor.tap(visitor.holding('restore.bringBack'), 'checkbox');
  await visitor.see('restore-review', 'restore.holds');
  await captureProgress(visitor, 'restore.restore', 'restore.working');
  await visitor.see('restore-done', 'restore.done');
}

/** Starts a job with `buttonKey` and adds a stop at its progress screen, titled `titleKey`. */
function captureProgress(visitor: Visitor, buttonKey: string, titleKey: string): Promise<void> {
  return runWithDatabasePaused(visitor.page, async () => {
    await visitor.tap(buttonKey);
    await visitor.see(titleKey.replace('.', '-'), titleKey);
  });
}
