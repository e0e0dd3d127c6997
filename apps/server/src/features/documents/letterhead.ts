import { existsSync } from 'node:fs';
import { drawRule, pageMargin, widthWithinMargins } from './booklet';
import { writeParagraphs, type Paragraph, type Pdf } from './lettering';
import type { Addressee, Stationery } from './stationery';

/** A label and its value. One without a value is left out. */
export type Particular = [string, string | null | undefined];

const logoBox: [number, number] = [170, 46];
const sideWidth = 210;
const blockGap = 18;
const mostAddressLines = 6;

const leftColumn = (pdf: Pdf): { x: number; width: number } => ({
  x: pageMargin,
  width: widthWithinMargins(pdf) - sideWidth - 2 * blockGap,
});
const sideStart = (pdf: Pdf): number => pdf.page.width - pageMargin - sideWidth;

function postalDetails({ address, taxId }: Omit<Addressee, 'clinicName'>): Paragraph[] {
  const lines = address?.split(/\s*[\r\n]\s*/) ?? [];
  return [
    ['soft', lines.join(lines.length > mostAddressLines ? ', ' : '\n')],
    ['soft', taxId && `Tax ID ${taxId}`],
  ];
}

/** The lab's logo and details, with what the document is opposite them. */
export function drawLetterhead(
  pdf: Pdf,
  lab: Stationery,
  title: string,
  subtitles: Paragraph[],
): void {
  // A logo that storage has lost is no reason to hold back an invoice.
  const logo = lab.logoPath && existsSync(lab.logoPath) ? lab.logoPath : null;
  if (logo) pdf.image(logo, pageMargin, pageMargin, { fit: logoBox });
  const bottom = Math.max(
    writeParagraphs(
      pdf,
      [['name', lab.name], ...postalDetails(lab)],
      leftColumn(pdf),
      pageMargin + (logo ? logoBox[1] + 10 : 0),
    ),
    writeParagraphs(
      pdf,
      [['title', title], ...subtitles],
      { x: sideStart(pdf), width: sideWidth, align: 'right' },
      pageMargin - 3,
    ),
  );
  drawRule(pdf, bottom + 12);
  pdf.y = bottom + 12 + blockGap;
}

/** Whom it is for, with its dates and numbers opposite. */
export function drawAddressee(
  pdf: Pdf,
  label: string,
  to: Addressee,
  particulars: Particular[],
): void {
  const [top, x, labelWidth] = [pdf.y, sideStart(pdf), 88];
  const bottom = writeParagraphs(
    pdf,
    [['label', label], ['name', to.clinicName], ['body', to.contactName], ...postalDetails(to)],
    leftColumn(pdf),
    top,
  );
  let y = top;
  for (const [name, value] of particulars) {
    if (!value) continue;
    writeParagraphs(pdf, [['soft', name]], { x, width: labelWidth }, y);
    y =
      2 +
      writeParagraphs(
        pdf,
        [['strong', value]],
        { x: x + labelWidth, width: sideWidth - labelWidth, align: 'right' },
        y,
      );
  }
  pdf.y = Math.max(bottom, y) + blockGap;
}
