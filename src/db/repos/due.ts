import { between, sql, type SQL } from 'drizzle-orm';

import type { Day } from '@/contract/records';
import { daysBefore, daysFrom, type DueCounts } from '@/lib/due';
import type { DayRange } from '@/lib/periods';
import { dueKey } from '@/lib/status';

import { orderSummaries as summaries } from '../schema';
import type { Db, Page } from '../sql';
import { BY_DATE, selectSummaries, type OrderSummary } from './order-lists';

/** More than these would push today's orders off the screen. */
export const OVERDUE_SHOWN = 3;

/** Open orders only. Needs attention's index already holds them by due date. */
export const dueWithin = ({ from, to }: DayRange): SQL =>
  between(summaries.attention, dueKey(from), dueKey(to));

export function dueOrdersPage(db: Db, range: DayRange, page: Page): Promise<OrderSummary[]> {
  return selectSummaries(db)
    .where(dueWithin(range))
    .orderBy(summaries.attention, ...BY_DATE)
    .limit(page.limit)
    .offset(page.offset);
}

/** The few orders that are longest overdue, then all from today on. */
export async function schedulePage(db: Db, today: Day, page: Page): Promise<OrderSummary[]> {
  const overdue = await dueOrdersPage(db, daysBefore(today), { offset: 0, limit: OVERDUE_SHOWN });
  const onPage = overdue.slice(page.offset, page.offset + page.limit);
  const coming = await dueOrdersPage(db, daysFrom(today), {
    offset: Math.max(0, page.offset - overdue.length),
    limit: page.limit - onPage.length,
  });
  return [...onPage, ...coming];
}

export async function readDueCounts(db: Db, today: Day): Promise<DueCounts> {
  const rows = await db.values<[string, number]>(sql`
    select 'overdue', count(*) from order_summaries where ${dueWithin(daysBefore(today))}
    union all
    select due_date, count(*) from order_summaries where ${dueWithin(daysFrom(today))}
    group by attention`);
  const { overdue = 0, ...byDay } = Object.fromEntries(rows);
  return { overdue, byDay };
}
