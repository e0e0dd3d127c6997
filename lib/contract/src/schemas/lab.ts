import { paperSizes } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { allDifferent, calendarDay, optionalNote, requiredText, wholeNumber } from '../inputs';
import { limits } from '../limits';
import { day, id, instant } from '../outputs';

function isIanaZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Newer engines also take offsets such as "+01:00", which know nothing of summer time.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

export const labDraft = z.object({
  name: requiredText(120, "Enter the lab's name."),
  currency: z
    .string('Choose a currency.')
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code such as EUR.'),
  workingDays: z
    .array(wholeNumber(0, 6))
    .min(1, 'Choose at least one working day.')
    .refine(allDifferent, 'List each day once.'),
  timeZone: requiredText(64, 'Choose a time zone.').refine(
    isIanaZone,
    'Choose a time zone such as Europe/Lisbon.',
  ),
});

export const labChanges = labDraft
  .extend({
    closedDates: z
      .array(calendarDay)
      .max(limits.closedDates, `A lab can list at most ${limits.closedDates} closed dates.`)
      .transform((days) => [...new Set(days)].sort()),
    address: optionalNote(400),
    taxId: optionalNote(40),
    taxNote: optionalNote(400),
    paymentInstructions: optionalNote(1000),
    deviceStatement: optionalNote(2000),
    paperSize: z.enum(paperSizes),
  })
  .partial();

export const labView = z
  .object({
    id,
    name: z.string(),
    currency: z.string(),
    workingDays: z.array(z.int()),
    timeZone: z.string(),
    closedDates: z.array(day),
    address: z.string().nullable(),
    taxId: z.string().nullable(),
    taxNote: z.string().nullable(),
    paymentInstructions: z.string().nullable(),
    deviceStatement: z.string().nullable(),
    paperSize: z.enum(paperSizes),
    logoKey: z.string().nullable(),
    createdAt: instant,
  })
  .meta({ id: 'Lab' });
