import { limits } from '@pontiva/contract/limits';
import { withoutFormulaEscape } from '../../../core/csv';

/** Text, or a number that a workbook holds as one, which no decimal mark can cloud. */
export type Cell = string | number;

export interface Sheet {
  /** Empty for a text file. */
  name: string;
  /** Empty rows included, so that a row's place is its number less one. */
  rows: Cell[][];
}

/** A fault of the file as a whole. Its message is a sentence for people. */
export class FileFault extends Error {
  constructor(
    message: string,
    readonly overLimit = false,
  ) {
    super(message);
  }
}

export const tooManyRows = (): FileFault =>
  new FileFault(
    `A file can have at most ${limits.importRows.toLocaleString('en')} rows. Import it in parts.`,
    true,
  );

export function tidyText(text: string): string {
  return withoutFormulaEscape(
    text
      .normalize()
      .replace(/[\u00a0\u202f]/g, ' ')
      .trim(),
  );
}

export const isFilled = (cell: Cell | undefined): cell is Cell => cell !== undefined && cell !== '';

/** A, B, … Z, AA, as a spreadsheet names its columns. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}

/** A cell as a message quotes it. */
export function excerpt(cell: Cell = ''): string {
  const [start] = /^.{60}(?=.)/su.exec(String(cell)) ?? [];
  return start ? `${start}…` : String(cell);
}
