import { amountAt, amountOfAmounts, bothAmounts, type Amount } from './amounts';
import type { Mention } from './catalogue';
import { isEveryday, isNumeral, SIZES, wordSet } from './vocabulary';

/** A mention, with every amount that may be its own. */
export type Pairing = Mention & { amounts: Amount[] };

/** Stands for each token of an item's name, so that the "1kg" in a name is no amount. */
const NAME = '#';
const LINKS = wordSet('of the your more each තව');
/** After these, a number on its own is an age, a day or a sum of money. */
const NO_COUNT_AFTER =
  wordSet(`is for on in from the birthday number total delivery advance pay paid
  price cash cod transfer මිල விலை`);
const MOST_ADJECTIVES = 2;

function amountsIn(tokens: readonly string[]): Amount[] {
  const amounts: Amount[] = [];
  for (let at = 0; at < tokens.length;) {
    const amount = amountAt(tokens, at);
    at = amount?.end ?? at + 1;
    if (!amount) continue;
    const last = amounts.at(-1);
    if (last?.end === amount.start) amounts.splice(-1, 1, bothAmounts(last, amount));
    else if (last?.end === amount.start - 1 && tokens[last.end] === 'of')
      amounts.splice(-1, 1, amountOfAmounts(last, amount));
    else amounts.push(amount);
  }
  return amounts;
}

/** A word that may be goods which are not saved, or describe some. */
export const isUnknown = (token: string | undefined): boolean =>
  token !== undefined && token !== NAME && !/^(rs|lkr|@)$/.test(token) && !isEveryday(token);

export interface PairedLine {
  pairings: Pairing[];
  /** Where the last amount that counts nothing stands, as in "sorry, make it 24". */
  strayAt: number | null;
}

/** Gives each amount in a line to the item that it stands beside. */
export function pairAmounts(tokens: readonly string[], mentions: readonly Mention[]): PairedLine {
  const pairings = mentions.map((mention): Pairing => ({ ...mention, amounts: [] }));
  const masked = [...tokens];
  for (const { start, end } of mentions) masked.fill(NAME, start, end);

  function follows(amount: Amount, { end }: Mention): boolean {
    if (amount.start - end > 2) return false;
    const isSize = (word: string, index: number): boolean =>
      SIZES.has(word) || LINKS.has(word) || (index > 0 && isNumeral(word));
    // In "butter cake 10 donuts" the ten are donuts.
    const countsAnother = amount.itemIs !== 'before' && isUnknown(masked[amount.end]);
    const isArticle = amount.itemIs === 'after' && !isNumeral(masked[amount.start]);
    return masked.slice(end, amount.start).every(isSize) && !countsAnother && !isArticle;
  }

  function leads(amount: Amount, { start, end, partial }: Mention): boolean {
    if (start - amount.end > MOST_ADJECTIVES + 2) return false;
    const between = masked.slice(amount.end, start).filter((word) => !LINKS.has(word));
    if (between.length === 0) {
      return amount.itemIs !== 'before' || !isUnknown(masked[amount.start - 1]);
    }
    // The plural of "12 vanilla cupcakes" shows what is being counted.
    const describable = !partial && !amount.itemIs && !!tokens[end - 1]?.endsWith('s');
    const adjectives = between.every((word) => isUnknown(word) && !isNumeral(word));
    return describable && adjectives && between.length <= MOST_ADJECTIVES;
  }

  function isStray({ value, start, end, itemIs }: Amount): boolean {
    const [before, after] = [masked[start - 1], masked[end]];
    const countsAnother = isUnknown(before) || isUnknown(after);
    return !!value && itemIs !== 'after' && !countsAnother && !NO_COUNT_AFTER.has(before ?? '');
  }

  let strayAt: number | null = null;
  const disputed: { amount: Amount; left: Pairing; right: Pairing }[] = [];
  let next = 0;
  for (const amount of amountsIn(masked)) {
    while ((pairings[next]?.start ?? Infinity) < amount.start) next++;
    const [before, after] = [pairings[next - 1], pairings[next]];
    const left = before && follows(amount, before) ? before : undefined;
    const right = after && leads(amount, after) ? after : undefined;
    if (!left && !right && isStray(amount)) strayAt = amount.start;
    // In "a cake for Sunday, about 2kg", the "a" is not a kilo.
    const [article] = before?.amounts ?? [];
    if (!left && !right && amount.measure && article && !isNumeral(masked[article.start])) {
      before?.amounts.splice(0, 1, { ...article, value: null });
    }
    if (left && right && !amount.itemIs) disputed.push({ amount, left, right });
    else (amount.itemIs === 'after' ? (right ?? left) : (left ?? right))?.amounts.push(amount);
  }

  // Between two items, an amount goes to the one that lacks its own. That can settle its neighbour.
  const settled = new Set<Amount>();
  for (const { amount, left, right } of [...disputed, ...[...disputed].reverse()]) {
    const [lacking, alsoLacking] = [left, right].filter(({ amounts }) => amounts.length === 0);
    if (settled.has(amount) || alsoLacking) continue;
    for (const { amounts } of lacking ? [lacking] : [left, right]) amounts.push(amount);
    settled.add(amount);
  }
  return { pairings, strayAt };
}
