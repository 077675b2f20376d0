import { readFileSync } from 'node:fs';

import { expect, orderRows, takeOrder, test } from './fixtures';
import { fileSharedBy, textSharedBy } from '../../dev/scripts/owner-files';
import { readPdf } from '../support/pdf';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-01-08T10:00+05:30' }));

async function takeOrderFor(owner, day, fields) {
  await owner.tap('New order');
  await owner.fill({ Item: 'Butter cake', Quantity: '2', 'Unit price': '1,500', ...fields });
  await owner.tap(day, 'checkbox');
  await owner.tap('Save');
  await owner.the('button', 'Delivery label').waitFor();
  await owner.tap('Back');
}

const beside = (owner, day, name) => owner.the('group', day).getByRole('button', { name });

test('an owner sees what is due, shares what to make, and prints labels', async ({
  owner,
  page,
}) => {
  await takeOrderFor(owner, 'Today', { Customer: 'Amal' });
  await takeOrderFor(owner, 'Tomorrow', { Customer: 'Bimal', Advance: '1000', Notes: 'No nuts' });
  await takeOrderFor(owner, 'Tomorrow', { Customer: 'Chamal', Quantity: '3' });
  await owner.tap(/^Due 1 today · 2 tomorrow/);
  await expect(orderRows(owner)).toContainText(['Amal', 'Bimal', 'Chamal']);

  await owner.tap(beside(owner, 'Tomorrow', 'To make'));
  expect(await textSharedBy(owner, 'Share list')).toBe(
    'To make\n\nSaturday 9 Jan\n• Butter cake: 5',
  );
  await owner.tap('Butter cake 5 2 orders · 1 with notes');
  await expect(orderRows(owner)).toContainText([/Bimal.*No nuts/, 'Chamal']);
  await owner.tap('Back');
  await owner.tap('Earlier');
  await owner.tap('7 days', 'radio');
  await expect(owner.the('button', /^Butter cake 7 3 orders/)).toBeVisible();
  await owner.tap('Back');

  await owner.tap(beside(owner, 'Tomorrow', 'Labels'));
  await expect(owner.text('No address on #2, #3')).toBeVisible();
  await owner.tap('Add address');
  await owner.fill({ Address: '12, Lake Road, Kandy' });
  await owner.tap('Save');
  await expect(owner.text('No address on #3')).toBeVisible();
  const file = await fileSharedBy(owner, 'Share');
  expect(file.suggestedFilename()).toBe('Labels 2027-01-09 - Test Bakes.pdf');
  expect((await readPdf(readFileSync(await file.path()))).pages).toMatchObject([
    { text: expect.stringMatching(/#2 .* Bimal 12, Lake Road, Kandy .* Rs 2,000/) },
    { text: expect.stringMatching(/#3 .* Chamal .* Rs 4,500/) },
  ]);
  await owner.tap('Back');

  await page.clock.fastForward('24:00:00');
  await expect(owner.the('group', 'Overdue')).toContainText('1 order');
  await expect(owner.the('group', 'Today')).toContainText('2 orders');
  await owner.tap(orderRows(owner).first());
  await owner.tap('Delivery label');
  expect((await fileSharedBy(owner, 'Share')).suggestedFilename()).toBe(
    'Delivery label 1 - Test Bakes.pdf',
  );
});

test('the morning notification counts an order taken after it was switched on', async ({
  owner,
}) => {
  await takeOrderFor(owner, 'Today', { Customer: 'Amal' });
  await owner.tab('More');
  await owner.tap(/^Morning notification/);
  await owner.tap('Tell me what is due', 'switch');
  await owner.tap('Back');
  await owner.tab('Dashboard');
  await takeOrderFor(owner, 'Tomorrow', { Customer: 'Bimal' });
  await owner.tab('More');
  await owner.tap('Developer tools');
  await owner.tap('1 order is due today 9 Jan, 7:00 · 1 more is overdue.');
  await expect(owner.the('heading', 'Due')).toBeVisible();
});

test('a locked app starts with nothing of the shop showing, even from a link', async ({
  owner,
  page,
}) => {
  let isOwner = true;
  page.on('dialog', (prompt) => (isOwner ? prompt.accept() : prompt.dismiss()));
  await takeOrder(owner);
  const link = page.url();
  await owner.tap('Back');
  await owner.tab('More');
  await owner.tap(/^App lock/);
  await owner.tap('Lock Kadebook', 'switch');
  await expect(owner.the('switch')).toBeChecked();

  isOwner = false;
  await Promise.all([page.waitForEvent('dialog'), page.goto(link)]);
  await expect(owner.all('button')).toHaveText([/Unlock/]);
  await expect(owner.text('Sample Cakes')).toBeHidden();
  isOwner = true;
  await owner.tap('Unlock');
  await expect(owner.text('Sample Cakes')).toBeVisible();
});
