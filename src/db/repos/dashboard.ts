import { count, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Status } from '@/contract/records';
import type { DayRange } from '@/lib/periods';

import { orderSummaries as summaries } from '../schema';
import { sumOf, type Db } from '../sql';
import { readDebtTotals, type DebtTotals } from './debts';
import { ordersWhere } from './order-lists';
import { tallyTakings } from './payments';

export interface PeriodFigures {
  /** Payments, by the day they were made. */
  revenue: number;
  /** Order totals, by the day the orders were taken. */
  orderValue: number;
  statusCounts: Record<Status, number>;
}

const countOf = (status: Status): SQL<number> =>
  sql<number>`count(*) filter (where ${summaries.status} = ${status})`;

export async function readPeriodFigures(db: Db, range: DayRange): Promise<PeriodFigures> {
  const [taken = { orderValue: 0, New: 0, Processing: 0, Delivered: 0 }] = await db
    .select({
      orderValue: sumOf(summaries.total),
      New: countOf('New'),
      Processing: countOf('Processing'),
      Delivered: countOf('Delivered'),
    })
    .from(summaries)
    .where(ordersWhere({ range }));
  const { orderValue, ...statusCounts } = taken;
  return { revenue: (await tallyTakings(db, range)).revenue, orderValue, statusCounts };
}

/** How the shop stands now, whatever the period. */
export interface Standing extends DebtTotals {
  hasOrders: boolean;
  attentionCount: number;
}

export async function readStanding(db: Db): Promise<Standing> {
  const [attention] = await db
    .select({ all: count(), anyOrder: sql<number>`exists (select 1 from order_summaries)` })
    .from(summaries)
    .where(isNotNull(summaries.attention));
  return {
    hasOrders: Boolean(attention?.anyOrder),
    attentionCount: attention?.all ?? 0,
    ...(await readDebtTotals(db)),
  };
}
