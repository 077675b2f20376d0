import dayjs from 'dayjs';

import type { Day, Language } from '@/contract/records';
import { HOME_CURRENCY, type Currency } from '@/lib/currency';
import { addDays, dayOf } from '@/lib/days';
import { isAllTime, type DayRange } from '@/lib/periods';
import { decimalParts, quantityText } from '@/lib/typed-number';

import { i18n } from '.';

export interface Formatter {
  currency: Currency;
  symbol: string;
  /** `Rs 1,500`, or `Rs 18.10` when there are cents. */
  money(amount: number): string;
  quantity(qty: number, unit?: string | null): string;
  count(value: number): string;
  /** `15 Jan 2027`. */
  day(day: Day): string;
  /** `Tomorrow`, or `15 Jan` within this year. */
  nearDay(day: Day, today: Day): string;
  /** `Due tomorrow`. */
  due(day: Day, today: Day): string;
  /** `Today, 14:05`. */
  moment(time: number, today: Day): string;
  /** `15 Jan`, `Jan 2027` or `Jan`. */
  dateAs(pattern: 'dayThisYear' | 'monthOfYear' | 'monthAlone', day: Day): string;
  range(range: DayRange): string;
  /** Says the month and the year once where it can: `1–8 Dec 2026`. */
  briefRange(range: DayRange): string;
}

export function formatterFor(language: Language, currency: Currency): Formatter {
  const t = i18n.getFixedT(language);
  // Where a runtime lacks the language, English grouping is right and the phone's own may not be.
  const digits = new Intl.NumberFormat([language, 'en']);
  const symbol = currency.code === HOME_CURRENCY ? t('money.rupee') : currency.symbol;
  // Our own names, because Intl gives Sinhala's lunar months.
  const months = t('calendar.months').split(',');

  const partsOf = (day: Day) => {
    const [year, month = 1, date] = day.split('-').map(Number);
    return { year, month: months[month - 1], day: date };
  };
  const fullDay = (day: Day): string => t('calendar.fullDay', partsOf(day));
  const shortDay = (day: Day, today: Day): string =>
    day.slice(0, 4) === today.slice(0, 4) ? t('calendar.dayThisYear', partsOf(day)) : fullDay(day);

  function dayWord(day: Day, today: Day): string | undefined {
    if (day === today) return t('calendar.today');
    if (day === addDays(today, 1)) return t('calendar.tomorrow');
    return day === addDays(today, -1) ? t('calendar.yesterday') : undefined;
  }
  const nearDay = (day: Day, today: Day): string => dayWord(day, today) ?? shortDay(day, today);

  function formatBriefRange({ from, to }: DayRange): string {
    const [first, last] = [partsOf(from), partsOf(to)];
    if (from === to) return fullDay(from);
    if (first.year !== last.year) return `${fullDay(from)} – ${fullDay(to)}`;
    const ends =
      first.month === last.month ? [{ ...last, day: `${first.day}–${last.day}` }] : [first, last];
    const days = ends.map((parts) => t('calendar.dayThisYear', parts)).join(' – ');
    return t('calendar.daysOfYear', { days, year: last.year });
  }

  return {
    currency,
    symbol,
    money(amount) {
      const [whole, fraction] = decimalParts(amount, currency.decimals);
      const cents = Number(fraction) ? `.${fraction}` : '';
      return `${amount < 0 ? '−' : ''}${symbol}\u00a0${digits.format(Number(whole))}${cents}`;
    },
    quantity(qty, unit) {
      const number = quantityText(qty).replace(/^\d+/, (whole) => digits.format(Number(whole)));
      return unit ? `${number} ${unit}` : number;
    },
    count: (value) => digits.format(value),
    day: fullDay,
    nearDay,
    moment: (time, today) => `${nearDay(dayOf(time), today)}, ${dayjs(time).format('HH:mm')}`,
    due: (day, today) =>
      t('orders.due', { day: dayWord(day, today)?.toLowerCase() ?? shortDay(day, today) }),
    dateAs: (pattern, day) => t(`calendar.${pattern}`, partsOf(day)),
    range: (range) => (isAllTime(range) ? t('calendar.allTime') : formatBriefRange(range)),
    briefRange: formatBriefRange,
  };
}
