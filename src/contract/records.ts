import * as z from 'zod';

import { LIMITS } from './limits';
import type { ProblemCode } from './problems';
import type { RecordType } from './record-types';

export const LANGUAGES = ['en', 'si', 'ta'] as const;
export const STATUS_STEPS = ['New', 'Processing', 'Delivered'] as const;
export const PAYMENT_STATUSES = ['Unpaid', 'Partial', 'Paid'] as const;
export const PAYMENT_METHODS = ['cash', 'bank', 'card', 'other'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Status = (typeof STATUS_STEPS)[number];
/** What an order shows. Being cancelled is not a step, and covers whichever step it was at. */
export type Stage = Status | 'Cancelled';
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A calendar day as `YYYY-MM-DD`. It has no time zone, so it never shifts. */
export type Day = string;

// Control characters and halves of an emoji arrive by paste, and SQLite drivers mangle them.
const UNSTORABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu;
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;
const EMPTY_OR_FIVE_DIGITS = /^$|^(\D*\d){5}/;

const text = z.string().overwrite((value) => value.replace(UNSTORABLE, '').trim());
const orNull = (schema: z.ZodString) => schema.nullable().overwrite((value) => value || null);

export const nameText = (whenEmpty: ProblemCode = 'nameRequired'): z.ZodString =>
  text.regex(VISIBLE, whenEmpty).max(LIMITS.nameLength, 'nameTooLong');

const id = z.uuid();
const instant = z.int().nonnegative();
const day = z.iso.date();
const amount = z.int().min(0, 'negative').max(LIMITS.amount, 'amountTooLarge');
const note = orNull(text.max(LIMITS.noteLength, 'noteTooLong'));
const unit = orNull(text.max(LIMITS.unitLength, 'unitTooLong'));
const contact = {
  name: nameText(),
  phone: orNull(
    text.max(LIMITS.phoneLength, 'phoneInvalid').regex(EMPTY_OR_FIVE_DIGITS, 'phoneInvalid'),
  ),
  address: orNull(text.max(LIMITS.addressLength, 'addressTooLong')),
};

/** What each kind of record holds. Amounts are minor units; quantities are thousandths. */
export const RECORD_SHAPES = {
  profile: z.object({
    ...contact,
    currency: z.string().regex(/^[A-Z]{3}$/, 'currencyUnknown'),
    receiptFooter: note,
    bankDetails: note,
  }),
  customer: z.object({
    ...contact,
    notes: note,
    /** False for a one-off buyer, who stays on the order but is not listed or offered. */
    saved: z.boolean(),
    /** The one last chosen for what they are sent. Null follows the app's language. */
    language: z.enum(LANGUAGES).nullable().default(null),
    createdAt: instant,
  }),
  item: z.object({
    name: nameText(),
    defaultPrice: amount,
    unit,
    active: z.boolean(),
  }),
  order: z.object({
    number: z.int().positive(),
    customerId: id,
    discount: amount,
    deliveryFee: amount,
    dueDate: day.nullable(),
    /** Where this order goes, if not to the customer's own address. */
    deliverTo: contact.address,
    notes: note,
    createdAt: instant,
    cancelledAt: instant.nullable(),
    /** What the owner chose to keep on cancelling. Any more arrived unseen, and needs a look. */
    keptOnCancelling: z.int().nonnegative(),
    /** On a deleted order, the payments it had then. Any other payment brings it back. */
    knownPayments: z.array(id),
    /** On a deleted order, each phone's latest edit of its parts by then. */
    knownEdits: z.record(z.string(), instant),
  }),
  /** Shares its order's id. It is apart so that a status tap never overwrites another edit. */
  orderStatus: z.object({
    status: z.enum(STATUS_STEPS),
    statusChangedAt: instant,
  }),
  orderLine: z.object({
    orderId: id,
    itemId: id.nullable(),
    name: nameText('itemRequired'),
    qty: z.int().positive('mustBePositive').max(LIMITS.quantity, 'quantityTooLarge'),
    unit,
    unitPrice: amount,
    position: z.int().nonnegative(),
  }),
  payment: z.object({
    orderId: id,
    /** Negative for a refund. */
    amount: z
      .int()
      .min(-LIMITS.amount, 'amountTooLarge')
      .max(LIMITS.amount, 'amountTooLarge')
      .refine(Boolean, 'mustBePositive'),
    method: z.enum(PAYMENT_METHODS),
    paidAt: day,
    note,
    createdAt: instant,
  }),
} satisfies Record<RecordType, z.ZodObject>;

export type RecordData<T extends RecordType> = z.infer<(typeof RECORD_SHAPES)[T]>;

/** Which edit a stored record is the result of. */
export interface Stamp {
  updatedAt: number;
  deviceId: string;
  /** For each device that edited the record, the `updatedAt` of its last edit included here. */
  seen: Record<string, number>;
}

export type Unstamped<T extends RecordType> = RecordData<T> & { id: string; deleted?: boolean };
export type Stored<T extends RecordType> = RecordData<T> & { id: string; deleted: boolean } & Stamp;

export type Profile = RecordData<'profile'>;
export type Customer = Stored<'customer'>;
export type Item = Stored<'item'>;
export type OrderLine = Stored<'orderLine'>;
export type Payment = Stored<'payment'>;
