import { withField, withKind } from '@/transfer/import/table';

import { sheetOf } from '../support/files';
import {
  causesOf,
  figuresOf,
  importInto,
  previewOf,
  previewTables,
  STILL_OWED,
} from '../support/importing';
import { OWN_SHEET } from '../support/sample-sheets';
import { openShop } from '../support/shop';
import { workbookOf } from '../support/workbook';

let empty;
beforeAll(async () => (empty = await openShop()));
beforeEach(() => setTimeZone('Asia/Colombo'));

const read = (content, answers) => previewOf(empty, content, answers);
const ordersIn = async (content, answers) => (await read(content, answers)).contents.orders;
const unplaced = (orders) => orders.map((order) => ({ ...order, sheet: '', line: 0 }));
const sheet = (...rows) => ['Date,Name,Item,Qty,Price,Advance', ...rows].join('\n');
const oneOrder = (headings, cells) =>
  `Date,Name,Item,Qty,Price,${headings}\n2026-11-03,Ann,Cake,2,1500,${cells}`;

test("an owner's sheet becomes orders with their dates, lines, advances, customers and items", async () => {
  const shop = await openShop();
  const { outcome, money, faults, remarks } = await importInto(shop, OWN_SHEET);
  expect([faults, remarks]).toEqual([[], []]);
  expect(outcome).toEqual({ orders: 3, customers: 2, items: 4, payments: 2 });
  expect(money).toEqual({ value: 10350_50, paid: 1500_00, owed: 8850_50 });
  expect(await figuresOf(shop)).toMatchObject({
    orderValue: 10350_50,
    revenue: 1500_00,
    outstanding: 8850_50,
  });
  expect(await sheetOf(shop, 'orders')).toMatchObject([
    { 'Order number': '1', Date: '2026-11-03', Total: '4800', Paid: '1000', Status: 'Delivered' },
    { 'Order number': '2', Date: '2026-11-25', Total: '4050', Customer: 'கவிதா' },
    { 'Order number': '3', Date: '2026-12-04', Total: '1500.50', Phone: "'0771234567" },
  ]);
});

const withHeadings = (headings) => OWN_SHEET.replace(/.*/, headings);
test.each(
  Object.entries({
    'a title, blank rows and a total': `Orders, 2026\n\n${OWN_SHEET.replaceAll('\n', '\n,,\n')}Total,,,,,10350.50,1500`,
    'a total with no label': `${OWN_SHEET},,,,,10350.50,1500`,
    'a total with a longer label': `${OWN_SHEET},Total for the year,,,,10350.50,`,
    'semicolons and decimal commas': `sep=;\n${OWN_SHEET.replaceAll(',', ';').replaceAll('.', ',')}`,
    'tabs, a byte-order mark and CRLF': `\ufeff${OWN_SHEET.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`,
    'dots for thousands beside decimal commas': OWN_SHEET.replaceAll(',', ';')
      .replaceAll('.', ',')
      .replace(/;(\d)(\d00\b)/g, ';$1.$2'),
    'a separator after each row': OWN_SHEET.replaceAll('\n', ',\n').replace(',\n', '\n'),
    'handwritten prices': OWN_SHEET.replace(',1500,', ',"Rs. 1,500/=",').replace(
      '2700',
      'රු.2700/-',
    ),
    'units and dashes': OWN_SHEET.replace('1.5,', '1.5 pcs,').replace('12,150,', 'x12,150,-'),
    'day-first dates': OWN_SHEET.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1'),
    'month-first dates': OWN_SHEET.replace(/20(\d\d)-(\d\d)-0?(\d+)/g, '$2/$3/$1'),
    'repeated headings': OWN_SHEET.replace(
      '2026-12',
      'Date,Name,Phone,Item,Qty,Price,Advance\n2026-12',
    ),
    'other headings': withHeadings(
      ' ORDER DATE ,customer_name,Tel.,Product,QUANTITY,Price (Rs.),Deposit Rs',
    ),
    'Sinhala headings': withHeadings('දිනය,නම,දුරකථන අංකය,අයිතමය,ප්රමාණය,මිල,අත්තිකාරම්'),
    'Tamil headings': withHeadings('திகதி,பெயர்,தொலைபேசி,பொருள்,அளவு,விலை,முற்பணம்'),
    'a workbook': workbookOf({
      Orders: [
        ['Cake orders'],
        [],
        [null, 'Date', 'Name', 'Phone', 'Item', 'Qty', 'Price', 'Advance'],
        [null, new Date('2026-11-03'), 'Nimal Perera', '0771234567', 'Butter cake', 2, 1500, 1000],
        [null, null, null, null, 'Cupcake', 12, { xml: '><f>G4/10</f><v>150.00000000000003</v>' }],
        [null, '25 Nov 2026', 'கவிதா', '0712345678', 'Chocolate cake', 1.5, 2700, 500],
        [null, new Date('2026-12-04T23:00Z'), 'Nimal Perera', null, 'කිරිබත්', 1, 1500.5],
      ],
      Expenses: [
        ['Date', 'Item', 'Qty', 'Amount'],
        ['2026-11-01', 'Flour', 5, 1200],
      ],
      Unused: [],
    }),
  }),
)('with %s it reads the same', async (_, content) => {
  const { contents, faults, remarks, questions } = await read(content);
  expect([...faults, ...remarks.filter(({ cause }) => cause !== 'totalRow')]).toEqual([]);
  expect(questions.map(({ topic }) => topic).sort()).toEqual(['delivered', 'settled']);
  expect(unplaced(contents.orders)).toEqual(unplaced(await ordersIn(OWN_SHEET)));
});

