import type { Currency } from './currency';
import type { DraftLine } from './order-draft';
import { lineAmount, type PricedLine } from './totals';
import { readAmount, readQuantity } from './typed-number';

export interface LineSummary extends PricedLine {
  name: string;
  unit: string | null;
  amount: number;
}

/** Returns null if `name` is empty, `qty` or `unitPrice` does not parse, or `lastPrice` is set. */
export function summariseDraftLine(line: DraftLine, currency: Currency): LineSummary | null {
  const name = line.name.trim();
  const qty = readQuantity(line.qty).value;
  const unitPrice = readAmount(line.unitPrice, currency).value;
  if (name === '' || qty === undefined || unitPrice === undefined) return null;
  if (line.lastPrice !== null) return null;
  return { name, unit: line.unit, qty, unitPrice, amount: lineAmount({ qty, unitPrice }) };
}
