import { scriptOf } from '../scripts';
import { searchKey } from '../search-key';
import { isEveryday, tokensOf } from './vocabulary';
import { soundAlike } from '../sounds/sound-key';

/** Without initials, or the "akka" that a contact's name may carry. */
const wordsOf = (name: string): string[] =>
  tokensOf(searchKey(name)).filter((word) => word.length > 1 && !isEveryday(word));

const areOneWord = (a: string, b: string): boolean =>
  scriptOf(a) === scriptOf(b) ? a === b : soundAlike(a, b);

const isWithin = (short: string[], long: string[]): boolean =>
  short.length > 0 && short.every((word) => long.some((other) => areOneWord(word, other)));

/** Whether two names on one order agree: one is the other, or short for it, in any script. */
export function mayBeOnePerson(a: string, b: string): boolean {
  const [first, second] = [wordsOf(a), wordsOf(b)];
  return searchKey(a) === searchKey(b) || isWithin(first, second) || isWithin(second, first);
}
