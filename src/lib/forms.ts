import * as z from 'zod';

import { RECORD_SHAPES } from '@/contract/records';

import type { Currency } from './currency';
import { readAmount } from './typed-number';

// Forms take their rules from the records that they fill, and add only the reading of typed numbers.

function createAmountSchema(currency: Currency): z.ZodType<number, string> {
  return z.string().transform((input, context) => {
    const { value, problem } = readAmount(input, currency);
    if (problem) context.addIssue(problem);
    return value ?? z.NEVER;
  });
}

export const customerFields = RECORD_SHAPES.customer.omit({ language: true, createdAt: true });
export type CustomerEntry = z.output<typeof customerFields>;

export const itemFields = (currency: Currency) =>
  RECORD_SHAPES.item.extend({ defaultPrice: createAmountSchema(currency) });

export const paymentFields = (currency: Currency) =>
  RECORD_SHAPES.payment
    .omit({ orderId: true, createdAt: true })
    .extend({ amount: createAmountSchema(currency).pipe(RECORD_SHAPES.payment.shape.amount) });
export type PaymentEntry = z.output<ReturnType<typeof paymentFields>>;

export const cancellationFields = (currency: Currency) =>
  RECORD_SHAPES.payment.pick({ method: true }).extend({ refund: createAmountSchema(currency) });
