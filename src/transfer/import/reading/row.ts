import type * as z from 'zod';

import { asProblemCode } from '@/contract/problems';
import type { Day } from '@/contract/records';
import { addDays } from '@/lib/days';
import type { Reading } from '@/lib/typed-number';

import { unguarded, type Columns } from './columns';
import { RowFault, type Finding, type Place, type RemarkCode } from './context';
import { dayReadings } from './dates';
import { NEGATIVE } from './numbers';
import { ZERO_WORDS, type Vocabulary } from './words';
import { distinct } from '../collections';
import { JOINERS, type Field } from '../headings';

const NOTHING = /^([-–—]*|n\/?a|nil|none|null)$/i;
const LONE_DOT = /^(\D*\d{1,3})\.(\d{3}\D*)$/;
// What Excel's plain CSV leaves of a Sinhala or Tamil word.
const LOST_LETTERS = /(^|[\s.])\?{2,}/;
const NAME_FIELDS: readonly Field[] = ['customer', 'item'];
const MAY_BE_WAIVED: readonly Field[] = ['deliveryFee', 'discount', 'tax', 'advance', 'refunded'];
// Leaves a month for a date that was written a little before its order's.
const MOST_DAYS_AFTER_ORDER = 334;

/** One row, read by field. What cannot be read throws a `RowFault`; what is blank is undefined. */
export class TableRow implements Place {
  constructor(
    readonly columns: Columns,
    readonly line: number,
    readonly cells: readonly string[],
    /** A stray separator has moved its cells from under their headings. */
    readonly shifted: boolean,
  ) {}

  get sheet(): string {
    return this.columns.table.name;
  }

  hasColumn(field: Field): boolean {
    return this.columns.of.has(field);
  }

  text(field: Field): string {
    const at = this.columns.of.get(field);
    if (!at) return '';
    if (at.length === 1) return unguarded(this.cells[at[0] ?? 0]);
    const parts = at.map((column) => unguarded(this.cells[column])).filter(Boolean);
    return (field === 'customer' ? parts : distinct(parts)).join(JOINERS[field]);
  }

  /** A dash or "n/a" says as little as an empty cell. */
  says(field: Field): boolean {
    const text = this.text(field);
    return text !== '' && !NOTHING.test(text);
  }

  key(field: Field): string {
    return this.columns.nameKey(this.text(field));
  }

  cell(field: Field): { sheet: string; heading: string; text: string } {
    const [column = -1] = this.columns.of.get(field) ?? [];
    return {
      sheet: this.sheet,
      heading: this.columns.table.headings[column] ?? '',
      text: this.text(field),
    };
  }

  finding(cause: Finding['cause'], field?: Field): Finding {
    return { sheet: this.sheet, line: this.line, cause, ...(field && this.cell(field)) };
  }

  fail(cause: Finding['cause'], field?: Field): never {
    throw new RowFault(this.finding(cause, field));
  }

  remark(cause: RemarkCode, field?: Field, amounts?: Pick<Finding, 'theirs' | 'ours'>): void {
    this.columns.log.remarks.push({ ...this.finding(cause, field), ...amounts });
  }

  /** The text, as the record that will hold it accepts it. */
  checked<T>(field: Field, schema: z.ZodType<T>, text: string = this.text(field)): T {
    if (NAME_FIELDS.includes(field) && LOST_LETTERS.test(text)) this.fail('lostLetters', field);
    const { data, error } = schema.safeParse(text);
    if (!error) return data;
    return this.fail(text ? { rule: asProblemCode(error.issues[0]?.message) } : 'blank', field);
  }

  meaning<Meaning>(field: Field, words: Vocabulary<Meaning>): Meaning | undefined {
    const key = this.columns.wordKey(this.text(field));
    const isTick = this.columns.ticked.has(field) && (key === '1' || key === '0');
    return words.get(isTick ? String(key === '1') : key);
  }

