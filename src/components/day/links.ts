import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';

import type { Day } from '@/contract/records';
import { useShop } from '@/hooks/use-shop';

export const openOverdue = (): void => router.navigate('/due/overdue');

const linkedDay = z.iso.date();

/** The route's `day`; today if a link has no sensible one. */
export function useLinkedDay(): Day {
  const { today } = useShop();
  return linkedDay.safeParse(useLocalSearchParams().day).data ?? today;
}
