import { readReminderRecords } from '@/db/repos/debts';
import { readReceiptRecords, rememberLanguage } from '@/db/repos/receipts';
import { handOver } from '@/documents/hand-over';
import { confirmationOf, reminderOf } from '@/documents/messages';
import { callLink, chatLink } from '@/lib/contact-links';

import { shopWithDebtor } from '../support/debtor';
import { FULL_ORDER } from '../support/receipts';

const plain = ({ text }) => text.replaceAll('\u00a0', ' ');
const reminder = async (shop, appLanguage = 'en') =>
  plain(reminderOf(await shop.read(readReminderRecords, shop.customerId), appLanguage));
const confirmation = async (shop, id) =>
  plain(confirmationOf(await shop.read(readReceiptRecords, id), 'en'));

test.each(['0771234567', '771234567', '94771234567', '0094771234567', '+94 (0)77 123 4567'])(
  '%s has one chat and one number to call',
  (phone) => {
    expect([chatLink(phone), callLink(phone)]).toEqual([
      'https://wa.me/94771234567',
      'tel:+94771234567',
    ]);
  },
);

test.each([
  ['011 234 5678 / 077 123 4567', 'https://wa.me/94771234567', 'tel:+94112345678'],
  ['011 234 5678', null, 'tel:+94112345678'],
  ['+44 7400 123456', 'https://wa.me/447400123456', 'tel:+447400123456'],
  ['\u202a+94 77 123 4567\u202c (office)', 'https://wa.me/94771234567', 'tel:+94771234567'],
  ['077 123 456', null, null],
  ['*#12345#', null, null],
  [null, null, null],
])('the phone %s has the chat %s and the call %s', (phone, chat, call) => {
  expect([chatLink(phone), callLink(phone)]).toEqual([chat, call]);
});

test('a reminder has the orders still owed, the balance and how to pay', async () => {
  const shop = await shopWithDebtor();
  await shop.lumpSum(1200.5);
  expect(await reminder(shop)).toBe(`Hello Nimal,
This is a friendly reminder of your balance with Test Bakes.

Order #2 (8 Jan 2027): Rs 1,799.50
Order #3 (9 Jan 2027): Rs 500

Balance to pay: Rs 2,299.50

How to pay:
Sample Bank, Kandy
Test Bakes
0000-1234-5678

If you have already paid, please let us know. Thank you!`);
});

test('a reminder of many orders still adds up, and without bank details asks for a reply', async () => {
  const shop = await shopWithDebtor({ profile: { bankDetails: null } });
  for (let more = 0; more < 9; more++) await shop.owe(10);
  expect(await reminder(shop)).toContain(
    'Order #9 (10 Jan 2027): Rs 10\n3 more orders: Rs 30\n\nBalance to pay: Rs 3,590\n\nPlease reply',
  );
});

test("messages are in the app's language until the customer has one", async () => {
  const shop = await shopWithDebtor();
  expect(await reminder(shop, 'si')).toContain('ගෙවිය යුතු මුදල: රු. 3,500');
  await shop.write(rememberLanguage, shop.customerId, 'ta');
  expect(await reminder(shop, 'si')).toContain('செலுத்த வேண்டிய தொகை: ரூ. 3,500');
  expect(await confirmation(shop, shop.orderIds[0])).toContain('மீதி: ரூ. 1,000');
});

test('a confirmation has the whole order but its notes, and how to pay until it is paid', async () => {
  const shop = await shopWithDebtor();
  const id = await shop.place({ ...FULL_ORDER, notes: 'Private' });
  expect(await confirmation(shop, id)).toBe(`Hello Sample Cakes,
Your order with Test Bakes is confirmed. Thank you!

Order #4
Butter cake (2 × Rs 1,500): Rs 3,000
Discount: −Rs 100
Delivery fee: Rs 300

Total: Rs 3,200
Paid: Rs 1,000
Balance: Rs 2,200

Due date: 15 Jan 2027
Address: 12, Lake Road, Kandy

How to pay:
Sample Bank, Kandy
Test Bakes
0000-1234-5678`);
  await shop.pay(id, 2200);
  expect(await confirmation(shop, id)).not.toContain('How to pay');
});

test('a name stays text in the message and in its link', async () => {
  const name = 'A&phone=1 #2 50%+ $& {{name}} $t(common.save) ශ්\u200dරී 🎂';
  const text = await reminder(await shopWithDebtor({ customer: { name } }));
  expect(text).toContain(`Hello ${name},`);
  expect([...new URL(chatLink('0771234567', text)).searchParams]).toEqual([['text', text]]);
});

test.each([
  { phone: '0771234567', installed: true, opens: true, links: 1, sheets: 0 },
  { phone: '0771234567', installed: true, opens: false, links: 1, sheets: 1 },
  { phone: '0771234567', installed: false, opens: true, links: 0, sheets: 1 },
  { phone: '12345', installed: true, opens: true, links: 0, sheets: 1 },
])('a message goes to the chat or else the share sheet: %j', async (row) => {
  const device = {
    hasWhatsApp: async () => row.installed,
    openLink: jest.fn(async () => row.opens),
    shareText: jest.fn(),
  };
  await handOver(device, { phone: row.phone, text: 'Hi' });
  expect(device.openLink.mock.calls).toEqual(
    Array(row.links).fill(['https://wa.me/94771234567?text=Hi']),
  );
  expect(device.shareText.mock.calls).toEqual(Array(row.sheets).fill(['Hi']));
});