test.each([
  '2026/3/4',
  '2026.03.04',
  '20260304',
  '4 Mar 2026',
  '04-MAR-26',
  'March 4th, 2026',
  'Wednesday, 4 March 2026 at 9:15 PM',
  '2026 මාර්තු 4',
  '4 மார்ச் 2026',
  '46085',
  '2026-03-04 23:41:37 +0530',
  '2026-03-04T00:10:00',
  '2026-03-03T18:45:00Z',
])('%s is 4 March', async (text) => {
  expect(await ordersIn(sheet(`"${text}",Ann,Cake,1,100,`))).toMatchObject([{ day: '2026-03-04' }]);
});

test('where day and month could be either, the owner is asked once and nothing is written before', async () => {
  const content = sheet('3/4/2026,Ann,Cake,1,100,', '5/6/2026,Ben,Cake,1,100,');
  const [question, ...others] = (await read(content)).questions.filter(({ example }) => example);
  expect(others).toEqual([]);
  expect(question.example.readings).toEqual({ dayFirst: '2026-04-03', monthFirst: '2026-03-04' });
  await expect(importInto(empty, content)).rejects.toThrow('unanswered');
  const orders = await ordersIn(content, { [question.id]: 'monthFirst' });
  expect(orders.map(({ day }) => day)).toEqual(['2026-03-04', '2026-05-06']);
});

test('short dates that may start with the year are asked about too', async () => {
  const { questions } = await read(sheet('26.03.14,Ann,Cake,1,100,', '26.03.20,Ben,Cake,1,100,'));
  expect(questions[0]).toMatchObject({ topic: 'dayOrder', options: ['dayFirst', 'yearFirst'] });
});

test('a quantity of 1,250 is asked about once for the column', async () => {
  const content = sheet('2026-11-03,Ann,Rice,"1,250",100,', '2026-11-04,Ben,Rice,"2,500",100,');
  const asked = (await read(content)).questions.filter(({ topic }) => topic === 'comma');
  expect(asked).toHaveLength(1);
  const valueAs = async (answer) => (await read(content, { [asked[0].id]: answer })).money.value;
  expect([await valueAs('decimals'), await valueAs('thousands')]).toEqual([375_00, 375000_00]);
});

test('each row that cannot be read is named with its cause, and takes its whole order with it', async () => {
  const { faults, money } = await read(
    sheet(
      '2026-11-03,Ann,Cake,1,,',
      '2026-11-03,Ben,Cake,1,1.005,',
      '',
      '31/2/2026,Cara,Cake,1,100,',
      '2026-11-03,Dev,Cake,2,1,500,',
      ',,Bun,1,50,',
      '2026-11-04,,Cake,1,100,',
      '2026-11-04,Eva,Cake,0,100,',
      '2026-11-04,Fay,Cake,,100,',
      '2026-11-04,Gus,Cake,1,100,101',
      '2026-11-04,Hal,Cake,1,$5,',
      '2026-11-04,Ian,Cake,1,-5,',
      '2026-11-04,Joy,Cake,99999,999999999,',
      '2026-11-05,Total Care,Total repair oil,1,700,',
    ),
  );
  expect(causesOf(faults).join(' ')).toBe(
    '2,blank 3,tooManyDecimals 5,badDate 6,shifted 7,withOrder 8,blank 9,mustBePositive 10,blank ' +
      '11,paidTooMuch 12,notANumber 13,negative 14,lineTooLarge',
  );
  expect(faults[1]).toMatchObject({ heading: 'Price', text: '1.005' });
  expect(money.value).toBe(700_00);
});

test("where the file's own totals differ from ours, both are given", async () => {
  const { remarks } = await read(`${oneOrder('Total', '3100')}\nTotal,,,,,3100`);
  const differs = { cause: 'totalDiffers', theirs: 3100_00, ours: 3000_00 };
  expect(remarks).toMatchObject([
    { line: 2, ...differs },
    { line: 3, ...differs },
  ]);
});

