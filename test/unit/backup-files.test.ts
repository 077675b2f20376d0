import fc from 'fast-check';
import { zipSync } from 'fflate';

import { surveyBackup } from '@/transfer/backup-survey';
import { FileProblem } from '@/transfer/file-problem';
import { JsonListReader } from '@/transfer/json-list';

import { backupOf, picked, restoreOn } from '../support/files';
import { rowsOf } from '../support/rows';
import { buyer, openShop } from '../support/shop';

let json, rows;

beforeAll(async () => {
  let count = 1;
  const newId = () => `10000000-0000-4000-8000-${String(count++).padStart(12, '0')}`;
  const shop = await openShop({ newId });
  await shop.place({ buyer: buyer('නිමල් "}]" கவிதா \\'), advance: 500 });
  json = (await backupOf(shop)).toString();
  rows = await rowsOf(shop);
});

const zipOf = (entries, level = 6) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(entries).map(([path, text]) => [path, [Buffer.from(text), {}]]),
      ),
      { level },
    ),
  );
const changed = (changes) => JSON.stringify({ ...JSON.parse(json), ...changes });

/** A zip whose directory says something else of its one entry. */
function zipClaiming(fieldOffset, value, bytes = 4) {
  const zip = zipOf({ 'backup.json': json });
  zip.writeUIntLE(value, zip.lastIndexOf('PK\x01\x02') + fieldOffset, bytes);
  return zip;
}

test.each([
  ['with a byte-order mark and Windows line ends', () => `\ufeff${json.replaceAll('\n', '\r\n')}`],
  ['indented', () => JSON.stringify(JSON.parse(json), null, '\t')],
  ['on one line, rows first', () => JSON.stringify({ rows, ...JSON.parse(json) })],
  ['zipped without packing', () => zipOf({ 'backup.json': json }, 0)],
  [
    'zipped again on a Mac',
    () => zipOf({ 'a/backup.json': json, '__MACOSX/a/._backup.json': 'x' }),
  ],
])('a backup %s restores alike', async (_, content) => {
  const shop = await openShop({ profile: null });
  await restoreOn(shop, content());
  expect(await rowsOf(shop)).toEqual(rows);
});

test.each([
  ['an empty file', 'cutOff', () => ''],
  ['a backup without its last bracket', 'cutOff', () => json.trimEnd().slice(0, -1)],
  ['half a zip', 'cutOff', () => zipOf({ 'backup.json': json }).subarray(0, 300)],
  ['a spreadsheet', 'foreign', () => 'Order number,Date\r\n1,2027-01-07\r\n'],
  ['a photograph', 'foreign', () => [0xff, 0xd8, 0xff, 0xe0, 0, 16]],
  ["another app's backup", 'foreign', () => '{"app":"other","format":9,"rows":[{"format":9}]}'],
  ['endless nesting', 'foreign', () => '['.repeat(100_000)],
  ['an endless string', 'damaged', () => `{"app":"kadebook","rows":["${'a'.repeat(2_000_000)}`],
  ['a newer backup', 'newerFormat', () => changed({ format: 2, rows: [[1]] })],
  [
    'a newer row',
    'newerFormat',
    () => changed({ rows: rows.map((row) => ({ ...row, format: 2 })) }),
  ],
  ['a backup with a line removed', 'damaged', () => changed({ rows: rows.slice(0, -1) })],
  ['one with no profile', 'damaged', () => changed({ rows: [], rowCount: 0 })],
  ['a negative payment', 'damaged', () => json.replace('"amount":500', '"amount":-500')],
  ['two backups in one file', 'damaged', () => json + json],
  ['a zip of something else', 'notInZip', () => zipOf({ 'orders.csv': 'x' })],
  ['a zip of two', 'severalInZip', () => zipOf({ 'a/backup.json': json, 'b/backup.json': json })],
  ['a zip with a password', 'lockedZip', () => zipClaiming(8, 1, 2)],
  ['a zip with a wrong checksum', 'damaged', () => zipClaiming(16, 1)],
  ['a zip that unpacks past the limit', 'tooLarge', () => zipClaiming(24, 2 ** 30 + 1)],
  ['a zip that unpacks to more than it says', 'damaged', () => zipClaiming(24, 100)],
])('%s is refused as %s, and nothing changes', async (_, code, content) => {
  const shop = await openShop();
  const before = await shop.dump();
  await expect(restoreOn(shop, content())).rejects.toMatchObject({ code });
  expect(await shop.dump()).toEqual(before);
});

test('a file past the limit is refused unread', async () => {
  const file = { name: 'film.mp4', size: 2 ** 30 + 1, read: jest.fn() };
  const shop = await openShop();
  await expect(shop.read(surveyBackup, file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.read).not.toHaveBeenCalled();
});

test('a backup cut anywhere after its name is called cut off', async () => {
  const shop = await openShop();
  const bytes = Buffer.from(json.trimEnd());
  for (let length = '{"app":"kadebook"'.length; length < bytes.length; length += 13) {
    const reading = shop.read(surveyBackup, picked(bytes.subarray(0, length)));
    await expect(reading).rejects.toMatchObject({ code: 'cutOff' });
  }
});

test('a zip with any one bit wrong gives the same records or a named problem', async () => {
  const property = fc.asyncProperty(fc.nat(), fc.nat(7), async (place, bit) => {
    const zip = zipOf({ 'backup.json': json });
    zip[zip.length - 1 - (place % zip.length)] ^= 1 << bit;
    const shop = await openShop({ profile: null });
    const [{ reason }] = await Promise.allSettled([restoreOn(shop, zip)]);
    expect(await rowsOf(shop)).toEqual(reason instanceof FileProblem ? [] : rows);
  });
  await fc.assert(property, { seed: 4, numRuns: 120 });
});

test('a list reads as JSON.parse reads it, wherever the pieces are cut', () => {
  const tricky = fc.string({ unit: fc.constantFrom(...'"\\{}[],: a', '"rows":[') });
  const anyItems = fc.array(fc.dictionary(tricky, fc.oneof(tricky, fc.jsonValue({ maxDepth: 3 }))));
  const property = fc.property(
    anyItems,
    tricky,
    fc.nat(30),
    fc.nat(2),
    (items, note, size, gap) => {
      const around = { note, inner: { rows: [{}] }, rows: [], after: [{}] };
      const text = JSON.stringify({ ...around, rows: items }, null, gap);
      const reader = new JsonListReader('rows');
      const pieces = text.match(new RegExp(`[^]{1,${size + 1}}`, 'g'));
      expect(pieces.flatMap((piece) => reader.push(piece))).toEqual(JSON.parse(text).rows);
      expect(reader.members()).toEqual(around);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 200 });
});
