/** A workbook stores dates and percentages as numbers. Only a cell's format tells them apart. */
export type NumberStyle = 'date' | 'percent' | 'plain';

const DAY_MS = 86_400_000;
const SERIAL_OF_1970 = 25_569;
export const DAYS_FROM_1900_TO_1904 = 1462;

const BUILT_IN_DATE = /^(1[4-7]|22|2[7-9]|3[016]|5[0-8])$/;
const BUILT_IN_PERCENT = /^(9|10)$/;
const LITERALS = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const LONGEST_FORMAT = 255;

export function numberStyleOf(formatId: string, formatCode?: string): NumberStyle {
  const code = formatCode?.slice(0, LONGEST_FORMAT).replace(LITERALS, '');
  if (code === undefined ? BUILT_IN_DATE.test(formatId) : /[dy]/i.test(code)) return 'date';
  return (code?.includes('%') ?? BUILT_IN_PERCENT.test(formatId)) ? 'percent' : 'plain';
}

/** The day that a spreadsheet means by a number, if it is one of this century or the last. */
export function dayOfSerial(serial: number): string | undefined {
  if (!(serial >= 1 && serial < 73_051)) return undefined;
  return new Date((Math.floor(serial) - SERIAL_OF_1970) * DAY_MS).toISOString().slice(0, 10);
}

// Spreadsheets show 15 digits, which hides what binary fractions leave behind.
const shown = (value: number): string => String(Number(value.toPrecision(15)));

/** A stored number as one would type it. */
export function numberCellText(stored: string, style: NumberStyle, dayOffset: number): string {
  const value = Number(stored);
  if (!stored || !Number.isFinite(value)) return stored;
  if (style === 'percent') return `${shown(value * 100)}%`;
  return (style === 'date' && dayOfSerial(value + dayOffset)) || shown(value);
}
