import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { STRINGS } from '@/i18n/strings';
import { scriptRuns } from '@/lib/scripts';

import { fontsIn, readPdf } from '../support/pdf';
import { FULL_PROFILE, numberedLines, receiptPage, sampleReceipt } from '../support/receipts';
import { buyer, line, openShop } from '../support/shop';

/** As Android does it: offline, and as soon as the page has loaded. */
async function print(page, html) {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.context().setOffline(true);
  await page.setContent(html);
  const bytes = await page.pdf({ preferCSSPageSize: true });
  expect(requests).toEqual([]);
  return { ...(await readPdf(bytes)), fonts: fontsIn(bytes) };
}

const timesIn = (text, part) => text.split(part).length - 1;
const PLAIN = { discount: 0, deliveryFee: 0, advance: 0, dueDate: null };

test('a receipt with everything on it is one A4 page', async ({ page }) => {
  const { pages, text, fonts } = await print(page, await sampleReceipt({ payments: [500.5] }));
  expect(pages.map(({ size }) => size)).toEqual([[595, 842]]);
  expect(text).toBe(
    [
      'Test Bakes 18, Temple Road, Nugegoda 077 000 0000',
      'Customer Sample Cakes 071 234 5678 12, Lake Road, Kandy',
      'Receipt #1 Date 7 Jan 2027 Due date 15 Jan 2027 Payment Partial',
      'Item Quantity × price Amount Butter cake 2 × Rs 1,500 Rs 3,000',
      'How to pay Sample Bank, Kandy Test Bakes 0000-1234-5678',
      'Subtotal Rs 3,000 Discount −Rs 100 Delivery fee Rs 300 Total Rs 3,200',
      '7 Jan 2027 · Cash Rs 1,000 7 Jan 2027 · Bank Rs 500.50 Paid Rs 1,500.50 Balance Rs 1,699.50',
      'Thank you for your order',
    ].join(' '),
  );
  expect(fonts).toEqual(['Inter-Regular', 'Inter-SemiBold']);
});

test('a bare receipt has no empty headings, and rounds each line as the app does', async ({
  page,
}) => {
  const shop = await openShop();
  const id = await shop.place({ lines: ['A', 'B', 'C'].map((name) => line(name, 0.5, 10.01)) });
  expect((await print(page, await receiptPage(shop, id))).text).toBe(
    'Test Bakes Customer Sample Cakes Receipt #1 Date 7 Jan 2027 Payment Unpaid ' +
      'Item Quantity × price Amount A 0.5 × Rs 10.01 Rs 5.01 B 0.5 × Rs 10.01 Rs 5.01 ' +
      'C 0.5 × Rs 10.01 Rs 5.01 Total Rs 15.03 Paid Rs 0 Balance Rs 15.03',
  );
});

test('a paid receipt does not ask for payment', async ({ page }) => {
  const order = { ...PLAIN, lines: [line('Fudge', 0.145, 125)] };
  const { text } = await print(page, await sampleReceipt({ order, payments: [18.13] }));
  expect(text).toContain('Payment Paid');
  expect(text).toMatch(/Paid Rs 18\.13 Balance Rs 0 Thank you for your order$/);
});

for (const language of ['en', 'si', 'ta']) {
  test(`in ${language}, one line takes one page, all in the embedded fonts`, async ({ page }) => {
    const html = await sampleReceipt({
      language,
      profile: { name: 'ශ්\u200dරී ලංකා කේක් ගෙදර' },
      order: { buyer: buyer('ஸ்ரீ கொழும்பு கேக்') },
    });
    const { pages, fonts } = await print(page, html);
    expect(pages).toHaveLength(1);
    expect(new Set(fonts.map((name) => name.split('-')[0]))).toEqual(
      new Set(['Inter', 'NotoSansSinhala', 'NotoSansTamil']),
    );
    const loaded = await page.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
    );
    expect(new Set(loaded)).toEqual(new Set(['latin', 'sinhala', 'tamil']));
  });

  test(`in ${language}, 60 lines appear once each, unsplit, with the totals once`, async ({
    page,
  }) => {
    const html = await sampleReceipt({ language, order: { lines: numberedLines(60) } });
    const { pages, text } = await print(page, html);
    expect(pages).toHaveLength(5);
    expect(pages.filter((sheet) => sheet.text === '')).toEqual([]);
    for (let index = 0; index < 60; index++) {
      const whole = new RegExp(
        `S${index}S [a-z ]+ E${index}E 2 × \\S+ 1,0\\d\\d \\S+ ${(2000 + 2 * index).toLocaleString('en')}`,
        'i',
      );
      expect(pages.filter((sheet) => whole.test(sheet.text))).toHaveLength(1);
      expect(timesIn(text, `S${index}S`)).toBe(1);
    }
    // The subtotal, the total and the balance. Tamil groups the digits before these differently.
    const sums = ['23,540', '23,740', '22,740'];
    expect(sums.map((sum) => timesIn(text, sum))).toEqual([1, 1, 1]);
    expect(sums.map((sum) => timesIn(pages.at(-1).text, sum))).toEqual([1, 1, 1]);
  });

  test(`in ${language}, the longest texts and largest amounts stay on the paper`, async ({
    page,
  }) => {
    const html = await sampleReceipt({
      language,
      profile: {
        name: 'W'.repeat(200),
        bankDetails: 'Y'.repeat(5000),
        receiptFooter: 'Z'.repeat(5000),
      },
      order: {
        buyer: buyer('M'.repeat(200), { address: 'V'.repeat(1000) }),
        lines: [line('X'.repeat(200), 1, 899_999_999.99), line('Tea', 99_999.999, 999.99)],
      },
      payments: Array(60).fill(77.77),
    });
    const { pages, text } = await print(page, html);
    expect(['W', 'Y', 'Z', 'M', 'V', 'X', '77.77'].map((part) => timesIn(text, part))).toEqual([
      200, 5000, 5000, 200, 1000, 200, 60,
    ]);
    const rightEdges = pages.flatMap(({ items }) =>
      items.map(({ transform, width }) => transform[4] + width),
    );
    expect(Math.max(...rightEdges)).toBeLessThanOrEqual(595 - 32);
    const isOneLine = (spans) =>
      spans.every((span) => span.offsetHeight < 2 * parseFloat(getComputedStyle(span).fontSize));
    expect(await page.locator('.sums span').evaluateAll(isOneLine)).toBe(true);
  });
}

