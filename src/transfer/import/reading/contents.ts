import { stageOf, type OnProgress } from '@/lib/progress';

import { columnsOf, type Columns } from './columns';
import { ReadingLog, type Answers, type ImportSetting, type Place } from './context';
import { readCustomerRow, type FileCustomer } from './customers';
import { readItemRows, type FileItem } from './items';
import { priceClueOf, type PriceClue } from './order-clues';
import { OrderGatherer, type OrderRows } from './order-rows';
import { readOrderRows, type FileOrder } from './orders';
import type { TableRow } from './row';
import { siftRows, type SiftedRows } from './sift';
import { checkTotalRows, sumsPrices, type PlacedOrder } from './total-rows';
import { fileUnder } from '../collections';
import type { TableKind } from '../headings';
import { visitPaced } from '../pace';
import { missingField, type Table } from '../table';

/** What the tables hold, before it is held against the book. */
export interface FileContents {
  customers: (FileCustomer & Place)[];
  /** By their names' search keys. */
  items: Map<string, FileItem>;
  orders: FileOrder[];
  log: ReadingLog;
}

const SIFTING_SHARE = 0.2;
const GATHERING_SHARE = 0.35;

export async function readContents(
  tables: readonly Table[],
  answers: Answers,
  setting: ImportSetting,
  onProgress?: OnProgress,
): Promise<FileContents> {
  const log = new ReadingLog(answers);
  const contents: FileContents = { customers: [], items: new Map(), orders: [], log };

  const sifted: (SiftedRows & { columns: Columns })[] = [];
  const step = SIFTING_SHARE / tables.length;
  for (const [index, table] of tables.entries()) {
    if (!table.kind || missingField(table)) continue;
    const columns = columnsOf(table, index, setting, log);
    const stage = stageOf(onProgress, index * step, (index + 1) * step);
    sifted.push({ columns, ...(await siftRows(columns, stage)) });
  }
  const rowsOf = (kind: TableKind): TableRow[] =>
    sifted.flatMap(({ columns, rows }) => (columns.table.kind === kind ? rows : []));

  await readItemRows(rowsOf('items'), contents.items);
  await visitPaced(rowsOf('customers'), (row) =>
    log.attempt([row], () =>
      contents.customers.push({ ...readCustomerRow(row), sheet: row.sheet, line: row.line }),
    ),
  );

  const gatherer = new OrderGatherer(new Set(sifted.flatMap(({ afterTotals }) => afterTotals)));
  const gathering = stageOf(onProgress, SIFTING_SHARE, GATHERING_SHARE);
  await visitPaced(rowsOf('orders'), (row) => gatherer.addOrderRow(row), gathering);
  await visitPaced(rowsOf('payments'), (row) => gatherer.addPaymentRow(row));

  const clues = new Map<OrderRows, PriceClue>();
  const withLinePrices = new Set(sifted.filter(sumsPrices).map(({ columns }) => columns));
  await visitPaced(gatherer.orders, (group) => {
    const clue = priceClueOf(group.rows);
    clues.set(group, clue);
    if (clue === 'line') withLinePrices.add(group.head.columns);
  });
  // One order that shows Price to be the line's puts its sheet's other prices in doubt.
  const clueOf = (group: OrderRows): PriceClue => {
    const clue = clues.get(group) ?? 'unsaid';
    return clue === 'unsaid' && withLinePrices.has(group.head.columns) ? 'doubtful' : clue;
  };

  const placed = new Map<Columns, PlacedOrder[]>();
  const firstSeenIn = new Map<string, Columns>();
  const readOrder = (group: OrderRows): void =>
    log.attempt([...group.rows, ...group.paymentRows], () => {
      const order = readOrderRows(group, clueOf(group));
      // A workbook may keep a copy of a tab, or each month beside the whole year.
      const likeness = `${order.id} ${order.quoted}`;
      const { head } = group;
      if ((firstSeenIn.get(likeness) ?? head.columns) !== head.columns) head.fail('repeated');
      firstSeenIn.set(likeness, head.columns);
      contents.orders.push(order);
      group.rows.forEach(({ columns, line }, index) => {
        if (columns !== group.rows[index - 1]?.columns) fileUnder(placed, columns, { line, order });
      });
    });
  await visitPaced(gatherer.orders, readOrder, stageOf(onProgress, GATHERING_SHARE, 1));

  for (const { columns, totalRows } of sifted) checkTotalRows(totalRows, placed.get(columns) ?? []);
  return contents;
}
