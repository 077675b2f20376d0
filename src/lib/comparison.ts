import dayjs from 'dayjs';

import type { Day } from '@/contract/records';

import { addDays, dayOf } from './days';
import { daysOf, lengthOf, type DayRange, type Period } from './periods';

/** How many months back the same days lie, or 0 for a period that is just a run of days. */
function monthsBack(name: Period['name'], { from, to }: DayRange): number {
  const followsMonths = name !== 'week' && from !== to && dayjs(from).date() === 1;
  const monthNumber = (day: Day): number => dayjs(day).year() * 12 + dayjs(day).month();
  return followsMonths ? monthNumber(to) - monthNumber(from) + 1 : 0;
}

/**
 * The earlier days that a period can fairly be held against. One that is still running gets only
 * the matching part of the one before: 1 to 8 January against 1 to 8 December.
 */
export function daysToCompare(period: Period, today: Day): DayRange | null {
  const range = daysOf(period, today);
  if (period.name === 'allTime' || range.from > today) return null;
  const reached = range.to < today ? range.to : today;

  const months = monthsBack(period.name, range);
  if (months === 0) {
    const days = lengthOf(range);
    return { from: addDays(range.from, -days), to: addDays(reached, -days) };
  }
  const sameDay = dayjs(reached).subtract(months, 'month');
  const monthIsOver = reached < today && addDays(reached, 1).endsWith('-01');
  return {
    from: dayOf(dayjs(range.from).subtract(months, 'month')),
    to: dayOf(monthIsOver ? sameDay.endOf('month') : sameDay),
  };
}

/** The size of a change in whole percent. Null where that would mean nothing, or mislead. */
export function percentChange(before: number, now: number): number | null {
  if (before <= 0 || now < 0) return null;
  const percent = Math.round((Math.abs(now - before) * 100) / before);
  const looksLikeNothingCame = percent === 100 && now > 0 && now < before;
  return percent === 0 || looksLikeNothingCame ? null : percent;
}
