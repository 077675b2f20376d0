import dayjs from 'dayjs';

import type { Day } from '@/contract/records';

import { addDays, dayOf, startOfDay } from './days';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const NAMED_PERIODS = {
  today: (today) => ({ from: today, to: today }),
  week: (today) => ({ from: addDays(today, -6), to: today }),
  month: (today) => ({
    from: dayOf(dayjs(today).startOf('month')),
    to: dayOf(dayjs(today).endOf('month')),
  }),
} satisfies Record<string, (today: Day) => DayRange>;

/** A named period moves with the calendar; a custom one stays where it was put. */
export type Period = { name: keyof typeof NAMED_PERIODS } | { name: 'custom'; range: DayRange };

export function daysOf(period: Period, today: Day): DayRange {
  return period.name === 'custom' ? period.range : NAMED_PERIODS[period.name](today);
}

/** From `start` up to, but not including, `end`. */
export function instantsOf({ from, to }: DayRange): { start: number; end: number } {
  return { start: startOfDay(from), end: startOfDay(addDays(to, 1)) };
}
