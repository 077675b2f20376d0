import type { Currency } from '../currency';
import { bothAmounts } from './amounts';
import type { Catalogue, ItemOnSale } from './catalogue';
import { inUnitsOf, ONE } from './measures';
import { isUnknown, pairAmounts, type Pairing } from './pairing';
import {
  ALTERNATIVES,
  CLAUSE_ENDS,
  REFUSALS_AFTER,
  REFUSALS_BEFORE,
  TALK,
  tokensOf,
} from './vocabulary';

export interface WantedItem {
  item: ItemOnSale;
  /** Thousandths. Null when the message does not say, or could mean more than one. */
  qty: number | null;
}

const NEARBY_WORDS = 4;
const QUANTITY_LINE = /\n(?=(?:qty|quantity|ප්රමාණය|அளவு)[ :=-])/g;
const LARGEST_BARE_COUNT = 200;
const SMALLEST_BARE_PRICE = 30;

/** "Cupcake 180" may be quoting the price. */
function mayBePrice(value: number, item: ItemOnSale, currency: Currency): boolean {
  const [number, price] = [value / ONE, item.defaultPrice / 10 ** currency.decimals];
  const nearPrice = number >= SMALLEST_BARE_PRICE && Math.abs(number - price) <= price / 8;
  return nearPrice || number > LARGEST_BARE_COUNT;
}

function quantityOf({ item, amounts, end }: Pairing, currency: Currency): number | null {
  const amount = amounts.reduce(bothAmounts);
  if (!amount.value) return null;
  const trailsBare = amount.start >= end && !amount.measure && !amount.itemIs;
  if (trailsBare && mayBePrice(amount.value, item, currency)) return null;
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
  const refused = new Set<ItemOnSale>();
  for (const key of keys.join('\n').replace(QUANTITY_LINE, ' ').split('\n')) {
    const tokens = tokensOf(key.replace(/(\brs|රු|ரூ)\./g, '$1 '));
    for (const pairing of pairAmounts(tokens, catalogue.mentionsIn(tokens))) {
      const { item, amounts, partial } = pairing;
      const [before, after] = wordsAround(tokens, pairing);
      const near = (words: Set<string>): boolean =>
        [...before, ...after].some((word) => words.has(word));
      // "Carrot cake" is not the shop's only cake under a shorter name.
      if (partial && (!amounts.length || isUnknown(before[0]) || isUnknown(after[0]))) continue;

      if (isRefused(before, after)) {
        refused.add(item);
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
    qty: more.length || refused.has(item) ? null : qty,
  }));
}
