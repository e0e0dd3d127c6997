import {
  orderHistoryKinds,
  orderLinks,
  orderSources,
  orderStatuses,
  pricingUnits,
  remakeFaults,
  tryInAnswers,
} from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { adminsAndClients, staff } from '../operation';
import { day, id, instant, money, onlyFor } from '../outputs';
import { attachmentView } from './attachments';
import { usedMaterial } from './materials';

const maybeText = z.string().nullable();

const lineSummary = z
  .object({
    serviceName: z.string(),
    pricedPer: z.enum(pricingUnits),
    qty: z.int(),
    teeth: z.array(z.int()),
    shade: maybeText,
  })
  .meta({ id: 'LineSummary' });

export const orderSummary = z
  .object({
    id,
    labId: id,
    number: z.int(),
    clientId: id,
    clientName: z.string(),
    patientRef: z.string(),
    status: z.enum(orderStatuses),
    statusBeforeHold: z.enum(orderStatuses).nullable(),
    stageId: id.nullable(),
    stageName: maybeText,
    route: z.array(id),
    assigneeId: onlyFor(staff, id.nullable()),
    assigneeName: onlyFor(staff, maybeText),
    dueDate: day,
    overdue: z.boolean(),
    rush: z.boolean(),
    total: onlyFor(adminsAndClients, money),
    units: z.int().meta({ description: 'Zero while the order needs its details.' }),
    source: z.enum(orderSources),
    tray: onlyFor(staff, maybeText),
    tryInReturnDate: day.nullable(),
    tryInAnswer: z.enum(tryInAnswers).nullable(),
    parentLink: z.enum(orderLinks).nullable(),
    needsCharge: onlyFor(staff, z.boolean()),
    version: z.int(),
    createdBy: onlyFor(staff, id.nullable()),
    createdAt: instant,
    updatedAt: instant,
    lines: z.array(lineSummary),
  })
  .meta({ id: 'OrderSummary' });

const lineView = z
  .object({
    id,
    orderId: id,
    serviceId: id,
    ...lineSummary.shape,
    unitPrice: onlyFor(adminsAndClients, money),
  })
  .meta({ id: 'OrderLine' });

const stageEventView = z
  .object({
    id,
    orderId: id,
    fromStageId: id.nullable(),
    toStageId: id,
    stageName: z.string(),
    byMemberId: onlyFor(staff, id),
    byName: onlyFor(staff, z.string()),
    at: instant,
    leftAt: instant.nullable(),
  })
  .meta({ id: 'StageEvent' });

const historyView = z
  .object({
    id,
    kind: z.enum(orderHistoryKinds),
    note: maybeText,
    aboutName: maybeText,
    byName: maybeText,
    at: instant,
  })
  .meta({ id: 'OrderHappening' });

const linkedOrder = z
  .object({
    id,
    number: z.int(),
    status: z.enum(orderStatuses),
    link: z.enum(orderLinks),
    isOriginal: z.boolean().meta({ description: 'Whether the order that lists it came from it.' }),
  })
  .meta({ id: 'LinkedOrder' });

export const orderView = z
  .object({
    ...orderSummary.shape,
    notes: maybeText,
    dentist: maybeText,
    appointmentDate: day.nullable(),
    holdReason: maybeText,
    clientPreferences: maybeText,
    readyAt: instant.nullable(),
    deliveredAt: instant.nullable(),
    lines: z.array(lineView),
    stageEvents: z.array(stageEventView),
    history: onlyFor(staff, z.array(historyView)),
    attachments: z.array(attachmentView),
    materials: z.array(usedMaterial),
    linkedOrders: z.array(linkedOrder),
    remakeReason: onlyFor(staff, maybeText),
    remakeFault: onlyFor(staff, z.enum(remakeFaults).nullable()),
    chargePercent: onlyFor(adminsAndClients, z.number().nullable()),
    remakeRequest: z
      .object({ text: z.string(), at: instant })
      .nullable()
      .meta({ description: "The clinic's latest request, until a remake follows it." }),
  })
  .meta({ id: 'Order' });
