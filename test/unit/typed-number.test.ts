import fc from 'fast-check';

import { LIMITS } from '@/contract/limits';
import { LANGUAGES } from '@/contract/records';
import { formatterFor } from '@/i18n/formatter';
import { currencyOf, ISO_CURRENCIES } from '@/lib/currency';
import {
  amountText,
  quantityText,
  readAmount,
  readPercent,
  readQuantity,
} from '@/lib/typed-number';

import { LKR } from '../support/shop';

describe('a typed amount', () => {
  test.each([
    ['1500', 1500_00],
    ['1,500', 1500_00],
    ['1 500', 1500_00],
    ['1\u00a0500', 1500_00],
    ['Rs. 1,500/=', 1500_00],
    ['Rs1500', 1500_00],
    ['Rs.500', 500_00],
    ['LKR 1500', 1500_00],
    ['1500 rs.', 1500_00],
    ['1500.', 1500_00],
    ['රු.600/-', 600_00],
    ['ரூ. 1,200', 1200_00],
    ['1,50,000', 150000_00],
    ['1.500.000', 1500000_00],
    ['19.99', 19_99],
    ['12,5', 12_50],
    ['.5', 50],
    ['1.500,50', 1500_50],
    ['1,500.50', 1500_50],
    ['0', 0],
    ['999,999,999.99', LIMITS.amount],
  ])('%s is %i cents', (typed, value) => expect(readAmount(typed, LKR)).toEqual({ value }));

  test.each([
    ['1.005', 'tooManyDecimals'],
    ['1.500', 'tooManyDecimals'],
    ['1e3', 'notANumber'],
    ['12abc', 'notANumber'],
    ['$5', 'notANumber'],
    ['.', 'notANumber'],
    ['-5', 'negative'],
    ['Rs -5', 'negative'],
    ['1,2,3', 'misplacedSeparator'],
    ['1,5000', 'misplacedSeparator'],
    ['1500,000', 'misplacedSeparator'],
    ['1,500,50', 'misplacedSeparator'],
    ['15 00', 'misplacedSeparator'],
    ['  ', 'amountRequired'],
    ['1000000000', 'amountTooLarge'],
    ['9'.repeat(60), 'amountTooLarge'],
  ])('%s is refused as %s', (typed, problem) =>
    expect(readAmount(typed, LKR)).toEqual({ problem }),
  );

  test("follows its currency's decimals", () => {
    expect(readAmount('1500', currencyOf('JPY'))).toEqual({ value: 1500 });
    expect(readAmount('15.5', currencyOf('JPY'))).toEqual({ problem: 'wholeAmountOnly' });
    expect(readAmount('1.005', currencyOf('KWD'))).toEqual({ value: 1005 });
    expect(readAmount('1,005', currencyOf('KWD'))).toEqual({ problem: 'ambiguousComma' });
    expect(readAmount('$.50', currencyOf('USD'))).toEqual({ value: 50 });
  });

  test('reads back as itself from a field, and never as another amount from a screen', () => {
    const amounts = fc.bigInt(0n, BigInt(LIMITS.amount)).map(Number);
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom(...ISO_CURRENCIES),
        fc.constantFrom(...LANGUAGES),
        (value, currency, language) => {
          expect(readAmount(amountText(value, currency), currency)).toEqual({ value });
          const shown = formatterFor(language, currency).money(value);
          expect([{ value }, { problem: 'ambiguousComma' }]).toContainEqual(
            readAmount(shown, currency),
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('is a whole number within the limit or a problem, whatever was typed', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d., ]{0,20}$/));
    fc.assert(
      fc.property(text, (typed) => {
        const { value, problem } = readAmount(typed, LKR);
        return problem
          ? value === undefined
          : Number.isInteger(value) && value >= 0 && value <= LIMITS.amount;
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

describe('a typed quantity', () => {
  test.each([
    ['1,5', 1500],
    ['0,250', 250],
    ['.5', 500],
    ['1.250', 1250],
    ['99999.999', LIMITS.quantity],
  ])('%s is %i thousandths', (typed, value) => expect(readQuantity(typed)).toEqual({ value }));

  test.each([
    ['1,250', 'ambiguousComma'],
    ['0', 'mustBePositive'],
    ['1.0005', 'quantityDecimals'],
    ['100000', 'quantityTooLarge'],
    ['', 'quantityRequired'],
  ])('%s is refused as %s', (typed, problem) => expect(readQuantity(typed)).toEqual({ problem }));

  test('reads back as itself', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: LIMITS.quantity }),
        (qty) => readQuantity(quantityText(qty)).value === qty,
      ),
      { seed: 3, numRuns: 1000, examples: [[1000], [10_000], [100_000], [1_000_000], [100]] },
    );
  });
});

test('a percentage is read with or without its sign, up to 100', () => {
  expect(readPercent('12.5 %')).toEqual({ value: 12_50 });
  expect(readPercent('100')).toEqual({ value: 100_00 });
  expect(readPercent('100.01')).toEqual({ problem: 'percentTooLarge' });
});
