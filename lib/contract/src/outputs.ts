// Building blocks of results. They check shapes only, since they run on every row sent.
import type { Role } from '@pontiva/domain/vocabulary';
import { z } from 'zod';

export const id = z.string().meta({ format: 'uuid' });
export const day = z.string().meta({ format: 'date' });
export const money = z.string().meta({ format: 'decimal', example: '200.00' });
export const instant = z.preprocess(
  (value: Date | string) => value && new Date(value).toISOString(),
  z.iso.datetime(),
);

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

const readersOf = new WeakMap<z.core.$ZodType, readonly Role[]>();

/** A field that only these roles are sent. Apply it last, as the field's outermost wrapper. */
export function onlyFor<Field extends z.ZodType>(
  roles: readonly Role[],
  field: Field,
): z.ZodOptional<Field> {
  const restricted = field.optional();
  readersOf.set(restricted, roles);
  return restricted;
}

/** `schema` without the fields that `role` may not read. Parsing with it drops them. */
export function seenBy(role: Role, schema: z.core.$ZodType): z.core.$ZodType {
  if (schema instanceof z.ZodArray) return z.array(seenBy(role, schema.element));
  if (schema instanceof z.ZodOptional) return z.optional(seenBy(role, schema.unwrap()));
  if (schema instanceof z.ZodNullable) return z.nullable(seenBy(role, schema.unwrap()));
  if (schema instanceof z.ZodUnion)
    return z.union(schema.options.map((option) => seenBy(role, option)));
  if (!(schema instanceof z.ZodObject)) return schema;
  const readable = Object.entries<z.core.$ZodType>(schema.shape).filter(
    ([, field]) => readersOf.get(field)?.includes(role) ?? true,
  );
  return z.object(Object.fromEntries(readable.map(([name, field]) => [name, seenBy(role, field)])));
}

/** RFC 9457 problem details: the one shape of every error. */
export const problemDetails = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.record(z.string(), z.string()).optional().meta({
      description: 'A message for each field at fault, by its path, such as lines.0.qty.',
    }),
  })
  .meta({ id: 'ProblemDetails' });
