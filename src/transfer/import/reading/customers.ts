import { RECORD_SHAPES, type Day, type RecordData } from '@/contract/records';

import type { TableRow } from './row';
import { FLAG_WORDS } from './words';
import { distinct } from '../collections';

export interface FileCustomer extends Omit<RecordData<'customer'>, 'language' | 'createdAt'> {
  /** What the file calls them, which keeps two of one name apart. */
  sourceId: string;
  since: Day | undefined;
}

const SHAPE = RECORD_SHAPES.customer.shape;
const MOST_NUMBERS = 20;
// What a spreadsheet leaves of a long number: 9.47712E+10.
const ROUNDED_OFF = /\de\+?\d/i;

/** As many of the row's numbers as are sound and fit. A bad number is no reason to lose an order. */
function phoneOf(row: TableRow): string | null {
  if (!row.says('phone')) return null;
  const numbers = row.text('phone').split(/ ::: | \/ /, MOST_NUMBERS);
  let kept: string | null = null;
  let leftOut = false;
  for (const number of distinct(numbers.map((text) => text.replace(/^'/, '')))) {
    const longer: string = kept ? `${kept} / ${number}` : number;
    const { data } = SHAPE.phone.safeParse(longer);
    if (data && !ROUNDED_OFF.test(number)) kept = data;
    else leftOut = true;
  }
  if (leftOut) row.remark('badPhone', 'phone');
  return kept;
}

export function readBuyer(row: TableRow): FileCustomer {
  return {
    name: row.checked('customer', SHAPE.name, row.text('customer') || row.text('company')),
    address: row.checked('address', SHAPE.address),
    phone: phoneOf(row),
    notes: null,
    saved: true,
    // WooCommerce gives every guest the id 0.
    sourceId: row.text('customerId').replace(/^0$/, ''),
    since: row.dayIfAny('date'),
  };
}

export function readCustomerRow(row: TableRow): FileCustomer {
  const notes = row.checked('notes', SHAPE.notes);
  return { ...readBuyer(row), notes, saved: row.meaning('saved', FLAG_WORDS) !== 'no' };
}

/** Stands for everyone who bought at the counter without leaving a name. */
export function walkInCustomer(name: string, since: Day): FileCustomer {
  return {
    name,
    phone: null,
    address: null,
    notes: null,
    saved: false,
    sourceId: 'walk-in',
    since,
  };
}
