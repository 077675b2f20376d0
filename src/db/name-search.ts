import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { LIMITS } from '@/contract/limits';
import { searchKey } from '@/lib/search-key';

/** Every word of the search is somewhere in the name. `instr` gives `%` and `_` no meaning. */
export function nameMatches(nameKey: SQLWrapper, search: string): SQL | undefined {
  const words = searchKey(search.slice(0, LIMITS.nameLength)).split(' ').filter(Boolean);
  return and(...words.map((word) => sql`instr(${nameKey}, ${word})`));
}

/** Sorts the exact name first, then names that start with the search, then words that do. */
export function closestFirst(nameKey: SQLWrapper, search: string): SQL[] {
  const key = searchKey(search);
  if (!key) return [];
  return [
    sql`case when ${nameKey} = ${key} then 0 when instr(${nameKey}, ${key}) = 1 then 1
      when instr(${nameKey}, ${` ${key}`}) then 2 else 3 end`,
  ];
}
