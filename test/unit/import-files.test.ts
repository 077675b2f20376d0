import fc from 'fast-check';
import Papa from 'papaparse';

import { openTables } from '@/transfer/import/files/open-file';
import { SheetProblem } from '@/transfer/import/files/sheet';
import { writeImport } from '@/transfer/import/write';

import { picked } from '../support/files';
import { AS_PRO, figuresOf, previewOf } from '../support/importing';
import * as samples from '../support/sample-sheets';
import { openShop } from '../support/shop';
import { workbookOf, zipOf } from '../support/workbook';

const PRICES = {
  Prices: [
    ['Item', 'Price'],
    ['Cake', 1500],
  ],
};
const SHEET_PATH = 'xl/worksheets/sheet0.xml';
const cellsIn = async (content) =>
  (await openTables(picked(content)))[0].rows.map(({ cells }) => cells);

function claimingToUnzipTo(size) {
  const zip = workbookOf(PRICES);
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['tooLarge', () => claimingToUnzipTo(201 * 2 ** 20)],
  ['damaged', () => claimingToUnzipTo(10)],
  ['damaged', () => workbookOf(PRICES).subarray(0, 400)],
  ['damaged', () => workbookOf(PRICES, { [SHEET_PATH]: `<a b="${'x'.repeat(3e6)}` })],
  ['tooManyRows', () => `Name\n${'A\n'.repeat(200_001)}`],
  ['tooWide', () => `Name${',x'.repeat(500)}`],
  ['tooWide', () => workbookOf(PRICES, { [SHEET_PATH]: '<row><c r="XFD1"><v>1</v></c></row>' })],
  ['notASheet', () => Buffer.from('\ufeffName\nAnn', 'utf16le')],
  ['notASheet', () => Buffer.from('Name\nRenée', 'latin1')],
  ['notASheet', () => zipOf({ 'photo.jpg': 'x' })],
  ['empty', () => ''],
  ['empty', () => 'Name,Phone\n,\n'],
])('a file is refused as %s (%#)', async (code, content) => {
  await expect(openTables(picked(content()))).rejects.toMatchObject({ code });
});

test('a file over 20 MB is refused unread, and one of 200,000 rows is taken', async () => {
  const read = jest.fn();
  await expect(openTables({ name: 'big', size: 20 * 2 ** 20 + 1, read })).rejects.toThrow(
    'tooLarge',
  );
  expect(read).not.toHaveBeenCalled();
  expect((await cellsIn(`Title\nName,Phone\n${'A\n'.repeat(200_000)}`)).length).toBe(200_000);
});

test('a quote that would swallow the rows after it is named by its line', async () => {
  await expect(cellsIn('Item,Price\nBun,80\n"Cake,1500\nRoll,90')).rejects.toMatchObject({
    code: 'openQuote',
    line: 3,
  });
  expect(await cellsIn('Item,Price\n8" cake,1500')).toEqual([['8" cake', '1500']]);
});

test("a workbook's cells read as the spreadsheet shows them", async () => {
  const row = [
    'A & B 🎂 &#38;',
    {
      xml: 't="inlineStr"><is><r><t>Two </t></r><r><rPr><b/></rPr><t>runs_x000A_here</t></r></is>',
    },
    { xml: 's="2"><v>0.07</v>' },
    { xml: 't="b"><v>1</v>' },
    { xml: 't="e"><f>1/0</f><v>#DIV/0!</v>' },
    { xml: '><f>A1*2</f><v/>' },
    { xml: '><v>9.4771234567E10</v>' },
  ];
  expect(await cellsIn(workbookOf({ Odd: [row] }))).toEqual([
    ['A & B 🎂 &#38;', 'Two runs\nhere', '7%', 'TRUE', '#DIV/0!', '=A1*2', '94771234567'],
  ]);
});

