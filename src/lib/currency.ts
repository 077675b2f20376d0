import table from '@/constants/currencies.json';
import { Refusal, type ProblemCode } from '@/contract/problems';
import type { Language } from '@/contract/records';

import { searchKey } from './search-key';

export interface Currency {
  code: string;
  decimals: number;
  symbol: string;
  names: Record<Language, string>;
}

/** ISO 4217, with the Sri Lankan rupee first. */
export const ISO_CURRENCIES: readonly Currency[] = table;
export const HOME_CURRENCY = 'LKR';

export function currencyOf(code: string): Currency {
  const currency = ISO_CURRENCIES.find((candidate) => candidate.code === code);
  if (!currency) throw new Refusal('currencyUnknown', 'currency');
  return currency;
}

/** Matches the code, or the name in any of the three languages. */
export function currenciesMatching(search: string): Currency[] {
  const key = searchKey(search);
  return ISO_CURRENCIES.filter(({ code, names }) =>
    [code, ...Object.values(names)].some((name) => searchKey(name).includes(key)),
  );
}

export interface CurrencyTies {
  synced: boolean;
  hasAmounts: boolean;
}

/** What stands in the way of a change. Amounts are minor units, so other decimals would rescale them. */
export function currencyObstacle(from: string, to: string, ties: CurrencyTies): ProblemCode | null {
  if (from === to) return null;
  if (ties.synced) return 'currencyLocked';
  if (!ties.hasAmounts) return null;
  const sameDecimals = currencyOf(from).decimals === currencyOf(to).decimals;
  return sameDecimals ? 'currencyUnconfirmed' : 'currencyDecimals';
}
