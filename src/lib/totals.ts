import type { PaymentStatus } from '@/contract/records';

export interface PricedLine {
  qty: number;
  unitPrice: number;
}

export interface Adjustments {
  discount: number;
  deliveryFee: number;
}

/** `a × b ÷ divisor` with halves rounded up. The product can pass 2^53, hence BigInt. */
function scaleRounded(a: number, b: number, divisor: number): number {
  return Number((BigInt(a) * BigInt(b) + BigInt(divisor / 2)) / BigInt(divisor));
}

export function lineAmount({ qty, unitPrice }: PricedLine): number {
  return scaleRounded(qty, unitPrice, 1000);
}

export function percentOf(amount: number, hundredthsOfPercent: number): number {
  return scaleRounded(amount, hundredthsOfPercent, 100_00);
}

export function subtotalOf(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + lineAmount(line), 0);
}

/** Merged edits can leave a discount above the subtotal, and even then nothing is owed back. */
export function totalOf(subtotal: number, { discount, deliveryFee }: Adjustments): number {
  return Math.max(0, subtotal - discount + deliveryFee);
}

export function paymentStatusOf(total: number, paid: number): PaymentStatus {
  if (paid >= total) return 'Paid';
  return paid > 0 ? 'Partial' : 'Unpaid';
}
