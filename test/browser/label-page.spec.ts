import { expect, test } from '@playwright/test';

import { readDispatch } from '@/db/repos/parcels';
import { labelsOf } from '@/documents/labels';
import { pageHtml } from '@/documents/page';

import { readPdf } from '../support/pdf';
import { FULL_ORDER, FULL_PROFILE } from '../support/receipts';
import { buyer, line, openShop, rupees } from '../support/shop';

async function print(page, language, ...orders) {
  const shop = await openShop({ profile: FULL_PROFILE });
  for (const order of orders) await shop.place({ ...FULL_ORDER, ...order });
  const choice = { day: FULL_ORDER.dueDate };
  await page.setContent(
    pageHtml(labelsOf(await shop.read(readDispatch, choice), choice, language)),
  );
  return (await readPdf(await page.pdf({ preferCSSPageSize: true }))).pages;
}

test('each label is one A6 page that asks for the balance, and has no note', async ({ page }) => {
  const pages = await print(
    page,
    'en',
    { notes: 'Slow payer' },
    { buyer: buyer('<b>A & B</b>'), advance: rupees(3200) },
  );
  const sender = 'FROM Test Bakes 18, Temple Road, Nugegoda 077 000 0000';
  expect(pages).toMatchObject([
    {
      size: [298, 420],
      text: `Order #1 TO Sample Cakes 12, Lake Road, Kandy 071 234 5678 CASH TO COLLECT Rs 2,200 ${sender}`,
    },
    { size: [298, 420], text: `Order #2 TO <b>A & B</b> Paid. Collect no cash. ${sender}` },
  ]);
});

test('long Tamil addresses and the largest amount still fit one page each', async ({ page }) => {
  const orders = [1, 2, 3, 4, 5, 6, 8].map((times) => ({
    buyer: buyer('சிவகுமாரன் விஜயலட்சுமி', {
      phone: '077 123 4567 / 011 234 5678',
      address: '128, பருத்தித்துறை வீதி, யாழ்ப்பாணம், '.repeat(times),
    }),
    lines: [line('Gold', 1, 999_999_000.55)],
  }));
  expect(await print(page, 'ta', ...orders)).toHaveLength(orders.length);
  const spilling = await page
    .locator('article')
    .evaluateAll(
      (labels) => labels.filter((label) => label.scrollWidth > label.clientWidth).length,
    );
  expect(spilling).toBe(0);
});
