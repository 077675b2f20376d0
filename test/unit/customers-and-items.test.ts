import { randomUUID } from 'node:crypto';

import {
  customersPage,
  customersWithPhone,
  readCustomer,
  removeCustomer,
  saveCustomer,
} from '@/db/repos/customers';
import { itemsPage, removeItem, saveItem } from '@/db/repos/items';
import { removeOrder } from '@/db/repos/orders';
import { suggestCustomers, suggestItems, suggestRepeats } from '@/db/repos/suggestions';

import { buyer, EVERYTHING, line, openShop } from '../support/shop';

let shop;
beforeEach(async () => {
  shop = await openShop();
});

const namesOf = (records) => records.map(({ name }) => name);
const found = async (search) => namesOf(await shop.read(customersPage, search, EVERYTHING));
async function addCustomer(name, rest = {}) {
  const id = randomUUID();
  await shop.write(saveCustomer, id, { ...buyer(name, rest), notes: null });
  return id;
}
async function addItem(name, rest = {}) {
  const id = randomUUID();
  await shop.write(saveItem, id, { name, defaultPrice: 100, unit: null, active: true, ...rest });
  return id;
}

describe('searching customers', () => {
  test('puts the exact name first, then beginnings, then the rest', async () => {
    for (const name of ['Animal Feeds', 'Amal Nimalsiri', 'Nimali', 'Nimal', 'Kamal'])
      await addCustomer(name);
    expect(await found(' NIMAL ')).toEqual(['Nimal', 'Nimali', 'Amal Nimalsiri', 'Animal Feeds']);
    expect(await found('nimals amal')).toEqual(['Amal Nimalsiri']);
  });

  test('finds a Tamil vowel sign however the keyboard composed it', async () => {
    await addCustomer('\u0b95\u0bca');
    expect(await found('\u0b95\u0bc6\u0bbe')).toEqual(['\u0b95\u0bca']);
  });

  test('ignores a joiner that the stored name keeps', async () => {
    await addCustomer('ප්\u200dරදීප්');
    expect(await found('ප්රදීප්')).toEqual(['ප්\u200dරදීප්']);
  });

  test('takes %, _ and quotes as plain text', async () => {
    for (const name of ['100% Cakes', 'a_b', 'O\'Neil "Jr"', 'Plain']) await addCustomer(name);
    expect(await Promise.all(['%', '_', "'", '"'].map(found))).toEqual([
      ['100% Cakes'],
      ['a_b'],
      ['O\'Neil "Jr"'],
      ['O\'Neil "Jr"'],
    ]);
  });

  test('survives a pasted page of text', async () => {
    expect(await found('a b '.repeat(5000))).toEqual([]);
  });
});

test.each(['0771234567', '771234567', '94771234567', '0094771234567', '+94 (0)77 123 4567'])(
  '%s is the same phone as 077-123 4567',
  async (phone) => {
    await addCustomer('Nimal', { phone: '011 234 5678 / 077-123 4567' });
    await addCustomer('Kamal', { phone: '0771234568' });
    expect(namesOf(await shop.read(customersWithPhone, phone))).toEqual(['Nimal']);
    expect(await shop.read(customersWithPhone, phone.slice(0, -1))).toEqual([]);
    expect(await found(phone)).toEqual(['Nimal']);
  },
);

test('text that would break a driver is cleaned, and the rest is kept exactly', async () => {
  const id = await addCustomer(' <b>A & B</b>\u0000 🎂\ud83c \\n ');
  expect((await shop.read(readCustomer, id)).name).toBe('<b>A & B</b> 🎂 \\n');
});

test('a typed name is the saved customer only when nothing says otherwise', async () => {
  const nimal = await addCustomer('Nimal', { phone: '0771234567' });
  const buyerOf = async (...details) =>
    (await shop.order(await shop.place({ buyer: buyer(...details) }))).customerId;
  expect(await buyerOf('nimal')).toBe(nimal);
  expect(await buyerOf('Nimal', { phone: '+94771234567' })).toBe(nimal);
  const namesake = await buyerOf('Nimal', { phone: '0719999999' });
  expect(namesake).not.toBe(nimal);
  expect([nimal, namesake]).not.toContain(await buyerOf('Nimal'));
});

test('a customer with orders cannot be deleted, and returns with a restored order', async () => {
  const orderId = await shop.place();
  const { customerId } = await shop.order(orderId);
  await expect(shop.write(removeCustomer, customerId)).rejects.toMatchObject({
    code: 'customerHasOrders',
  });

  const restoreOrder = await shop.write(removeOrder, orderId);
  await shop.write(removeCustomer, customerId);
  expect(await found('')).toEqual([]);
  await shop.write(restoreOrder);
  expect(await found('')).toEqual(['Sample Cakes']);
});

test('two items cannot share a name, even through Undo', async () => {
  const first = await addItem('Cupcake');
  await expect(addItem('cupcake ')).rejects.toMatchObject({ code: 'itemNameTaken', field: 'name' });
  const undo = await shop.write(removeItem, first);
  await addItem('CUPCAKE');
  await expect(shop.write(undo)).rejects.toMatchObject({ code: 'itemNameTaken' });
  expect(namesOf(await shop.read(itemsPage, '', EVERYTHING))).toEqual(['CUPCAKE']);
});

test('regulars and best sellers are offered first, then the latest, and inactive items never', async () => {
  await addCustomer('Aruna');
  await addItem('Almond cake', { active: false });
  const sales = [
    ['Regular', 'Roll'],
    ['Regular', 'Roll'],
    ['Earlier', 'Bun'],
    ['Latest', 'Cake'],
  ];
  for (const [name, item] of sales) {
    await shop.place({ buyer: buyer(name), lines: [line(item, 1, 10, { saveItem: true })] });
  }
  expect(namesOf(await shop.read(suggestCustomers, ''))).toEqual([
    'Regular',
    'Latest',
    'Earlier',
    'Aruna',
  ]);
  expect(namesOf(await shop.read(suggestItems, ''))).toEqual(['Roll', 'Cake', 'Bun']);
  expect(namesOf(await shop.read(suggestItems, 'cake'))).toEqual(['Cake']);
  const repeats = await shop.read(suggestRepeats);
  expect(repeats.map((order) => order.customerName)).toEqual(['Latest', 'Earlier', 'Regular']);
});
