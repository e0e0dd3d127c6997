import { pricingUnits } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, moneyColumn, withinLab } from '../columns';
import { clients } from './clients';
import { labColumn } from './labs';
import { members } from './people';

export const pricingUnit = pgEnum('pricing_unit', pricingUnits);

export const stages = pgTable(
  'stages',
  {
    id: idColumn(),
    labId: labColumn(),
    name: text().notNull(),
    order: integer('position').notNull(),
    defaultAssigneeId: uuid(),
    /** A deleted stage keeps its row, so that old timelines keep its name. */
    deletedAt: instantColumn(),
  },
  (stage) => [
    unique('stages_in_lab').on(stage.labId, stage.id),
    uniqueIndex('stages_name')
      .on(stage.labId, sql`folded(${stage.name})`)
      .where(sql`${stage.deletedAt} is null`),
    withinLab('stages_default_assignee', stage, stage.defaultAssigneeId, members),
  ],
);

export const services = pgTable(
  'services',
  {
    id: idColumn(),
    labId: labColumn(),
    name: text().notNull(),
    price: moneyColumn().notNull(),
    pricedPer: pricingUnit().notNull().default('tooth'),
    leadDays: integer().notNull(),
    stageIds: uuid().array().notNull(),
    archived: boolean().notNull().default(false),
  },
  (service) => [
    unique('services_in_lab').on(service.labId, service.id),
    uniqueIndex('services_name').on(service.labId, sql`folded(${service.name})`),
    check('services_price', sql`${service.price} >= 0`),
    check('services_lead_days', sql`${service.leadDays} between 1 and 60`),
  ],
);

export const clientPrices = pgTable(
  'client_prices',
  {
    labId: labColumn(),
    clientId: uuid().notNull(),
    serviceId: uuid().notNull(),
    price: moneyColumn().notNull(),
  },
  (own) => [
    primaryKey({ columns: [own.clientId, own.serviceId] }),
    withinLab('client_prices_client', own, own.clientId, clients),
    withinLab('client_prices_service', own, own.serviceId, services),
    check('client_prices_price', sql`${own.price} >= 0`),
  ],
);
