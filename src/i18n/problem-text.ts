import type { TFunction } from 'i18next';

import { API_LIMITS } from '@/contract/api';
import { LIMITS } from '@/contract/limits';
import type { ProblemCode } from '@/contract/problems';
import { TRIAL_ORDERS } from '@/lib/trial';

import type { Formatter } from './formatter';

/** `typed` is the text at fault, which some messages quote. */
export function problemText(
  t: TFunction,
  format: Formatter,
  code: ProblemCode,
  typed = '',
): string {
  const limits = Object.entries({ ...LIMITS, ...API_LIMITS }).map(([name, limit]) => [
    name,
    format.count(limit),
  ]);
  const number = /\d+,\d+/.exec(typed)?.[0] ?? '';
  return t(`problems.${code}`, {
    replace: {
      ...Object.fromEntries(limits),
      largest: format.money(LIMITS.amount),
      decimals: format.currency.decimals,
      trialOrders: TRIAL_ORDERS,
      whole: number.replace(',', ''),
      decimal: Number(number.replace(',', '.')),
    },
  });
}
