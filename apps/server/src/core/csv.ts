import Papa from 'papaparse';
import { Download } from '../http/download';

export type CsvCell = string | number | boolean | null | undefined;

export const csvMediaType = 'text/csv; charset=utf-8';

/** Spreadsheets read a CSV file as UTF-8 only when it starts with this. */
export const byteOrderMark = '\uFEFF';

// Text that a spreadsheet would run as a formula. A negative number is not such text.
// Text that merely looks escaped is escaped too, so that reading it back is exact.
const formulaStart = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r]/;

export function withoutFormulaEscape(text: string): string {
  return text.startsWith("'") && formulaStart.test(text) ? text.slice(1) : text;
}

export function csvLines(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: formulaStart })}\r\n`;
}

export function csvDownload(name: string, headings: string[], rows: CsvCell[][]): Download {
  return new Download(
    name,
    csvMediaType,
    Buffer.from(byteOrderMark + csvLines([headings, ...rows])),
  );
}
