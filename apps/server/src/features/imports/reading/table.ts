import { limits } from '@pontiva/contract/limits';
import type { Layout } from '../layouts/layout';
import type { CellPlace, Choices } from '../preview';
import { findHeadings, headingMatcher, type Assignment, type HeadingMatcher } from './headings';
import {
  columnLetter,
  excerpt,
  FileFault,
  isFilled,
  tooManyRows,
  type Cell,
  type Sheet,
} from './sheet';
import { readTextFile } from './text-file';
import { isWorkbook, readWorkbook } from './workbook';

export interface Line {
  row: number;
  cells: Cell[];
}

/** The part of a file that holds the records, and which column holds which field. */
export interface Table {
  layout: Layout;
  sheet: string;
  sheets: string[];
  headingRow: number;
  headings: Cell[];
  width: number;
  lines: Line[];
  assignment: Assignment;
}

function chosenSheet(sheets: Sheet[], match: HeadingMatcher, name?: string): Sheet {
  const [sheet] = name
    ? sheets.filter((each) => each.name === name)
    : sheets.toSorted((a, b) => findHeadings(b, match).known - findHeadings(a, match).known);
  if (!sheet) throw new FileFault(name ? `The file has no sheet "${name}".` : 'The file is empty.');
  return sheet;
}

function chosenAssignment({ fields }: Layout, columns: string): Assignment {
  const assignment: Assignment = new Map();
  for (const [column, field] of columns.split(',').entries()) {
    if (field === '') continue;
    if (!Object.hasOwn(fields, field) || assignment.has(field))
      throw new FileFault(`The columns can be ${Object.keys(fields).join(', ')}, each once.`);
    assignment.set(field, column);
  }
  return assignment;
}

function linesBelow({ rows }: Sheet, headingRow: number): Line[] {
  const lines = rows.flatMap((cells, index) =>
    index >= headingRow && /[^\s\-=_*`]/.test(cells.join('')) ? [{ row: index + 1, cells }] : [],
  );
  if (lines.length === 0)
    throw new FileFault(
      headingRow ? 'The file has no rows below its headings.' : 'The file is empty.',
    );
  if (lines.length > limits.importRows) throw tooManyRows();
  return lines;
}

export async function readTable(bytes: Buffer, layout: Layout, choices: Choices): Promise<Table> {
  const match = headingMatcher(layout);
  const everySheet = isWorkbook(bytes) ? await readWorkbook(bytes) : [readTextFile(bytes, match)];
  const sheets = everySheet.filter(({ rows }) => rows.length > 0);
  const sheet = chosenSheet(sheets, match, choices.sheet);
  const headingRow = choices.headingRow ?? findHeadings(sheet, match).row;
  const headings = sheet.rows[headingRow - 1] ?? [];
  const width = sheet.rows.reduce(
    (widest, cells) => Math.max(widest, cells.findLastIndex(isFilled) + 1),
    0,
  );
  if (width > limits.importColumns)
    throw new FileFault(`A file can have at most ${limits.importColumns} columns.`, true);
  return {
    layout,
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    headingRow,
    headings,
    width,
    lines: linesBelow(sheet, headingRow),
    assignment:
      choices.columns === undefined ? match(headings) : chosenAssignment(layout, choices.columns),
  };
}

export function cellAt({ assignment }: Table, { cells }: Line, field: string): Cell {
  const column = assignment.get(field);
  return column === undefined ? '' : (cells[column] ?? '');
}

/** Where a person finds a field's cell, or a column's, in their spreadsheet. */
export function placeOf(table: Table, { row, cells }: Line, at: string | number): CellPlace {
  const column = typeof at === 'number' ? at : table.assignment.get(at);
  const label = table.layout.fields[at]?.label ?? '';
  if (column === undefined) return { row, column: label, letter: '', value: '' };
  return {
    row,
    column: excerpt(table.headings[column]) || label,
    letter: columnLetter(column),
    value: excerpt(cells[column]),
  };
}
