import { calendarDay } from '@pontiva/contract/inputs';
import { stageDraft } from '@pontiva/contract/schemas/catalogue';
import { lineDraft, orderDraft } from '@pontiva/contract/schemas/order-inputs';
import { orderStatuses } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import {
  clientField,
  clientName,
  dueField,
  layoutOf,
  ownLabel,
  priceField,
  serviceField,
  serviceName,
} from './layout';

export const openOrdersLayout = layoutOf({
  schema: z.object({
    ...orderDraft.pick({
      patientRef: true,
      dueDate: true,
      dentist: true,
      tray: true,
      rush: true,
      notes: true,
    }).shape,
    ...lineDraft
      .pick({ qty: true, teeth: true, shade: true, unitPrice: true })
      .partial({ qty: true }).shape,
    number: ownLabel,
    client: clientName,
    service: serviceName,
    receivedDate: calendarDay.optional(),
    stage: stageDraft.shape.name.optional(),
    status: z.enum(orderStatuses).optional(),
  }),
  needs: [['client'], ['patientRef'], ['service']],
  fields: {
    number: {
      label: 'Order number',
      also: 'order, case number, case, job number, job, number, auftrag, auftragsnummer, pedido, numero',
      examples: ['1041', '1042'],
    },
    client: clientField,
    patientRef: {
      label: 'Patient reference',
      also: 'patient ref, patient id, patient number, patient code, patient, reference, ref, paciente',
      examples: ['PT-4471', 'PT-0932'],
    },
    service: serviceField,
    teeth: {
      label: 'Teeth',
      also: 'tooth, tooth numbers, tooth number, zahne, dentes, dientes, dents',
      holds: 'teeth',
      examples: ['14, 15', 'upper'],
    },
    qty: {
      label: 'Quantity',
      also: 'qty, units, menge, anzahl, quantidade, cantidad, quantite',
      holds: 'count',
      examples: ['2', ''],
    },
    shade: { label: 'Shade', also: 'colour, color, farbe, cor, teinte', examples: ['A2', ''] },
    unitPrice: {
      ...priceField,
      label: 'Unit price',
      also: `price, ${priceField.also}`,
      examples: ['', '90.00'],
    },
    receivedDate: {
      label: 'Received',
      also: 'received on, date received, received date, order date, ordered, date in, eingang, entrada',
      holds: 'day',
      examples: ['2027-01-04', ''],
    },
    dueDate: { ...dueField, also: `${dueField.also}, delivery date, termin, entrega` },
    stage: {
      label: 'Stage',
      also: 'current stage, step, department, etapa, etape',
      examples: ['Design', ''],
    },
    status: {
      label: 'Status',
      also: 'order status, estado',
      holds: 'status',
      examples: ['in production', 'received'],
    },
    dentist: {
      label: 'Dentist',
      also: 'doctor, prescriber, zahnarzt, dentista, dentiste',
      examples: ['', ''],
    },
    tray: { label: 'Tray', also: 'tray number, pan, pan number, box', examples: ['12', ''] },
    rush: { label: 'Rush', also: 'urgent, express', holds: 'flag', examples: ['no', 'yes'] },
    notes: {
      label: 'Notes',
      also: 'note, instructions, comments, remarks, bemerkung, observacoes, notas',
      examples: ['', ''],
    },
  },
});
