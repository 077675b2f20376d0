import type * as z from 'zod';

import { asProblemCode } from '@/contract/problems';
import type { Day } from '@/contract/records';
import type { Reading } from '@/lib/typed-number';

import { unguarded, type Columns } from './columns';
import { RowFault, type Finding, type Place, type RemarkCode } from './context';
import type { Vocabulary } from './words';
import { distinct } from '../collections';
import { JOINERS, type Field } from '../headings';

const NOTHING = /^([-–—]*|n\/?a|nil|none|null)$/i;
const NEGATIVE = /^\((.*)\)$|^([^\d/]{0,8})[-−–](.{1,60})$/;
const LONE_DOT = /^(\D*\d{1,3})\.(\d{3}\D*)$/;
// Not grams: 500 g at a price for the kilo is not 500 of them.
const COUNTING_WORDS = /^[x×] ?| ?(x|×|kgs?|pcs?|nos?|pieces?|ක්)\.?$/i;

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
    const { data, error } = schema.safeParse(text);
    if (!error) return data;
    return this.fail(text ? { rule: asProblemCode(error.issues[0]?.message) } : 'blank', field);
  }

  meaning<Meaning>(field: Field, words: Vocabulary<Meaning>): Meaning | undefined {
    return words.get(this.columns.wordKey(this.text(field)));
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

  quantity(): number | undefined {
    if (!this.says('quantity')) return undefined;
    const text = this.text('quantity').replace(COUNTING_WORDS, '');
    return this.number('quantity', text, this.columns.quantity);
  }

  /** Undefined also for what is no date. */
  dayIfAny(field: Field): Day | undefined {
    const { id, days, dayOrders, log } = this.columns;
    const readings = days(this.text(field));
    const options = dayOrders.filter((order) => readings[order]);
    const [day, ...others] = options.map((order) => readings[order]);
    if (others.every((other) => other === day)) return day;
    const example = { ...this.cell(field), readings };
    return readings[log.ask({ id: `dayOrder ${id}`, topic: 'dayOrder', options, example })];
  }

  day(field: Field): Day | undefined {
    if (!this.says(field)) return undefined;
    return this.dayIfAny(field) ?? this.fail('badDate', field);
  }
}
