import { LIMITS } from '@/contract/limits';

import { searchKey } from '../search-key';
import { readQuantity } from '../typed-number';
import { isNumeral, tokensOf, wordTable } from './vocabulary';

/** `size` is in the smallest measure of its kind. */
export interface Measure {
  kind: string;
  size: number;
}

/** Quantities are thousandths. */
export const ONE = 1000;

const measure = (kind: string, size = 1): Measure => ({ kind, size });
export const PIECE = measure('count');

export const MEASURES = wordTable([
  ['g gm gms gram grams ග්‍රෑම් கிராம்', measure('weight')],
  ['kg kgs kilo kilos kilogram kilograms කිලෝ කිලෝග්‍රෑම් கிலோ', measure('weight', 1000)],
  ['ml', measure('volume')],
  ['l ltr litre litres liter liters ලීටර් லீட்டர் லிட்டர்', measure('volume', 1000)],
  ['pc pcs piece pieces nos unit units කෑලි துண்டு துண்டுகள்', PIECE],
  ['dozen dozens doz දුසිම් டசன் டஜன்', measure('count', 12)],
  ['lb lbs pound pounds රාත්තල් இறாத்தல்', measure('pound')],
  ['m metre metres meter meters මීටර් மீட்டர்', measure('metre')],
  ['yd yard yards යාර யார்', measure('yard')],
  ['box boxes පෙට්ටි පෙට්ටිය பெட்டி பெட்டிகள்', measure('box')],
  ['tray trays තැටි ට්‍රේ தட்டு', measure('tray')],
  ['pack packs packet packets pkt pkts පැකට් பக்கெட் பாக்கெட் பைக்கற்', measure('pack')],
  ['bottle bottles බෝතල් போத்தல்', measure('bottle')],
  ...['bowl', 'cup', 'jar', 'slice', 'pair', 'set', 'bag', 'plate', 'portion'].map(
    (word): [string, Measure] => [`${word} ${word}s`, measure(word)],
  ),
]);

/** What an item's price is for: "kg", "per box", "250 g". Null for a unit that is not known. */
function soldBy(unit: string | null): Measure | null {
  const words = tokensOf(searchKey(unit ?? '')).filter((word) => !/^(per|each|\.)$/.test(word));
  if (words.length === 0) return PIECE;
  const [count = '', name = '', ...more] = isNumeral(words[0]) ? words : ['1', ...words];
  const known = MEASURES.get(name);
  const { value } = readQuantity(count);
  return known && value && !more.length ? measure(known.kind, (known.size * value) / ONE) : null;
}

// "2 brownies" of what is sold by the box are two boxes, but "12 brownies" may well be one.
const BULK_KINDS = ['weight', 'volume', 'pound', 'box', 'tray'];
const MOST_IN_BULK = 5 * ONE;

/** An amount as a quantity of the item's own unit. Null where the two cannot be compared. */
export function inUnitsOf(unit: string | null, value: number, asked?: Measure): number | null {
  const sold = soldBy(unit);
  if (!asked) {
    if (sold?.kind === 'count') return sold.size === 1 ? value : null;
    return sold && BULK_KINDS.includes(sold.kind) && value > MOST_IN_BULK ? null : value;
  }
  if (asked.kind !== sold?.kind) return null;
  const qty = (value * asked.size) / sold.size;
  return Number.isInteger(qty) && qty <= LIMITS.quantity ? qty : null;
}
