import type { Operation } from '@pontiva/contract/operation';
import { seenBy } from '@pontiva/contract/outputs';
import type { Role } from '@pontiva/domain/vocabulary';
import { z } from 'zod';

/** Turns a result into JSON through its schema for the role. What the schema lacks is dropped. */
export function presenter({
  result,
  path,
}: Operation): (role: Role | null, value: unknown) => string {
  const views = new Map<Role | null, z.core.$ZodType>();
  return (role, value) => {
    if (!result) return '';
    const view = views.get(role) ?? z.compile(role ? seenBy(role, result) : result);
    views.set(role, view);
    const parsed = z.safeParse(view, value);
    if (!parsed.success)
      throw new Error(`The result of ${path} breaks its schema:\n${z.prettifyError(parsed.error)}`);
    return JSON.stringify(parsed.data);
  };
}
