import { expect, orderRows, takeOrder, test } from './fixtures';

const rowsOf = (owner, list) => owner.the('group', list).getByRole('button');
const centsIn = (text) => Math.round(text.match(/Rs\s([\d,.]+)/)[1].replaceAll(',', '') * 100);

async function openReports(owner) {
  await owner.tab('More');
  await owner.tap(/^Reports/);
}

test('a part month is compared with the same days before, and the chart answers a touch', async ({
  newcomer: owner,
  page,
}) => {
  await page.clock.install({ time: '2026-12-01T10:00+05:30' });
  await owner.onboard();
  for (const [day, Advance] of [
    ['2026-12-05', '2000'],
    ['2026-12-06', '3300'],
    ['2027-01-01', '1000'],
    ['2027-01-05', '1500'],
  ]) {
    await page.clock.setSystemTime(`${day}T10:00+05:30`);
    await takeOrder(owner, { Advance });
    await owner.tap('Back');
  }
  await page.clock.fastForward('01:00');
  await openReports(owner);

  const revenue = owner.the('button', /^Revenue collected/);
  await expect(revenue).toHaveAccessibleName(
    'Revenue collected Rs 2,500 Up 25% Compared with Rs 2,000 for 1–5 Dec 2026',
  );
  await expect(owner.the('button', /^Owed for this period Rs\s4,100 2 orders/)).toBeVisible();
  await expect(owner.the('button', /^Total outstanding Rs\s5,400 3 orders/)).toBeVisible();

  const chart = owner.the(
    'img',
    'Revenue by day, 1–5 Jan 2027. Highest: Rs 1,500, 5 Jan 2027. Lowest: Rs 0, 2 Jan 2027.',
  );
  await chart.hover();
  await page.mouse.down();
  await expect(owner.the('button', '3 Jan 2027 Rs 0')).toBeVisible();
  await page.mouse.move(20, (await chart.boundingBox()).y + 80);
  await page.mouse.up();
  await owner.tap('1 Jan 2027 Rs 1,000');
  await expect(orderRows(owner)).toHaveText([/Rs\s1,000.*#3/]);
  await owner.tap('Back');

  await owner.tap('Show as a list');
  await expect(owner.all('button', /^\d Jan 2027/)).toHaveText([
    /1,500/,
    /Rs\s0/,
    /Rs\s0/,
    /Rs\s0/,
    /1,000/,
  ]);
  await owner.tap('Back');

  await owner.tap('Last month', 'radio');
  await expect(revenue).toContainText('Rs 5,300');
  await owner.tap('All time', 'radio');
  await expect(revenue).toHaveAccessibleName('Revenue collected Rs 7,800');
  await owner.tap(revenue);
  await expect(owner.the('region', '4 payments')).toContainText('Rs 7,800');
});

test('every row opens a list that adds up to its figure', async ({ newcomer: owner, page }) => {
  // Late in a month, so that the count of orders tells the week's report from the month's.
  await page.clock.install({ time: '2027-01-24T17:00+05:30' });
  await owner.onboard();
  // Tall enough for a list to draw a week's rows.
  await page.setViewportSize({ width: 390, height: 3000 });
  await owner.loadShop();
  await openReports(owner);
  await owner.tap('7 days', 'radio');
  await expect(rowsOf(owner, 'Orders by status').first()).toContainText(/1\d orders/);

  const lists = ['Revenue by payment method', 'Orders by status', 'Top customers', 'Top items'];
  for (const list of lists) {
    const rows = await rowsOf(owner, list)
      .filter({ hasText: /Rs\s[1-9]/ })
      .all();
    expect(rows.length).toBeGreaterThan(0);
    for (const row of rows) await expectToAddUp(row, (text) => text);
  }
  await expectToAddUp(rowsOf(owner, 'Unpaid orders').first(), (text) => text.split('Balance')[1]);

  async function expectToAddUp(row, amountPart) {
    const figure = centsIn(await row.innerText());
    await owner.tap(row);
    expect(centsIn(await owner.the('region').innerText())).toBe(figure);
    const listed = async () =>
      (await orderRows(owner).allInnerTexts()).reduce(
        (sum, text) => sum + centsIn(amountPart(text)),
        0,
      );
    await expect.poll(listed).toBe(figure);
    await owner.tap('Back');
  }
});

test('Show all carries a ranking on past the first five', async ({ owner }) => {
  await owner.loadShop();
  await openReports(owner);
  await owner.tap('All time', 'radio');
  await expect(rowsOf(owner, 'Orders by status').first()).toContainText('640 orders');
  for (const list of ['Top customers', 'Top items']) {
    const best = await rowsOf(owner, list).allInnerTexts();
    await owner.tap(rowsOf(owner, list).last());
    await expect(owner.the('group', list)).toBeHidden();
    const all = owner.all('button', /Rs/);
    await expect(all.nth(5)).toBeVisible();
    expect([...(await all.allInnerTexts()).slice(0, 5), 'Show all']).toEqual(best);
    await owner.tap('Back');
  }
});

test('a report starts empty, opens an item of any name, and follows a payment', async ({
  owner,
}) => {
  const name = 'Saree 50%25 off & more/?a=b+c #1';
  await openReports(owner);
  await owner.tap('Create order');
  await owner.fill({ Customer: 'Nimal', Item: name, 'Unit price': '900' });
  await owner.tap('Save');
  await owner.the('heading', 'Order #1').waitFor();
  await owner.tap('Back');
  await expect(owner.text('No revenue in this period')).toBeVisible();

  await owner.tap(rowsOf(owner, 'Top items'));
  await expect(owner.the('heading', name)).toBeVisible();
  await expect(owner.the('region', '1 sold')).toContainText('Rs 900');
  await owner.tap('Back');

  await owner.tap(rowsOf(owner, 'Unpaid orders').last());
  for (const button of ['Add payment', 'Save', 'Back']) await owner.tap(button);
  await expect(owner.the('button', 'Cash Rs 900 1 payment')).toBeVisible();
  await expect(owner.text('Nobody owes you anything')).toBeVisible();
});
