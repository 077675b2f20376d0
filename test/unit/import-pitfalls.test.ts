import { causesOf, importInto, previewOf } from '../support/importing';
import { buyer, line, openShop } from '../support/shop';
import { workbookOf } from '../support/workbook';

// The shop's today is 7 January 2027.
let empty;
beforeAll(async () => (empty = await openShop()));
beforeEach(() => setTimeZone('Asia/Colombo'));

const ALL_DONE = { delivered: 'Delivered', settled: 'paid' };
const csv = (text) => (typeof text === 'string' ? text.replaceAll(' / ', '\n') : text);
const read = (text, answers) => previewOf(empty, csv(text), answers);
const ordersIn = async (text, answers) => (await read(text, answers)).contents.orders;
const rupees = ({ money }) => [money.value / 100, money.paid / 100];
const daysOf = ({ contents }) => contents.orders.map(({ day }) => day);
const topicsOf = ({ questions }) => questions.map(({ topic }) => topic).sort();
const oneOrder = (headings, cells) =>
  `Date,Name,Item,Price,${headings} / 25/12/2026,Ann,Cake,3000,${cells}`;

async function answered(text, topic, answer) {
  const { id } = (await read(text)).questions.find((question) => question.topic === topic);
  return read(text, { settled: 'owed', [id]: answer });
}

async function again(first, second, answers) {
  const shop = await openShop();
  await importInto(shop, csv(first));
  return previewOf(shop, csv(second), answers);
}

const SALES =
  'Date,Name,Item,Amount,Advance / 25/12/2026,Nimal,Cake,3000,200 / 26/12/2026,Kamal,Bun,1000,100';
const AMOUNTS = 'Date,Name,Amount,Advance / 25/12/2026,Nimal,3000,200 / 26/12/2026,Kamal,1000,100';

test.each([
  ...['Total sales', 'December total', 'Monthly Total', 'මුළු මුදල', 'December'].map((label) => [
    `,,${label},4000`,
    SALES,
  ]),
  [',Total,2 orders,4000', SALES],
  [',2 orders,Sum,4000', SALES],
  ['26/12/2026,,Total sales,4000', SALES],
  [',,,,300', SALES],
  [',,4000', AMOUNTS],
  [',Total sales,4000', AMOUNTS],
  [',December,4000', AMOUNTS],
])('%s is a total, and no sale', async (row, sheet) => {
  const preview = await read(`${sheet} / ${row}`);
  expect([rupees(preview), causesOf(preview.remarks)]).toEqual([[4000, 300], [[4, 'totalRow']]]);
});

test('a row under a total joins no order, and a wrong total is still a total', async () => {
  const preview = await read(`${SALES} / ,,Total amount,4100 / ,,Expenses,1500`);
  expect(rupees(preview)).toEqual([4000, 300]);
  expect(causesOf([...preview.remarks, ...preview.faults]).join(' ')).toBe(
    '4,totalDiffers 5,blank',
  );
});

test("a row that shows Price to be the line's is read so, and puts the other rows in doubt", async () => {
  const sheet =
    'Date,Name,Item,Qty,Price,Advance,Balance / 25/12/2026,Nimal,Cupcake,12,1800,500,1300';
  expect(rupees(await read(sheet))).toEqual([1800, 500]);
  const longer = `${sheet} / 26/12/2026,Ann,Bun,10,600,, / 26/12/2026,Ben,Bun,2,100,50,150`;
  expect(rupees(await answered(longer, 'priceBasis', 'perLine'))).toEqual([2600, 550]);
  expect(rupees(await answered(longer, 'priceBasis', 'perUnit'))).toEqual([8000, 550]);
});

test('a total under Price puts the prices in doubt', async () => {
  const sheet = 'Date,Name,Item,Qty,Price / 25/12/2026,Nimal,Cupcake,12,1800 / Total,,,,1800';
  expect(rupees(await answered(sheet, 'priceBasis', 'perLine'))).toEqual([1800, 0]);
});

test('the answer for old history does not close what may still be open', async () => {
  const preview = await read(
    'Date,Name,Item,Price,Advance,Due date,Status / 20/12/2026,Ann,Cake,3000,,24/12/2026, / ' +
      '20/12/2026,Ben,Wedding cake,45000,10000,22/01/2027, / 20/12/2026,Cara,Bun,100,,,At courier / ' +
      '20/12/2026,Dev,Bun,100,,,Pending payment / 20/12/2026,Eva,Bun,100,,,On hold',
    { ...ALL_DONE, openDelivered: 'New', openSettled: 'owed' },
  );
  expect(preview.money.owed).toBe(35300_00);
  expect(preview.contents.orders.map(({ status }) => status).join()).toBe(
    'Delivered,New,New,New,New',
  );
  expect(topicsOf(preview)).toEqual(['delivered', 'openDelivered', 'openSettled', 'settled']);
});

test('a corrected name under the same number and day is the same order', async () => {
  const sheet = oneOrder('Order No', '#A7');
  const { added, remarks, questions } = await again(sheet, sheet.replace('Ann', 'Anne'));
  expect([added.orders, added.customers, questions, causesOf(remarks)]).toEqual([
    0,
    0,
    [],
    [[2, 'sameNumber']],
  ]);
});

