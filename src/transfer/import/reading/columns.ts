import { ISO_CURRENCIES } from '@/lib/currency';
import { searchKey } from '@/lib/search-key';
import { readAmount, readQuantity, type Reading } from '@/lib/typed-number';

import type { ImportSetting, ReadingLog } from './context';
import { dayReadings, possibleOrders, type DayOrder, type DayReadings } from './dates';
import { textCell } from '../../csv';
import { distinct, fileUnder, remembering } from '../collections';
import { partRank, wordKey, type Field } from '../headings';
import { PRICING, type Table } from '../table';

/** What the rows of one table share while they are read. */
export interface Columns extends ImportSetting {
  /** Tells the table's questions from those of the others. */
  id: number;
  table: Table;
  log: ReadingLog;
  of: ReadonlyMap<Field, readonly number[]>;
  /** Those under a heading such as "Price (USD)" in a shop that counts in rupees. */
  inOtherCurrency: ReadonlySet<Field | null>;
  dayOrders: readonly DayOrder[];
  hasDecimalCommas: boolean;
  days(text: string): DayReadings;
  amount(text: string): Reading;
  quantity(text: string): Reading;
  nameKey(text: string): string;
  wordKey(text: string): string;
}

const DATE_FIELDS: readonly Field[] = ['date', 'dueDate', 'paidOn', 'cancelledOn'];

/** Without the apostrophe that an export adds to keep text from being run as a formula. */
export function unguarded(cell = ''): string {
  return cell.startsWith("'") && textCell(cell.slice(1)) === cell ? cell.slice(1) : cell;
}

export function columnsOf(
  table: Table,
  id: number,
  setting: ImportSetting,
  log: ReadingLog,
): Columns {
  const of = new Map<Field, number[]>();
  table.mapping.forEach((field, column) => field && fileUnder(of, field, column));
  of.forEach((parts, field) =>
    parts.sort((a, b) => partRank(field, table.headings[a]) - partRank(field, table.headings[b])),
  );
  const textsUnder = (fields: readonly Field[]): string[] =>
    fields
      .flatMap((field) => of.get(field) ?? [])
      .flatMap((column) => distinct(table.rows.map(({ cells }) => unguarded(cells[column]))));
  const numbers = textsUnder([...PRICING, 'quantity']);
  const anyEndsIn = (decimals: RegExp): boolean => numbers.some((text) => decimals.test(text));

  const days = remembering(dayReadings);
  const namesOtherCurrency = (heading = ''): boolean =>
    ISO_CURRENCIES.some(
      ({ code }) => code !== setting.currency.code && heading.includes(`(${code})`),
    );

  return {
    ...setting,
    id,
    table,
    log,
    of,
    inOtherCurrency: new Set(
      table.mapping.filter((_, at) => namesOtherCurrency(table.headings[at])),
    ),
    dayOrders: possibleOrders(textsUnder(DATE_FIELDS).map(days)),
    hasDecimalCommas: anyEndsIn(/\d,\d\d?$/) && !anyEndsIn(/\d\.\d\d?$/),
    days,
    amount: remembering((text) => readAmount(text, setting.currency)),
    quantity: remembering(readQuantity),
    nameKey: remembering(searchKey),
    wordKey: remembering(wordKey),
  };
}
