import { excerpt } from '../reading/sheet';
import type { Line } from '../reading/table';
import { writeStageList } from '../stage-lists';
import { joined, type Planning } from './planning';

type Value = string | number | boolean | string[] | null | undefined;
type Values = Record<string, Value>;

function inWords(value: Value): string {
  if (Array.isArray(value)) return writeStageList(value);
  return typeof value === 'boolean' ? (value ? 'yes' : 'no') : String(value ?? '');
}

/** Notes a row as added, changed or unchanged, and says whether it has anything to write. */
export function differs(
  { findings }: Planning,
  line: Line,
  { title, before, given }: { title: string; before: Values | undefined; given: Values },
): boolean {
  const labelOf = (field: string): string => findings.table.layout.fields[field]?.label ?? field;
  const shown = (value: Value): string => excerpt(inWords(value)) || 'none';
  const fields = Object.keys(given).filter((field) =>
    before ? inWords(before[field]) !== inWords(given[field]) : given[field],
  );
  const outcome = !before ? 'added' : fields.length > 0 ? 'changed' : 'unchanged';
  const was = (field: string): string => (before ? `${shown(before[field])} → ` : '');
  findings.note(line, outcome, title, () =>
    joined(...fields.map((field) => `${labelOf(field)}: ${was(field)}${shown(given[field])}`)),
  );
  return outcome !== 'unchanged';
}
