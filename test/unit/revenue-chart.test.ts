import fc from 'fast-check';

import { daysOf } from '@/lib/periods';
import { labelsUnder, nearestSpot, plotOf } from '@/lib/plot';
import { chartSpan, trendOver } from '@/lib/revenue-trend';

import { sum } from '../support/notebook';

const TODAY = '2027-01-08';
const SIZE = { width: 280, height: 160 };
const spanOf = (name, paid = null) => chartSpan(daysOf({ name }, TODAY), TODAY, paid);
const plot = (amounts, size = SIZE) =>
  plotOf(
    amounts.map((amount) => ({ amount, partial: false })),
    size,
    100,
  );

test('the chart stops at today, unless a payment is dated later', () => {
  expect(spanOf('month')).toEqual({ from: '2027-01-01', to: TODAY });
  expect(spanOf('month', { from: '2027-01-03', to: '2027-01-09' }).to).toBe('2027-01-09');
});

test('all time starts at the first payment, and one day comes after the six before it', () => {
  const paid = { from: '2025-06-03', to: '2026-01-09' };
  expect(spanOf('allTime', paid)).toEqual({ from: '2025-06-03', to: TODAY });
  expect(spanOf('today')).toEqual({ from: '2027-01-02', to: TODAY });
});

test('a day without payments is zero', () => {
  const { points } = trendOver({ from: '2027-01-01', to: '2027-01-04' }, [
    { day: '2027-01-02', amount: 500 },
    { day: '2027-01-04', amount: -200 },
  ]);
  expect(points.map(({ amount }) => amount)).toEqual([0, 500, 0, -200]);
});

test.each([
  ['2027-02-14', 'day', 45],
  ['2027-02-15', 'week', 8],
  ['2027-12-31', 'month', 12],
  ['2036-12-31', 'year', 10],
])('1 January 2027 to %s is drawn by %s, in %i points', (to, grain, length) => {
  expect(trendOver({ from: '2027-01-01', to }, [])).toMatchObject({ grain, points: { length } });
});

test('weeks start on Monday, and one that is cut short says so', () => {
  const { points } = trendOver({ from: '2027-01-01', to: '2027-02-28' }, []);
  expect([...points.slice(0, 2), points.at(-1)]).toMatchObject([
    { from: '2027-01-01', to: '2027-01-03', partial: true },
    { from: '2027-01-04', to: '2027-01-10', partial: false },
    { from: '2027-02-22', to: '2027-02-28', partial: false },
  ]);
});

test.each(['0027-01-15', '0202-01-15', '9999-12-31'])(
  'a payment dated %s is still drawn',
  (day) => {
    const { points } = trendOver(spanOf('allTime', { from: day, to: day }), [{ day, amount: 500 }]);
    expect(sum(points, 'amount')).toBe(500);
  },
);

test('any amounts, below zero too, are drawn inside the plot and on the right side of zero', () => {
  const anyAmounts = fc.array(fc.integer({ min: -1e12, max: 1e12 }), { minLength: 2 });
  const property = fc.property(anyAmounts, (amounts) => {
    const { spots, levels, line, shade } = plot(amounts);
    const zero = levels.find(({ amount }) => amount === 0);
    expect(spots.map(({ y }) => Math.sign(zero.y - y))).toEqual(amounts.map(Math.sign));
    expect(spots.filter(({ y }) => y < 0 || y > SIZE.height)).toEqual([]);
    expect(levels.filter(({ amount }) => amount % 100)).toEqual([]);
    expect(line + shade).not.toContain('NaN');
  });
  fc.assert(property, { seed: 1, examples: [[[0, 0]], [[-500, -500]]] });
});

test('a touch picks the nearest point, also from beyond the ends', () => {
  const { spots } = plot([1, 2, 3]);
  expect([-30, 70, 80, 900].map((x) => nearestSpot(spots, x))).toEqual([0, 0, 1, 2]);
});

test('the date axis has at least two labels, which neither overlap nor leave the card', () => {
  const overhang = { start: 36, end: 22 };
  const sizes = [
    [2, 80],
    [120, 560],
    [20, 200],
  ].map(([min, max]) => fc.integer({ min, max }));
  const property = fc.property(...sizes, (count, width, wanted) => {
    const { spots } = plot(Array(count).fill(1), { ...SIZE, width });
    const labels = labelsUnder(spots, wanted, overhang);
    const edges = [
      spots[0].x - overhang.start,
      ...labels.flatMap(({ left, width, index }) => [left, spots[index].x, left + width]),
      spots.at(-1).x + overhang.end,
    ];
    expect(labels.length).toBeGreaterThan(1);
    expect(edges.filter((edge, index) => edge < edges[index - 1] - 0.001)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
