import dayjs from 'dayjs';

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

export interface Morning {
  at: number;
  due: number;
  overdue: number;
}

// iOS keeps only an app's 64 soonest notifications.
const MOST_MORNINGS = 30;

/** The coming mornings with an order due, as each will stand if no order changes until then. */
export function morningsAhead({ overdue, byDay }: DueCounts, hour: number, now: number): Morning[] {
  const mornings: Morning[] = [];
  let late = overdue;
  for (const day of Object.keys(byDay).sort()) {
    const due = byDay[day] ?? 0;
    const at = dayjs(day).hour(hour).valueOf();
    if (at > now) mornings.push({ at, due, overdue: late });
    late += due;
  }
  return mornings.slice(0, MOST_MORNINGS);
}
