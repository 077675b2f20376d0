export interface OrderNumber {
  number: number;
  /** How many earlier orders have the same number, made on other phones while offline. */
  twin: number;
}

function letters(rank: number): string {
  const last = String.fromCharCode(65 + (rank % 26));
  return rank < 26 ? last : letters(Math.floor(rank / 26) - 1) + last;
}

/** `21`, and `21-B` for its twin. */
export function orderLabel({ number, twin }: OrderNumber): string {
  return twin ? `${number}-${letters(twin)}` : String(number);
}

/** The number that a search such as `21`, `#21` or `21-B` asks for. */
export function searchedNumber(search: string): number | null {
  const match = /^#?\s*(\d{1,9})(-[a-z]*)?$/i.exec(search.trim());
  return match ? Number(match[1]) : null;
}
