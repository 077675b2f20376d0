import type { Currency } from '../currency';
import { bothAmounts } from './amounts';
import type { Catalogue, ItemOnSale } from './catalogue';
import { inUnitsOf, ONE } from './measures';
import { withoutOtherGoods } from './other-goods';
import { isUnknown, pairAmounts, type Pairing } from './pairing';
import {
  ALTERNATIVES,
  anyOf,
  CLAUSE_ENDS,
  isClothing,
  REFUSALS_AFTER,
  REFUSALS_BEFORE,
  TALK,
  tokensOf,
} from './vocabulary';

export interface WantedItem {
  item: ItemOnSale;
  /** Thousandths. Null when the message does not say, or could mean more than one. */
  qty: number | null;
  /** It was asked for by a measure such as kg, and is saved without a unit. */
  lacksUnit: boolean;
}

const NEARBY_WORDS = 4;
/** What parts an item from its quantity in a filled-in form. */
const FORM_GAP = new RegExp(
  `(?:[\\n,] ?(?:${anyOf('size colour color flavour flavor design code සයිස් පාට சைஸ் நிறம்')})[^\\n,]{0,40}){0,4}` +
    `[\\n,] ?(?=(?:${anyOf('qty quantity ප්‍රමාණය அளவு')})[ :=-])`,
  'g',
);
const SMALLEST_SIZE = 4 * ONE;
const LARGEST_BARE_COUNT = 200;
const SMALLEST_BARE_PRICE = 30;

/** "Cupcake 180" may be quoting the price. */
function mayBePrice(value: number, item: ItemOnSale, currency: Currency): boolean {
  const [number, price] = [value / ONE, item.defaultPrice / 10 ** currency.decimals];
  const nearPrice = number >= SMALLEST_BARE_PRICE && Math.abs(number - price) <= price / 8;
  return nearPrice || number > LARGEST_BARE_COUNT;
}

/** "Frock 32" may be giving the size. */
const mayBeSize = (value: number, item: ItemOnSale): boolean =>
  value >= SMALLEST_SIZE && isClothing(item.nameKey);

function quantityOf({ item, amounts, end }: Pairing, currency: Currency): number | null {
  const amount = amounts.reduce(bothAmounts);
  if (!amount.value) return null;
  const trailsBare = amount.start >= end && !amount.measure && !amount.itemIs;
  if (trailsBare && mayBePrice(amount.value, item, currency)) return null;
  if (trailsBare && amount.start === end && mayBeSize(amount.value, item)) return null;
  return inUnitsOf(item.unit, amount.value, amount.measure);
}

function untilClauseEnds(words: string[]): string[] {
  const end = words.findIndex((word) => CLAUSE_ENDS.has(word));
  return end < 0 ? words : words.slice(0, end);
}

/** The words on each side of an item and its amounts, the nearest first. */
function wordsAround(tokens: string[], pairing: Pairing): [before: string[], after: string[]] {
  const parts = [pairing, ...pairing.amounts];
  const start = Math.min(...parts.map((part) => part.start));
  const end = Math.max(...parts.map((part) => part.end));
  return [
    untilClauseEnds(tokens.slice(Math.max(0, start - NEARBY_WORDS), start).reverse()),
    untilClauseEnds(tokens.slice(end, end + NEARBY_WORDS)),
  ];
}

/** In "no nuts, please" and "not too sweet", something else is being refused. */
function isRefused(before: string[], after: string[]): boolean {
  const nearest = before.find((word) => REFUSALS_BEFORE.has(word) || isUnknown(word));
  return (
    REFUSALS_BEFORE.has(nearest ?? '') ||
    REFUSALS_AFTER.has(after[0] ?? '') ||
    /^(not|no) (need|required)/.test(after.join(' '))
  );
}

/** The saved items that the search keys of a message's lines ask for, each once. */
export function wantedItems(
  keys: readonly string[],
  catalogue: Catalogue,
  currency: Currency,
): WantedItem[] {
  const asked = new Map<ItemOnSale, (number | null)[]>();
  const doubted = new Set<ItemOnSale>();
  const measured = new Set<ItemOnSale>();
  for (const key of keys.join('\n').replace(FORM_GAP, ' ').split('\n')) {
    const tokens = tokensOf(key.replace(/(\brs|රු|ரூ)\./g, '$1 '));
    const mentions = withoutOtherGoods(tokens, catalogue.mentionsIn(tokens));
    const { pairings, strayAt } = pairAmounts(tokens, mentions);
    // A stray amount may correct any quantity before it.
    if (strayAt !== null) for (const item of asked.keys()) doubted.add(item);
    for (const pairing of pairings) {
      const { item, amounts, partial } = pairing;
      if (pairing.start < (strayAt ?? 0)) doubted.add(item);
      if (amounts.some(({ measure }) => measure && measure.kind !== 'count')) measured.add(item);
      const [before, after] = wordsAround(tokens, pairing);
      const near = (words: Set<string>): boolean =>
        [...before, ...after].some((word) => words.has(word));
      // "Carrot cake" is not the shop's only cake under a shorter name.
      if (partial && (!amounts.length || isUnknown(before[0]) || isUnknown(after[0]))) continue;

      if (isRefused(before, after)) {
        doubted.add(item);
      } else if (amounts.length || !near(TALK)) {
        const quantities = asked.get(item) ?? [];
        if (amounts.length) {
          quantities.push(near(ALTERNATIVES) ? null : quantityOf(pairing, currency));
        }
        asked.set(item, quantities);
      }
    }
  }
  // A second quantity may add to the first, repeat it or correct it.
  return [...asked].map(([item, [qty = null, ...more]]) => ({
    item,
    qty: more.length || doubted.has(item) ? null : qty,
    lacksUnit: !item.unit && measured.has(item),
  }));
}
