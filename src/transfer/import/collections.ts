/** A sheet repeats its dates, names and prices thousands of times, so each is worked out once. */
export function remembering<T>(work: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    if (!known.has(text)) known.set(text, work(text));
    return known.get(text) as T;
  };
}

export function fileUnder<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export const distinct = <T>(values: readonly T[]): T[] => [...new Set(values)];

export const addUp = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);