test('a workbook that is unzipped in many pieces loses nothing between them', async () => {
  const rows = Array.from({ length: 12_000 }, (_, at) => [`නම & ${(at * 7919) ** 2}`, at + 0.5]);
  const expected = rows.map((row) => row.join()).join();
  expect((await cellsIn(workbookOf({ Long: rows }))).join() === expected).toBe(true);
});

test('any bytes give a preview or a named refusal', async () => {
  const shop = await openShop();
  const spliced = (wholes, insertion) =>
    fc
      .tuple(fc.constantFrom(...wholes), fc.nat(), fc.nat(20), insertion)
      .map(([whole, at, cut, added]) => {
        const bytes = Buffer.from(whole);
        const start = at % bytes.length;
        return Buffer.concat([
          bytes.subarray(0, start),
          Buffer.from(added),
          bytes.subarray(start + cut),
        ]);
      });
  const xml =
    '<a><row r="1"><c r="B1" t="s"><v>0</v></c><c s="1"><v>46085</v></c></row><row><c><v>1</v></c></row></a>';
  const anyFile = fc.oneof(
    fc.uint8Array(),
    fc.string({ unit: 'binary' }),
    spliced(Object.values(samples), fc.string()),
    spliced([workbookOf(PRICES), zipOf({ 'a.csv': samples.OWN_SHEET })], fc.uint8Array()),
    spliced([xml], fc.string()).map((part) => workbookOf(PRICES, { [SHEET_PATH]: `${part}` })),
    // Long runs are what makes a careless pattern hang.
    spliced(
      [samples.OWN_SHEET],
      fc.constantFrom(...`1 (-'a/.`, '1 / ', '-1\u2028').map((run) => run.repeat(100_000)),
    ),
  );
  const property = fc.asyncProperty(anyFile, async (content) => {
    const result = await previewOf(shop, content).catch((error) => error);
    if (!(result instanceof SheetProblem)) expect(result).toHaveProperty('added');
  });
  await fc.assert(property, { seed: 11, numRuns: 400 });
});

test('whatever the cells hold, what the preview promises is what gets written', async () => {
  const extras =
    'Order no,Phone,Amount,Discount,Delivery,Tax,Total,Advance,Paid,Balance,Refund,Status,Notes'.split(
      ',',
    );
  const odd = fc.constantFrom(
    '',
    '',
    '',
    '',
    '0',
    '1',
    '50',
    '-50',
    '10%',
    '1,250',
    '999999999',
    'Paid',
    'Cancelled',
    'Refunded',
    '\u200b',
    '\u0001',
  );
  const mostly = (...usual) =>
    fc.oneof({ weight: 30, arbitrary: fc.constantFrom(...usual) }, odd, fc.string());
  const anyRow = fc.tuple(
    mostly('3/4/2026', '2026-05-06', ''),
    mostly('Ann', 'Ben', ''),
    mostly('Cake', 'Bun'),
    mostly('1', '0.145', '3'),
    mostly('125', '999.99'),
    ...Array(4).fill(fc.oneof(fc.constant(''), odd)),
  );
  const anySheet = fc.tuple(
    fc.shuffledSubarray(extras, { minLength: 4, maxLength: 4 }),
    fc.array(anyRow, { minLength: 1 }),
  );
  let written = 0;
  const property = fc.asyncProperty(anySheet, async ([headings, rows]) => {
    const shop = await openShop();
    const preview = await previewOf(
      shop,
      Papa.unparse([['Date', 'Name', 'Item', 'Qty', 'Price', ...headings], ...rows]),
      {},
    );
    const answers = Object.fromEntries(
      preview.questions.map(({ id, options }) => [id, options[0]]),
    );
    expect(await shop.write(writeImport, { ...preview, answers }, AS_PRO)).toEqual(preview.added);
    const { orderValue, revenue, outstanding } = await figuresOf(shop);
    expect({ value: orderValue, paid: revenue, owed: outstanding }).toEqual(preview.money);
    written += preview.added.orders;
  });
  await fc.assert(property, { seed: 13, numRuns: 120 });
  expect(written).toBeGreaterThan(60);
});
