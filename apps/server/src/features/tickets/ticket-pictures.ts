import { archCaptions, chartedTeeth, chartSize, sideCaptions } from '@pontiva/domain/chart-layout';
import { qrcode } from 'bwip-js/node';
import { inks, type Pdf } from '../documents/lettering';

interface Spot {
  x: number;
  y: number;
}

const paperWhite = '#FFFFFF';

export async function drawQrCode(
  pdf: Pdf,
  text: string,
  { x, y }: Spot,
  width: number,
): Promise<void> {
  pdf.image(await qrcode({ bcid: 'qrcode', text, scale: 4 }), x, y, { width });
}

/** The screen's chart, `width` wide. Gives where it ends. */
export function drawArches(pdf: Pdf, teeth: number[], corner: Spot, width: number): number {
  const scale = width / chartSize.width;
  function caption(words: string, { x, y }: Spot, ink: string): void {
    const left = x - pdf.widthOfString(words) / 2;
    pdf.fillColor(ink).text(words, left, y, { lineBreak: false, baseline: 'middle' });
  }
  pdf.save().translate(corner.x, corner.y).scale(scale).font('semibold', 12).lineWidth(1);
  for (const { tooth, outline, ...middle } of chartedTeeth) {
    const marked = teeth.includes(tooth);
    pdf
      .path(outline)
      .fillAndStroke(marked ? inks.brand : paperWhite, marked ? inks.brand : inks.soft);
    caption(String(tooth), middle, marked ? paperWhite : inks.soft);
  }
  for (const { words, ...middle } of [...sideCaptions, ...archCaptions])
    caption(words, middle, inks.soft);
  pdf.restore();
  return corner.y + scale * chartSize.height;
}

export function drawTickBox(pdf: Pdf, { x, y }: Spot, ticked: boolean): void {
  pdf.save().translate(x, y).roundedRect(0, 0, 14, 14, 3).lineWidth(1).stroke(inks.text);
  if (ticked) pdf.path('M3 7.5L6 10.5L11 4').lineWidth(1.5).stroke(inks.text);
  pdf.restore();
}
