import { amend } from '@/db/amend';
import { readCustomer, saveCustomer } from '@/db/repos/customers';
import { removeOrder } from '@/db/repos/orders';
import { readReceiptRecords, rememberLanguage } from '@/db/repos/receipts';
import { html } from '@/documents/markup';
import { receiptOf } from '@/documents/receipt';
import { customerFields } from '@/lib/forms';

import { receiptPage, sampleReceipt } from '../support/receipts';
import { buyer, openShop } from '../support/shop';

test('a template escapes strings once, keeps their line breaks, and leaves out what is absent', () => {
  const inner = html`<i>${'A & B'}</i>`;
  expect(html`<p title="${'"x"'}">${[inner, null, false, '<1>\n2']}</p>`.source).toBe(
    '<p title="&quot;x&quot;"><i>A &amp; B</i>&lt;1&gt;<br>2</p>',
  );
});

test('no note on the order, a payment or the customer is anywhere in the page', async () => {
  const shop = await openShop();
  const id = await shop.place({ notes: 'private note' });
  await shop.pay(id, 100, { note: 'private note' });
  await shop.write(amend, 'customer', (await shop.order(id)).customerId, { notes: 'private note' });
  const page = await receiptPage(shop, id);
  expect(['Sample Cakes', 'private note'].map((text) => page.includes(text))).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['en', 'Nimal', ['latin']],
  ['en', 'நிமல்', ['latin', 'tamil']],
  ['si', 'Nimal', ['latin', 'sinhala']],
])('a receipt in %s for %s carries the fonts %j', async (language, name, families) => {
  const page = await sampleReceipt({ language, order: { buyer: buyer(name) } });
  const carried = [...page.matchAll(/@font-face { font-family: (\w+)/g)].map(
    ([, family]) => family,
  );
  expect([...new Set(carried)]).toEqual(families);
});

test("a customer's language is queued for sync, and outlasts an edit and another order", async () => {
  const shop = await openShop();
  const id = await shop.place();
  const { order, language } = await shop.read(readReceiptRecords, id);
  expect(language).toBeNull();
  await shop.takeQueue();

  await shop.write(rememberLanguage, order.customerId, 'ta');
  expect(await shop.takeQueue()).toEqual(['customer']);
  const { createdAt } = await shop.read(readCustomer, order.customerId);
  const edited = customerFields.parse(buyer('Sample Cakes', { notes: 'Edited' }));
  await shop.write(saveCustomer, order.customerId, edited);
  expect(await shop.read(readCustomer, order.customerId)).toMatchObject({
    notes: 'Edited',
    createdAt,
  });
  expect((await shop.read(readReceiptRecords, await shop.place())).language).toBe('ta');
});

test('a twin order whose customer has not arrived has a receipt under its own label', async () => {
  const shop = await openShop();
  await shop.place();
  const id = await shop.place();
  await shop.write((tx) => amend(tx, 'order', id, { number: 1, customerId: tx.newId() }));
  const { order, business } = await shop.read(readReceiptRecords, id);
  const { title, fileName, body } = receiptOf(order, business, 'en');
  expect([title, fileName]).toEqual(['Receipt #1-B', 'Receipt 1-B - Test Bakes']);
  expect(body.source).not.toContain('Customer');
});

test('a deleted order has no receipt', async () => {
  const shop = await openShop();
  const id = await shop.place();
  await shop.write(removeOrder, id);
  expect(await shop.read(readReceiptRecords, id)).toBeNull();
});
