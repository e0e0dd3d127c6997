import type { lineDraft, orderDraft } from '@pontiva/contract/schemas/order-inputs';
import { hasProvisionalDueDate } from '@pontiva/domain/deadlines';
import type { Identity, Order } from '@pontiva/queries/models';
import type { z } from 'zod';
import type { ApiForm } from '@/components/form/use-api-form';

export type LineValues = z.input<typeof lineDraft>;
/** Without a due date, the form follows the lead times of its services. */
export type OrderValues = z.input<typeof orderDraft>;
export type CheckedOrder = z.output<typeof orderDraft>;
export type OrderFormState = ApiForm<OrderValues, CheckedOrder>;

export const blankLine: LineValues = {
  serviceId: '',
  qty: 1,
  teeth: [],
  shade: '',
  unitPrice: null,
};

export function blankOrder(clientId = ''): OrderValues {
  return {
    clientId,
    patientRef: '',
    dueDate: undefined,
    notes: '',
    rush: false,
    dentist: '',
    tray: '',
    appointmentDate: null,
    lines: [blankLine],
  };
}

function lineValuesOf({ serviceId, qty, teeth, shade }: Order['lines'][number]): LineValues {
  return { serviceId, qty, teeth, shade: shade ?? '', unitPrice: null };
}

/** The same work for the same clinic, at today's prices, for a patient yet to be named. */
export function valuesToRepeat({ clientId, dentist, lines }: Order): OrderValues {
  return {
    ...blankOrder(clientId),
    dentist: dentist ?? '',
    lines: lines.length > 0 ? lines.map(lineValuesOf) : [blankLine],
  };
}

export function valuesToEdit(order: Order, lab: Identity['lab']): OrderValues {
  const { patientRef, dueDate, rush, appointmentDate } = order;
  const { lines, ...repeated } = valuesToRepeat(order);
  return {
    ...repeated,
    patientRef,
    dueDate: hasProvisionalDueDate(order, lab) ? undefined : dueDate,
    rush,
    appointmentDate,
    notes: order.notes ?? '',
    tray: order.tray ?? '',
    lines: lines.map((line, index) => ({ ...line, id: order.lines[index]?.id })),
  };
}
