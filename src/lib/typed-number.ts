import { LIMITS } from '@/contract/limits';
import type { ProblemCode } from '@/contract/problems';

import type { Currency } from './currency';

/** Text that cannot be read gives a problem and no number. */
export type Reading = { value: number; problem?: never } | { value?: never; problem: ProblemCode };

interface Scale {
  decimals: number;
  max: number;
  whenEmpty: ProblemCode;
  whenTooFine: ProblemCode;
  whenTooLarge: ProblemCode;
}

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// Groups of three, or of two as in lakhs, then maybe decimals after a different mark.
const GROUPED = /^([1-9]\d{0,2}([,. '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const LONGEST_NUMBER = 40;
const RUPEE_WORDS = ['rupees', 'rs', '₨', 'රුපියල්', 'රු', 'ரூபாய்', 'ரூபா', 'ரூ'];

function splitDigits(text: string, scale: Scale): [whole: string, fraction: string] | ProblemCode {
  const loneMark = THOUSANDS_OR_DECIMALS.exec(text)?.[1];
  if (loneMark === ',' && scale.decimals >= 3) return 'ambiguousComma';
  // "1.500" rupees may mean fifteen hundred, so its zeros are not dropped to make 1.50.
  if (loneMark === '.' && scale.decimals < 3) return scale.whenTooFine;

  const grouped = loneMark === '.' ? null : GROUPED.exec(text);
  if (grouped) return [(grouped[1] ?? '').replace(/\D/g, ''), grouped[3] ?? ''];

  const plain = PLAIN.exec(text);
  // "1,5000" and "1500,000" are slips in thousands, not decimals.
  if (!plain || /[1-9]\d*,\d{3}/.test(text)) return 'misplacedSeparator';
  return [plain[1] ?? '', plain[2] ?? ''];
}

/** Reads a decimal as a whole number of its smallest units, without passing through a fraction. */
function readScaled(typed: string, scale: Scale): Reading {
  const text = typed.replace(/\s+/g, ' ').trim();
  if (!text) return { problem: scale.whenEmpty };
  if (/^[-−–] ?[\d.,]/.test(text)) return { problem: 'negative' };
  if (!/\d/.test(text) || /[^\d., ']/.test(text)) return { problem: 'notANumber' };
  if (text.length > LONGEST_NUMBER) return { problem: scale.whenTooLarge };

  const digits = splitDigits(text, scale);
  if (typeof digits === 'string') return { problem: digits };
  const fraction = digits[1].replace(/0+$/, '');
  if (fraction.length > scale.decimals) return { problem: scale.whenTooFine };
  const value = Number(digits[0] + fraction.padEnd(scale.decimals, '0'));
  return value > scale.max ? { problem: scale.whenTooLarge } : { value };
}

/** Drops the shop's own currency and the "/=" of handwritten prices. Another currency is an error. */
function withoutCurrency(typed: string, { code, symbol, names }: Currency): string {
  const text = typed
    .trim()
    .toLowerCase()
    .replace(/\/[=-]?$/, '');
  const words = [code, symbol].map((word) => word.toLowerCase());
  if (names.en.endsWith('Rupee')) words.unshift(...RUPEE_WORDS);

  const before = words.find((word) => text.startsWith(word));
  if (before) {
    const rest = text.slice(before.length);
    // The dot of "Rs.500" ends an abbreviation; that of "$.50" starts the cents.
    return /[a-z₨\u0b80-\u0dff]$/.test(before) ? rest.replace(/^ ?\./, '') : rest;
  }
  const after = words.flatMap((word) => [`${word}.`, word]).find((word) => text.endsWith(word));
  return after ? text.slice(0, -after.length) : text;
}

/** In the currency's minor units. */
export function readAmount(typed: string, currency: Currency): Reading {
  return readScaled(withoutCurrency(typed, currency), {
    decimals: currency.decimals,
    max: LIMITS.amount,
    whenEmpty: 'amountRequired',
    whenTooFine: currency.decimals ? 'tooManyDecimals' : 'wholeAmountOnly',
    whenTooLarge: 'amountTooLarge',
  });
}

const QUANTITY_DECIMALS = 3;

/** In thousandths. */
export function readQuantity(typed: string): Reading {
  const reading = readScaled(typed, {
    decimals: QUANTITY_DECIMALS,
    max: LIMITS.quantity,
    whenEmpty: 'quantityRequired',
    whenTooFine: 'quantityDecimals',
    whenTooLarge: 'quantityTooLarge',
  });
  return reading.value === 0 ? { problem: 'mustBePositive' } : reading;
}

/** In hundredths of a percent. */
export function readPercent(typed: string): Reading {
  return readScaled(typed.replace(/%\s*$/, ''), {
    decimals: 2,
    max: 100_00,
    whenEmpty: 'amountRequired',
    whenTooFine: 'percentDecimals',
    whenTooLarge: 'percentTooLarge',
  });
}

/** The digits of a scaled whole number on each side of the decimal point, without its sign. */
export function decimalParts(value: number, decimals: number): [whole: string, fraction: string] {
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return [digits.slice(0, point), digits.slice(point)];
}

/** An amount as one would type it: `1500` or `18.10`. */
export function amountText(amount: number, currency: Currency): string {
  const [whole, fraction] = decimalParts(amount, currency.decimals);
  return (amount < 0 ? '-' : '') + (Number(fraction) ? `${whole}.${fraction}` : whole);
}

/** A quantity as one would type it: `2` or `0.25`. */
export function quantityText(qty: number): string {
  return decimalParts(qty, QUANTITY_DECIMALS)
    .join('.')
    .replace(/\.?0{0,3}$/, '');
}
