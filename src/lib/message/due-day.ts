import dayjs from 'dayjs';

import type { Day } from '@/contract/records';

import { addDays, dayOf } from '../days';
import { MEASURES } from './measures';
import {
  anyOf,
  DAYS_AHEAD,
  EVERYDAY,
  LETTERS,
  MONTH_NUMBERS,
  STREETS,
  WEEKDAYS,
} from './vocabulary';

/** One thing that a message says about when. `day` is null if it could mean several days. */
export interface DayHint {
  day: Day | null;
  weekday?: number;
}

/** Null if the calendar has no such day. */
export function calendarDay(year: number, month: number, date: number): Day | null {
  const parts = [year < 100 ? 2000 + year : year, month, date];
  const day = parts.map((part) => String(part).padStart(2, '0')).join('-');
  return dayOf(dayjs(day)) === day ? day : null;
}

// Further off than this, a date without a year is more likely one that has passed.
const FURTHEST_INTO_NEXT_YEAR = 183;

function comingDate(from: Day, date: number, month: number, year?: string): DayHint {
  if (year) return { day: calendarDay(Number(year), month, date) };
  const [thisYears, nextYears] = [0, 1].map((ahead) =>
    calendarDay(dayjs(from).year() + ahead, month, date),
  );
  if (thisYears && thisYears >= from) return { day: thisYears };
  const soon = nextYears && nextYears <= addDays(from, FURTHEST_INTO_NEXT_YEAR);
  return { day: soon ? nextYears : null };
}

function comingWeekday(from: Day, weekday: number, saysNext: boolean): DayHint {
  const now = dayjs(from).day();
  const ahead = (weekday - now + 7) % 7 || 7;
  const inNextWeek = (now || 7) + ahead > 7;
  // Said on a Thursday, "Thursday" and "next Friday" each have two meanings.
  const sure = saysNext ? inNextWeek : ahead < 7;
  return { weekday, day: sure ? addDays(from, ahead) : null };
}

const END = `(?![${LETTERS}\\d])`;
/** Whole words, perhaps with the ending that means "for" or "by". */
const phrase = (source: string): RegExp =>
  new RegExp(`(?<![${LETTERS}\\d/])(?:${source})(?:ට|ta|க்குள்|க்கு)?${END}`, 'g');

const MONTH = `(${anyOf(MONTH_NUMBERS)})(?! (?:i|we|be)${END})`;
const NTH = `(?:st|nd|rd|th| ?(?:${anyOf('වෙනිදා වැනිදා වනදා වෙනිදට වෙනි වැනි wenida')})| ?(?:ஆம்|ம்)(?: (?:${anyOf('திகதி தேதி')}))?)`;
const NOT_A_DAY = anyOf(`birthday bday b anniversary floor lane cross street mile time order one
  උපන්දිනය උපන්දිනේ උපන්දිනයට පටුමග பிறந்தநாள் பிறந்த மாடி குறுக்கு`);
const NEXT = anyOf('next ලබන ඊළඟ labana அடுத்த adutha');
const WEEK = anyOf('week month සතියේ මාසේ මාසයේ sathiye வாரம் மாதம்');
const MEASURE = `(?:${anyOf(MEASURES)})${END}`;
const STREET = `(?! to | at )(?: [${LETTERS}]+){1,3} (?:${anyOf(STREETS)})${END}`;
const PLACE = ` (?!${MEASURE}|(?:${anyOf(EVERYDAY)}|${anyOf('ට ta වෙනිදා වෙනිදාට දිනට க்கு அன்று திகதி')})${END})[${LETTERS}]`;
const NO_FRACTION = '(?!(?:1/2|[13]/4)(?!\\d))';
const DAY_NAME = `(?:${anyOf(DAYS_AHEAD)}|${anyOf(WEEKDAYS)})`;
const NOT_THEN = anyOf('week පස්සේ පසු passe නෙවෙයි නෙමෙයි பிறகு பின் அடுத்த');

type Reader = (parts: (string | undefined)[], from: Day) => DayHint | null;
const monthOf = (name = ''): number => MONTH_NUMBERS.get(name) ?? 0;
const unsure: Reader = () => ({ day: null });

