import dayjs from 'dayjs';

import type { Day } from '@/contract/records';

/** The day on which an instant falls, in the phone's time zone. */
export function dayOf(instant: number | Date | dayjs.Dayjs): Day {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function addDays(day: Day, days: number): Day {
  return dayOf(dayjs(day).add(days, 'day'));
}

/** The first instant of a day, in the phone's time zone. */
export function startOfDay(day: Day): number {
  return dayjs(day).valueOf();
}
