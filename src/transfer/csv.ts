import Papa from 'papaparse';

/** Without it, Excel reads Sinhala and Tamil in a Western code page. */
export const BYTE_ORDER_MARK = '\ufeff';

const RUN_AS_FORMULA = /^'*[=+\-@＝＋－＠]/;
// A phone would lose its zero, a long one its last digits, and "1/2" would become a date.
const READ_AS_NUMBER = /^'*[(.]?\d[\d.,:/()%e+-]*$/i;

/**
 * Puts an apostrophe before text that a spreadsheet would not leave as text. Text that looks
 * guarded already gains one more, so that taking one away always gives back what was typed.
 */
export function textCell(text: string | null): string {
  if (text === null) return '';
  return RUN_AS_FORMULA.test(text) || READ_AS_NUMBER.test(text) ? `'${text}` : text;
}

// Some spreadsheets also split at these.
const hasOtherSeparator = (cell: string): boolean => /[;\t]/.test(cell);

export function csvLines(rows: string[][]): string {
  return `${Papa.unparse(rows, { quotes: hasOtherSeparator })}\r\n`;
}
