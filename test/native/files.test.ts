import { File, Paths } from 'expo-file-system';
import fc from 'fast-check';

import { phone } from '@/device';

import { standInForSharing } from '../support/phone-sharing';

const bytesOf = (text) => new TextEncoder().encode(text);

async function shared(name, pieces = []) {
  const { sheets } = standInForSharing();
  const file = phone.files.create(name, 'application/pdf');
  for (const piece of pieces) file.append(bytesOf(piece));
  const sharing = file.share();
  sheets[0].close();
  await sharing;
  return sheets[0];
}

const leftover = new File(Paths.cache, 'outbox', 'old', 'receipt.pdf');
leftover.create({ intermediates: true });

test("the last run's files are removed, and this run's stay, even under one name", async () => {
  const first = await shared('a.pdf', ['one']);
  const second = await shared('a.pdf', ['two']);
  expect(leftover.exists).toBe(false);
  expect([await first.file.text(), await second.file.text()]).toEqual(['one', 'two']);
});

test('however long the app runs, only the last ten files are kept', async () => {
  const files = [];
  while (files.length < 12) files.push((await shared('a.pdf')).file);
  expect(files.map(({ exists }) => exists)).toEqual([false, false, ...Array(10).fill(true)]);
});

test("the pieces arrive in order, in the cache, which Android's file provider may serve", async () => {
  const { file, options } = await shared('Receipt 1.pdf', ['කේක් ', '', 'கேக்']);
  expect(await file.text()).toBe('කේක් கேக்');
  expect(file.uri.startsWith(Paths.cache.uri)).toBe(true);
  expect(options).toEqual({ mimeType: 'application/pdf', dialogTitle: 'Receipt 1.pdf' });
});

test.each([
  ['order-lines.csv', 'order-lines.csv'],
  ["Amma's 100% #1 {cakes} & more.pdf", "Amma's 100% #1 {cakes} & more.pdf"],
  ['ලදුපත 1 - ශ්\u200dරී கேக் 🎂.pdf', 'ලදුපත 1 - ශ්\u200dරී கேக் 🎂.pdf'],
  ['M/s Perera [Pvt] | "Cakes"?\nLtd..pdf', 'M s Perera Pvt Cakes Ltd.pdf'],
  ['../../kadebook.db', 'kadebook.db'],
  [`${'ක'.repeat(200)}.pdf`, `${'ක'.repeat(66)}.pdf`],
])('%j is shared as %j', async (name, stored) => {
  expect((await shared(name)).file.name).toBe(stored);
});

test('any name fits a file system, keeps the extension that iOS goes by, and is a Java URI', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'grapheme', size: 'medium' })),
      async (business) => {
        const { file } = await shared(`Receipt 1 - ${business}.pdf`);
        expect(file.uri).toMatch(/\/outbox\/[\w-]{36}\/([\w!.~'()*,;$&+=@-]|%[0-9A-F]{2})+\.pdf$/);
        expect(bytesOf(file.name).length).toBeLessThanOrEqual(255);
      },
    ),
    { seed: 8 },
  ));

test('a second share while the sheet is open opens no other', async () => {
  const { sheets } = standInForSharing();
  const file = phone.files.create('a.pdf', 'application/pdf');
  const both = Promise.all([file.share(), file.share()]);
  expect(sheets).toHaveLength(1);
  sheets[0].close();
  await both;
});

test('a sheet that fails to open is reported, and does not block the next', async () => {
  standInForSharing().share.mockRejectedValueOnce(new Error('No activity'));
  await expect(phone.files.create('a.pdf', 'application/pdf').share()).rejects.toThrow(
    'No activity',
  );
  expect((await shared('b.pdf')).file.name).toBe('b.pdf');
});
