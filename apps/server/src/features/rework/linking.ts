import { refuse } from '../../core/refusal';
import type { OrderRecord } from '../orders/changes';
import type { OrderParticulars } from '../orders/intake';
import type { LineRecord } from '../orders/lines';

export function linkedTo(
  { id, clientId, patientRef, dentist, notes }: OrderRecord,
  parentLink: OrderRecord['parentLink'],
): OrderParticulars {
  return { parentId: id, parentLink, clientId, patientRef, dentist, notes };
}

export function chosenLines(lines: LineRecord[], ids: string[]): LineRecord[] {
  const chosen = lines.filter(({ id }) => ids.includes(id));
  if (chosen.length < ids.length) throw refuse.missing('line');
  return chosen;
}
