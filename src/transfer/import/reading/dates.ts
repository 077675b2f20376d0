import { RECORD_SHAPES, type Day } from '@/contract/records';
import { STRINGS } from '@/i18n/strings';
import { dayOf } from '@/lib/days';
import { searchKey } from '@/lib/search-key';

import { dayOfSerial } from '../files/xlsx-numbers';

export type DayOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** The day that a text means under each order of its parts. Empty if it is no date. */
export type DayReadings = Partial<Record<DayOrder, Day>>;

const MONTH_NAMES = [
  'january,february,march,april,may,june,july,august,september,october,november,december',
  STRINGS.calendar.months.si,
  STRINGS.calendar.months.ta,
  // As India spells them, and so most software.
  'ஜனவரி,பிப்ரவரி,மார்ச்,ஏப்ரல்,மே,ஜூன்,ஜூலை,ஆகஸ்ட்,செப்டம்பர்,அக்டோபர்,நவம்பர்,டிசம்பர்',
].flatMap((names) => searchKey(names).split(','));

const LONGEST_DATE = 60;
const IN_UTC = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d)[\d:.]* ?(z|utc|\+00:?00)$/;
const TIME =
  /(t|\b)\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|gmt)?([+-]\d\d:?(\d\d)?)?/;
const HOUR = /\b\d{1,2}(\.\d\d)? ?[ap]\.?m\b\.?/;
const STORED = /^(\d{4})-(\d\d)-(\d\d)$/;
const FILLERS = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(of|at)\b/g;

function dayFrom(year = '', month = '', date = ''): Day | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  const exists = RECORD_SHAPES.payment.shape.paidAt.safeParse(day).success;
  return exists && day >= '1980' && day < '2100' ? day : undefined;
}

const certain = (day: Day | undefined): DayReadings =>
  day ? { dayFirst: day, monthFirst: day, yearFirst: day } : {};

function monthNumber(word: string): string | undefined {
  const at = MONTH_NAMES.findIndex((name) =>
    word.length < 3 ? name === word : name.startsWith(word),
  );
  return at < 0 ? undefined : String((at % 12) + 1);
}

function partsOf(text: string): string[] {
  const utc = IN_UTC.exec(text);
  if (utc) return dayOf(new Date(`${utc[1]}T${utc[2]}:00Z`)).split('-');
  if (/^\d{5}([.,]\d+)?$/.test(text)) return dayOfSerial(parseInt(text, 10))?.split('-') ?? [];
  const spaced = text
    .replace(TIME, ' ')
    .replace(HOUR, ' ')
    .replace(FILLERS, ' ')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  return spaced.match(/\d+|[a-z\u0b80-\u0dff]+/g) ?? [];
}

const datePartsOf = (text: string): string[] =>
  text.length > LONGEST_DATE ? [] : partsOf(searchKey(text));

export const lacksYear = (text: string): boolean => datePartsOf(text).length === 2;

/** A date with no year is the last such day up to `latest`. */
export function dayReadings(text: string, latest: Day): DayReadings {
  const parts = datePartsOf(text);
  if (parts.length !== 2) return readingsOf(parts);
  const year = Number(latest.slice(0, 4));
  const years = [year, year - 1].map((tried) => readingsOf([...parts, String(tried)]));
  const last = (order: DayOrder): Day | undefined =>
    years.map((readings) => readings[order]).find((day) => day && day <= latest);
  return { dayFirst: last('dayFirst'), monthFirst: last('monthFirst') };
}

function readingsOf(parts: readonly string[]): DayReadings {
  if (parts.length !== 3) return {};

  const word = parts.find((part) => /\D/.test(part));
  if (word) {
    const [first, second] = parts.filter((part) => part !== word);
    const [year, date] = first?.length === 4 ? [first, second] : [second, first];
    return certain(dayFrom(year, monthNumber(word), date));
  }
  const [first, second, third] = parts;
  if (first?.length === 4) return certain(dayFrom(first, second, third));
  return {
    dayFirst: dayFrom(third, second, first),
    monthFirst: dayFrom(third, first, second),
    yearFirst: dayFrom(first, second, third),
  };
}

export const isAmbiguous = ({ dayFirst, monthFirst }: DayReadings): boolean =>
  Boolean(dayFirst && monthFirst && dayFirst !== monthFirst);

const isOneSided = ({ dayFirst, monthFirst }: DayReadings): boolean => !dayFirst !== !monthFirst;

/**
 * A spreadsheet set to another country swaps the dates that it can, and leaves 13/11 as text. If
 * these dates look so, gives a reader that offers both days for a stored one.
 */
export function swappedDayReader(
  texts: readonly string[],
  read: (text: string) => DayReadings,
): ((text: string) => DayReadings) | undefined {
  const unswapped = (text: string): DayReadings => read(text.replace(STORED, '$2/$3/$1'));
  const looksSwapped =
    texts.some((text) => isOneSided(read(text))) &&
    texts.some((text) => STORED.test(text)) &&
    !texts.some((text) => STORED.test(text) && isOneSided(unswapped(text)));
  if (!looksSwapped) return undefined;
  return (text) => {
    const readings = unswapped(text);
    return isOneSided(readings) ? certain(readings.dayFirst ?? readings.monthFirst) : readings;
  };
}

/** Whether the few dates that say month first may be slips: the rest lie closer day first. */
function maySlip(dates: readonly DayReadings[]): boolean {
  const open = dates.filter(isAmbiguous);
  const span = (order: DayOrder): number => {
    const days = open.map((date) => date[order]).sort();
    return Date.parse(days.at(-1) ?? '') - Date.parse(days[0] ?? '');
  };
  return dates.filter(isOneSided).length <= open.length && span('dayFirst') <= span('monthFirst');
}

/** The orders that a sheet's dates leave possible: one 25/3 settles every 4/3 beside it. */
export function possibleOrders(dates: readonly DayReadings[]): DayOrder[] {
  const readable = dates.filter((date) => date.dayFirst ?? date.monthFirst ?? date.yearFirst);
  const yearCount = (order: DayOrder): number =>
    new Set(readable.map((date) => date[order]?.slice(0, 4))).size;
  const usual: DayOrder[] = ['dayFirst', 'monthFirst'];
  // Nearly any 26.03.14 can be read year first. That is likely only if it brings the dates closer.
  const likely: DayOrder[] =
    yearCount('yearFirst') < yearCount('dayFirst') ? [...usual, 'yearFirst'] : usual;
  const fitting = likely.filter((order) => readable.every((date) => date[order]));
  const isDoubtful = fitting.join() === 'monthFirst' && maySlip(readable);
  return fitting.length && !isDoubtful ? fitting : usual;
}
