import { dayAt, type Day } from '@pontiva/domain/calendar';
import { teethInWords } from '@pontiva/domain/teeth';
import { drawBooklet } from '../documents/booklet';
import { drawCaption, drawRemark, drawSignatureLines } from '../documents/closing-blocks';
import { drawAddressee, drawLetterhead } from '../documents/letterhead';
import type { Pdf } from '../documents/lettering';
import type { Addressee, Stationery } from '../documents/stationery';
import { drawGrid } from '../documents/tables';
import { printedDay } from '../documents/wording';
import type { OrderView } from '../orders/views';

export interface DeviceToDraw {
  lab: Stationery;
  client: Addressee;
  order: OrderView;
  today: Day;
}

// It claims conformity with no regulation: that is for each lab to declare in its own wording.
const plainWording =
  'This device was custom-made to the prescription of the clinic named above. It is intended for the exclusive use of the patient identified by the reference above.';

function drawDevice(pdf: Pdf, { lines }: OrderView): void {
  drawCaption(pdf, 'Device');
  drawGrid(
    pdf,
    [
      { title: 'Work', stretches: true },
      { title: 'Teeth (FDI)', stretches: true },
      { title: 'Shade', stretches: true },
      { title: 'Qty', numeric: true },
    ],
    lines.map(({ serviceName, teeth, pricedPer, shade, qty }) => ({
      cells: [serviceName, teethInWords(teeth, pricedPer), shade ?? '', String(qty)],
    })),
  );
}

function drawMaterials(pdf: Pdf, { materials }: OrderView): void {
  if (materials.length === 0) return;
  drawCaption(pdf, 'Materials');
  drawGrid(
    pdf,
    [
      { title: 'Material', stretches: true },
      { title: 'Lot', stretches: true },
    ],
    materials.map(({ material, lot }) => ({ cells: [material, lot] })),
  );
}

function drawStatementOn(pdf: Pdf, { lab, client, order, today }: DeviceToDraw): void {
  const printed = (at: Date | string | null): string | null =>
    at && printedDay(dayAt(new Date(at), lab.timeZone));
  drawLetterhead(pdf, lab, 'Device statement', [['soft', 'Custom-made device']]);
  drawAddressee(pdf, 'Prescribed by', { ...client, contactName: order.dentist ?? undefined }, [
    ['Order', `#${order.number}`],
    ['Patient reference', order.patientRef],
    ['Finished', printed(order.readyAt)],
    ['Delivered', printed(order.deliveredAt)],
    ['Printed', printedDay(today)],
  ]);
  drawDevice(pdf, order);
  drawMaterials(pdf, order);
  drawRemark(pdf, "Manufacturer's statement", lab.deviceStatement ?? plainWording);
  drawSignatureLines(pdf, ['Name', 'Signature', 'Date']);
}

export function deviceBooklet(device: DeviceToDraw): Promise<Uint8Array> {
  const title = `Custom-made device statement, order #${device.order.number}`;
  return drawBooklet(device.lab, title, [
    { footer: `${title} · ${device.lab.name}`, draw: (pdf) => drawStatementOn(pdf, device) },
  ]);
}
