import type { Day } from '@/contract/records';

import { addDays } from './days';
import { ALL_TIME, type DayRange } from './periods';

/** How many open orders were due before today, and how many on each day from today that has any. */
export interface DueCounts {
  overdue: number;
  byDay: Record<Day, number>;
}

export const daysBefore = (day: Day): DayRange => ({ ...ALL_TIME, to: addDays(day, -1) });
export const daysFrom = (day: Day): DayRange => ({ ...ALL_TIME, from: day });
