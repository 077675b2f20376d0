import { HEADING_SEARCH_ROWS, type Sheet, type SheetRow } from './files/sheet';
import {
  JOINERS,
  knownHeadingCount,
  mappingFor,
  type Field,
  type Mapping,
  type TableKind,
} from './headings';

/** A sheet's rows under their headings, with what they are taken to be. */
export interface Table extends Sheet {
  /** One for each column, empty where the sheet gives none. */
  headings: string[];
  /** Missing in a sheet that starts with its data. */
  headingRow?: SheetRow;
  titleRows: SheetRow[];
  /** Null while the table is left out. */
  kind: TableKind | null;
  mapping: Mapping;
}

const PAYMENTS_NAME = /payment|ගෙවීම්|கொடுப்பனவு/i;
const SPENDING_NAME = /expens|expenditure|spending|purchases|supplier|\bcost(s|ing)?\b|වියදම|செலவ/i;
const SALES_NAME = /order|sale|ඇණවුම|ஆர்டர்/i;
export const PRICING: readonly Field[] = ['price', 'amount', 'subtotal', 'total'];

export const filledCount = ({ cells }: SheetRow): number => cells.filter(Boolean).length;

function headingIndex(rows: readonly SheetRow[]): number {
  const top = rows.slice(0, HEADING_SEARCH_ROWS);
  const scores = top.map(({ cells }) => knownHeadingCount(cells));
  const best = Math.max(...scores);
  if (best > 1) return scores.indexOf(best);
  // One known word may be data, such as "Paid", so it counts only in a row without figures.
  return top.findIndex(({ cells }, index) => scores[index] && !/\d/.test(cells.join()));
}

function likelyKind(name: string, headings: readonly string[]): TableKind | null {
  const asOrders = mappingFor('orders', headings);
  const has = (...fields: Field[]): boolean => fields.some((field) => asOrders.includes(field));
  const itemColumn = mappingFor('items', headings).indexOf('item');

  const isCalled = (words: RegExp): boolean => words.test(name) && !SALES_NAME.test(name);

  if (isCalled(SPENDING_NAME)) return null;
  if (has('number') && has('amount') && !has('item', 'total')) {
    const hasIds = mappingFor('payments', headings).includes('paymentId');
    if (hasIds || PAYMENTS_NAME.test(name)) return 'payments';
  }
  // Read as sales, payments would count their orders' money twice.
  if (isCalled(PAYMENTS_NAME)) return null;
  // "Name, Description, Price" is a price list, and "Name, Item, Price" is not.
  if (has('customer') && has('item') && asOrders[itemColumn] !== 'customer') return 'orders';
  // Dated amounts with nobody's name may be expenses, so they wait for the owner's word.
  if (has('date') && has(...PRICING)) return has('customer', 'number') ? 'orders' : null;
  if (has('number') && has('quantity', 'total')) return 'orders';
  if (itemColumn >= 0 && (has('price') || !has('customer'))) return 'items';
  return has('customer') ? 'customers' : null;
}

export function withKind(table: Omit<Table, 'kind' | 'mapping'>, kind: TableKind | null): Table {
  return { ...table, kind, mapping: mappingFor(kind, table.headings) };
}

/** A field that takes one column leaves the column that it had. */
export function withField(table: Table, column: number, field: Field | null): Table {
  const keeps = (other: Field | null): boolean => other !== field || !field || field in JOINERS;
  const mapping = table.mapping.map((old, at) => (at === column ? field : keeps(old) ? old : null));
  return { ...table, mapping };
}

export function tableOf(sheet: Sheet): Table {
  const at = headingIndex(sheet.rows);
  const headingRow = sheet.rows[at];
  const width = sheet.rows.reduce(
    (widest, { cells }) => Math.max(widest, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const headings = Array.from({ length: width }, (_, column) => headingRow?.cells[column] ?? '');
  const titleRows = sheet.rows.slice(0, Math.max(0, at));
  return withKind(
    { ...sheet, rows: sheet.rows.slice(at + 1), headings, headingRow, titleRows },
    likelyKind(sheet.name, headings),
  );
}

const NEEDS: Record<TableKind, readonly (readonly Field[])[]> = {
  orders: [PRICING],
  customers: [['customer', 'company']],
  items: [['item'], ['price']],
  payments: [['number'], ['amount']],
};

/** A field without which none of the table's rows can be read. */
export function missingField({ kind, mapping }: Table): Field | undefined {
  if (!kind) return undefined;
  return NEEDS[kind].find((anyOf) => !anyOf.some((field) => mapping.includes(field)))?.[0];
}

const OF_EXPORTED_ORDERS = ['Order number', 'Date', 'Customer', 'Currency'];

/** Our own export spreads an order over three sheets, and these are only one or two of them. */
export function isPartOfExport(tables: readonly Table[]): boolean {
  const ours = tables.filter(({ headings }) =>
    OF_EXPORTED_ORDERS.every((heading) => headings.includes(heading)),
  );
  return ours.length === 1 || ours.length === 2;
}
