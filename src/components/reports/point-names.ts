import type { Formatter } from '@/i18n/formatter';
import type { Grain, Trend, TrendPoint } from '@/lib/revenue-trend';

const yearOf = (day: string): string => day.slice(0, 4);

/** Exactly the days that a point covers: `Mar 2027` only if it is all of March. */
export function pointName(format: Formatter, grain: Grain, point: TrendPoint): string {
  if (point.partial || grain === 'day' || grain === 'week') return format.briefRange(point);
  return grain === 'month' ? format.dateAs('monthOfYear', point.from) : yearOf(point.from);
}

/** As short as can be, for the axis. */
export function axisNames(format: Formatter, { grain, span, points }: Trend): string[] {
  const month = yearOf(span.from) === yearOf(span.to) ? 'monthAlone' : 'monthOfYear';
  return points.map(({ from }) =>
    grain === 'year'
      ? yearOf(from)
      : format.dateAs(grain === 'month' ? month : 'dayThisYear', from),
  );
}
