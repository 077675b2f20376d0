import type * as z from 'zod';

import { asProblemCode, type Problem } from '@/contract/problems';
import { nameText, RECORD_SHAPES, type Day, type PaymentMethod } from '@/contract/records';

import type { Currency } from './currency';
import { isBlankLine, type Contact, type DraftLine, type OrderDraft } from './order-draft';
import { orderProblem } from './order-rules';
import {
  lineAmount,
  percentOf,
  subtotalOf,
  totalOf,
  type Adjustments,
  type PricedLine,
} from './totals';
import { readAmount, readPercent, readQuantity, type Reading } from './typed-number';

export interface LineEntry extends PricedLine {
  lineId?: string | null;
  itemId?: string | null;
  name: string;
  /** Keep a name that is not yet an item for reuse. */
  saveItem?: boolean;
}

export type Buyer =
  /** A stored customer, with only those details that were changed in the editor. */
  ({ id: string } & Partial<Contact>) | (Omit<Contact, 'id'> & { saved: boolean });

/** A draft that has been read: what the order repo stores. */
export interface OrderEntry extends Adjustments {
  buyer: Buyer;
  /** The picked customer as the editor first showed them, which `buyer` is a difference from. */
  picked?: Contact | null;
  lines: LineEntry[];
  advance: number;
  advanceMethod: PaymentMethod;
  dueDate: Day | null;
  notes: string | null;
}

const readOptional = (typed: string, currency: Currency): Reading =>
  typed.trim() ? readAmount(typed, currency) : { value: 0 };

export type DraftPricing = Pick<
  OrderDraft,
  'lines' | 'discount' | 'discountIsPercent' | 'deliveryFee' | 'advance'
>;

export function isPercentDiscount(
  draft: Pick<OrderDraft, 'discount' | 'discountIsPercent'>,
): boolean {
  return draft.discountIsPercent || draft.discount.includes('%');
}

function readDiscount(draft: DraftPricing, subtotal: number, currency: Currency): Reading {
  if (!draft.discount.trim()) return { value: 0 };
  if (!isPercentDiscount(draft)) return readAmount(draft.discount, currency);
  const percent = readPercent(draft.discount);
  return percent.problem ? percent : { value: percentOf(subtotal, percent.value) };
}

/** Null while the quantity or the price cannot be read. */
export function draftLineAmount(
  line: Pick<DraftLine, 'qty' | 'unitPrice'>,
  currency: Currency,
): number | null {
  const qty = readQuantity(line.qty).value;
  const unitPrice = readAmount(line.unitPrice, currency).value;
  return qty === undefined || unitPrice === undefined ? null : lineAmount({ qty, unitPrice });
}

export interface DraftTotals extends Adjustments {
  subtotal: number;
  total: number;
  advance: number;
}

/** The running figures while typing. What cannot be read yet counts as nothing. */
export function draftTotals(draft: DraftPricing, currency: Currency): DraftTotals {
  const subtotal = draft.lines.reduce(
    (sum, line) => sum + (draftLineAmount(line, currency) ?? 0),
    0,
  );
  const discount = readDiscount(draft, subtotal, currency).value ?? 0;
  const deliveryFee = readOptional(draft.deliveryFee, currency).value ?? 0;
  const advance = readOptional(draft.advance, currency).value ?? 0;
  const total = totalOf(subtotal, { discount, deliveryFee });
  return { subtotal, discount, deliveryFee, total, advance };
}

export type DraftReading = { entry: OrderEntry; problems?: never } | { problems: Problem[] };

/** Reads every field, so that all mistakes show at once. Lines left blank are ignored. */
export function readDraft(draft: OrderDraft, currency: Currency): DraftReading {
  const problems: Problem[] = [];
  const number = (field: string, { value = 0, problem }: Reading): number => {
    if (problem) problems.push({ code: problem, field });
    return value;
  };
  const text = <T>(field: string, schema: z.ZodType<T>, typed: string): T | string => {
    const { data, error } = schema.safeParse(typed);
    if (error) problems.push({ code: asProblemCode(error.issues[0]?.message), field });
    return error ? typed : data;
  };

  const { customer, order, orderLine } = RECORD_SHAPES;
  const name = text('name', nameText('customerRequired'), draft.name);
  const phone = text('phone', customer.shape.phone, draft.phone);
  const address = text('address', customer.shape.address, draft.address);
  const { picked } = draft;
  const buyer: Buyer = picked
    ? {
        id: picked.id,
        ...(name !== picked.name && { name }),
        ...(phone !== picked.phone && { phone }),
        ...(address !== picked.address && { address }),
      }
    : { name, phone, address, saved: draft.saveCustomer };

  const slots = draft.lines.map((line, index): LineEntry | null =>
    isBlankLine(line)
      ? null
      : {
          lineId: line.lineId,
          itemId: line.itemId,
          saveItem: line.saveItem,
          name: text(`lines.${index}.name`, orderLine.shape.name, line.name),
          qty: number(`lines.${index}.qty`, readQuantity(line.qty)),
          unitPrice: number(`lines.${index}.unitPrice`, readAmount(line.unitPrice, currency)),
        },
  );
  const lines = slots.filter((line) => line !== null);
  if (lines.length === 0) problems.push({ code: 'itemRequired', field: 'lines.0.name' });

  const entry: OrderEntry = {
    buyer,
    picked,
    lines,
    discount: number('discount', readDiscount(draft, subtotalOf(lines), currency)),
    deliveryFee: number('deliveryFee', readOptional(draft.deliveryFee, currency)),
    advance: number('advance', readOptional(draft.advance, currency)),
    advanceMethod: draft.advanceMethod,
    dueDate: draft.dueDate,
    notes: text('notes', order.shape.notes, draft.notes),
  };
  if (problems.length) return { problems };

  // Blank lines keep their places here, so that a problem points at the right one.
  const placed = slots.map((line) => line ?? { qty: 0, unitPrice: 0 });
  const problem = orderProblem({ ...entry, lines: placed });
  return problem ? { problems: [problem] } : { entry };
}
