import { daysAfter, daysFromTo, type Day } from '@pontiva/domain/calendar';
import type { Period } from '@pontiva/domain/periods';

/** Joins days that follow one another, so that a holiday reads as one. */
export function spellsOf(days: readonly Day[]): Period[] {
  const spells: Period[] = [];
  for (const day of [...new Set(days)].sort()) {
    const last = spells.at(-1);
    if (last && daysAfter(last.to, 1) === day) last.to = day;
    else spells.push({ from: day, to: day });
  }
  return spells;
}

export function daysOf({ from, to }: Period): Day[] {
  return Array.from({ length: daysFromTo(from, to) + 1 }, (_, passed) => daysAfter(from, passed));
}
