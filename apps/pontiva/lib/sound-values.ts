import type { z } from 'zod';

/** Reads filters from an address, leaving out whatever a mangled link got wrong. All must be optional. */
export function soundValues<Values>(schema: z.ZodType<Values>, written: object): Values {
  const faulty = schema.safeParse(written).error?.issues.map(({ path }) => path[0]) ?? [];
  return schema.parse(
    Object.fromEntries(Object.entries(written).filter(([name]) => !faulty.includes(name))),
  );
}
