import { balanceCard, expect, test } from './fixtures';

const getCollapsedLines = (owner) => owner.all('button', / × Rs/);

/** Line n is "Dish n" at Rs 100 × n, unless `overrides[n]` replaces its fields. */
async function enterLines(owner, lineCount, overrides = {}) {
  await owner.tap('New order');
  await owner.fill({ Customer: 'Caterer' });
  for (let number = 1; number <= lineCount; number++) {
    if (number > 1) await owner.tap('Add line');
    await owner.fill({ Item: `Dish ${number}`, 'Unit price': `${number}00`, ...overrides[number] });
  }
}

test('a short order keeps every line expanded', async ({ owner }) => {
  await enterLines(owner, 5);
  await expect(owner.all('textbox', 'Item')).toHaveCount(5);
});

test('adding a line to a long order collapses only the complete lines', async ({ owner }) => {
  await enterLines(owner, 7, { 2: { 'Unit price': '' } });
  await expect(getCollapsedLines(owner)).toHaveText([
    /Dish 1/,
    /Dish 3/,
    /Dish 4/,
    /Dish 5/,
    /Dish 6/,
  ]);
  await expect(owner.all('textbox', 'Item').first()).toHaveValue('Dish 2');
});

test('a collapsed line of a saved order can be edited', async ({ owner }) => {
  await enterLines(owner, 7);
  await owner.tap('Save');
  await owner.tap('Edit');
  await owner.tap(/^Dish 3/);
  await owner.fill({ Quantity: '2' });
  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 3,100');
});

test('removing a line keeps the values of the collapsed lines after it', async ({ owner }) => {
  await enterLines(owner, 7);
  await owner.tap(/^Dish 2/);
  await owner.tap('Remove line 2');
  await owner.tap(/^Dish 4/);
  await expect(owner.all('textbox', 'Unit price').first()).toHaveValue('400');
  await owner.tap('Save');
  await expect(balanceCard(owner)).toContainText('Rs 2,600');
});

test('Save expands a collapsed line that has an error', async ({ owner }) => {
  const tooLongName = 'x'.repeat(300);
  await enterLines(owner, 7, { 2: { Item: tooLongName } });
  await owner.tap('Save');
  await expect(owner.all('textbox', 'Item').first()).toHaveValue(tooLongName);
  await expect(owner.the('alert')).toBeInViewport();
});
