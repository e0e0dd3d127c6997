import { makeRoom, pageMargin, widthWithinMargins } from './booklet';
import {
  heightOfParagraphs,
  inks,
  writeParagraphs,
  type Lettering,
  type Paragraph,
  type Pdf,
} from './lettering';

/** A label and its amount. */
export type Sum = [string, string];

const [sumsWidth, sumHeight, resultHeight, inset] = [280, 17, 32, 8];

/** Sums at the right-hand edge, which lead to one result. */
export function drawSums(pdf: Pdf, sums: Sum[], result: Sum): void {
  const left = pdf.page.width - pageMargin - sumsWidth;
  const column = { x: left + inset, width: sumsWidth - 2 * inset };
  function writeSum([label, amount]: Sum, lettering: Lettering, y: number): void {
    writeParagraphs(pdf, [[lettering, label]], column, y);
    writeParagraphs(pdf, [[lettering, amount]], { ...column, align: 'right' }, y);
    pdf.y = y + sumHeight;
  }
  for (const sum of sums) {
    makeRoom(pdf, sumHeight + resultHeight);
    writeSum(sum, 'body', pdf.y);
  }
  makeRoom(pdf, resultHeight);
  const top = pdf.y;
  pdf.roundedRect(left, top, sumsWidth, resultHeight, 6).fill(inks.wash);
  writeSum(result, 'name', top + 9);
  pdf.y = top + resultHeight + 20;
}

/** A short text under its label, kept on one page. Without text, nothing is drawn. */
export function drawRemark(pdf: Pdf, label: string, text: string | null): void {
  if (!text) return;
  const width = widthWithinMargins(pdf);
  const paragraphs: Paragraph[] = [
    ['label', label],
    ['body', text],
  ];
  makeRoom(pdf, heightOfParagraphs(pdf, paragraphs, width));
  pdf.y = writeParagraphs(pdf, paragraphs, { x: pageMargin, width }, pdf.y) + 12;
}

/** A heading that stays with the first rows of the table under it. */
export function drawCaption(pdf: Pdf, text: string): void {
  makeRoom(pdf, 84);
  pdf.y =
    writeParagraphs(
      pdf,
      [['strong', text]],
      { x: pageMargin, width: widthWithinMargins(pdf) },
      pdf.y + 4,
    ) + 4;
}

export function drawSignatureLines(pdf: Pdf, labels: string[]): void {
  const gap = 20;
  const stride = (widthWithinMargins(pdf) + gap) / labels.length;
  makeRoom(pdf, 64);
  const y = pdf.y + 44;
  labels.forEach((label, place) => {
    const [x, width] = [pageMargin + place * stride, stride - gap];
    pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(inks.soft);
    writeParagraphs(pdf, [['label', label]], { x, width }, y + 4);
  });
}
