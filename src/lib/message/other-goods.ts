import { scriptOf } from '../scripts';
import { amountAt, OTHER_NUMBER_AFTER } from './amounts';
import type { Mention } from './catalogue';
import { COLOURS, isClothing, isEveryday, isNumeral, SIZES, wordSet } from './vocabulary';

const DESCRIPTIONS = [SIZES, OTHER_NUMBER_AFTER];
const ACCESSORIES = wordSet(`topper stand mould mold liner holder mix tin hanger material
  ටොපර් අච්චු රෙදි පිටි டாப்பர் அச்சு துணி மாவு`);
/** "For" and "of", which Sinhala and Tamil add to the end of a person or an occasion. */
const CASE_ENDING = /(?:ta|ge|ku|ට|ග\u0dd9\u0dca|க்கு)$/;

/** Drops a name that is only part of another's: "peanut butter cake", "cupcake toppers". */
export function withoutOtherGoods(
  tokens: readonly string[],
  mentions: readonly Mention[],
): Mention[] {
  return mentions.filter(({ item, start, end }, index) => {
    function strangeWord(at: number): string {
      const word = tokens[at] ?? '';
      const inName = at < (mentions[index - 1]?.end ?? 0) || at === mentions[index + 1]?.start;
      const known =
        isEveryday(word) || isNumeral(word) || DESCRIPTIONS.some((words) => words.has(word));
      return word.length < 3 || inName || known || amountAt([word, '1'], 0) ? '' : word;
    }
    const [before, after] = [strangeWord(start - 1), strangeWord(end)];
    // Before a name of one word, a word only describes it: "vanilla cupcakes".
    const startsEarlier =
      !!before &&
      item.nameKey.includes(' ') &&
      scriptOf(before) === scriptOf(item.nameKey) &&
      !(COLOURS.has(before) && isClothing(item.nameKey)) &&
      !CASE_ENDING.test(before);
    const isPlural = /[^s]s$/.test(after) && !tokens[end - 1]?.endsWith('s');
    return !startsEarlier && !isPlural && !ACCESSORIES.has(after);
  });
}
