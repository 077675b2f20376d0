import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Day } from '@/contract/records';

import type { Formatter } from './formatter';

/** `Saturday 9 Jan`, with the year unless it is this one. */
export function weekdayText(t: TFunction, format: Formatter, day: Day, today: Day): string {
  return t('day.weekdayAndDate', {
    weekday: t('day.weekdays').split(',')[dayjs(day).day()],
    date: dayjs(day).isSame(today, 'year') ? format.dateAs('dayThisYear', day) : format.day(day),
  });
}
