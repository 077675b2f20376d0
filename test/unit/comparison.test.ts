import { formatterFor } from '@/i18n/formatter';
import { daysToCompare, percentChange } from '@/lib/comparison';

import { LKR } from '../support/shop';

test.each([
  ['today', '2027-03-01', '2027-02-28', '2027-02-28'],
  ['week', '2027-01-07', '2026-12-25', '2026-12-31'],
  ['month', '2027-01-01', '2026-12-01', '2026-12-01'],
  ['month', '2027-01-08', '2026-12-01', '2026-12-08'],
  ['month', '2027-02-28', '2027-01-01', '2027-01-28'],
  ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-03-01', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2027-04-10', '2027-02-01', '2027-02-28'],
  ['year', '2027-01-08', '2026-01-01', '2026-01-08'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
])('%s, on %s, is compared with %s to %s', (name, today, from, to) => {
  expect(daysToCompare({ name }, today)).toEqual({ from, to });
});

test.each([
  ['a quarter', '2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['the first half of a month', '2027-03-01', '2027-03-15', '2027-02-01', '2027-02-15'],
  ['ten days over a change of clocks', '2027-03-10', '2027-03-19', '2027-02-28', '2027-03-09'],
  ['a week that has reached Wednesday', '2027-04-12', '2027-04-18', '2027-04-05', '2027-04-07'],
])('%s, %s to %s, is compared with %s to %s', (_, first, last, from, to) => {
  setTimeZone('America/Los_Angeles');
  const period = { name: 'custom', range: { from: first, to: last } };
  expect(daysToCompare(period, '2027-04-14')).toEqual({ from, to });
});

test.each([
  [200, 250, 25],
  [200, 150, 25],
  [200, 400, 100],
  [200, 0, 100],
  [0, 150, null],
  [-50, 150, null],
  [200, -50, null],
  [1000, 1001, null],
  [1000, 1, null],
])('from %i to %i is a change of %s percent', (before, now, percent) => {
  expect(percentChange(before, now)).toBe(percent);
});

test.each([
  ['en', '2026-12-08', '2026-12-08', '8 Dec 2026'],
  ['en', '2026-12-01', '2026-12-08', '1–8 Dec 2026'],
  ['en', '2026-11-28', '2026-12-04', '28 Nov – 4 Dec 2026'],
  ['en', '2025-12-28', '2026-12-04', '28 Dec 2025 – 4 Dec 2026'],
  ['si', '2026-12-01', '2026-12-08', '2026 දෙසැම්බර් 1–8'],
  ['ta', '2026-12-01', '2026-12-08', '1–8 டிசம்பர் 2026'],
])('in %s, %s to %s reads %s', (language, from, to, text) => {
  expect(formatterFor(language, LKR).briefRange({ from, to })).toBe(text);
});
