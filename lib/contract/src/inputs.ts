// Building blocks of requests. Forms and the server validate with the same ones.
import { exceeds, isAboveZero, largestAmount, toMoney } from '@pontiva/domain/money';
import { z } from 'zod';
import { limits } from './limits';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /[\0\p{Surrogate}]/u;

export function textUpTo(longest: number, whenMissing = 'Enter text.'): z.ZodString {
  return z
    .string(whenMissing)
    .trim()
    .max(longest, `Use at most ${longest} characters.`)
    .refine((text) => !unstorable.test(text), 'Remove the characters that are not text.');
}

export function requiredText(longest: number, whenMissing: string): z.ZodString {
  return textUpTo(longest, whenMissing).min(1, whenMissing);
}

/** Blank becomes null. Left out, it stays undefined, so an edit leaves the field alone. */
export function optionalNote(
  longest: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return textUpTo(longest)
    .nullable()
    .transform((text) => (text === '' ? null : text))
    .optional();
}

export function reference(whenMissing = 'Choose one from the list.'): z.ZodGUID {
  return z.guid(whenMissing).toLowerCase();
}

export const emailAddress = textUpTo(254, 'Enter an e-mail address.')
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an e-mail address such as name@example.com.');

export const optionalEmailAddress = optionalNote(254)
  .unwrap()
  .pipe(emailAddress.nullable())
  .optional();

export const calendarDay = z.iso
  .date({ error: 'Enter a real date.', abort: true })
  .refine((day) => day >= '1900' && day < '2200', 'Enter a date between 1900 and 2199.');

export function wholeNumber(least: number, most: number): z.ZodInt {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(message).min(least, message).max(most, message);
}

/** Zero or more, rounded half-up to cents. */
export const priceInput = z
  .string('Enter an amount such as 120.50.')
  .regex(/^\d{1,100}(\.\d{1,100})?$/, 'Enter an amount such as 120.50.')
  .transform((amount) => toMoney(amount))
  .refine((amount) => !exceeds(amount, largestAmount), {
    error: 'An amount can be at most 9,999,999,999.99.',
    abort: true,
  });

export const amountInput = priceInput.refine(isAboveZero, 'Enter an amount above zero.');

/** A number, or a decimal string as money is. */
export function percentage(least = 0, most = 100): z.ZodType<number, number | string> {
  const message = `Enter a percentage from ${least} to ${most}.`;
  return z
    .union([z.number(), z.string().regex(/^-?\d+(\.\d+)?$/, message)], message)
    .transform(Number)
    .pipe(
      z
        .number(message)
        .min(least, message)
        .max(most, message)
        .multipleOf(0.01, 'Use at most two decimals.'),
    );
}

export const allDifferent = (items: readonly unknown[]): boolean =>
  new Set(items).size === items.length;

export const queryFlag = z.stringbool().meta({ type: 'boolean' });
export const searchWords = textUpTo(limits.searchLength);

/** A query parameter that may be repeated: `status=ready&status=on_hold`. */
export function queryList<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.preprocess(
    (value) => (typeof value === 'string' ? value.split(',') : value),
    z.array(item).max(limits.pageSize),
  );
}

export const paging = {
  cursor: z.string().max(1000).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.pageSize, `A page holds at most ${limits.pageSize} items.`)
    .default(50),
};

export const csvChoice = { format: z.enum(['json', 'csv']).optional() };
