import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod';

import { useShop } from '@/hooks/use-shop';
import { daysOf, type DayRange } from '@/lib/periods';

const linkedRange = z.object({ from: z.iso.date(), to: z.iso.date() });

/** The period in the route's `from` and `to`; this month if a link's dates make no sense. */
export function useLinkedRange(): DayRange {
  const { today } = useShop();
  const { from, to } = useLocalSearchParams();
  return linkedRange.safeParse({ from, to }).data ?? daysOf({ name: 'month' }, today);
}
