import { daysAfter, type Day } from './calendar';
import { folded } from './folding';
import type { DateOrder } from './vocabulary';

type Parts = [year: string, month: string, day: string];

const spreadsheetEpoch = '1899-12-30';
/** A year of two digits counts only this close to the present one. */
const nearYears = 10;

const timeOfDay = /(,? |t)\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-]\d\d(:?\d\d)?)?$/;
const fillers = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th|er)\b|\b(of|de)\b/g;

const monthNames = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt'].flatMap((language) => {
  const written = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => ({
    name: folded(written.format(Date.UTC(2000, index))),
    month: String(index + 1),
  }));
});

function monthCalled(word: string): string {
  const named = monthNames.filter(({ name }) => word.length >= 3 && name.startsWith(word));
  const [month = '', another] = new Set(named.map((each) => each.month));
  return another ? '' : month;
}

function arranged([first, second, third]: Parts, order: DateOrder): Parts {
  if (/\D/.test(first)) return [third, monthCalled(first), second];
  const month = /\D/.test(second) ? monthCalled(second) : second;
  if (first.length === 4) return [first, month, third];
  if (month !== second || order === 'day_first') return [third, month, first];
  return order === 'month_first' ? [third, first, second] : [first, second, third];
}

function realDay([year, month, day]: Parts, today: Day): Day | null {
  const fullYear = year.length === 2 ? today.slice(0, 2) + year : year;
  if (fullYear !== year && Math.abs(Number(fullYear) - parseInt(today)) > nearYears) return null;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const wellFormed = /^\d{4}-\d\d-\d\d$/.test(date) && !Number.isNaN(Date.parse(date));
  return wellFormed && daysAfter(date, 0) === date ? date : null;
}

/** A date as people and spreadsheets write it. `order` counts only where the text leaves it open. */
export function readWrittenDate(written: string, order: DateOrder, today: Day): Day | null {
  const text = folded(written.normalize('NFKC')).replace(timeOfDay, '').replace(fillers, ' ');
  if (/^[3-7]\d{4}([.,]\d+)?$/.test(text)) return daysAfter(spreadsheetEpoch, parseInt(text));
  const [first, second, third, more] =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/[a-z]+|\d+/g) ?? [];
  if (!first || !second || !third || more) return null;
  return realDay(arranged([first, second, third], order), today);
}
