import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod';

import { useShop } from '@/hooks/use-shop';
import { daysOf, type DayRange } from '@/lib/periods';

const linkedRange = z.object({ from: z.iso.date(), to: z.iso.date() });

/** The period in the route's `from` and `to`; `otherwise` if a link has no sensible dates. */
export function useLinkedRange(otherwise: 'month' | 'allTime' = 'month'): DayRange {
  const { today } = useShop();
  const { from, to } = useLocalSearchParams();
  return linkedRange.safeParse({ from, to }).data ?? daysOf({ name: otherwise }, today);
}
