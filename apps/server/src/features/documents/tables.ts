// pdfkit's own tables lay a cell with tabular digits out many times over, which makes a month's
// statements several times slower.
import { drawRule, makeRoom, pageMargin, widthWithinMargins } from './booklet';
import { inks, inLettering, type Lettering, type Pdf } from './lettering';

export interface PrintedColumn {
  title: string;
  /** Right-aligned, in digits of one width, and never wrapped. */
  numeric?: boolean;
  /** Shares the spare width, and wraps. Other columns are as wide as their longest cell. */
  stretches?: boolean;
}

export interface PrintedRow {
  cells: string[];
  lettering?: Lettering;
}

/** `x` and `width` are those of its text. */
type PlacedColumn = PrintedColumn & { x: number; width: number };

const padding = { vertical: 5, horizontal: 8 };

/** Zero is as wide as a tabular digit, so this is as wide as any number of the same shape. */
const inZeros = (text: string): string => text.replace(/\d/g, '0');

function placed(pdf: Pdf, columns: PrintedColumn[], rows: PrintedRow[]): PlacedColumn[] {
  inLettering(pdf, 'strong');
  const snug = columns.map(({ stretches }, index) =>
    stretches
      ? 0
      : rows.reduce(
          (widest, { cells }) => Math.max(widest, pdf.widthOfString(inZeros(cells[index] ?? ''))),
          0,
        ),
  );
  const taken = snug.reduce((sum, width) => sum + width + 2 * padding.horizontal, 0);
  const stretched =
    (widthWithinMargins(pdf) - taken) / columns.filter(({ stretches }) => stretches).length;
  let edge = pageMargin;
  return columns.map((column, index) => {
    const [x, width] = [
      edge + padding.horizontal,
      column.stretches ? stretched : (snug[index] ?? 0),
    ];
    edge = x + width + padding.horizontal;
    return { ...column, x, width };
  });
}

function heightOfRow(
  pdf: Pdf,
  columns: PlacedColumn[],
  { cells, lettering = 'body' }: PrintedRow,
): number {
  const oneLine = inLettering(pdf, lettering).currentLineHeight(true);
  const wrapped = columns.map(({ stretches, numeric, width }, index) =>
    stretches && !numeric ? pdf.heightOfString(cells[index] ?? '', { width }) : 0,
  );
  return Math.max(oneLine, ...wrapped) + 2 * padding.vertical;
}

const widthsByShape = new Map<string, number>();

function tabularWidth(pdf: Pdf, lettering: Lettering, text: string): number {
  const shape = `${lettering} ${inZeros(text)}`;
  const width = widthsByShape.get(shape) ?? pdf.widthOfString(text, { features: ['tnum'] });
  widthsByShape.set(shape, width);
  return width;
}

function drawRow(pdf: Pdf, columns: PlacedColumn[], row: PrintedRow, ground?: string): void {
  const { cells, lettering = 'body' } = row;
  const [top, height] = [pdf.y, heightOfRow(pdf, columns, row)];
  if (ground) pdf.rect(pageMargin, top, widthWithinMargins(pdf), height).fill(ground);
  inLettering(pdf, lettering);
  columns.forEach(({ x, width, numeric, stretches }, index) => {
    const [text = '', y] = [cells[index], top + padding.vertical];
    if (numeric) {
      const start = x + width - tabularWidth(pdf, lettering, text);
      pdf.text(text, start, y, { features: ['tnum'], lineBreak: false });
    } else {
      pdf.text(text, x, y, stretches ? { width } : { lineBreak: false });
    }
  });
  pdf.y = top + height;
  drawRule(pdf, pdf.y);
}

/** A table as wide as the page. It runs on over pages, with its headings again on each. */
export function drawGrid(pdf: Pdf, stated: PrintedColumn[], typedRows: PrintedRow[]): void {
  const headings: PrintedRow = { cells: stated.map(({ title }) => title), lettering: 'label' };
  // Typed line breaks could make a row taller than a page.
  const rows = typedRows.map((row) => ({
    ...row,
    cells: row.cells.map((text) => text.replace(/\s+/g, ' ')),
  }));
  const columns = placed(pdf, stated, [headings, ...rows]);
  const headingsHeight = heightOfRow(pdf, columns, headings);
  let headedPage: PDFKit.PDFPage | undefined;
  for (const row of rows) {
    makeRoom(pdf, heightOfRow(pdf, columns, row) + (headedPage ? 0 : headingsHeight));
    if (headedPage !== pdf.page) drawRow(pdf, columns, headings, inks.wash);
    headedPage = pdf.page;
    drawRow(pdf, columns, row);
  }
  pdf.y += 16;
}
