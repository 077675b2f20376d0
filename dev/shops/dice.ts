import seedrandom from 'seedrandom';

export interface Dice {
  chance(probability: number): boolean;
  /** Both ends included. */
  between(low: number, high: number): number;
  pick<T>(values: readonly T[]): T;
  /** Favours the start of the list, as trade favours regulars and best sellers. */
  favour<T>(values: readonly T[]): T;
}

export function seededDice(seed: number): Dice {
  const random = seedrandom(String(seed));
  const at = <T>(values: readonly T[], fraction: number): T =>
    values[Math.floor(fraction * values.length)] as T;
  return {
    chance: (probability) => random() < probability,
    between: (low, high) => low + Math.floor(random() * (high - low + 1)),
    pick: (values) => at(values, random()),
    favour: (values) => at(values, random() ** 2.5),
  };
}
