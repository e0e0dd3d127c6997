import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysAfter } from './calendar';
import { everyTooth, teethInWords } from './teeth';
import { readWrittenDate } from './written-dates';
import { readWrittenNumber } from './written-numbers';
import { readWrittenTeeth } from './written-teeth';

const today = '2027-01-09';

test.each([
  ['en-US', 'point'],
  ['en-IN', 'point'],
  ['de-CH', 'point'],
  ['de-DE', 'comma'],
  ['fr-FR', 'comma'],
  ['sv-SE', 'comma'],
])('any amount written as in %s is read back', (locale, mark) => {
  const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(fc.integer(), (cents) => {
      expect(readWrittenNumber(format(cents / 100), mark)).toBe(String(cents / 100));
      expect(
        readWrittenNumber(format(cents / 100), mark === 'point' ? 'comma' : 'point'),
      ).toBeNull();
    }),
  );
});

test.each([
  ['1,250', '1250', '1.25'],
  ['0,250', null, '0.25'],
  ['(80)', '-80', '-80'],
  ['80.00-', '-80', null],
  ['120,-', null, '120'],
  ['1.25E+03', '1250', null],
  ['2.6749999999999998', '2.675', null],
  ...['', '-', '1 2', '1.2.3', '12k', '--5', 'NaN'].map((text) => [text, null, null]),
])('"%s" is %s with a decimal point and %s with a comma', (text, byPoint, byComma) => {
  expect([readWrittenNumber(text, 'point'), readWrittenNumber(text, 'comma')]).toEqual([
    byPoint,
    byComma,
  ]);
});

test.each([
  ['en-US', 'short', 'month_first'],
  ['en-US', 'full', 'day_first'],
  ['en-GB', 'short', 'day_first'],
  ['en-GB', 'medium', 'month_first'],
  ['de-DE', 'short', 'day_first'],
  ['de-DE', 'long', 'month_first'],
  ['fr-FR', 'medium', 'month_first'],
  ['pt-BR', 'long', 'month_first'],
  ['ja-JP', 'long', 'day_first'],
])('any date written as in %s, %s, is read back', (locale, dateStyle, order) => {
  const { format } = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
  fc.assert(
    fc.property(fc.integer({ min: -3000, max: 3000 }), (days) => {
      const day = daysAfter(today, days);
      expect(readWrittenDate(format(new Date(day)), order, today)).toBe(day);
    }),
  );
});

test.each([
  ['46329', '2026-11-03'],
  ['20261103', '2026-11-03'],
  ['2026-11-03T23:30:00-03:00', '2026-11-03'],
  ['03-Nov-26', '2026-11-03'],
  ...['2026-02-30', '31/04/2026', '11/13/2026', '3 Nov', '30', '1 jui 2026'].map((text) => [
    text,
    null,
  ]),
])('"%s" is the date %s', (text, day) => {
  expect(readWrittenDate(text, 'day_first', today)).toBe(day);
});

test('teeth are read back from their words, and a range stays in one arch', () => {
  fc.assert(
    fc.property(fc.subarray(everyTooth, { minLength: 1 }), (teeth) => {
      expect(readWrittenTeeth(teethInWords(teeth)).sort()).toEqual(teeth.toSorted());
    }),
  );
  expect(readWrittenTeeth(teethInWords(everyTooth, 'arch'))).toEqual(everyTooth);
  expect(['13-43', 'UR4', ','].map(readWrittenTeeth)).toEqual([null, null, null]);
});
