import type { Item } from '@/contract/records';

import { MEASURES } from './measures';
import { isEveryday, isNumeral, tokensOf } from './vocabulary';

export type ItemOnSale = Pick<Item, 'id' | 'name' | 'unit' | 'defaultPrice'> & { nameKey: string };

/** A saved item's name among the tokens of a line. */
export interface Mention {
  item: ItemOnSale;
  start: number;
  end: number;
  /** Only the name's last word was said, and no other item has that word. */
  partial: boolean;
}

export interface Catalogue {
  mentionsIn(tokens: readonly string[]): Mention[];
  /** Whether some item's name ends in this word, which makes it a kind of goods. */
  isGoods(word: string): boolean;
}

/** Plurals, and the endings that mean "and". */
const ENDINGS: [said: string, saved: string][] = [
  ['', ''],
  ['s', ''],
  ['es', ''],
  ['ies', 'y'],
  ['', 's'],
  ['y', 'ies'],
  ['ස්', ''],
  ['යි', ''],
  ['ුයි', '්'],
  ['கள்', ''],
  ['குகள்', ''],
  ['கும்', ''],
  ['யும்', ''],
  ['ம்', ''],
];
const LONGEST_NAME = 12;
const MARK = /^[,;.!?+"]$/;

/** Without spaces, so that "cup cake" is "cupcake". Numbers stay apart. */
const joinable = (token: string): string => (isNumeral(token) ? `${token} ` : token);

/** Null marks a spelling that several items share. */
type Index = Map<string, ItemOnSale | null>;

function enter(index: Index, key: string, item: ItemOnSale): void {
  index.set(key, index.has(key) && index.get(key) !== item ? null : item);
}

const formsOf = (said: string): string[] =>
  ENDINGS.filter(([ending]) => said.endsWith(ending)).map(
    ([ending, saved]) => said.slice(0, said.length - ending.length) + saved,
  );

/** Items are told apart by spelling alone: one that only sounds right may have another price. */
export function catalogueOf(items: readonly ItemOnSale[]): Catalogue {
  const byName: Index = new Map();
  const byWord: Index = new Map();
  const lastWords = new Set<string>();
  for (const item of items) {
    const tokens = tokensOf(item.nameKey).map(joinable);
    const words = tokens.filter((token) => !MARK.test(token));
    if (words.every(isNumeral)) continue;
    enter(byName, tokens.join(''), item);
    enter(byName, words.join(''), item);
    for (const word of words) enter(byWord, word, item);
    lastWords.add(words.at(-1) ?? '');
  }
  const isGoods = (word: string): boolean => formsOf(word).some((form) => lastWords.has(form));

  /** The longest name that starts at a token. */
  function nameAt(tokens: readonly string[], start: number): [ItemOnSale | null, number] | null {
    let found: [ItemOnSale | null, number] | null = null;
    let said = '';
    for (const [offset, token] of tokens.slice(start, start + LONGEST_NAME).entries()) {
      said += joinable(token);
      // A lone "S" after a name is a size.
      const form = (token === 's' ? [said] : formsOf(said)).find((key) => byName.has(key));
      if (form) found = [byName.get(form) ?? null, start + offset + 1];
    }
    return found;
  }

  function onlyItemCalled(word: string): ItemOnSale | null {
    if (word.length < 3 || isEveryday(word) || MEASURES.has(word) || !isGoods(word)) return null;
    const [item, ...rivals] = formsOf(word).filter((form) => byWord.has(form));
    return (item && !rivals.length && byWord.get(item)) || null;
  }

  return {
    isGoods,
    mentionsIn(tokens) {
      const mentions: Mention[] = [];
      for (let start = 0; start < tokens.length;) {
        const named = nameAt(tokens, start);
        const [item, end] = named ?? [onlyItemCalled(tokens[start] ?? ''), start + 1];
        if (item) mentions.push({ item, start, end, partial: !named });
        start = end;
      }
      return mentions;
    },
  };
}
