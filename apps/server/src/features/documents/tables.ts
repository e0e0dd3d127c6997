import { makeRoom, pageMargin } from './booklet';
import { inks, inLettering, letterings, type Lettering, type Pdf } from './lettering';

export interface PrintedColumn {
  title: string;
  /** Right-aligned. */
  numeric?: boolean;
  /** Shares the spare width, and wraps. Other columns are as wide as their longest cell. */
  stretches?: boolean;
}

export interface PrintedRow {
  cells: string[];
  strong?: boolean;
}

const padding = { vertical: 6, horizontal: 8 };
const headingAndOneRow = 60;

function snugWidth(pdf: Pdf, texts: string[]): number {
  inLettering(pdf, 'strong');
  const widest = texts.reduce((most, text) => Math.max(most, pdf.widthOfString(text)), 0);
  return Math.ceil(widest) + 2 * padding.horizontal + 6;
}

/** A table as wide as the page. It runs on over pages, with its headings again on each. */
export function drawGrid(pdf: Pdf, columns: PrintedColumn[], rows: PrintedRow[]): void {
  const cellsOf = (texts: string[], lettering: Lettering): PDFKit.Mixins.CellOptions[] => {
    const { font, size, ink } = letterings[lettering];
    return texts.map((text, index) => ({
      text,
      font: { src: font, size },
      textColor: ink,
      align: { x: columns[index]?.numeric ? 'right' : 'left' },
    }));
  };
  const headings = cellsOf(
    columns.map(({ title }) => title),
    'label',
  ).map((cell) => ({ ...cell, backgroundColor: inks.wash }));
  makeRoom(pdf, headingAndOneRow);
  const table = {
    position: { x: pageMargin, y: pdf.y },
    headerRows: 1,
    defaultStyle: {
      padding,
      border: { top: 0, right: 0, bottom: 0.5, left: 0 },
      borderColor: inks.line,
    },
    columnStyles: columns.map(({ title, stretches }, index) =>
      stretches ? '*' : snugWidth(pdf, [title, ...rows.map(({ cells }) => cells[index] ?? '')]),
    ),
    data: [
      headings,
      ...rows.map(({ cells, strong }) => cellsOf(cells, strong ? 'strong' : 'body')),
    ],
  };
  pdf.table(table);
  pdf.y += 16;
}
