import {
  orderHistoryKinds,
  orderSources,
  orderStatuses,
  pricingUnits,
} from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { adminsAndClients, staff } from '../operation';
import { day, id, instant, money, onlyFor } from '../outputs';
import { attachmentView } from './attachments';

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
    version: z.int(),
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

export const orderView = z
  .object({
    ...orderSummary.shape,
    notes: maybeText,
    dentist: maybeText,
    appointmentDate: day.nullable(),
    holdReason: maybeText,
    clientPreferences: maybeText,
    createdBy: onlyFor(staff, id.nullable()),
    readyAt: instant.nullable(),
    deliveredAt: instant.nullable(),
    lines: z.array(lineView),
    stageEvents: z.array(stageEventView),
    history: onlyFor(staff, z.array(historyView)),
    attachments: z.array(attachmentView),
  })
  .meta({ id: 'Order' });
