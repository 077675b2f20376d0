import { BackendError } from './backend';

/** Why something was not accepted. The interface translates these; nothing matches on a message. */
export const PROBLEM_CODES = [
  'nameRequired',
  'nameTooLong',
  'noteTooLong',
  'addressTooLong',
  'unitTooLong',
  'phoneInvalid',
  'amountRequired',
  'notANumber',
  'negative',
  'misplacedSeparator',
  'ambiguousComma',
  'tooManyDecimals',
  'wholeAmountOnly',
  'amountTooLarge',
  'mustBePositive',
  'quantityRequired',
  'quantityDecimals',
  'quantityTooLarge',
  'percentDecimals',
  'percentTooLarge',
  'customerRequired',
  'itemRequired',
  'tooManyLines',
  'lineTooLarge',
  'totalTooLarge',
  'discountExceedsSubtotal',
  'advanceExceedsTotal',
  'paymentExceedsBalance',
  'paymentsExceedTotal',
  'tooManyPayments',
  'refundExceedsPaid',
  'refundNotDue',
  'refundTooEarly',
  'orderCancelled',
  'statusStep',
  'customerHasOrders',
  'itemNameTaken',
  'trialEnded',
  'currencyUnknown',
  'currencyDecimals',
  'currencyUnconfirmed',
  'currencyLocked',
  'recordGone',
  'changedSince',
  'writeFailed',
  'otherAccount',
  'otherShop',
  'accountCurrency',
  'updateToSync',
  'purchaseFailed',
  // Spelled as the API spells them.
  'offline',
  'timeout',
  'unavailable',
  'unauthorized',
  'plan_inactive',
  'storage_full',
  'too_many_requests',
  'invalid_email',
  'email_taken',
  'invalid_password',
  'invalid_credentials',
  'invalid_code',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

export interface Problem {
  code: ProblemCode;
  /** The dotted path of the form field at fault, such as `lines.2.qty`. */
  field?: string;
}

/** A rule said no. Thrown inside a write, it rolls the whole write back. */
export class Refusal extends Error implements Problem {
  constructor(
    readonly code: ProblemCode,
    readonly field?: string,
  ) {
    super(code);
  }
}

/** Validators carry a code as their message; anything else is a fault of ours, not the owner's. */
export function asProblemCode(message: string | undefined): ProblemCode {
  return PROBLEM_CODES.find((code) => code === message) ?? 'writeFailed';
}

const FIELD_AT_FAULT: Partial<Record<ProblemCode, string>> = {
  invalid_email: 'email',
  email_taken: 'email',
  invalid_password: 'password',
  invalid_credentials: 'password',
  invalid_code: 'code',
};

/** What to tell the owner about anything that a write or a call to the server threw. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error;
  if (error instanceof BackendError) {
    if (error.code === 'currency_mismatch') return { code: 'accountCurrency' };
    const code = PROBLEM_CODES.find((known) => known === error.code) ?? 'unavailable';
    return { code, field: FIELD_AT_FAULT[code] };
  }
  console.warn(error);
  return { code: 'writeFailed' };
}
