import * as z from 'zod';

import { RECORD_SHAPES } from '@/contract/records';

import type { Currency } from './currency';
import { readAmount, type Reading } from './typed-number';

// Forms take their rules from the records that they fill, and add only the reading of typed numbers.

export function typedNumber(read: (typed: string) => Reading): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const { value, problem } = read(typed);
    if (problem) context.addIssue(problem);
    return value ?? z.NEVER;
  });
}

export const typedAmount = (currency: Currency): z.ZodType<number, string> =>
  typedNumber((typed) => readAmount(typed, currency));

export const customerFields = RECORD_SHAPES.customer.omit({ language: true, createdAt: true });
export type CustomerEntry = z.output<typeof customerFields>;

export const itemFields = (currency: Currency) =>
  RECORD_SHAPES.item.extend({ defaultPrice: typedAmount(currency) });

export const paymentFields = (currency: Currency) =>
  RECORD_SHAPES.payment
    .omit({ orderId: true, createdAt: true })
    .extend({ amount: typedAmount(currency).pipe(RECORD_SHAPES.payment.shape.amount) });
export type PaymentEntry = z.output<ReturnType<typeof paymentFields>>;

export const cancellationFields = (currency: Currency) =>
  RECORD_SHAPES.payment.pick({ method: true }).extend({ refund: typedAmount(currency) });
