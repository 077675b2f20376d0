import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { LIMITS } from '@/contract/limits';
import { searchKey } from '@/lib/search-key';
import { soundPatterns } from '@/lib/sounds/sound-key';

interface Named {
  nameKey: SQLWrapper;
  soundKey: SQLWrapper;
}

const keyOf = (search: string): string =>
  searchKey(search.slice(0, LIMITS.nameLength)).slice(0, LIMITS.nameLength);

/** The dot after an initial parts words too. */
const wordsOf = (search: string): string[] =>
  keyOf(search)
    .split(/ |(?<=[a-z\u0b80-\u0dff])\./)
    .filter(Boolean);

/** "wa" for W.A.Kumari or W A Kumari. */
function hasInitials({ nameKey }: Named, word: string): SQL | undefined {
  if (!/^[a-z]{2,5}$/.test(word)) return undefined;
  const spaced = sql`' ' || replace(replace(${nameKey}, '. ', ' '), '.', ' ') || ' '`;
  // The cheap test first spares most rows the rewriting.
  return sql`(${nameKey} glob ${`*${word[0]}[. ]*`} and instr(${spaced}, ${` ${[...word].join(' ')} `}))`;
}

function soundsLike({ soundKey }: Named, word: string, extent: 'whole' | 'start'): SQL {
  const patterns = soundPatterns(word, extent);
  return or(...patterns.map((pattern) => sql`${soundKey} glob ${pattern}`)) ?? sql`false`;
}

/**
 * Every word of the search is somewhere in the name, or sounds like the start of one of its words.
 * `instr` gives `%` and `_` no meaning, and only letters have a sound.
 */
export function nameMatches(table: Named, search: string): SQL | undefined {
  const words = wordsOf(search);
  const has = (word: string): SQL | undefined =>
    or(
      sql`instr(${table.nameKey}, ${word})`,
      soundsLike(table, word, 'start'),
      hasInitials(table, word),
    );
  // "Siva Kumar" is also written as one word.
  const asOne = words.length === 2 ? soundsLike(table, words.join(''), 'whole') : undefined;
  return or(and(...words.map(has)), asOne);
}

/**
 * Sorts the exact name first, then names that start with the search, then words that do, then what
 * sounds the same, then what starts with its sound. Last come matches in the middle of a word.
 */
export function closestFirst(table: Named, search: string): SQL[] {
  const words = wordsOf(search);
  if (words.length === 0) return [];
  const { nameKey } = table;
  const key = keyOf(search);
  const allSound = (extent: 'whole' | 'start'): SQL | undefined =>
    and(...words.map((word) => soundsLike(table, word, extent)));
  return [
    sql`case when ${nameKey} = ${key} then 0 when instr(${nameKey}, ${key}) = 1 then 1
      when instr(${nameKey}, ${` ${key}`}) then 2
      when ${allSound('whole')} then 3 when ${allSound('start')} then 4 else 5 end`,
  ];
}
