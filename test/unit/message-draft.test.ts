import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/contract/limits';
import { saveCustomer } from '@/db/repos/customers';
import { saveItem } from '@/db/repos/items';
import { readPastedOrder } from '@/db/repos/pasted-order';
import { fillDraft } from '@/lib/message/fill-draft';
import { BLANK_LINE, blankDraft } from '@/lib/order-draft';

import { TODAY } from '../support/messages';
import { buyer, LKR, openShop } from '../support/shop';

let shop;
beforeAll(async () => {
  shop = await openShop();
  for (const [name, phone, address = null] of [
    ['Nimal Perera', '077 123 4567', '5, Temple Road'],
    ['Kamala', '0711111111'],
    ['Amal', '0722222222'],
    ['Amal', '0733333333'],
    ['Sunil', '0733333333'],
  ]) {
    await shop.write(saveCustomer, randomUUID(), {
      ...buyer(name, { phone, address }),
      notes: null,
    });
  }
  for (const [name, active] of [
    ['Cupcake', true],
    ['Love cake', false],
  ]) {
    await shop.write(saveItem, randomUUID(), { name, defaultPrice: 180_50, unit: null, active });
  }
});

async function paste(message, typed = {}) {
  const before = { ...blankDraft(), ...typed };
  const pasted = await shop.read(readPastedOrder, message, { today: TODAY, currency: LKR });
  const filling = fillDraft(before, pasted, LKR);
  return { ...filling, draft: { ...before, ...filling.changes } };
}

test.each([
  ['+94771234567', 'Nimal Perera'],
  ['Name: nimal perera', 'Nimal Perera'],
  ['Name: Nimal\n0771234567', 'Nimal Perera'],
  ['[07/01, 09:14] Office aiya: 0771234567', 'Nimal Perera'],
  ['Name: Sunil\n0733333333', 'Sunil'],
  ['0733333333', undefined],
  ['Name: Amal', undefined],
  ['Name: නිමල් පෙරේරා', undefined],
  ['Name: Kamalaa', undefined],
  ['Name: Nimal Perera\n0799999999', undefined],
  ['Name: Ruwan\n0771234567', undefined],
  ['Name: Ruwan Perera\n0771234567', undefined],
  ['[07/01, 09:14] Kamala: send it to 0771234567', 'Kamala'],
  ['[05/01, 09:14] Kamala: 2 cupcakes. Deliver to my sister 0719998887', 'Kamala'],
  ['[05/01, 09:14] Nimal Perera: Ruwan\n9, Hill Street\n0719998887', 'Nimal Perera'],
  ['[05/01, 09:14] Office aiya: this is Nimal, 0771234567', 'Nimal Perera'],
  ['Name: නිමල්\n0771234567', 'Nimal Perera'],
  ['Name: රුවන්\n0771234567', undefined],
])('the saved customer behind %j is %s', async (message, name) => {
  expect((await paste(message)).draft.picked?.name).toBe(name);
});

test('lines take the saved price, inactive items are left out, and nothing is stored', async () => {
  const stored = await shop.dump();
  const message = '6 cupcakes @ 100 and 1 love cake tomorrow 0755555555';
  expect((await paste(message)).draft).toMatchObject({
    picked: null,
    name: '',
    phone: '0755555555',
    lines: [{ name: 'Cupcake', qty: '6', unitPrice: '180.50' }],
    dueDate: '2027-01-08',
    notes: message,
  });
  expect(await shop.dump()).toEqual(stored);
});

test.each([
  '2 cupcakes, please deliver to Nimal 0771234567',
  'give it to nimal 0771234567',
  'Name: Nimal Perera\nTel: 0771234567',
  'නිමල්ට දෙන්න 0771234567',
  'நிமலுக்கு அனுப்புங்கள் 0771234567',
])('the one who sent %j owes for it, and not the one who receives it', async (text) => {
  const { draft } = await paste(`[05/01, 09:14] Sanduni: ${text}`);
  expect(draft).toMatchObject({ picked: null, name: 'Sanduni', phone: '' });
});

test.each([
  ['Sanduni', 'Sanduni Perera'],
  ['Sanduni akka', 'Sanduni Perera'],
  ['Sanduni', 'සඳුනි පෙරේරා'],
])('an order from %s takes the details that follow from %s', async (sender, name) => {
  const first = await paste(`[05/01, 09:14] ${sender}: 2 cupcakes`);
  const { draft } = await paste(`${name}\n12, Lake Road, Kandy\n0712223334`, first.draft);
  expect(draft).toMatchObject({ name, address: '12, Lake Road, Kandy', phone: '0712223334' });
});

test('a short name that was typed does not rename the saved customer', async () => {
  const { draft } = await paste('0771234567', { name: 'Nimal' });
  expect([draft.picked.name, draft.name]).toEqual(['Nimal Perera', 'Nimal Perera']);
});

test("a message's address goes over the saved one, but not over one that was typed", async () => {
  const picked = (await paste('0771234567')).draft;
  for (const [before, address, cautions] of [
    [{}, '9, Hill Street', []],
    [picked, '9, Hill Street', []],
    [{ ...picked, address: '1, Sea Road' }, '1, Sea Road', ['otherAddress']],
  ]) {
    const filled = await paste('0771234567\nAddress: 9, Hill Street', before);
    expect(filled).toMatchObject({ draft: { address }, cautions });
  }
});

test('a weight of an item that has no unit says so', async () => {
  const { draft, cautions } = await paste('Cupcake 1.5kg');
  expect([draft.lines[0].qty, cautions]).toEqual(['', ['unitMissing']]);
});

test("what was typed stays, and does not gain another person's details", async () => {
  const typed = {
    name: 'Ruwan',
    dueDate: '2027-02-01',
    notes: 'No eggs',
    lines: [{ ...BLANK_LINE, name: 'Candles', unitPrice: '50' }, BLANK_LINE],
  };
  const { draft, cautions } = await paste('cupcakes tomorrow 0771234567', typed);
  expect(draft).toMatchObject({
    ...typed,
    picked: null,
    phone: '',
    notes: 'No eggs\n\ncupcakes tomorrow 0771234567',
    lines: [{ name: 'Candles' }, { name: 'Cupcake', qty: '' }],
  });
  expect(cautions).toEqual(['quantityMissing', 'keptTyped']);
});

test('a second message adds to the first, and the same one again changes nothing', async () => {
  const first = await paste('6 cupcakes');
  const { draft } = await paste('Name: Ruwan\nTel: 0755555555', first.draft);
  expect(draft).toMatchObject({ name: 'Ruwan', lines: [{ qty: '6' }] });
  expect((await paste('6 cupcakes', draft)).changes).toEqual({});
});

test('a long message is read, and shortened between whole characters', async () => {
  const { draft, cautions } = await paste(`${'🎂'.repeat(LIMITS.noteLength)}\n6 cupcakes`);
  expect(draft.notes).toBe(`${'🎂'.repeat(LIMITS.noteLength / 2 - 1)}…`);
  expect([draft.lines[0].qty, cautions]).toEqual(['6', ['shortened']]);
});
