import dayjs from 'dayjs';

import type { Day } from '@/contract/records';

import { addDays, dayOf, startOfDay } from './days';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Every day that a record can carry, so that no mistyped date falls outside it. */
export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };

export function whole(unit: 'month' | 'year', within: dayjs.Dayjs): DayRange {
  return { from: dayOf(within.startOf(unit)), to: dayOf(within.endOf(unit)) };
}

const NAMED_PERIODS = {
  today: (today) => ({ from: today, to: today }),
  week: (today) => ({ from: addDays(today, -6), to: today }),
  month: (today) => whole('month', dayjs(today)),
  lastMonth: (today) => whole('month', dayjs(today).subtract(1, 'month')),
  year: (today) => whole('year', dayjs(today)),
  allTime: () => ALL_TIME,
} satisfies Record<string, (today: Day) => DayRange>;

/** A named period moves with the calendar; a custom one stays where it was put. */
export type Period = { name: keyof typeof NAMED_PERIODS } | { name: 'custom'; range: DayRange };

export const EVERY_PERIOD: readonly Period['name'][] = [
  'today',
  'week',
  'month',
  'lastMonth',
  'year',
  'allTime',
  'custom',
];

export function daysOf(period: Period, today: Day): DayRange {
  return period.name === 'custom' ? period.range : NAMED_PERIODS[period.name](today);
}

/** Its ends are not dates to show to anyone. */
export function isAllTime({ from, to }: DayRange): boolean {
  return from === ALL_TIME.from && to === ALL_TIME.to;
}

/** In days. Parsed as UTC, where no day is longer than another. */
export function lengthOf({ from, to }: DayRange): number {
  return (Date.parse(to) - Date.parse(from)) / 86_400_000 + 1;
}

/** From `start` up to, but not including, `end`. */
export function instantsOf({ from, to }: DayRange): { start: number; end: number } {
  return { start: startOfDay(from), end: dayjs(to).add(1, 'day').startOf('day').valueOf() };
}