  private number(field: Field, typed: string, read: (text: string) => Reading): number {
    // Where decimals follow a comma, 1.500 is what 1,500 is elsewhere.
    const text = this.columns.hasDecimalCommas ? typed.replace(LONE_DOT, '$1,$2') : typed;
    const { value, problem } = read(text);
    if (!problem) return value;
    if (problem !== 'ambiguousComma') return this.fail({ rule: problem }, field);

    const readings = { thousands: text.replace(',', ''), decimals: text.replace(',', '.') };
    const answer = this.columns.log.ask({
      id: `comma ${this.columns.id} ${field}`,
      topic: 'comma',
      options: ['thousands', 'decimals'],
      example: { ...this.cell(field), readings },
    });
    const settled = read(readings[answer]);
    return settled.problem ? this.fail({ rule: settled.problem }, field) : settled.value;
  }

  /** A minus or brackets make it negative. */
  signedAmount(field: Field): number | undefined {
    if (!this.says(field)) return undefined;
    if (MAY_BE_WAIVED.includes(field) && this.meaning(field, ZERO_WORDS)) return 0;
    const { amount, inOtherCurrency } = this.columns;
    if (inOtherCurrency.has(field)) this.fail('otherCurrency', field);
    // The shop's currency goes by whichever names may stand before an amount.
    if (this.says('currency') && amount(`${this.text('currency')} 1`).problem) {
      this.fail('otherCurrency', 'currency');
    }
    const text = this.text(field);
    const size = this.number(field, text.replace(NEGATIVE, '$1$2$3'), amount);
    return size > 0 && NEGATIVE.test(text) ? -size : size;
  }

  amount(field: Field): number | undefined {
    const amount = this.signedAmount(field);
    return amount && amount < 0 ? this.fail({ rule: 'negative' }, field) : amount;
  }

  /** For weighing up a row before it is read: it neither throws nor asks. */
  amountIfAny(field: Field): number | undefined {
    const text = this.text(field);
    return text && !this.columns.ticked.has(field) ? this.columns.size(text) : undefined;
  }

  private get count(): string {
    return this.columns.count(this.text('quantity'));
  }

  quantityIfAny(): number | undefined {
    return this.columns.quantity(this.count).value;
  }

  quantity(): number | undefined {
    if (!this.says('quantity')) return undefined;
    return this.number('quantity', this.count, this.columns.quantity);
  }

  /** Undefined also for what is no date. One with no year is at most `latest`, or today. */
  dayIfAny(field: Field, latest?: Day): Day | undefined {
    const { id, days, dayOrders, openDate, log } = this.columns;
    const own = this.text(field);
    const readings = latest ? dayReadings(own, latest) : days(own);
    const possible = dayOrders.flatMap((order) => readings[order] ?? []);
    const [day] = possible;
    // A date that can be read only one way must still agree with the answer for the rest.
    const sample = possible.length < dayOrders.length ? openDate : undefined;
    const text = possible.some((other) => other !== day) ? own : sample;
    if (!day || !text) return day;

    const example = { ...this.cell(field), text, readings: text === own ? readings : days(text) };
    const options = dayOrders.filter((order) => example.readings[order]);
    return readings[log.ask({ id: `dayOrder ${id}`, topic: 'dayOrder', options, example })];
  }

  /** With no year, it is the last such day up to today, or up to `reach` days after `from`. */
  day(field: Field, from?: Day, reach: number = MOST_DAYS_AFTER_ORDER): Day | undefined {
    if (!this.says(field)) return undefined;
    const isYearless = this.columns.lacksYear(this.text(field));
    const latest = isYearless && from ? addDays(from, reach) : undefined;
    const day = this.dayIfAny(field, latest) ?? this.fail('badDate', field);
    if (isYearless) this.columns.log.remarks.push({ ...this.finding('yearAssumed', field), day });
    return day;
  }
}
