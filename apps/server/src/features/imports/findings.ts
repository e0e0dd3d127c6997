import { limits } from '@pontiva/contract/limits';
import type { Outcome, Preview, Question } from './preview';
import { columnLetter, excerpt, isFilled } from './reading/sheet';
import { placeOf, type Line, type Table } from './reading/table';

const inRowOrder = (first: { row: number }, second: { row: number }): number =>
  first.row - second.row;

function fieldsOf({ layout, assignment }: Table): Preview['fields'] {
  return Object.entries(layout.fields).map(([name, { label }]) => ({
    name,
    label,
    missing: layout.needs.some(
      (anyOf) => anyOf[0] === name && !anyOf.some((field) => assignment.has(field)),
    ),
  }));
}

function columnsOf({ width, headings, lines, assignment }: Table): Preview['columns'] {
  return Array.from({ length: width }, (_, column) => ({
    letter: columnLetter(column),
    heading: excerpt(headings[column]),
    example: excerpt(lines.find(({ cells }) => isFilled(cells[column]))?.cells[column]),
    field: [...assignment].find(([, assigned]) => assigned === column)?.[0] ?? null,
  }));
}

/** Gathers what would become of each row of a table. */
export class Findings {
  readonly questions: Question[] = [];
  readonly remarks: string[] = [];
  private readonly counts = { added: 0, changed: 0, unchanged: 0, skipped: 0 };
  private readonly rows: Preview['rows'] = [];
  private readonly refusals: Preview['refusals'] = [];

  constructor(readonly table: Table) {}

  /** `detail` is asked only of the rows that the preview lists. */
  note({ row }: Line, outcome: Outcome, title: string, detail = (): string => ''): void {
    this.counts[outcome] += 1;
    if (this.counts[outcome] <= limits.pageSize)
      this.rows.push({ row, outcome, title, detail: detail() });
  }

  refuse(line: Line, fieldOrColumn: string | number, cause: string): undefined {
    this.refusals.push({ ...placeOf(this.table, line, fieldOrColumn), cause });
  }

  missingColumns(): string[] {
    return fieldsOf(this.table).flatMap(({ label, missing }) => (missing ? [label] : []));
  }

  private obstacle(refused: number): string | null {
    const missing = this.missingColumns();
    if (missing.length > 0)
      return `No column was found for ${new Intl.ListFormat('en-GB').format(missing)}.`;
    if (this.questions.some(({ answer }) => answer === null))
      return 'Some values can be read in two ways.';
    if (refused === 0) return null;
    return `${refused === 1 ? '1 row is' : `${refused.toLocaleString('en')} rows are`} refused.`;
  }

  toPreview(): Omit<Preview, 'kind' | 'stored'> {
    const { table, questions, remarks } = this;
    const refused = new Set(this.refusals.map(({ row }) => row)).size;
    return {
      obstacle: this.obstacle(refused),
      sheet: table.sheet,
      sheets: table.sheets,
      headingRow: table.headingRow,
      fields: fieldsOf(table),
      columns: columnsOf(table),
      questions,
      counts: { ...this.counts, refused },
      rows: this.rows.toSorted(inRowOrder),
      refusals: this.refusals.toSorted(inRowOrder).slice(0, limits.pageSize),
      remarks,
    };
  }
}
