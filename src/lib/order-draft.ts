import type { Customer, Day, OrderLine, PaymentMethod } from '@/contract/records';

import type { Currency } from './currency';
import type { Adjustments } from './totals';
import { amountText, quantityText } from './typed-number';

export type Contact = Pick<Customer, 'id' | 'name' | 'phone' | 'address'>;

export interface DraftLine {
  /** Set on a line that is already stored. */
  lineId: string | null;
  itemId: string | null;
  /** The item's, shown beside the quantity. */
  unit: string | null;
  name: string;
  qty: string;
  unitPrice: string;
  saveItem: boolean;
  /** On a repeated line whose item has been repriced, what it cost last time. */
  lastPrice: number | null;
}

/** An order as it stands in the editor: text, exactly as it was typed. */
export interface OrderDraft {
  /** The saved customer who was picked, as they were then. */
  picked: Contact | null;
  name: string;
  phone: string;
  address: string;
  saveCustomer: boolean;
  lines: DraftLine[];
  discount: string;
  discountIsPercent: boolean;
  deliveryFee: string;
  advance: string;
  advanceMethod: PaymentMethod;
  dueDate: Day | null;
  notes: string;
}

export const BLANK_LINE: DraftLine = {
  lineId: null,
  itemId: null,
  unit: null,
  name: '',
  qty: '1',
  unitPrice: '',
  saveItem: true,
  lastPrice: null,
};

type CustomerPart = Pick<OrderDraft, 'picked' | 'name' | 'phone' | 'address'>;

export function customerPart(customer: Contact | null): CustomerPart {
  if (!customer) return { picked: null, name: '', phone: '', address: '' };
  const { id, name, phone, address } = customer;
  return { picked: { id, name, phone, address }, name, phone: phone ?? '', address: address ?? '' };
}

export function blankDraft(customer: Contact | null = null): OrderDraft {
  return {
    ...customerPart(customer),
    saveCustomer: true,
    lines: [BLANK_LINE],
    discount: '',
    discountIsPercent: false,
    deliveryFee: '',
    advance: '',
    advanceMethod: 'cash',
    dueDate: null,
    notes: '',
  };
}

export function isBlankLine(line: Pick<DraftLine, 'name' | 'unitPrice'>): boolean {
  return !line.name.trim() && !line.unitPrice.trim();
}

export function isBlankDraft(draft: OrderDraft): boolean {
  const { name, phone, address, discount, deliveryFee, advance, dueDate, notes } = draft;
  const typed = [name, phone, address, discount, deliveryFee, advance, dueDate, notes];
  return typed.every((text) => !text?.trim()) && draft.lines.every(isBlankLine);
}

type SoldLine = Pick<OrderLine, 'itemId' | 'name' | 'qty' | 'unitPrice'> & Pick<DraftLine, 'unit'>;

function draftLine(
  { itemId, unit, name, qty, unitPrice }: SoldLine,
  currency: Currency,
): DraftLine {
  return {
    ...BLANK_LINE,
    itemId,
    unit,
    name,
    qty: quantityText(qty),
    unitPrice: amountText(unitPrice, currency),
    // The owner has already chosen whether to keep this name as an item.
    saveItem: false,
  };
}

const textUnlessZero = (amount: number, currency: Currency): string =>
  amount ? amountText(amount, currency) : '';

interface EditableOrder extends Adjustments {
  customer: Contact | null;
  lines: readonly (SoldLine & { id: string })[];
  dueDate: Day | null;
  notes: string | null;
}

export function draftToEdit(order: EditableOrder, currency: Currency): OrderDraft {
  const lines = order.lines.map((line) => ({ ...draftLine(line, currency), lineId: line.id }));
  return {
    ...blankDraft(order.customer),
    lines: lines.length ? lines : [BLANK_LINE],
    discount: textUnlessZero(order.discount, currency),
    deliveryFee: textUnlessZero(order.deliveryFee, currency),
    dueDate: order.dueDate,
    notes: order.notes ?? '',
  };
}

export interface RepeatableOrder {
  customer: Contact | null;
  deliveryFee: number;
  /** `unitPrice` is today's; `lastPrice` is what the old order charged. */
  lines: (SoldLine & { lastPrice: number })[];
}

/** The discount, due date and notes belonged to the old occasion, so they stay behind. */
export function draftToRepeat(order: RepeatableOrder, currency: Currency): OrderDraft {
  const lines = order.lines.map((line) => ({
    ...draftLine(line, currency),
    lastPrice: line.lastPrice === line.unitPrice ? null : line.lastPrice,
  }));
  return {
    ...blankDraft(order.customer),
    lines: lines.length ? lines : [BLANK_LINE],
    deliveryFee: textUnlessZero(order.deliveryFee, currency),
  };
}
