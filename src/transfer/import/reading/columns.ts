import { ISO_CURRENCIES } from '@/lib/currency';
import { searchKey } from '@/lib/search-key';
import { readAmount, readQuantity, type Reading } from '@/lib/typed-number';

import type { ImportSetting, ReadingLog } from './context';
import {
  dayReadings,
  isAmbiguous,
  lacksYear,
  possibleOrders,
  swappedDayReader,
  type DayOrder,
  type DayReadings,
} from './dates';
import { bareCount, NEGATIVE } from './numbers';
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
  /** The first date whose day and month could be either. */
  openDate: string | undefined;
  hasDecimalCommas: boolean;
  /** Those that say yes and no with 1 and 0. */
  ticked: ReadonlySet<Field>;
  /** Columns that are not read, under the item's heading again: "Item", "Item 2". */
  furtherItems: readonly number[];
  lacksYear(text: string): boolean;
  days(text: string): DayReadings;
  amount(text: string): Reading;
  /** An amount without its sign, if the text is one. */
  size(text: string): number | undefined;
  count(text: string): string;
  quantity(text: string): Reading;
  nameKey(text: string): string;
  wordKey(text: string): string;
}

const DATE_FIELDS: readonly Field[] = ['date', 'dueDate', 'paidOn', 'cancelledOn'];
const TICKED_FIELDS: readonly Field[] = ['paid', 'paymentStatus', 'status'];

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

  const amount = remembering((text) => readAmount(text, setting.currency));
  const dates = textsUnder(DATE_FIELDS);
  const asWritten = remembering((text) => dayReadings(text, setting.today));
  const days = remembering((!table.separated && swappedDayReader(dates, asWritten)) || asWritten);
  const isTicked = (field: Field): boolean => {
    const figures = textsUnder([field]).filter((text) => /\d/.test(text));
    return figures.includes('1') && figures.every((text) => text === '1' || text === '0');
  };
  const stems = table.headings.map((heading) => wordKey(heading).replace(/\d+$/, ''));
  const itemStem = stems[table.mapping.indexOf('item')];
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
    dayOrders: possibleOrders(dates.map(days)),
    openDate: dates.find((text) => isAmbiguous(days(text))),
    // An export that has ids gives amounts, however small.
    ticked: new Set(of.has('orderId') ? [] : TICKED_FIELDS.filter(isTicked)),
    furtherItems: stems.flatMap((stem, at) =>
      stem && stem === itemStem && !table.mapping[at] ? at : [],
    ),
    lacksYear: remembering(lacksYear),
    hasDecimalCommas: anyEndsIn(/\d,\d\d?$/) && !anyEndsIn(/\d\.\d\d?$/),
    days,
    amount,
    size: remembering((text) => amount(text.replace(NEGATIVE, '$1$2$3')).value),
    count: remembering(bareCount),
    quantity: remembering(readQuantity),
    nameKey: remembering(searchKey),
    wordKey: remembering(wordKey),
  };
}