test('conjuncts are drawn as one shape, narrower than their letters apart', async ({ page }) => {
  const words = ['ශ්\u200dරී', 'ශ්රී', 'ஸ்ரீ', 'ஸ்\u200cரீ'];
  await print(
    page,
    await sampleReceipt({ order: { lines: words.map((word) => line(word, 1, 500)) } }),
  );
  const widths = await page.locator('[role=cell]:first-child').evaluateAll((cells) =>
    cells.map((cell) => {
      const range = document.createRange();
      range.selectNodeContents(cell);
      return range.getBoundingClientRect().width;
    }),
  );
  expect(widths[0]).toBeLessThan(widths[1]);
  expect(widths[2]).toBeLessThan(widths[3]);
});

for (const [script, family, rareWords] of [
  [
    'sinhala',
    'NotoSansSinhala',
    ['ක්\u200dෂ', 'ද්\u200dයෝ', 'ර්\u200dම', 'න්\u200dද්\u200dරා', 'ඤ්ඤෞ', 'ෆෲ'],
  ],
  ['tamil', 'NotoSansTamil', ['க்ஷ்மி', 'ஶ்ரீ', 'ஹௌ', 'ஃபூ']],
]) {
  test(`the ${script} subset draws words exactly as the whole font does`, async ({ page }) => {
    const runs = scriptRuns(JSON.stringify(STRINGS)).filter((run) => run.script === script);
    const words = [...new Set(runs.map(({ text }) => text)), ...rareWords];
    const file = readFileSync(
      `node_modules/@expo-google-fonts/noto-sans-${script}/400Regular/${family}_400Regular.ttf`,
      'base64',
    );
    await page.setContent(await sampleReceipt({ profile: { receiptFooter: rareWords[0] } }));
    await page.locator('body').evaluate((body, text) => (body.textContent = text), words.join(' '));
    const fromSubset = await page.screenshot({ fullPage: true });
    await page.addStyleTag({
      content: `@font-face { font-family: whole; src: url(data:font/ttf;base64,${file}) }
        body { font-family: latin, whole }`,
    });
    expect(fromSubset.equals(await page.screenshot({ fullPage: true }))).toBe(true);
  });
}

test("users' text stays text in every field", async ({ page }) => {
  const typed = '<b>A & B</b> =1+1 <img src="x.png"> 12345';
  const contact = { name: typed, phone: typed, address: typed };
  const html = await sampleReceipt({
    profile: { ...contact, receiptFooter: typed, bankDetails: typed },
    order: { buyer: buyer(typed, contact), lines: [line(typed, 2, 1500)] },
  });
  expect(timesIn((await print(page, html)).text, typed)).toBe(9);
  await expect(page.locator('img')).toHaveCount(0);
});

test('an order that a merge left overpaid says so, and asks for nothing', async ({ page }) => {
  const shop = await openShop({ profile: FULL_PROFILE });
  const id = await shop.place({ advance: 3000_00 });
  const [advance] = (await shop.order(id)).payments;
  await shop.write((tx) => tx.store('payment', [{ ...advance, id: tx.newId(), amount: 500_00 }]));
  const { text } = await print(page, await receiptPage(shop, id));
  expect(text).toMatch(/Paid Rs 3,500 Overpaid Rs 500 Thank you for your order$/);
});
