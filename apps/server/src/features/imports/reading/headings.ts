import { limits } from '@pontiva/contract/limits';
import { folded } from '@pontiva/domain/folding';
import type { Layout } from '../layouts/layout';
import { withoutCurrency } from './conventions';
import { excerpt, isFilled, type Cell, type Sheet } from './sheet';

/** The column of each field that has one. */
export type Assignment = Map<string, number>;
export type HeadingMatcher = (headings: Cell[]) => Assignment;

/** How far down a title and notes may push the headings. */
export const rowsSearched = 50;

function gistOf(heading: Cell): string {
  return folded(withoutCurrency(excerpt(heading)))
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/#|№|\b(number|num|nr)\b/g, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Each field takes the column with the earliest of its names that no field before it took. */
export function headingMatcher({ fields }: Layout): HeadingMatcher {
  const known = Object.entries(fields).map(([field, { label, also }]) => ({
    field,
    names: [label, ...also.split(',')].map(gistOf),
  }));
  return (headings) => {
    const free = headings.slice(0, limits.importColumns).map(gistOf);
    const assignment: Assignment = new Map();
    for (const { field, names } of known) {
      const column = names.map((name) => free.indexOf(name)).find((index) => index >= 0);
      if (column === undefined) continue;
      assignment.set(field, column);
      free[column] = '';
    }
    return assignment;
  };
}

/** The row that names the most fields. Where none names two, the first that spans the table. */
export function findHeadings(
  { rows }: Sheet,
  match: HeadingMatcher,
): { row: number; known: number } {
  const top = rows.slice(0, rowsSearched);
  const scores = top.map((cells) => match(cells).size);
  const known = Math.max(0, ...scores);
  const widths = top.map((cells) => cells.filter(isFilled).length);
  const widest = Math.max(0, ...widths);
  const recognised = known > 1 || (known === 1 && widest === 1);
  const index = recognised
    ? scores.indexOf(known)
    : widths.findIndex((width) => width > widest / 2);
  return { row: index + 1, known };
}
