import { PROBLEM_CODES } from '@/contract/problems';
import { LANGUAGES } from '@/contract/records';
import { i18n } from '@/i18n';
import { formatterFor } from '@/i18n/formatter';
import { problemText } from '@/i18n/problem-text';
import { STRINGS } from '@/i18n/strings';
import { scriptRuns } from '@/lib/scripts';

import { LKR } from '../support/shop';

const phrases = Object.entries(STRINGS).flatMap(([section, entries]) =>
  Object.entries(entries).map(([key, phrase]) => ({ key: `${section}.${key}`, ...phrase })),
);
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join();
const explain = (language, ...args) =>
  problemText(i18n.getFixedT(language), formatterFor(language, LKR), ...args);

test('every string has the same placeholders in all three languages', () => {
  expect(
    phrases.filter(({ en, si, ta }) => new Set([en, si, ta].map(placeholders)).size > 1),
  ).toEqual([]);
});

test('every translation is in its own script, unless it is only a name or a pattern', () => {
  const hasWords = (text) => /[a-z]/i.test(text.replace(/{{.*?}}|Kadebook|Pro\b|WhatsApp/g, ''));
  const [sinhala, tamil] = [/\p{sc=Sinhala}/u, /\p{sc=Tamil}/u];
  const suspect = phrases.filter(
    ({ en, si, ta }) =>
      tamil.test(si) || sinhala.test(ta) || (hasWords(en) && !(sinhala.test(si) && tamil.test(ta))),
  );
  expect(suspect).toEqual([]);
});

test('the Sinhala word for reports translates nothing else', () => {
  const matches = phrases.filter(({ si }) => si.includes('වාර්තා'));
  expect(matches.map(({ key }) => key)).toEqual(['reports.title']);
});

test('a case ending cannot wrap away from a placeholder or a Latin word', () => {
  const breakableEnding = /[\w}] (ஐ|ஐத்|ஐப்|இன்|க்கு|ක|ට|ගේ|හි) /;
  expect(phrases.filter(({ si, ta }) => breakableEnding.test(`${si}\n${ta}`))).toEqual([]);
});

test.each(LANGUAGES)('every problem has a finished sentence in %s', (language) => {
  const texts = PROBLEM_CODES.map((code) => explain(language, code, '1,250'));
  expect(texts.filter((text) => /{{|problems\./.test(text))).toEqual([]);
});

test('an ambiguous quantity is asked about in both its readings', () => {
  expect(explain('en', 'ambiguousComma', '1,250')).toBe('Is that 1250 or 1.25? Type one of those');
});

test('a missing or empty translation shows the English', () => {
  i18n.addResource('en', 'translation', 'untranslated', 'Only in English');
  i18n.addResource('si', 'translation', 'untranslated', '');
  expect(['si', 'ta'].map((lng) => i18n.t('untranslated', { lng }))).toEqual([
    'Only in English',
    'Only in English',
  ]);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const missing = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined cannot be used as a constructor');
  });
  i18n.services.pluralResolver.clearCache();
  expect([1, 1200].map((count) => i18n.t('orders.count', { count }))).toEqual([
    '1 order',
    '1,200 orders',
  ]);
  expect(missing).toHaveBeenCalled();
  missing.mockRestore();
});

test.each([
  ['en', 'Rs\u00a0150,000.50'],
  ['si', 'රු.\u00a0150,000.50'],
  ['ta', 'ரூ.\u00a01,50,000.50'],
])('in %s an amount reads %s', (language, text) => {
  expect(formatterFor(language, LKR).money(150000_50)).toBe(text);
});

test('a conjunct stays in one run, and spaces and digits are set in the Latin face', () => {
  expect(scriptRuns('ශ්\u200dරී 2 கேக்')).toEqual([
    { text: 'ශ්\u200dරී', script: 'sinhala' },
    { text: ' 2 ', script: 'latin' },
    { text: 'கேக்', script: 'tamil' },
  ]);
});
