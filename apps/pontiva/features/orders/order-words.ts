import { teethInWords } from '@pontiva/domain/teeth';
import type { OrderStatus, Role } from '@pontiva/domain/vocabulary';
import type { LineSummary, OrderSummary } from '@pontiva/queries/models';
import { capitalised, dotted } from '@/lib/format';

export const statusNames: Record<OrderStatus, string> = {
  received: 'Received',
  in_production: 'In production',
  on_hold: 'On hold',
  ready: 'Ready',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

/** The lab knows an order by its number, and a clinic by its patient. */
export function orderTitle(
  { number, patientRef }: Pick<OrderSummary, 'number' | 'patientRef'>,
  reader?: Role,
): string {
  return reader === 'client' ? dotted(patientRef, `#${number}`) : dotted(`#${number}`, patientRef);
}

/** "#12, #14" */
export const numbersInWords = (numbers: number[]): string =>
  numbers.map((number) => `#${number}`).join(', ');

const longestOnButton = 20;

/** A stage's name, if a button has room for it. */
export const ifBrief = (name?: string | null): string | undefined =>
  name && name.length <= longestOnButton ? name : undefined;

/** "Zirconia crown × 2" */
export const lineInWords = ({ serviceName, qty }: LineSummary): string =>
  qty > 1 ? `${serviceName} × ${qty}` : serviceName;

/** "Teeth 14, 15 · shade A2" */
export function lineParticulars({ teeth, pricedPer, shade }: LineSummary): string {
  const where = teethInWords(teeth, pricedPer);
  const noun = teeth.length === 1 ? 'tooth' : 'teeth';
  return capitalised(
    dotted(/\d/.test(where) ? `${noun} ${where}` : where, shade && `shade ${shade}`),
  );
}

/** "Zirconia crown × 2, Night guard" */
export function workInWords({ lines }: { lines: LineSummary[] }): string {
  return lines.map(lineInWords).join(', ') || 'Needs details';
}

export function teethOfWork({ lines }: { lines: LineSummary[] }): string {
  const teeth = [...new Set(lines.flatMap((line) => line.teeth))];
  return teethInWords(teeth, lines.some((line) => line.pricedPer === 'arch') ? 'arch' : 'tooth');
}

/** "Milling, step 3 of 7" */
export function progressInWords({ status, stageId, stageName, route }: OrderSummary): string {
  if (status === 'received') return 'Waiting to start';
  if (status === 'ready') return 'Ready for delivery';
  if (!stageId) return statusNames[status];
  return `${stageName}, step ${route.indexOf(stageId) + 1} of ${route.length}`;
}