/** In order: each takes its words out of the way of the ones after it. */
const WAYS_TO_SAY: [RegExp, Reader][] = [
  [phrase(`(?:${anyOf('last ගිය පසුගිය கடந்த போன')}) (?:${anyOf(WEEKDAYS)})`), () => null],
  [
    phrase(`day after (?:${anyOf(DAYS_AHEAD)})|நாளை ?(?:மறுநாள்|மறுதினம்)`),
    (_, from) => ({ day: addDays(from, 2) }),
  ],
  [phrase(`(?:not|after) (?:for |on )?${DAY_NAME}`), unsure],
  [
    phrase(`after next|day before|week after|following ${DAY_NAME}|weeks? from ${DAY_NAME}`),
    unsure,
  ],
  [phrase(`${DAY_NAME}(?:ට|க்கு|க்குப்)? (?:${NOT_THEN})`), unsure],
  // Before a place, "14/2" is a house.
  [phrase(`(?<!(?:on|by|for|date|due):? )${NO_FRACTION}\\d\\d?/\\d\\d?(?=${PLACE})`), () => null],
  [
    phrase('(\\d{4})[/.-](\\d\\d?)[/.-](\\d\\d?)'),
    ([year, month, date], from) => comingDate(from, Number(date), Number(month), year),
  ],
  [
    phrase('(\\d\\d?)([/.-])(\\d\\d?)\\2(\\d{4}|\\d\\d)'),
    ([date, , month, year], from) => comingDate(from, Number(date), Number(month), year),
  ],
  [
    // A half or a quarter is a date only after a word that says so.
    phrase(
      `(?:(?<=(?:on|by|date|due):? )|${NO_FRACTION})(?<!(?:size|no)\\.? )(\\d\\d?)/(\\d\\d?)(?!/| ?${MEASURE}|${STREET})`,
    ),
    ([date, month], from) => comingDate(from, Number(date), Number(month)),
  ],
  [
    phrase(`${MONTH}\\.? ?(\\d\\d?)${NTH}(?:,? (20\\d\\d))?`),
    ([month, date, year], from) => comingDate(from, Number(date), monthOf(month), year),
  ],
  // In "cupcake 12 Feb 14", either number may be the quantity.
  [phrase(`(?<!(?:on|by|for) )\\d\\d? ${MONTH} \\d\\d?(?![:.]\\d| [ap]m)`), unsure],
  [
    phrase(`(\\d\\d?)${NTH}?(?: of |[ -])?${MONTH}(?:,? (20\\d\\d))?`),
    ([date, month, year], from) => comingDate(from, Number(date), monthOf(month), year),
  ],
  [
    phrase(`(?:(20\\d\\d) )?${MONTH}\\.? ?(\\d\\d?)(?:,? (20\\d\\d))?`),
    ([first, month, date, last], from) =>
      comingDate(from, Number(date), monthOf(month), first ?? last),
  ],
  [
    phrase(`(\\d\\d?)${NTH}(?! (?:${NOT_A_DAY})${END})`),
    ([date], from) => {
      const month = dayjs(from).add(Number(date) < dayjs(from).date() ? 1 : 0, 'month');
      return { day: calendarDay(month.year(), month.month() + 1, Number(date)) };
    },
  ],
  [
    phrase(`(?:(${NEXT}) )?(${anyOf(WEEKDAYS)})`),
    ([next, name = ''], from) => comingWeekday(from, WEEKDAYS.get(name) ?? 0, !!next),
  ],
  [phrase(`(?:${NEXT}) (?:${WEEK})|weeks`), unsure],
  [
    phrase(`(${anyOf(DAYS_AHEAD)})`),
    ([word = ''], from) => ({ day: addDays(from, DAYS_AHEAD.get(word) ?? 0) }),
  ],
];

/** What a line's search key says about when, and the rest of it. Dates are read day first. */
export function takeDayHints(key: string, from: Day | null): { hints: DayHint[]; rest: string } {
  const hints: DayHint[] = [];
  const rest = WAYS_TO_SAY.reduce(
    (text, [pattern, read]) =>
      text.replace(pattern, (words, ...parts) => {
        const hint = from ? read(parts, from) : { day: null };
        if (hint) hints.push(hint);
        // A weekday may also be part of an item's name, as in "Sunday lunch".
        return WEEKDAYS.has(words) ? words : ' , ';
      }),
    key,
  );
  return { hints, rest };
}

/** The one day that fits every hint, unless it has passed. */
export function agreedDay(hints: readonly DayHint[], today: Day): Day | null {
  const dates = hints.filter(({ weekday }) => weekday === undefined);
  const day = (dates[0] ?? hints[0])?.day;
  if (!day || day < today) return null;
  const fits = (hint: DayHint): boolean =>
    hint.day === day || (dates.length > 0 && hint.weekday === dayjs(day).day());
  return hints.every(fits) ? day : null;
}
