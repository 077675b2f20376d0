import { balanceCard, expect, SAMPLE_ORDER, takeOrder, test } from './fixtures';

/** The app's clock stands still between the taps, so the second always comes too soon. */
async function tapTwice({ page }, target, betweenTaps) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await tap();
  await betweenTaps();
  await tap();
  await page.clock.resume();
}

test('a double tap neither saves a payment, nor skips a status, nor removes two lines', async ({
  newcomer: owner,
  page,
}) => {
  await page.clock.install();
  await owner.onboard();
  await takeOrder(owner);

  await tapTwice(owner, owner.the('button', 'Add payment'), () => owner.field('Amount').waitFor());
  await owner.tap('Close');
  await expect(balanceCard(owner)).toContainText('Unpaid');

  const processing = () => expect(balanceCard(owner)).toContainText('Processing');
  await tapTwice(owner, owner.the('button', 'Mark Processing'), processing);
  await processing();

  await owner.tap('Edit');
  await owner.tap('Add line');
  await owner.tap('Add line');
  const twoLines = () => expect(owner.all('textbox', 'Item')).toHaveCount(2);
  await tapTwice(owner, owner.the('button', 'Remove line 2'), twoLines);
  await twoLines();
});

test('a saved payment can be undone', async ({ owner }) => {
  await takeOrder(owner);
  await owner.tap('Add payment');
  await owner.tap('Save');
  await owner.tap('Undo');
  await expect(balanceCard(owner)).toContainText('Unpaid');
});

test("correcting a name's spelling keeps the one customer and their phone", async ({ owner }) => {
  await takeOrder(owner, { Customer: 'Nimla', Phone: '0771234567', Address: '5, Temple Road' });
  await owner.tap('Edit');
  await owner.fill({ Address: '88, Galle Road', Customer: 'Nimal' });
  await owner.tap('Correct the name');
  await expect(owner.field('Address')).toHaveValue('88, Galle Road');
  await owner.tap('Save');
  await balanceCard(owner).waitFor();
  await owner.tap('Back');
  await owner.tab('Customers');
  await expect(owner.all('button', /Nim/)).toHaveText([/Nimal.*0771234567/]);
});

test("a picked price survives a note in the name, and another item's name brings its own", async ({
  owner,
}) => {
  await takeOrder(owner, { Item: 'Bun', 'Unit price': '100' });
  await owner.tap('Back');
  await takeOrder(owner);
  await owner.tap('Edit');
  const price = owner.field('Unit price');
  for (const [Item, shown] of [
    ['Bun', '100'],
    ['Bundt cake', '1500'],
    [SAMPLE_ORDER.Item, '1500'],
    ['Bu', '1500'],
  ]) {
    await owner.fill({ Item });
    await expect(price).toHaveValue(shown);
  }
  await owner.tap(/^Bun /);
  await owner.fill({ Item: 'Bun, no seeds' });
  await expect(price).toHaveValue('100');
});

test("changing an item's unit leaves old orders as they were sold", async ({ owner }) => {
  await owner.tab('Items');
  await owner.tap('New item');
  await owner.fill({ Name: 'Butter cake', 'Default price': '1500', Unit: 'kg' });
  await owner.tap('Save');
  await owner.tab('Dashboard');
  await takeOrder(owner);
  await owner.tap('Back');
  await owner.tab('Items');
  await owner.tap(/Butter cake/);
  await owner.fill({ Unit: 'slice' });
  await owner.tap('Save');
  await owner.tab('Orders');
  await owner.tap(/#1 /);
  await expect(owner.text('2 kg × Rs 1,500')).toBeVisible();
});
