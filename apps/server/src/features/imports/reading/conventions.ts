// What a file may write in more than one way, and how each way reads a cell.
import type { Day } from '@pontiva/domain/calendar';
import { dateOrders, decimalMarks } from '@pontiva/domain/vocabulary';
import { readWrittenDate } from '@pontiva/domain/written-dates';
import { readWrittenNumber } from '@pontiva/domain/written-numbers';
import type { Holds } from '../layouts/layout';
import type { Question } from '../preview';
import { excerpt, type Cell } from './sheet';

export interface Way {
  name: string;
  /** Null if the cell makes no sense this way. */
  read: (cell: Cell, today: Day) => string | null;
}

export interface Convention {
  name: Question['name'];
  question: string;
  ways: Way[];
  inWords: (reading: string) => string;
}

const currencies = new RegExp(
  String.raw`[A-Z]{0,2}\$|\p{Sc}|(?<!\p{L})(${Intl.supportedValuesOf('currency').join('|')}|[Kk]r|Fr|Rs|zł|Kč|Ft|lei|[Ee]uros?)(?!\p{L})\.?`,
  'gu',
);
const units = /^net|(%|(working |business )?days?|d|tage?|d[ií]as?|jours?|x|pcs|units?)$/gi;

export const withoutCurrency = (text: string): string => text.replace(currencies, '').trim();

const exactly = (value: Cell): string | null => readWrittenNumber(String(value), 'point');
const bare = (text: string): string => withoutCurrency(excerpt(text)).replace(units, '');

export const isOnlyUnit = (cell: Cell): boolean =>
  bare(String(cell).replace(/[-()[\]]/g, '')) === '';

const longDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
export const dayInWords = (day: Day): string => longDate.format(new Date(day));

const dateOrder: Convention = {
  name: 'dateOrder',
  question: 'Does the day or the month come first?',
  ways: dateOrders.map((name) => ({
    name,
    read: (cell, today) => readWrittenDate(excerpt(cell), name, today),
  })),
  inWords: dayInWords,
};

const decimalMark: Convention = {
  name: 'decimalMark',
  question: 'Is that a decimal mark or a thousands mark?',
  ways: decimalMarks.map((name) => ({
    name,
    read: (cell) =>
      typeof cell === 'number' ? exactly(cell) : readWrittenNumber(bare(cell), name),
  })),
  inWords: (number) =>
    `${number} (${number.length > 3 && !number.includes('.') ? 'thousands' : 'decimal'})`,
};

const percentScale: Convention = {
  name: 'percentScale',
  question: 'Which percentage does that stand for?',
  ways: [
    { name: 'percent', read: exactly },
    { name: 'fraction', read: (cell) => (Number(cell) > 1 ? null : exactly(Number(cell) * 100)) },
  ],
  inWords: (percent) => `${percent}%`,
};

export const conventions = [dateOrder, decimalMark, percentScale];

export function conventionOf(holds: Holds | undefined, cell: Cell): Convention | undefined {
  if (holds === 'day') return dateOrder;
  if (holds === 'percent') return typeof cell === 'number' ? percentScale : decimalMark;
  return holds === 'amount' || holds === 'count' ? decimalMark : undefined;
}
