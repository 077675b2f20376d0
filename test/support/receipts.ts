import { readReceiptRecords } from '@/db/repos/receipts';
import { pageHtml } from '@/documents/page';
import { receiptOf } from '@/documents/receipt';

import { buyer, line, openShop, PROFILE, rupees } from './shop';

export const FULL_PROFILE = {
  ...PROFILE,
  phone: '077 000 0000',
  address: '18, Temple Road, Nugegoda',
  receiptFooter: 'Thank you for your order',
  bankDetails: 'Sample Bank, Kandy\nTest Bakes\n0000-1234-5678',
};

/** Has everything that a receipt can show, and comes to Rs 3,200. */
export const FULL_ORDER = {
  buyer: buyer('Sample Cakes', { phone: '071 234 5678', address: '12, Lake Road, Kandy' }),
  discount: rupees(100),
  deliveryFee: rupees(300),
  advance: rupees(1000),
  dueDate: '2027-01-15',
};

/** Every third name is long enough to wrap. Each begins and ends with its own number. */
export const numberedLines = (count: number) =>
  Array.from({ length: count }, (_, index) => {
    const name = index % 3 ? 'Cupcake' : 'Chocolate cake with a long message on top';
    return line(`S${index}S ${name} E${index}E`, 2, 1000 + index);
  });

export async function receiptPage(shop, orderId: string, language = 'en') {
  const { order, business } = await shop.read(readReceiptRecords, orderId);
  return pageHtml(receiptOf(order, business, language));
}

/** The page for one order in a new shop. */
export async function sampleReceipt({
  language = 'en',
  profile = {},
  order = {},
  payments = [],
} = {}) {
  const shop = await openShop({ profile: { ...FULL_PROFILE, ...profile } });
  const id = await shop.place({ ...FULL_ORDER, ...order });
  for (const amount of payments) await shop.pay(id, amount, { method: 'bank' });
  return receiptPage(shop, id, language);
}
