import dayjs from 'dayjs';

import type { DueCounts } from './due';

export interface Morning {
  at: number;
  due: number;
  overdue: number;
}

// iOS keeps only an app's 64 soonest notifications.
const MOST_MORNINGS = 30;

/** The coming mornings with an order due, as each will stand if no order changes until then. */
export function morningsAhead({ overdue, byDay }: DueCounts, hour: number, now: number): Morning[] {
  const mornings: Morning[] = [];
  let late = overdue;
  for (const day of Object.keys(byDay).sort()) {
    const due = byDay[day] ?? 0;
    const at = dayjs(day).hour(hour).valueOf();
    if (at > now) mornings.push({ at, due, overdue: late });
    late += due;
  }
  return mornings.slice(0, MOST_MORNINGS);
}
