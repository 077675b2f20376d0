import type { Day } from '@/contract/records';

import { calendarDay } from './due-day';

export interface ChatLine {
  text: string;
  /** Known when WhatsApp copied its prefix along with the message. */
  sender: string | null;
  /** The day that "tomorrow" counts from. Null if the prefix's date cannot be read. */
  sentOn: Day | null;
}

// "[07/01, 09:14] Name: " when copied, and "07/01/2027, 09:14 - Name: " when exported.
const PREFIX =
  /^(\[(?=[^\]]{0,30}\d[:.]\d\d)[^\]]{4,40}\]|\d{1,4}[/.-]\d\d?[/.-]\d{1,4},? \d\d?[:.]\d\d[^-]{0,12}-) ?(?:([^:]{1,80}):)?/;
const TIME = /\d\d?:\d\d(:\d\d)?|(?<=[, ])\d\d?\.\d\d(?![.\d])/;
const DATE = /(\d{1,4})[/.-](\d\d?)(?:[/.-](\d{1,4}))?/;
const UNSEEN = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g;
const LIST_MARK = /^(?:\d\d?(?:\)|\.(?!\d)|\u20e3)|\(\d\d?\)|[-•>]) ?/;

/** The phone's region decides whether the day or the month is first. The latest reading wins. */
function daySent(stamp: string, today: Day): Day | null {
  const date = DATE.exec(stamp.replace(TIME, ''));
  if (!date) return today;
  const [a, b, c] = [Number(date[1]), Number(date[2]), Number(date[3])];
  const thisYear = Number(today.slice(0, 4));
  const years = c ? [c] : [thisYear, thisYear - 1];
  const readings =
    a > 31
      ? [calendarDay(a, b, c)]
      : years.flatMap((year) => [calendarDay(year, b, a), calendarDay(year, a, b)]);
  const past = readings.filter((day) => day !== null && day <= today);
  return past.sort().at(-1) ?? null;
}

/** The lines of a message, without WhatsApp's prefixes, its bold and italics, or list numbers. */
export function chatLines(message: string, today: Day): ChatLine[] {
  let origin: Omit<ChatLine, 'text'> = { sender: null, sentOn: today };
  return message.split('\n').map((raw) => {
    const line = raw.replace(UNSEEN, '').replace(/\s+/g, ' ').trim();
    const [prefix = '', stamp, sender] = PREFIX.exec(line) ?? [];
    if (stamp) {
      origin = { sender: sender?.replace(/^~/, '').trim() ?? null, sentOn: daySent(stamp, today) };
    }
    const text = line
      .slice(prefix.length)
      // Struck-out words were taken back.
      .replace(/~[^~ ][^~]{0,200}~/g, ' ')
      // Decomposed, "1½" would read as eleven halves.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .replace(/[*_ ]+/g, ' ')
      .trim()
      .replace(LIST_MARK, '');
    return { ...origin, text };
  });
}
