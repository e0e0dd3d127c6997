import type { FieldValues } from 'react-hook-form';

/** Those of the `checked` values whose field no longer holds what the form opened with. */
export function changedValues<Checked extends FieldValues>(
  checked: Checked,
  typed: FieldValues,
  atFirst: FieldValues = {},
): Partial<Checked> {
  const changes: Partial<Checked> = {};
  for (const name in checked)
    if (JSON.stringify(typed[name]) !== JSON.stringify(atFirst[name]))
      changes[name] = checked[name];
  return changes;
}

/** The first message, in a form's tree of errors, about a value that has no field to show it. */
export function errorWithoutField(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string')
    return 'ref' in errors && errors.ref ? undefined : errors.message;
  return Object.values(errors).map(errorWithoutField).find(Boolean);
}
