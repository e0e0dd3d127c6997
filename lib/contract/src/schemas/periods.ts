import { monthsAfter } from '@pontiva/domain/calendar';
import { z } from 'zod';
import { calendarDay } from '../inputs';
import { limits } from '../limits';

/** The range of a report or a statement. Add fields with `safeExtend`. */
export const periodInput = z
  .object({ from: calendarDay, to: calendarDay })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day must not be before the first.',
    when: ({ issues }) => issues.length === 0,
  })
  .refine(({ from, to }) => to <= monthsAfter(from, 12 * limits.reportYears), {
    path: ['to'],
    error: `A range covers at most ${limits.reportYears} years.`,
    when: ({ issues }) => issues.length === 0,
  });

export const calendarMonth = z
  .string('Choose a month.')
  .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'Enter a month such as 2027-03.');
