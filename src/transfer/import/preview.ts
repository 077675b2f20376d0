import type { Db } from '@/db/sql';
import { stageOf, type OnProgress } from '@/lib/progress';

import { addUp } from './collections';
import type { TableKind } from './headings';
import { matchContents } from './matching/matches';
import { readContents, type FileContents } from './reading/contents';
import {
  PROGRESS_TOPICS,
  type Answers,
  type Finding,
  type ImportQuestion,
  type ImportSetting,
} from './reading/context';
import { paidOn } from './reading/orders';
import type { Table } from './table';

/** What the owner has chosen so far. */
export interface ImportChoices {
  tables: readonly Table[];
  answers: Answers;
}

/** What importing would do. Nothing has been written. */
export interface ImportPreview extends ImportChoices {
  contents: FileContents;
  added: Record<TableKind, number>;
  /** How many are in the book already, and are left as they are. */
  known: Partial<Record<TableKind, number>>;
  /** Of the orders that would be added, as the Dashboard counts them. */
  money: { value: number; paid: number; owed: number };
  questions: ImportQuestion[];
  faults: Finding[];
  remarks: Finding[];
}

const READING_SHARE = 0.8;

const aboutMoneyFirst = (a: Finding, b: Finding): number =>
  Number(a.theirs === undefined) - Number(b.theirs === undefined);

/** What the cells mean comes first, since those answers can change the orders. */
const rankOf = ({ topic }: ImportQuestion): number =>
  PROGRESS_TOPICS.findIndex((known) => known === topic);

export async function previewImport(
  db: Db,
  { tables, answers }: ImportChoices,
  setting: ImportSetting,
  onProgress?: OnProgress,
): Promise<ImportPreview> {
  const contents = await readContents(
    tables,
    answers,
    setting,
    stageOf(onProgress, 0, READING_SHARE),
  );
  const { orders, items, customers, customerRemarks } = await matchContents(
    db,
    contents,
    stageOf(onProgress, READING_SHARE, 1),
  );
  const { log } = contents;
  const standing = orders.added.filter(({ cancelledOn }) => !cancelledOn);
  const sheets = tables.map(({ name }) => name);
  const sorted = (...lists: Finding[][]): Finding[] =>
    lists
      .flat()
      .sort(
        (a, b) =>
          aboutMoneyFirst(a, b) ||
          sheets.indexOf(a.sheet) - sheets.indexOf(b.sheet) ||
          a.line - b.line,
      );

  // Whether an order was delivered or paid matters only if it is new.
  const questions = [...log.questions.values()].flatMap((question) => {
    const { topic } = question;
    if (rankOf(question) < 0) return question;
    const orderCount = orders.added.filter(({ unsaid }) => unsaid[topic]).length;
    return orderCount ? { ...question, orderCount } : [];
  });

  return {
    tables,
    answers,
    contents,
    questions: questions.sort((a, b) => rankOf(a) - rankOf(b)),
    added: {
      orders: orders.added.length,
      customers: customers.added.size,
      items: items.added.length,
      payments: addUp(orders.added.map(({ payments }) => payments.length)),
    },
    known: {
      orders: contents.orders.length - orders.added.length,
      customers: customers.matched.size,
      items: items.matchedCount,
    },
    money: {
      value: addUp(standing.map(({ quoted }) => quoted)),
      paid: addUp(orders.added.map(paidOn)),
      owed: addUp(standing.map((order) => Math.max(0, order.quoted - paidOn(order)))),
    },
    faults: sorted(log.faults),
    remarks: sorted(log.remarks, orders.remarks, items.remarks, customerRemarks),
  };
}

/** Customers and items alone need no word on delivery or payment. */
export function isAnswered({ questions, answers }: ImportPreview, withOrders: boolean): boolean {
  return questions.every(({ id, orderCount }) => id in answers || (!withOrders && orderCount));
}
