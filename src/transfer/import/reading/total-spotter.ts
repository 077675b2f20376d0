import type { TableRow } from './row';
import { IS_TOTAL, MENTIONS_TOTAL } from './words';
import type { Field } from '../headings';
import { PRICING } from '../table';

const LETTER = /[a-z\u0b80-\u0dff]/i;
const NAMING: readonly Field[] = ['customer', 'item', 'number', 'date'];
const SUMMED: readonly Field[] = [
  ...PRICING,
  'discount',
  'deliveryFee',
  'advance',
  'paid',
  'balance',
];

/** Tells total rows from records, by their labels and their figures. Give it a table's rows in order. */
export class TotalSpotter {
  private readonly sums = SUMMED.map((field) => ({ field, all: 0, section: 0 }));
  private namedCount = 0;
  private datesEachName = true;

  isTotal(row: TableRow): boolean {
    const isTotal = this.judge(row);
    if (!isTotal && row.says('customer')) {
      this.namedCount += 1;
      this.datesEachName &&= row.says('date');
    }
    for (const sum of this.sums) {
      const figure = isTotal ? 0 : (row.amountIfAny(sum.field) ?? 0);
      sum.all += figure;
      sum.section = isTotal ? 0 : sum.section + figure;
    }
    return isTotal;
  }

  private sumsUp(row: TableRow): boolean {
    return this.sums.some(({ field, all, section }) => {
      const figure = row.amountIfAny(field);
      return figure && (figure === all || figure === section);
    });
  }

  private judge(row: TableRow): boolean {
    const { amount, wordKey, table } = row.columns;
    const says = (field: Field): boolean => row.says(field);
    const isDated = row.dayIfAny('date') !== undefined;
    const isWhole = says('customer') && says('item');
    if (isDated && (isWhole || says('number') || table.kind !== 'orders')) return false;

    const labels = row.cells
      .filter((cell) => LETTER.test(cell) && amount(cell).problem)
      .map((cell) => wordKey(cell));
    const isCalledTotal = labels.some((label) => IS_TOTAL.test(label));
    if (table.kind !== 'orders') return isCalledTotal && labels.length === 1;

    const mentionsTotal = (field: Field): boolean => MENTIONS_TOTAL.test(wordKey(row.text(field)));
    const isOwned = (field: Field): boolean => says(field) && !mentionsTotal(field);
    if (isDated) {
      return (
        !isOwned('customer') && (isCalledTotal || (NAMING.some(mentionsTotal) && this.sumsUp(row)))
      );
    }
    if (isCalledTotal || mentionsTotal('date')) return true;

    const isLast = row.line === table.rows.at(-1)?.line;
    const isPriced = says('price') && says('quantity');
    const closesSheet = isLast && !isPriced && this.namedCount > 1 && this.sumsUp(row);
    if (isOwned('customer') || isOwned('number')) return closesSheet && this.datesEachName;

    const lacksItem = row.hasColumn('item') && !says('item');
    if (labels.length === 0) {
      if (NAMING.some(says) || !SUMMED.some(says)) return false;
      return isLast || this.sumsUp(row) || (lacksItem && PRICING.some(says));
    }
    // "March total" is one, but an item or a customer may be called "Total Care".
    if (NAMING.some(mentionsTotal)) {
      return isWhole || isPriced ? this.sumsUp(row) : true;
    }
    if (!says('item'))
      return labels.some((label) => MENTIONS_TOTAL.test(label)) || this.sumsUp(row);
    return closesSheet;
  }
}
