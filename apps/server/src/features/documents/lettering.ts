import { createRequire } from 'node:module';

export type Pdf = PDFKit.PDFDocument;

export const inks = {
  text: '#0F172A',
  soft: '#5F6F82',
  brand: '#145DA0',
  alarm: '#B91C1C',
  line: '#D9E3EE',
  wash: '#EEF4F8',
};

const interFile = (cut: string): string =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${cut}/Inter_${cut}.ttf`);

export const fontFiles = { regular: interFile('400Regular'), semibold: interFile('600SemiBold') };

export const letterings = {
  placard: { font: 'semibold', size: 64, ink: inks.text },
  urgent: { font: 'semibold', size: 22, ink: inks.alarm },
  title: { font: 'semibold', size: 22, ink: inks.brand },
  name: { font: 'semibold', size: 12, ink: inks.text },
  instruction: { font: 'regular', size: 11, ink: inks.text },
  strong: { font: 'semibold', size: 9, ink: inks.text },
  body: { font: 'regular', size: 9, ink: inks.text },
  soft: { font: 'regular', size: 9, ink: inks.soft },
  label: { font: 'semibold', size: 8, ink: inks.soft },
  small: { font: 'regular', size: 8, ink: inks.soft },
  warning: { font: 'semibold', size: 12, ink: inks.alarm },
} satisfies Record<string, { font: keyof typeof fontFiles; size: number; ink: string }>;

export type Lettering = keyof typeof letterings;

/** Empty text is left out, so optional details can stand in a list. */
export type Paragraph = [Lettering, string | null | undefined];

export interface TextColumn {
  x: number;
  width: number;
  align?: 'left' | 'right';
}

const lineGap = 2;

/** Inter has no glyph for a tab or a carriage return, and would print a box for each. */
const plainlySpaced = (text: string): string =>
  text.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n').replaceAll('\t', ' ');

/** pdfkit measures the rest of a word again for each line, which takes seconds for a very long one. */
const breakable = (text: string): string => text.replace(/[^ \n]{80}/gu, '$&\u200B');

const printable = (text: string): string => breakable(plainlySpaced(text));

export function inLettering(pdf: Pdf, lettering: Lettering): Pdf {
  const { font, size, ink } = letterings[lettering];
  return pdf.font(font, size).fillColor(ink);
}

export function heightOfParagraphs(pdf: Pdf, paragraphs: Paragraph[], width: number): number {
  return paragraphs.reduce(
    (height, [lettering, text]) =>
      height +
      (text ? inLettering(pdf, lettering).heightOfString(printable(text), { width, lineGap }) : 0),
    0,
  );
}

/** Writes them one under another from `top`, and gives where they end. */
export function writeParagraphs(
  pdf: Pdf,
  paragraphs: Paragraph[],
  { x, ...column }: TextColumn,
  top: number,
): number {
  pdf.y = top;
  for (const [lettering, text] of paragraphs)
    if (text) inLettering(pdf, lettering).text(printable(text), x, pdf.y, { ...column, lineGap });
  return pdf.y;
}
