import { readQuantity } from '../typed-number';
import { MEASURES, ONE, PIECE, type Measure } from './measures';
import { isNumeral, SIZE_WORDS, SIZES, wordSet, wordTable } from './vocabulary';

/** How much of something, as a message says it: `2 x`, `1.5kg`, `කිලෝ දෙකක්`. */
export interface Amount {
  /** Thousandths. Null for a range, or a number that cannot be read. */
  value: number | null;
  measure?: Measure;
  /** Where its wording puts the item: `x2` follows it and `2 x` comes before it. */
  itemIs?: 'before' | 'after';
  /** Its first token, and the one after its last. */
  start: number;
  end: number;
}

const NUMBER_WORDS = wordTable([
  ['quarter කාලක් கால்', 0.25],
  ['half bagayak භාගයක් බාගයක් அரை', 0.5],
  ['a an one ekak ekai oru එකක් එකයි ஒரு ஒன்று ஒண்டு', 1],
  ['ekahamarak එකහමාරක් ஒன்றரை', 1.5],
  ['two dekak dekai rendu දෙකක් දෙකයි இரண்டு ரெண்டு', 2],
  ['three thunak moonu තුනක් තුනයි மூன்று மூணு', 3],
  ['four hatharak හතරක් හතරයි நான்கு நாலு', 4],
  ['five pahak පහක් පහයි ஐந்து அஞ்சு', 5],
  ['six hayak හයක් හයයි ஆறு', 6],
  ['seven hathak හතක් ஏழு', 7],
  ['eight atak අටක් எட்டு', 8],
  ['nine නවයක් ஒன்பது', 9],
  ['ten dahayak pathu දහයක් දහයයි பத்து', 10],
  ['twelve dolahak දොළහක් දොලහක් பன்னிரண்டு', 12],
  ['fifteen පහළොවක් பதினைந்து', 15],
  ['twenty wissak විස්සක් இருபது', 20],
  ['thirty තිහක් முப்பது', 30],
  ['forty හතළිහක් நாற்பது', 40],
  ['fifty panahak පනහක් ஐம்பது', 50],
  ['hundred seeyak සීයක් நூறு', 100],
]);
/** These start a longer number, whose last word must not be taken for all of it. */
const TENS = wordSet(`sixty seventy eighty ninety thousand විසි තිස් හතළිස් පනස් එකසිය wisi
  இருபத்து இருபத்தி முப்பத்து முப்பத்தி நூற்று`);
const SMALL_WORDS = wordSet('a an and');
const TIMES = wordSet('x qty quantity ප්‍රමාණය அளவு');
const COUNTING_ENDINGS = wordSet('ක් ක යි කුයි කුත් k ak i yi');
/** Before or after a number, these make it a price, a time, a size or an age. */
const OTHER_NUMBER_BEFORE = wordSet(`rs lkr රු රුපියල් ரூ @ at by before after size age no colombo
  සයිස් சைஸ் උදේ හවස காலை மாலை`);
export const OTHER_NUMBER_AFTER = wordSet(`/= /- % " rs lkr rupees ரூபா ரூபாய் am pm oclock ට ta மணி
  மணிக்கு inch inches cm tier tiers layer layers people persons pax guests kids year years yrs
  days hours st nd rd th දෙනෙකුට பேருக்கு`);
const FRACTION = /^([1-3])[/⁄]([24])$/;

function valueOf(token: string): number | null {
  const [, over, under] = FRACTION.exec(token) ?? [];
  const units = over ? Number(over) / Number(under) : NUMBER_WORDS.get(token);
  return units ? units * ONE : (readQuantity(token).value ?? null);
}

const isNumber = (token = ''): boolean =>
  isNumeral(token) || NUMBER_WORDS.has(token) || TENS.has(token);

/** "1 1/2" and "half a" are one number. Any other run, such as "10-12", is not. */
function valueOfRun(run: string[]): number | null {
  const [first = 'a', second, ...more] = run.filter((token) => !SMALL_WORDS.has(token));
  const value = valueOf(first);
  if (second === undefined) return value;
  const isFraction = FRACTION.test(second) || (second === 'half' && run.includes('and'));
  const fraction = isFraction && !more.length ? valueOf(second) : null;
  return value && fraction && value + fraction;
}

/** "A 2kg cake" and "2kg එකක්" are 2 kg, but "2 x 500g" is not one cake of a kilo. */
export function bothAmounts(a: Amount, b: Amount): Amount {
  const [count, measured] = a.measure ? [b, a] : [a, b];
  const justOne = count.value === ONE && !count.measure && measured.measure;
  const { value, measure } = justOne ? measured : { value: null, measure: undefined };
  return { value, measure, itemIs: count.itemIs, start: a.start, end: b.end };
}

const CONTAINERS = ['box', 'tray', 'pack', 'set', 'bag'];

/** "2 boxes of 6" are twelve. */
export function amountOfAmounts(outer: Amount, inner: Amount): Amount {
  if (!CONTAINERS.includes(outer.measure?.kind ?? '')) return bothAmounts(outer, inner);
  const value = outer.value && inner.value && (outer.value * inner.value) / ONE;
  return { value, measure: inner.measure ?? PIECE, start: outer.start, end: inner.end };
}

/** The amount that starts at a token, if one does. */
export function amountAt(tokens: readonly string[], start: number): Amount | null {
  let end = start;
  const take = (words: { has(word: string): boolean }): string | undefined =>
    words.has(tokens[end] ?? '') ? tokens[end++] : undefined;
  // "12 size" is one, but "2 size 12" and "2 size M" are not.
  const isSize = (at: number): boolean =>
    SIZE_WORDS.has(tokens[at + 1] ?? '') &&
    !SIZES.has(tokens[at + 2] ?? '') &&
    (!isNumeral(tokens[at + 2]) || Number(tokens[at + 2]) < Number(tokens[at]));
  const isQuantity = (at: number): boolean =>
    isNumber(tokens[at]) &&
    !isSize(at) &&
    !(isNumeral(tokens[at]) && OTHER_NUMBER_BEFORE.has(tokens[at - 1] ?? '')) &&
    !OTHER_NUMBER_AFTER.has(tokens[at + 1] ?? '') &&
    // After a number, "one" is Sinhala's ඕනේ: wanted.
    !(tokens[at] === 'one' && (isNumber(tokens[at - 1]) || tokens[at - 1]?.endsWith('k')));
  const joinsNumbers = (at: number): boolean =>
    /^\S+ to |^hundred and |^\S+ and a half$/.test(tokens.slice(at - 1, at + 3).join(' ')) &&
    isQuantity(at + 1);

  const timesFirst = take(TIMES);
  // Sinhala says the measure first. A single letter there is a size of clothes.
  const measureFirst = (tokens[end]?.length ?? 0) > 1 ? take(MEASURES) : undefined;
  const first = end;
  while (isQuantity(end) || (end > first && joinsNumbers(end))) end++;
  if (end === first) return measureFirst ? { value: null, start, end } : null;

  const run = tokens.slice(first, end);
  const measure = MEASURES.get(measureFirst ?? take(MEASURES) ?? '');
  const counted = take(COUNTING_ENDINGS) ?? /(ක්|යි|ak)$/.test(run.join(''));
  const follows = timesFirst || measureFirst || counted;
  const timesLast = tokens[end] === 'x' && !isQuantity(end + 1) && take(TIMES);
  const leads = timesLast || (!measure && /^(an?|one)$/.test(run.join(' ')));
  const itemIs = follows ? 'before' : leads ? 'after' : undefined;
  return { value: valueOfRun(run), measure, itemIs, start, end };
}
