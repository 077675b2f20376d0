import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { customerCount, customersPage, saveCustomer } from '@/db/repos/customers';
import { itemCount, itemsPage } from '@/db/repos/items';
import { ordersPage } from '@/db/repos/order-lists';
import { suggestCustomers, suggestItems } from '@/db/repos/suggestions';

import { buyer, EVERYTHING, line, openShop } from '../support/shop';

let shop;
beforeEach(async () => {
  shop = await openShop();
});

const namesOf = (records) => records.map(({ name }) => name);
const found = async (search) => namesOf(await shop.read(customersPage, search, EVERYTHING));
const add = (name, phone = null) =>
  shop.write(saveCustomer, randomUUID(), { ...buyer(name, { phone }), notes: null });
const addAll = (names) => Promise.all(names.map((name) => add(name)));

test.each([
  'Nimal, නිමල්, நிமல்',
  'Jayasinghe, Jayasingha, ජයසිංහ, ஜெயசிங்க',
  'Gunawardena, Gunawardhane, ගුණවර්ධන',
  'Wickramasinghe, Vikramasinghe, වික්‍රමසිංහ, விக்கிரமசிங்க',
  'Pradeep, Pradip, ප්‍රදීප්, பிரதீப்',
  'Mahendran, மகேந்திரன், මහේන්ද්‍රන්',
  'Tharshini, Dharshini, தர்ஷினி',
  'Rajah, Raja, இராஜா, රාජා',
  'Mohamed, Muhammad, මොහොමඩ්, முகம்மது',
  'Fathima, Fatima, ෆාතිමා, பாத்திமா',
  'Fernando, ප්‍රනාන්දු, பெர்னாண்டோ',
  'Lakshmi, Laxmi, ලක්ෂ්මි, லட்சுமி',
  'Sathya, Sathiya, සත්‍යා, சத்தியா',
  'Sivakumar, Siva Kumar, சிவகுமார்',
  'De Silva, ද සිල්වා, டி சில்வா',
  'Ayesha, Aisha, අයේෂා, ஆயிஷா',
  'WA Kumari, W.A.Kumari, W. A. Kumari, W A Kumari',
  'Kiribath, කිරිබත්, කිරි බත්',
  'Butter cake, බටර් කේක්, பட்டர் கேக்',
  'Vadai, Wade, වඩේ, வடை',
])('each of %s finds the others, and itself first', async (group) => {
  const names = group.split(', ');
  await addAll(names);
  for (const name of names) {
    const results = await found(name);
    expect([results[0], ...results.sort()]).toEqual([name, ...[...names].sort()]);
  }
});

test('spellings rank above sounds, and other names are left out', async () => {
  await addAll(['නිමාලි', 'நிமல்', 'Animal Feeds', 'Nimali', 'Nimal', 'නාමල්', 'Nirmal', 'Vimal']);
  expect(await found('nimal')).toEqual(['Nimal', 'Nimali', 'நிமல்', 'නිමාලි', 'Animal Feeds']);
  await add('නිමල්');
  expect(await found('නිමල්')).toEqual(['නිමල්', 'Nimal', 'நிமல்', 'Nimali', 'නිමාලි']);
});

test('only Tamil letters stand for both k and g, and English vowels only for English', async () => {
  await addAll(['Gamini', 'ගාමිණී', 'காமினி', 'Saman', 'Sundar']);
  expect(await found('kami')).toEqual(['காமினி']);
  expect(await Promise.all(['sum', 'sand'].map(found))).toEqual([[], []]);
});

test('a name is found at every keystroke on the way to it', async () => {
  await add('ප්‍රියන්ත');
  for (let length = 1; length <= 'priyantha'.length; length++) {
    expect([length, await found('priyantha'.slice(0, length))]).toEqual([length, ['ප්‍රියන්ත']]);
  }
});

test('orders, items and the type-ahead match by sound, and saving never does', async () => {
  const sale = (name, item) => ({
    buyer: buyer(name),
    lines: [line(item, 1, 10, { saveItem: true })],
  });
  await shop.place(sale('නිමල්', 'කිරිබත්'));
  expect(await shop.read(ordersPage, { search: 'nimal' }, EVERYTHING)).toHaveLength(1);
  expect(namesOf(await shop.read(suggestCustomers, 'நிமல்'))).toEqual(['නිමල්']);
  expect(namesOf(await shop.read(itemsPage, 'kiribath', EVERYTHING))).toEqual(['කිරිබත්']);
  expect(namesOf(await shop.read(suggestItems, 'kiri'))).toEqual(['කිරිබත්']);

  await shop.place(sale('Nimal', 'Kiribath'));
  expect([await shop.read(customerCount), await shop.read(itemCount)]).toEqual([2, 2]);
});

test.each([
  ['0045', ['Zeros']],
  ['4567', ['Ends', 'Amid']],
  ['077 12', ['Ends']],
  ['+94 (0)77 12', ['Ends']],
  ['0094 71', ['Amid']],
  ['0044 7700 900123', ['Abroad']],
])('the digits %s find %j', async (digits, names) => {
  await add('Ends', '0771234567');
  await add('Amid', '0714567890');
  await add('Zeros', '0769990045');
  await add('Abroad', '+44 7700 900123');
  expect(await found(digits)).toEqual(names);
});

test('the marks of a pattern are plain text', async () => {
  await addAll(['Nimal', 'A*B [x]?']);
  for (const mark of ['*', '?', '[x]']) expect(await found(mark)).toEqual(['A*B [x]?']);
  for (const mark of ['=', '~', 'n*', '්']) expect(await found(mark)).toEqual([]);
});

test('any name finds itself', async () => {
  const letter = fc.constantFrom(...'aehy ch*[]ක්ාෙංஃற்ிொ.');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: letter, maxLength: 198, size: 'max' }), async (text) => {
      await add(`n${text}n`);
      expect(await found(`n${text}n`)).toContain(`n${text}n`);
    }),
    { seed: 7, numRuns: 50 },
  );
});
