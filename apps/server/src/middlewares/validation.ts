import { paramsSchemaOf } from '@pontiva/contract/catalogue';
import { limits } from '@pontiva/contract/limits';
import type { BodyOf, Operation, ParamsOf, QueryOf } from '@pontiva/contract/operation';
import type { Request } from 'express';
import type { z } from 'zod';
import { Refusal, refuse, type FieldMessages } from '../core/refusal';

export interface InputOf<Stated extends Operation> {
  params: ParamsOf<Stated>;
  query: QueryOf<Stated>;
  body: BodyOf<Stated>;
}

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

function holdsTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    const inner: unknown[] = typeof value === 'object' && value ? Object.values(value) : [];
    if (values.length + inner.length > limits.jsonValues) return true;
    values.push(...inner);
  }
  return false;
}

function bodyOf(request: Request): unknown {
  // Passed over, it would leave a call whose fields are all optional to act on their defaults.
  if (request.body === undefined && Number(request.get('content-length')) > 0)
    throw refuse.field('body', 'Send the body as JSON, with Content-Type: application/json.');
  // A schema checks every item of a list before its length, and nothing else runs meanwhile.
  if (holdsTooManyValues(request.body))
    throw refuse.field(
      'body',
      `A body holds at most ${limits.jsonValues.toLocaleString('en')} values.`,
    );
  return request.body ?? {};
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
      body: stated.body && checked(stated.body, bodyOf(request)),
    } as InputOf<Stated>;
  };
}
