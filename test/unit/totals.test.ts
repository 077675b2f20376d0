import fc from 'fast-check';

import { LIMITS } from '@/contract/limits';
import { BLANK_LINE, blankDraft } from '@/lib/order-draft';
import { draftTotals, readDraft } from '@/lib/order-entry';
import { lineAmount, paymentStatusOf, percentOf } from '@/lib/totals';
import { amountText, quantityText } from '@/lib/typed-number';

import { LKR, line, openShop } from '../support/shop';

const draftOf = (lines, rest = {}) => ({
  ...blankDraft(),
  name: 'Nimal',
  lines: lines.map(([qty, unitPrice, name = 'Cake']) => ({ ...BLANK_LINE, name, qty, unitPrice })),
  ...rest,
});

test.each([
  [0.145, 125, 18_13],
  [1.005, 1, 1_01],
  [4.1, 19.95, 81_80],
  [1.15, 123.5, 142_03],
])('%f × %f is %i cents', (qty, price, cents) =>
  expect(lineAmount(line('', qty, price))).toBe(cents),
);

test('each line is rounded before the lines are added', () => {
  expect(draftTotals(draftOf(Array(3).fill(['0.5', '10.01'])), LKR).total).toBe(15_03);
});

test('half a cent of discount rounds up', () => expect(percentOf(10_05, 10_00)).toBe(1_01));

test.each([
  [100, 0, 'Unpaid'],
  [100, 1, 'Partial'],
  [100, 100, 'Paid'],
  [0, 0, 'Paid'],
])('a total of %i with %i paid is %s', (total, paid, status) => {
  expect(paymentStatusOf(total, paid)).toBe(status);
});

test('the editor and the stored order both match exact arithmetic', async () => {
  const shop = await openShop();
  const anyLine = fc
    .integer({ min: 1, max: LIMITS.quantity })
    .chain((qty) =>
      fc.tuple(fc.constant(qty), fc.bigInt(0n, 10n ** 13n / BigInt(Math.max(qty, 1000)))),
    );

  await fc.assert(
    fc.asyncProperty(
      fc.array(anyLine, { minLength: 1, maxLength: 8 }),
      fc.nat(100),
      fc.nat(1e6),
      async (lines, percent, fee) => {
        const rounded = (exact, unit) => exact / unit + ((exact % unit) * 2n >= unit ? 1n : 0n);
        const subtotal = lines.reduce(
          (sum, [qty, price]) => sum + rounded(BigInt(qty) * price, 1000n),
          0n,
        );
        const total = Number(subtotal - rounded(subtotal * BigInt(percent), 100n)) + fee;

        const draft = draftOf(
          lines.map(([qty, price]) => [quantityText(qty), amountText(Number(price), LKR)]),
          { discount: `${percent}%`, deliveryFee: amountText(fee, LKR) },
        );
        expect(draftTotals(draft, LKR).total).toBe(total);
        expect((await shop.order(await shop.place(readDraft(draft, LKR).entry))).total).toBe(total);
      },
    ),
    { seed: 4, numRuns: 150 },
  );
});

describe('reading a draft', () => {
  test('names every field at fault at once', () => {
    const draft = draftOf([['1,250', 'abc']], {
      name: ' \u200d',
      phone: 'soon',
      deliveryFee: '-1',
      notes: 'x'.repeat(5001),
    });
    expect(readDraft(draft, LKR).problems).toEqual([
      { field: 'name', code: 'customerRequired' },
      { field: 'phone', code: 'phoneInvalid' },
      { field: 'lines.0.qty', code: 'ambiguousComma' },
      { field: 'lines.0.unitPrice', code: 'notANumber' },
      { field: 'deliveryFee', code: 'negative' },
      { field: 'notes', code: 'noteTooLong' },
    ]);
  });

  test('skips blank lines and still points at the right one', () => {
    const blank = ['1', '', ''];
    expect(readDraft(draftOf([blank, ['2', '5']]), LKR).entry.lines).toHaveLength(1);
    expect(readDraft(draftOf([blank, ['2', '999999999']]), LKR).problems).toEqual([
      { field: 'lines.1.unitPrice', code: 'lineTooLarge' },
    ]);
    expect(readDraft(draftOf([blank]), LKR).problems).toEqual([
      { field: 'lines.0.name', code: 'itemRequired' },
    ]);
  });

  test('never takes a missing price for nothing', () => {
    expect(readDraft(draftOf([['1', '']]), LKR).problems).toEqual([
      { field: 'lines.0.unitPrice', code: 'amountRequired' },
    ]);
  });

  test("carries only those of a picked customer's details that were edited", () => {
    const picked = { id: 'c', name: 'Nimal', phone: '0771234567', address: null };
    const draft = draftOf([['1', '5']], { picked, phone: picked.phone, address: 'Kandy' });
    expect(readDraft(draft, LKR).entry.buyer).toEqual({ id: 'c', address: 'Kandy' });
  });
});
