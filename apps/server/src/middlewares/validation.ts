import { paramsSchemaOf } from '@pontiva/contract/catalogue';
import type { Operation } from '@pontiva/contract/operation';
import type { Request } from 'express';
import type { z } from 'zod';
import { Refusal, refuse, type FieldMessages } from '../core/refusal';
import type { InputOf } from '../http/route';

const mostFieldsNamed = 100;

/** `value` as the schema reads it, or a 400 with the first message for each field at fault. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const errors: FieldMessages = {};
  for (const issue of parsed.error.issues.slice(0, mostFieldsNamed))
    errors[issue.path.join('.') || 'body'] ??= issue.message;
  throw new Refusal(
    400,
    'invalid',
    [...new Set(Object.values(errors))].slice(0, 3).join(' '),
    errors,
  );
}

export function inputReader<Stated extends Operation>(
  stated: Stated,
): (request: Request) => InputOf<Stated> {
  const paramsSchema = paramsSchemaOf(stated);
  return (request) => {
    const params = paramsSchema.safeParse(request.params);
    if (!params.success) throw refuse.missing('record');
    return {
      params: params.data,
      query: stated.query && checked(stated.query, request.query),
      body: stated.body && checked(stated.body, request.body ?? {}),
    } as InputOf<Stated>;
  };
}
