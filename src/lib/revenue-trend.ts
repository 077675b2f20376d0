import dayjs from 'dayjs';

import type { Day } from '@/contract/records';

import { addDays } from './days';
import { isAllTime, lengthOf, whole, type DayRange } from './periods';

export type Grain = 'day' | 'week' | 'month' | 'year';

export interface DayRevenue {
  day: Day;
  amount: number;
}

export interface TrendPoint extends DayRange {
  amount: number;
  /** Cut short by an end of the chart, so that it looks lower than a whole one would. */
  partial: boolean;
}

export interface Trend {
  span: DayRange;
  grain: Grain;
  /** In order, with every day of the span in exactly one. */
  points: TrendPoint[];
}

const BUCKET_AROUND: Record<Grain, (day: Day) => DayRange> = {
  day: (day) => ({ from: day, to: day }),
  week(day) {
    const monday = addDays(day, -((dayjs(day).day() + 6) % 7));
    return { from: monday, to: addDays(monday, 6) };
  },
  month: (day) => whole('month', dayjs(day)),
  year: (day) => whole('year', dayjs(day)),
};

const earlier = (a: Day, b: Day): Day => (a < b ? a : b);
const later = (a: Day, b: Day): Day => (a > b ? a : b);

export function grainFor(span: DayRange): Grain {
  const days = lengthOf(span);
  if (days <= 45) return 'day';
  if (days <= 184) return 'week';
  return days <= 6 * 366 ? 'month' : 'year';
}

/**
 * The days that a period's chart shows. `paid` is the period's first and last day with a payment.
 * Days still to come are left off, since they would read as days without sales.
 */
export function chartSpan(range: DayRange, today: Day, paid: DayRange | null): DayRange {
  if (range.from > today) return range;
  const from = isAllTime(range) ? earlier(paid?.from ?? today, today) : range.from;
  const to = earlier(range.to, later(paid?.to ?? today, today));
  // One point makes no line, so a single day is shown after the six before it.
  return { from: from === to ? addDays(to, -6) : from, to };
}

/** `days` are those of the span that had payments, in order. */
export function trendOver(span: DayRange, days: readonly DayRevenue[]): Trend {
  const grain = grainFor(span);
  const points: TrendPoint[] = [];
  let next = 0;
  for (let from = span.from; ;) {
    const bucket = BUCKET_AROUND[grain](from);
    const to = earlier(bucket.to, span.to);
    let amount = 0;
    for (let day = days[next]; day && day.day <= to; day = days[++next]) amount += day.amount;
    points.push({ from, to, amount, partial: from !== bucket.from || to !== bucket.to });
    if (to === span.to) return { span, grain, points };
    from = addDays(to, 1);
  }
}