test.each([
  ['Paid', 'Yes', 3000],
  ['Paid', 'no', 0],
  ['Paid', '1200', 1200],
  ['Payment', 'Rs 700', 700],
  ['Balance', '500', 2500],
  ['Advance,Balance', '500,-', 3000],
  ['Advance,Paid', '500,2500', 3000],
  ['Advance,Status', '500,Paid', 3000],
  ['Advance,Payment', '500,නොගෙවූ', 500],
])('with %s of %s, Rs %d was paid and nobody is asked', async (headings, cells, paid) => {
  const { money, questions } = await read(oneOrder(headings, cells));
  expect(money).toEqual({ value: 3000_00, paid: paid * 100, owed: (3000 - paid) * 100 });
  expect(questions.map(({ topic }) => topic)).toEqual(['delivered']);
});

test('old history does not turn into debts when the owner says it was delivered and paid', async () => {
  const shop = await openShop();
  await expect(importInto(shop, OWN_SHEET, {})).rejects.toThrow('unanswered');
  await importInto(shop, OWN_SHEET, { ...STILL_OWED, settled: 'paid' });
  expect(await figuresOf(shop)).toMatchObject({
    revenue: 10350_50,
    outstanding: 0,
    attentionCount: 0,
  });
  expect((await figuresOf(shop, { from: '2026-12-01', to: '2027-12-31' })).revenue).toBe(1500_50);
});

test.each([
  ['Discount,Delivery', '10%,300', 3000],
  ['Discount (%)', '5', 2850],
  ['Discount', '(200)', 2800],
  ['Tax,Total', '540,3540', 3540],
  ['Tax,Total', '457.63,3000', 3000],
])('%s of %s makes Rs %d', async (headings, cells, value) => {
  expect(await read(oneOrder(headings, cells))).toMatchObject({
    money: { value: value * 100 },
    remarks: [],
  });
});

test('a price comes from the amount only if it divides exactly', async () => {
  const orders = await ordersIn(
    'Date,Name,Item,Qty,Total\n2026-11-03,Ann,Bun,4,1000\n,,Roll,3,500',
  );
  expect(orders[0].lines).toMatchObject([
    { name: 'Bun', qty: 4000, unitPrice: 250_00 },
    { name: '3 × Roll', qty: 1000, unitPrice: 500_00 },
  ]);
});

test('an amount that stands on every line of an order is asked about', async () => {
  const content =
    'Bill no,Date,Name,Item,Price,Delivery\n7,2026-11-03,Ann,Cake,900,300\n7,2026-11-03,Ann,Bun,100,300';
  const { id } = (await read(content)).questions.find(({ topic }) => topic === 'repeats');
  expect((await read(content, { [id]: 'once' })).money.value).toBe(1300_00);
  expect((await read(content, { [id]: 'each' })).money.value).toBe(1600_00);
});

test('an order that two sheets both hold is taken once', async () => {
  const { money, faults } = await read([OWN_SHEET, `${OWN_SHEET}2026-12-05,Ann,,Bun,1,100,`]);
  expect(money.value).toBe(10450_50);
  expect(causesOf(faults).join(' ')).toBe('2,repeated 3,withOrder 4,repeated 5,repeated');
});

test('the parts of a name and an address are joined in their own order', async () => {
  const { contents } = await read(
    'City,Last name,Street,First name\nGalle,Silva,4 Lake Road,Amaya\n,Kumar,,Kumar',
  );
  expect(contents.customers).toMatchObject([
    { name: 'Amaya Silva', address: '4 Lake Road, Galle' },
    { name: 'Kumar Kumar' },
  ]);
});

test('amounts in another currency are not taken for rupees', async () => {
  expect(causesOf((await read(oneOrder('Currency', 'USD'))).faults)).toEqual([
    [2, 'otherCurrency'],
  ]);
  expect(causesOf((await read('Item,Price (USD)\nCake,5')).faults)).toEqual([[2, 'otherCurrency']]);
});

test('a sheet with no headings waits for the owner to say what it holds, and loses no row', async () => {
  const { tables, added } = await read('Cake;1500\nBun;80,50');
  expect([tables[0].kind, added.items]).toEqual([null, 0]);
  const told = withField(withField(withKind(tables[0], 'items'), 0, 'item'), 1, 'price');
  expect([...(await previewTables(empty, [told])).contents.items.values()]).toMatchObject([
    { name: 'Cake', defaultPrice: 1500_00 },
    { name: 'Bun', defaultPrice: 80_50 },
  ]);
});
