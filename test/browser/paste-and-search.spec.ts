import { balanceCard, expect, orderRows, takeOrder, tapsFor, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function paste(owner, message) {
  await owner.page.evaluate((text) => navigator.clipboard.writeText(text), message);
  await owner.tap('Paste message');
}

async function chooseContact(owner, contact) {
  owner.page.once('dialog', (dialog) => dialog.accept(contact));
  await owner.tap('Choose from contacts');
}

/** Leaves the shop with one customer, and Butter cake at Rs 1,500. */
async function sellOnce(owner) {
  await takeOrder(owner, { Customer: 'නිමල්', Phone: '077 123 4567', Address: '5, Temple Road' });
  await owner.tap('Back');
}

test("a saved customer's message becomes an order in three taps", async ({ owner }) => {
  await sellOnce(owner);
  const message = 'Hi can I get 3 butter cakes for tomorrow? +94771234567';
  const taps = await tapsFor(owner, async () => {
    await owner.tap('New order');
    await paste(owner, message);
    await expect(owner.the('region', 'Filled in')).toContainText(
      /නිමල්.*3 × Butter cake.*Due tomorrow/,
    );
    await expect(owner.text('Saved customer')).toBeVisible();
    await expect(owner.field('Notes')).toHaveValue(message);
    await owner.tap('Save');
  });
  expect(taps).toBe(3);
  await expect(balanceCard(owner)).toContainText('Rs 4,500');
  await owner.tap('Back');
  await owner.tab('Customers');
  await expect(owner.all('button', /නිමල්/)).toHaveCount(1);
});

test('a paste stores nothing, outlives a restart, and waits for an unclear quantity', async ({
  owner,
}) => {
  await sellOnce(owner);
  await owner.tap('New order');
  await paste(owner, 'Name: Sample Buyer\nAddress: 12, Lake Road, Kandy\nButter cake');
  await expect(owner.text('A quantity was not clear')).toBeVisible();
  await owner.tap('Save');
  await expect(owner.field('Quantity')).toBeFocused();

  await owner.page.goto('/');
  await owner.tab('Customers');
  await expect(owner.text('1 customer')).toBeVisible();
  await owner.tab('Orders');
  await owner.tap('New order');
  await expect(owner.field('Address')).toHaveValue('12, Lake Road, Kandy');
  await owner.fill({ Quantity: '1' });
  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 1,500');
});

test('a paste keeps what was typed, and Undo takes back the rest', async ({ owner }) => {
  await sellOnce(owner);
  await owner.tap('New order');
  await owner.fill({ Item: 'Candles', 'Unit price': '50' });
  await paste(owner, '2 butter cakes 0771234567');
  await expect(owner.all('textbox', 'Item')).toHaveCount(2);
  await expect(owner.text('Rs 3,050')).toBeVisible();
  await owner.tap('Paste message');
  await expect(owner.text('already in this order')).toBeVisible();

  await owner.tap('Undo');
  await expect(owner.all('textbox', 'Item')).toHaveValue('Candles');
  for (const label of ['Customer', 'Phone', 'Notes'])
    await expect(owner.field(label)).toHaveValue('');
  await expect(owner.text('Saved customer')).toBeHidden();
});

test('a later message adds a line to a stored order', async ({ owner }) => {
  await sellOnce(owner);
  await takeOrder(owner, { Item: 'Cupcake', 'Unit price': '100' });
  await owner.tap('Edit');
  await paste(owner, 'also 1 butter cake');
  await expect(owner.all('textbox', 'Item')).toHaveCount(2);
  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 2,000');
});

test('a weight of an item without a unit says what would cure it', async ({ owner }) => {
  await sellOnce(owner);
  await owner.tap('New order');
  await paste(owner, 'Butter cake 1.5kg');
  await expect(owner.the('region', 'Filled in')).toContainText('Give it a unit such as kg');
});

test('an empty clipboard and an overlong message are each explained', async ({ owner }) => {
  await owner.tap('New order');
  await paste(owner, ' ');
  await expect(owner.text('Nothing to paste')).toBeVisible();
  await paste(owner, 'Do you have cake? '.repeat(5000));
  await expect(owner.the('region', 'Nothing to fill in')).toContainText('it was shortened');
  expect(await owner.field('Notes').inputValue()).toHaveLength(5000);
});

test('a name is found in another script wherever it is searched for', async ({ owner }) => {
  await sellOnce(owner);
  await takeOrder(owner, { Customer: 'Namal', Item: 'කිරිබත්' });
  await owner.tap('Back');
  await owner.tab('Customers');
  for (const search of ['nimal', '4567']) {
    await owner.fill({ Search: search });
    await expect(owner.all('button', /Owes/)).toHaveText([/නිමල්/]);
  }
  await owner.tab('Items');
  await owner.fill({ Search: 'kiribath' });
  await expect(owner.all('button', /Rs/)).toHaveText([/කිරිබත්/]);
  await owner.tab('Orders');
  await owner.fill({ Search: 'நிமல்' });
  await expect(orderRows(owner)).toHaveText([/නිමල්/]);
  await owner.tap('New order');
  await owner.fill({ Customer: 'nimal' });
  await expect(owner.the('button', 'Namal')).toBeHidden();
  await owner.tap('නිමල් 077 123 4567');
  await expect(owner.field('Address')).toHaveValue('5, Temple Road');
});

test("a contact fills in a customer, and inherits nobody else's address", async ({ owner }) => {
  await owner.tab('Customers');
  await owner.tap('New customer');
  await chooseContact(owner, 'refused');
  await expect(owner.text("Kadebook can't see your contacts")).toBeVisible();
  await owner.tap('Cancel');
  await chooseContact(owner, 'Amal; 0711111111, +94711111111; 9, Hill Street');
  await expect(owner.field('Phone')).toHaveValue('0711111111');
  await owner.tap('Save');

  await owner.tab('Orders');
  await owner.tap('New order');
  await owner.tap('Amal 0711111111');
  await expect(owner.field('Address')).toHaveValue('9, Hill Street');
  await chooseContact(owner, 'Kamal; 0722222222');
  await expect(owner.field('Customer')).toHaveValue('Kamal');
  await expect(owner.field('Address')).toHaveValue('');
  await expect(owner.the('checkbox', 'Save customer for next time')).toBeVisible();
});
