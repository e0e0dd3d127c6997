import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  everyTooth,
  lowerArch,
  proposedQuantity,
  teethFromTo,
  teethInWords,
  upperArch,
} from './teeth';

test("the 32 teeth are charted with the patient's right on the viewer's left", () => {
  expect(new Set(everyTooth).size).toBe(32);
  expect([19, 20, 29, 30, 39, 40].filter((number) => everyTooth.includes(number))).toEqual([]);
  expect([0, 7, 8, 15].map((place) => upperArch[place])).toEqual([18, 11, 21, 28]);
  expect([0, 7, 8, 15].map((place) => lowerArch[place])).toEqual([48, 41, 31, 38]);
});

test('a range follows the arch', () => {
  expect(teethFromTo(13, 23)).toEqual([13, 12, 11, 21, 22, 23]);
  expect(teethFromTo(23, 13)).toEqual(teethFromTo(13, 23));
  expect(teethFromTo(18, 48)).toEqual([]);
});

test('the quantity proposed follows how the service is priced', () => {
  expect(['tooth', 'arch', 'item'].map((unit) => proposedQuantity([14, 15, 46], unit))).toEqual([
    3, 2, 1,
  ]);
  expect(proposedQuantity([], 'tooth')).toBe(1);
});

test('teeth in words name exactly the teeth picked', () => {
  expect(teethInWords([46, 45, 44, 15, 14])).toBe('14, 15, 44–46');
  expect(teethInWords(everyTooth, 'arch')).toBe('upper and lower');
  fc.assert(
    fc.property(fc.shuffledSubarray(everyTooth, { minLength: 1 }), (teeth) => {
      const named = teethInWords(teeth)
        .split(', ')
        .map((part) => part.split('–').map(Number))
        .flatMap(([first, last = first]) => teethFromTo(first, last));
      expect(named.sort()).toEqual(teeth.toSorted());
    }),
  );
});
