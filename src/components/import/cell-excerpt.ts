const LONGEST = 48;

/** Enough of a cell to know it by, on one line. */
export function cellExcerpt(text: string): string {
  const start = text.slice(0, LONGEST).replace(/\s+/g, ' ');
  return text.length > LONGEST ? `${start}…` : start;
}
