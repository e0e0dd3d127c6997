import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addUp, lessPercent, minus, readTypedAmount, times, toMoney } from './money';

const cents = fc.bigInt({ min: 0n, max: 999_999_999_999n });
const written = (value) => `${value / 100n}.${String(value % 100n).padStart(2, '0')}`;

test('rounds half up where floats round down', () => {
  expect([toMoney('1.005'), toMoney('2.675'), lessPercent('128.45', 10)]).toEqual([
    '1.01',
    '2.68',
    '115.61',
  ]);
  expect(toMoney('-0.001')).toBe('0.00');
});

test('agrees with arithmetic on whole cents', () => {
  fc.assert(
    fc.property(cents, cents, fc.integer({ min: 1, max: 32 }), (first, second, quantity) => {
      expect(addUp([written(first), written(second)])).toBe(written(first + second));
      expect(minus(written(first + second), written(second))).toBe(written(first));
      expect(times(written(first), quantity)).toBe(written(first * BigInt(quantity)));
    }),
  );
});

test.each([
  ['99,50', ',', '99.50'],
  ['99.5', '.', '99.50'],
  ['1,250', ',', '1250.00'],
  ['1,250', '.', null],
  ['1.250', ',', null],
  ['0,250', ',', null],
  ['1.250,00', ',', '1250.00'],
  ['1,250,00', ',', null],
  ['1 250,5', ' ', '1250.50'],
  ['.5', ',', '0.50'],
  ['12.', ',', '12.00'],
  ['', ',', null],
  ['.', ',', null],
  ['-5', ',', null],
  ['1e3', ',', null],
  ['sixty', ',', null],
])('reads %j, where thousands are marked by %j, as %j', (typed, mark, amount) => {
  expect(readTypedAmount(typed, mark)).toBe(amount);
});

test('reads back whatever a locale writes', () => {
  const locales = fc.constantFrom(
    ['en-US', ','],
    ['de-DE', '.'],
    ['fr-FR', ' '],
    ['en-IN', ','],
    ['de-CH', '’'],
  );
  fc.assert(
    fc.property(cents, locales, (value, [locale, mark]) => {
      expect(readTypedAmount(Number(written(value)).toLocaleString(locale), mark)).toBe(
        written(value),
      );
    }),
  );
});
