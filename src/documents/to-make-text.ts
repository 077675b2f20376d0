import type { TFunction } from 'i18next';

import type { Day } from '@/contract/records';
import type { Formatter } from '@/i18n/formatter';
import { weekdayText } from '@/i18n/weekday';
import type { Workload } from '@/lib/to-make';

/** Names no customer and no note. It never says "tomorrow", as it may be read on another day. */
export function toMakeText(t: TFunction, format: Formatter, loads: Workload[], today: Day): string {
  const lines = loads.flatMap(({ day, name, qty, unit }, index) => {
    const line = `• ${name}: ${format.quantity(qty, unit)}`;
    if (day === loads[index - 1]?.day) return line;
    return ['', day ? weekdayText(t, format, day, today) : t('day.altogether'), line];
  });
  return [t('day.toMake'), ...lines].join('\n');
}
