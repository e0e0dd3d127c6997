import type { Day } from '@pontiva/domain/calendar';
import type { z } from 'zod';
import type { Findings } from '../findings';
import type { Field } from '../layouts/layout';
import type { Choices } from '../preview';
import { cellReaders, saysNothing } from './cells';
import { conventionOf, conventions, isOnlyUnit, type Convention } from './conventions';
import { settle, type Settled } from './settling';
import { excerpt, isFilled, type Cell } from './sheet';
import { cellAt, type Line, type Table } from './table';

/** A row that passed its schema. A field without a column is left out. */
export type Checked<Values> = Line & { values: Values };

type Reading = { value: unknown } | { cause: string } | 'in doubt';

const longestCell = 20_000;
const totalWord = /^((grand |sub-?)?totals?|sum|summe|gesamt):?$/i;

function readCell(cell: Cell, field: Field, settled: Map<Convention, Settled>): Reading {
  const { holds, whenEmpty, whenNone = whenEmpty } = field;
  if (!isFilled(cell)) return { value: whenEmpty };
  if (!holds) return { value: String(cell) };
  if (saysNothing(String(cell))) return { value: whenNone };
  if (String(cell).length > longestCell) return { cause: `Use at most ${longestCell} characters.` };
  const convention = conventionOf(holds, cell);
  const [text, other] = (convention && settled.get(convention)?.readingsOf(cell)) ?? [String(cell)];
  if (other !== undefined) return 'in doubt';
  const { read, expected } = cellReaders[holds];
  // In a price list, "10%" is a discount and not a price of ten.
  const misplaced = holds === 'amount' && String(cell).includes('%');
  const value = text === undefined || misplaced ? null : read(text);
  return value === null ? { cause: `"${excerpt(cell)}" is not ${expected}.` } : { value };
}

function whyNoRecord({ headings, lines }: Table, line: Line): string | undefined {
  if (line.cells.every((cell, column) => cell === headings[column])) return 'Repeats the headings';
  if (line === lines[0] && line.cells.every(isOnlyUnit)) return 'A row of units';
  if (line !== lines.at(-1)) return undefined;
  const [first = '', ...rest] = line.cells.filter(isFilled).map(String);
  return totalWord.test(first) && rest.every((cell) => /\d/.test(cell))
    ? 'A row of totals'
    : undefined;
}

/** A separator inside a value that has no quotes around it shifts every cell after it. */
function overflowOf({ headings }: Table, { cells }: Line): number | undefined {
  const last = cells.findLastIndex(isFilled);
  const overflows = cells.length > headings.length && last > headings.findLastIndex(isFilled);
  return headings.length > 0 && overflows ? last : undefined;
}

/** The rows that hold a sound record. Every other row, and every question, goes to `findings`. */
export function readRecords<Schema extends z.ZodObject>(
  findings: Findings,
  schema: Schema,
  choices: Choices,
  today: Day,
): Checked<z.output<Schema>>[] {
  const { table } = findings;
  const settled = new Map(
    conventions.map((each) => [each, settle(table, each, today, choices[each.name])]),
  );
  for (const { question } of settled.values()) if (question) findings.questions.push(question);
  const fields = Object.entries(table.layout.fields).filter(([name]) => table.assignment.has(name));

  function check(line: Line): Checked<z.output<Schema>>[] {
    const [draft, unread]: [Record<string, unknown>, string[]] = [{}, []];
    for (const [name, field] of fields) {
      const reading = readCell(cellAt(table, line, name), field, settled);
      if (reading !== 'in doubt' && 'value' in reading) draft[name] = reading.value;
      else unread.push(name);
      if (reading !== 'in doubt' && 'cause' in reading) findings.refuse(line, name, reading.cause);
    }
    const { data: values, error } = schema.safeParse(draft);
    for (const { path, message } of error?.issues ?? []) {
      const name = String(path[0]);
      if (!unread.includes(name)) findings.refuse(line, name, message);
      unread.push(name);
    }
    return values && unread.length === 0 ? [{ ...line, values }] : [];
  }

  return table.lines.flatMap((line) => {
    const [why, overflow] = [whyNoRecord(table, line), overflowOf(table, line)];
    if (why) findings.note(line, 'skipped', excerpt(line.cells.find(isFilled)), () => why);
    else if (overflow === undefined) return check(line);
    else
      findings.refuse(
        line,
        overflow,
        'This row has more cells than there are headings. Put quotes around a value that holds the separator.',
      );
    return [];
  });
}
