import fc from 'fast-check';

import { anyRange, OPENING, sum } from './notebook';

// What the paper notebook says about a period. It shares no date or money code with the app.

const dayAt = (year, month, date) =>
  new Date(Date.UTC(year, month - 1, date)).toISOString().slice(0, 10);
const partsOf = (day) => day.split('-').map(Number);
const within = (day, { from, to }) => from <= day && day <= to;

export function dayAfter(day) {
  const [year, month, date] = partsOf(day);
  return dayAt(year, month, date + 1);
}

function namedPeriods(today) {
  const [year, month, date] = partsOf(today);
  return {
    today: { from: today, to: today },
    week: { from: dayAt(year, month, date - 6), to: today },
    month: { from: dayAt(year, month, 1), to: dayAt(year, month + 1, 0) },
    lastMonth: { from: dayAt(year, month - 1, 1), to: dayAt(year, month, 0) },
    year: { from: `${year}-01-01`, to: `${year}-12-31` },
    allTime: { from: '', to: 'for ever' },
  };
}

/** It may be before the notebook's last entry, as when another phone's clock runs ahead. */
export const anyToday = fc.nat(50).map((days) => dayAt(2027, 3, 8 + days));

export const anyPeriod = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({ name: fc.constantFrom(...Object.keys(namedPeriods('2027-01-01'))) }),
  },
  anyRange.map((range) => ({ name: 'custom', range })),
);

/**
 * Random orders seldom fall beside a period's midnight. These are the actions of a part-paid order
 * in each hour of the three days around `day`, and the periods that start or end among them.
 */
export function everyHourAround(day) {
  const [year, month, date] = partsOf(day);
  const eve = dayAt(year, month, date - 1);
  const hoursUntilEve = (Date.parse(eve) - OPENING) / 3_600_000;
  const actions = Array.from({ length: 72 }, (_, hour) => ({
    kind: 'place',
    which: 0,
    hours: hour ? 1 : hoursUntilEve,
    customer: 'Nimal',
    lines: [{ name: 'Cake', qty: 1000, unitPrice: 100_00 + hour }],
    discount: 0,
    deliveryFee: 0,
    share: 0.5,
  }));
  const names = ['today', 'week', 'month', 'lastMonth'];
  return [
    actions,
    [eve, day, dayAfter(day)].flatMap((today) => names.map((name) => [{ name }, today])),
  ];
}

/** The period's orders and their lines by the order's day, and its payments by their own. */
export function reckon(notebook, period, today) {
  const range = period.range ?? namedPeriods(today)[period.name];
  const history = notebook.orders.filter(({ day }) => within(day, range));
  const orders = history.filter(({ cancelled }) => !cancelled);
  const paymentsOver = (days) =>
    notebook.orders
      .flatMap((order) => order.payments.map((payment) => ({ ...payment, order })))
      .filter(({ paidAt }) => within(paidAt, days));

  return {
    history,
    orders,
    lines: orders.flatMap((order) =>
      order.lines.map((line) => ({
        ...line,
        order,
        amount: Math.floor((line.qty * line.unitPrice + 500) / 1000),
      })),
    ),
    payments: paymentsOver(range),
    revenueOver: (days) => sum(paymentsOver(days), 'amount'),
    totalOutstanding: sum(notebook.orders, 'balance'),
  };
}
