import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { fontFiles, inks, inLettering, type Pdf } from './lettering';
import type { Stationery } from './stationery';

/** One document in a file. It starts on a new page, and its pages are numbered from 1. */
export interface Paper {
  /** Stands at the foot of each page, so that a loose page can be told from others. */
  footer: string;
  draw: (pdf: Pdf) => void | Promise<void>;
}

export const pageMargin = 48;
const footHeight = 20;

export const widthWithinMargins = (pdf: Pdf): number => pdf.page.width - 2 * pageMargin;

export function drawRule(pdf: Pdf, y: number): void {
  pdf
    .moveTo(pageMargin, y)
    .lineTo(pdf.page.width - pageMargin, y)
    .lineWidth(0.5)
    .stroke(inks.line);
}

/** Turns the page unless `height` still fits on it. */
export function makeRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

function drawFeet(pdf: Pdf, footer: string): void {
  const { start, count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(start + page);
    const [y, width] = [pdf.page.height - pageMargin, widthWithinMargins(pdf)];
    drawRule(pdf, y - 8);
    // Text with a height of its own may stand in the margin without turning the page.
    inLettering(pdf, 'small')
      .text(footer, pageMargin, y, { width: width - 80, height: 12, ellipsis: true })
      .text(`Page ${page + 1} of ${count}`, pageMargin, y, { width, height: 12, align: 'right' });
  }
}

export async function drawBooklet(
  lab: Stationery,
  title: string,
  papers: Paper[],
): Promise<Uint8Array> {
  const pdf = new PdfDocument({
    size: lab.paperSize,
    margins: {
      top: pageMargin,
      left: pageMargin,
      right: pageMargin,
      bottom: pageMargin + footHeight,
    },
    info: { Title: title, Author: lab.name, Creator: 'Pontiva' },
    lang: 'en',
    autoFirstPage: false,
    bufferPages: true,
  });
  for (const [name, file] of Object.entries(fontFiles)) pdf.registerFont(name, file);
  for (const { draw, footer } of papers) {
    await draw(pdf.addPage());
    drawFeet(pdf, footer);
    pdf.flushPages();
  }
  pdf.end();
  return buffer(pdf);
}
