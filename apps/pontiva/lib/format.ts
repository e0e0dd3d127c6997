import { dayAt, hourMs, minuteMs, type Day } from '@pontiva/domain/calendar';
import type { Money } from '@pontiva/domain/money';
import { useSyncExternalStore } from 'react';
import { useIdentity } from './login/state';

/** Dates and money in the viewer's locale, and the lab's currency and time zone. */
export interface Formats {
  today: Day;
  /** $1,860.00 */
  money: (amount: Money) => string;
  /** $1,860 */
  roundMoney: (amount: Money) => string;
  /** $1.9K, for a chart's axis */
  briefMoney: (amount: number) => string;
  /** 14 Jan, with the year unless it is this one */
  day: (day: Day) => string;
  /** 14 Jan in any year, for a chart's axis */
  briefDay: (day: Day) => string;
  /** Thu 14 Jan */
  weekday: (day: Day) => string;
  /** Thu 14 Jan, or 14 Jan 2026: half a phone's width holds the weekday or the year */
  dayInField: (day: Day) => string;
  /** Thursday 14 January */
  fullDay: (day: Day) => string;
  /** January */
  month: (day: Day) => string;
  /** Jan */
  briefMonth: (day: Day) => string;
  /** 14 Jan, 09:12 */
  moment: (instant: string) => string;
  /** 14 Jan, 09:12 – 16:40 */
  moments: (from: string, to: string) => string;
}

export const thousandsMark = (11111).toLocaleString().replace(/\p{N}/gu, '');
export const decimalMark = (1.5).toLocaleString().includes(',') ? ',' : '.';

function formatsFor(currency: string, timeZone: string, today: Day): Formats {
  function amounts(
    digits: number,
    options?: Intl.NumberFormatOptions,
  ): (amount: Money | number) => string {
    const written = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
      ...options,
    });
    return (amount) => written.format(Number(amount));
  }
  // A calendar date parses as midnight UTC, so writing it in UTC keeps its day in every zone.
  function dates(
    options: Intl.DateTimeFormatOptions,
    dayOf = (value: string): Day => value,
  ): (value: string) => string {
    const thisYear = new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', ...options });
    const otherYear = new Intl.DateTimeFormat(undefined, {
      timeZone: 'UTC',
      year: 'numeric',
      ...options,
    });
    return (value) =>
      (dayOf(value).startsWith(today.slice(0, 4)) ? thisYear : otherYear).format(new Date(value));
  }
  const dayOfInstant = (instant: string): Day => dayAt(new Date(instant), timeZone);
  const clock = { timeZone, hour: 'numeric', minute: '2-digit' } as const;
  const time = new Intl.DateTimeFormat(undefined, clock);
  const moment = dates({ ...clock, day: 'numeric', month: 'short' }, dayOfInstant);
  const day = dates({ day: 'numeric', month: 'short' });
  const weekday = dates({ weekday: 'short', day: 'numeric', month: 'short' });
  return {
    today,
    money: amounts(2),
    roundMoney: amounts(0),
    briefMoney: amounts(0, { notation: 'compact', maximumFractionDigits: 1 }),
    day,
    briefDay: dates({ day: 'numeric', month: 'short', year: undefined }),
    weekday,
    dayInField: (value) => (value.startsWith(today.slice(0, 4)) ? weekday : day)(value),
    fullDay: dates({ weekday: 'long', day: 'numeric', month: 'long' }),
    month: dates({ month: 'long' }),
    briefMonth: dates({ month: 'short' }),
    moment,
    moments(from, to) {
      const sameDay = dayOfInstant(from) === dayOfInstant(to);
      return `${moment(from)} – ${sameDay ? time.format(new Date(to)) : moment(to)}`;
    },
  };
}

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function everyMinute(listener: () => void): () => void {
  if (listeners.size === 0)
    ticker = setInterval(() => listeners.forEach((tell) => tell()), minuteMs);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

// Intl is slow and every row of a list asks, so the date is looked up once a minute.
let latest: { minute: number; region: string; formats: Formats } | undefined;

function formatsNow(currency: string, timeZone: string): Formats {
  const [minute, region] = [Math.floor(Date.now() / minuteMs), currency + timeZone];
  const known = latest?.region === region ? latest : undefined;
  if (known?.minute === minute) return known.formats;
  const today = dayAt(new Date(), timeZone);
  const formats =
    known?.formats.today === today ? known.formats : formatsFor(currency, timeZone, today);
  latest = { minute, region, formats };
  return formats;
}

export function useFormats(): Formats {
  const { currency, timeZone } = useIdentity().lab;
  return useSyncExternalStore(everyMinute, () => formatsNow(currency, timeZone));
}

/** "14 Jan · Transfer", without the parts that are missing */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export const capitalised = (words: string): string =>
  words.charAt(0).toUpperCase() + words.slice(1);

/** "1 order", "2 orders" */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? one : many}`;
}

/** "25 min", "31 h", "4 d" */
export function spanInWords(milliseconds: number): string {
  const hours = milliseconds / hourMs;
  if (hours < 1) return `${Math.round(milliseconds / minuteMs)} min`;
  return hours < 72 ? `${Math.round(hours)} h` : `${Math.round(hours / 24)} d`;
}

export function sizeInWords(bytes: number): string {
  const [size, unit] =
    bytes < 1024 ** 2 ? [Math.ceil(bytes / 1024), 'kB'] : [bytes / 1024 ** 2, 'MB'];
  return `${size.toLocaleString(undefined, { maximumFractionDigits: 1 })} ${unit}`;
}
