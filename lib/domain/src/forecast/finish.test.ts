import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysAfter, isWorkingDay } from '../calendar';
import { benchTime } from './bench-time';
import { forecastFinishes } from './finish';
import { stagePaces } from './stage-pace';

const lab = {
  workingDays: [1, 2, 3, 4, 5],
  closedDates: ['2027-03-26', '2027-03-29'],
  timeZone: 'America/Sao_Paulo',
};
const mondayMorning = () => benchTime(new Date('2027-03-22T09:00:00Z'), lab);
const order = (fields) => ({
  id: 'one',
  dueDate: '2027-03-24',
  rush: false,
  units: 1,
  route: ['design', 'glaze'],
  stageId: null,
  enteredAt: null,
  leadDays: 5,
  heldUntil: null,
  ...fields,
});
const paces = new Map([
  ['design', { quickStay: 0.25, unitsPerDay: 100 }],
  ['glaze', { quickStay: 0.25, unitsPerDay: 4 }],
]);
const forecastOf = (orders, known = paces) =>
  forecastFinishes(orders, known, mondayMorning()).get('one');

test('without history an order takes its lead time, around closed dates', () => {
  expect(forecastOf([order()], new Map()).finishDate).toBe('2027-03-30');
});

test('more urgent work in a slow stage delays an order, and is named', () => {
  const urgent = order({ id: 'urgent', dueDate: '2027-03-22', units: 12, stageId: 'glaze' });
  expect(forecastOf([order()])).toMatchObject({ finishDate: '2027-03-22', queue: undefined });
  expect(forecastOf([order(), urgent])).toMatchObject({
    finishDate: '2027-03-25',
    queue: { stageId: 'glaze', unitsAhead: 12 },
  });
});

test('a held order goes on when it is expected back', () => {
  expect(forecastOf([order({ heldUntil: '2027-03-27' })]).finishDate).toBe('2027-03-30');
});

test('a stay over a weekend counts only its working hours, and thin history gives no pace', () => {
  const stay = {
    stageId: 'glaze',
    units: 2,
    enteredAt: Date.parse('2027-03-12T19:00:00Z'),
    leftAt: Date.parse('2027-03-15T14:00:00Z'),
  };
  expect(stagePaces(Array(9).fill(stay), mondayMorning()).size).toBe(0);
  expect(stagePaces(Array(10).fill(stay), mondayMorning()).get('glaze')).toEqual({
    quickStay: expect.closeTo(0.5),
    unitsPerDay: 20,
  });
});

test('every finish is a working day, and work that is due later delays nothing', () => {
  const others = (offsets) =>
    fc.array(
      fc
        .record({
          id: fc.uuid(),
          units: fc.integer({ min: 1, max: 32 }),
          dueDate: fc.integer(offsets).map((days) => daysAfter('2027-03-24', days)),
        })
        .map(order),
    );
  fc.assert(
    fc.property(others({ min: -9, max: -1 }), others({ min: 1, max: 9 }), (sooner, later) => {
      const forecast = forecastOf([order(), ...sooner]);
      expect(isWorkingDay(forecast.finishDate, lab)).toBe(true);
      expect(forecastOf([...later, order(), ...sooner])).toEqual(forecast);
    }),
  );
});
