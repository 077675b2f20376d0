import type { TFunction } from 'i18next';

import type { Language, Profile } from '@/contract/records';
import { i18n } from '@/i18n';
import { formatterFor, type Formatter } from '@/i18n/formatter';
import { currencyOf } from '@/lib/currency';

/** Words and figures in the customer's language, which need not be the app's. */
export interface Wording {
  t: TFunction;
  format: Formatter;
}

export function wordingFor(language: Language, { currency }: Profile): Wording {
  return { t: i18n.getFixedT(language), format: formatterFor(language, currencyOf(currency)) };
}
