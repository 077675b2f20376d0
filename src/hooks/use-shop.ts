import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProblemCode } from '@/contract/problems';
import type { Day, Profile } from '@/contract/records';
import type { Formatter } from '@/i18n/formatter';
import { problemText } from '@/i18n/problem-text';

/** What nearly every screen needs to know. */
export interface Shop {
  /** Null during onboarding. */
  profile: Profile | null;
  format: Formatter;
  today: Day;
}

export const ShopContext = createContext<Shop | null>(null);

export function useShop(): Shop {
  const shop = use(ShopContext);
  if (!shop) throw new Error('A screen was rendered outside the shop');
  return shop;
}

export function useProblemText(): (code: ProblemCode, typed?: string) => string {
  const { t } = useTranslation();
  const { format } = useShop();
  return (code, typed) => problemText(t, format, code, typed);
}