test.each([
  ['Nimal', 'Nimaal'],
  ['Cake', 'Cakes'],
])('with no number, %s corrected to %s is asked about', async (old, fixed) => {
  const preview = await again(SALES, SALES.replace(old, fixed));
  expect(preview).toMatchObject({
    added: { orders: 0 },
    questions: [{ topic: 'lookalikes', orderCount: 1 }],
    remarks: [{ line: 2, cause: 'lookalike' }],
  });
});

test('an order that was typed in is added again only if the owner says so', async () => {
  const shop = await openShop();
  await shop.place({ buyer: buyer('Ann'), lines: [line('Butter cake', 1, 3000)] });
  const sheet = csv('Date,Name,Item,Price,Paid,Delivered / 2027-01-07,Ann,Cake,3000,Yes,Yes');
  await expect(importInto(shop, sheet)).rejects.toThrow('unanswered');
  expect((await importInto(shop, sheet, { lookalikes: 'skipThem' })).outcome.orders).toBe(0);
  expect((await importInto(shop, sheet, { lookalikes: 'addThem' })).outcome.orders).toBe(1);
  expect((await importInto(shop, sheet)).outcome.orders).toBe(0);
});

test('a delivery date alone dates an order and tells it from the next one', async () => {
  const sheet = 'Delivery Date,Name,Item,Price / 25/11/2026,Ann,Cake,3000';
  const preview = await again(sheet, sheet.replace('/11/', '/12/'));
  expect([preview.added.orders, daysOf(preview)]).toEqual([1, ['2026-12-25']]);
});

test.each([
  ['Paid', 'Yes', 'No'],
  ['Status', 'Delivered', 'Cancelled'],
  ['Status', 'Paid', 'Unpaid'],
])('an order whose rows say %s %s and then %s is left out', async (heading, first, second) => {
  const { faults } = await read(
    `${oneOrder(`Bill no,${heading}`, `1,${first}`)} / 25/12/2026,Ann,Bun,100,1,${second}`,
  );
  expect(causesOf(faults).join(' ')).toBe('2,withOrder 3,rowsDisagree');
});

test('tabs of payments and expenses are not sales', async () => {
  const rows = [
    ['Date', 'Name', 'Amount'],
    ['2026-12-25', 'Ann', 3000],
  ];
  const { tables } = await read(
    workbookOf({ 'Orders and payments': rows, Payments: rows, Expenses: rows }),
  );
  expect(tables.map(({ kind }) => kind)).toEqual(['orders', null, null]);
});

test('one slip does not turn a column month first', async () => {
  const rows = ['03/11', '04/11', '05/21', '06/11'].map((day) => `${day}/2026,Ann,100`);
  const preview = await answered(['Date,Name,Amount', ...rows].join('\n'), 'dayOrder', 'dayFirst');
  expect(daysOf(preview)).toEqual(['2026-11-03', '2026-11-04', '2026-11-06']);
  expect(causesOf(preview.faults)).toEqual([[4, 'badDate']]);
});

test('dates that a workbook may have swapped are asked about', async () => {
  const days = [new Date('2026-03-11'), new Date('2026-12-11'), '13/11/2026'];
  const book = workbookOf({
    Orders: [['Date', 'Name', 'Amount'], ...days.map((day) => [day, 'Ann', 100])],
  });
  expect(daysOf(await answered(book, 'dayOrder', 'dayFirst'))).toEqual([
    '2026-11-03',
    '2026-11-12',
    '2026-11-13',
  ]);
  expect(daysOf(await answered(book, 'dayOrder', 'monthFirst'))).toEqual([
    '2026-03-11',
    '2026-12-11',
    '2026-11-13',
  ]);
});

test.each(['25/12/2026,Nimal', '-do-,-do-'])(
  'rows of "%s" are one order if one total covers them',
  async (start) => {
    const sheet = (first, last) =>
      `Date,Name,Item,Qty,Price,Total,Advance,Balance / 25/12/2026,Nimal,Cake,1,3000,${first} / ` +
      `${start},Roll,5,100,,, / ${start},Bun,5,100,${last} / ${start},Tart,1,200,200,200,0`;
    for (const text of [sheet(',,', '4000,1500,2500'), sheet('4000,1500,2500', ',,')]) {
      const preview = await read(text);
      expect(preview).toMatchObject({ added: { orders: 2 }, faults: [], remarks: [] });
      expect(rupees(preview)).toEqual([4200, 1700]);
    }
  },
);

test.each([
  ['Qty,Price,Discount,Total,Paid', '1,2500,500,2000,2000', [4000, 4000]],
  ['Qty,Price,Total', '2,500,1000', [2000, 0]],
  ['Qty,Gross Sales,Discounts,Net Sales,Tax', '1,100.00,-10.00,90.00,0.00', [180, 0]],
])('two equal lines of %s each have their own total', async (headings, cells, money) => {
  const preview = await read(
    `Order No,Date,Name,Item,${headings} / 1,25/12/2026,Ann,Frock,${cells} / 1,25/12/2026,Ann,Skirt,${cells}`,
  );
  expect([rupees(preview), preview.remarks]).toEqual([money, []]);
});

test.each([
  ['Total', '12,180,2000,2000', { quoted: 2000_00, discount: 160_00 }],
  ['Amount', '12,180,2000,2000', { quoted: 2000_00, discount: 160_00 }],
  ['Total', '1,3000,3350,3350', { quoted: 3350_00, deliveryFee: 350_00 }],
])("the owner can keep the file's own %s of %s", async (heading, cells, order) => {
  const sheet = `Date,Name,Item,Qty,Price,${heading},Paid / 25/12/2026,Ann,Cake,${cells}`;
  expect(await answered(sheet, 'whichTotal', 'byFile')).toMatchObject({
    contents: { orders: [order] },
    money: { owed: 0 },
  });
});

test('names that lost their letters are left out', async () => {
  const { faults } = await read(SALES.replace('Nimal', '?????').replace('Kamal', 'K. ??? Perera'));
  expect(causesOf(faults).join(' ')).toBe('2,lostLetters 3,lostLetters');
});

test.each(['Returned', 'Cancelled by customer'])(
  '%s is no sale, and is pointed out later',
  async (word) => {
    expect(rupees(await read(oneOrder('Status', word), ALL_DONE))).toEqual([0, 0]);
    const { remarks } = await again(oneOrder('Status', 'Delivered'), oneOrder('Status', word));
    expect(causesOf(remarks)).toEqual([[2, 'cancelledSinceImport']]);
  },
);

test.each([
  ['Kg', '1.5', 1500, 'kg'],
  ['No of pcs', '12', 12000, null],
  ['Qty', '1.5kg', 1500, 'kg'],
  ['Qty', '1/2', 500, null],
  ['Qty', '1½ kg', 1500, 'kg'],
])('%s of %s is a quantity', async (heading, cell, qty, unit) => {
  expect(await ordersIn(oneOrder(heading, cell))).toMatchObject([
    { lines: [{ qty, item: { unit } }] },
  ]);
});

test('what Loyverse sells by weight is sold by the kilo', async () => {
  const { contents } = await read('Handle,Name,Sold by weight,Price / a,Cake,Y,1800 / b,Bun,N,80');
  expect([...contents.items.values()].map(({ unit }) => unit)).toEqual(['kg', null]);
});

test('a row with a second item is left out, not cut short', async () => {
  const preview = await read(
    `${oneOrder('Item 2,Price 2', 'Bun,100')} / 26/12/2026,Ben,Cake,500,-,`,
  );
  expect([causesOf(preview.faults), preview.money.value]).toEqual([[[2, 'secondItem']], 500_00]);
});

test('a new customer who may be a saved one is pointed out', async () => {
  const shop = await openShop();
  await shop.place({ buyer: buyer('Ann', { phone: null }) });
  await shop.place({ buyer: buyer('Ben', { phone: '0712345678' }) });
  const people = 'Ann,0771234567,$ / Benny,+94712345678,$ / Cara,0759999999,$';
  for (const sheet of [
    `Name,Phone,Notes / ${people}`,
    `Name,Phone,Date,Amount / ${people.replaceAll('$', '25/12/2026,100')}`,
  ]) {
    const { remarks } = await previewOf(shop, csv(sheet));
    expect(causesOf(remarks).join(' ')).toBe('2,similarCustomer 3,similarCustomer');
  }
});

test.each([
  ['25-Dec', '20 Jan', '2026-12-25', '2027-01-20'],
  ['26/12', '28/12', '2026-12-26', '2026-12-28'],
  ['2 Jan', '14/2', '2027-01-02', '2027-02-14'],
  ['28/12/2026 4pm', '29/12/2026 10.30 a.m.', '2026-12-28', '2026-12-29'],
])('an order of %s that is due %s has its days', async (placed, due, day, dueDate) => {
  const { contents, remarks } = await read(`Date,Due date,Name,Amount / ${placed},${due},Ann,100`);
  expect(contents.orders).toMatchObject([{ day, dueDate }]);
  expect(remarks.map((remark) => remark.day)).toEqual(
    placed.includes('2026') ? [] : [day, dueDate],
  );
});

test.each(
  [
    ['Delivery', 'Free', 0],
    ['Delivery', 'Pick up', 0],
    ['Paid', 'Cash', 3000, 'cash'],
    ['Paid', 'Paid (bank)', 3000, 'bank'],
    ['Paid', 'COD', 0],
    ['Paid', '1', 3000, 'other'],
    ['Balance', 'Paid', 3000, 'other'],
    ['Advance', 'Full', 3000, 'other'],
    ['Advance', 'No', 0],
  ].map(([heading, cell, paid, method]) => ({ heading, cell, paid, method })),
)('$heading of $cell leaves Rs $paid paid', async ({ heading, cell, paid, method }) => {
  const preview = await read(oneOrder(heading, cell));
  expect([...rupees(preview), preview.contents.orders[0].payments[0]?.method]).toEqual([
    3000,
    paid,
    method,
  ]);
});
