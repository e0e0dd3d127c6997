import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, withinLab } from '../columns';
import { labColumn } from './labs';
import { orders } from './orders';
import { members } from './people';

/** One lot of a material that went into an order. */
export const orderMaterials = pgTable(
  'order_materials',
  {
    id: idColumn(),
    labId: labColumn(),
    orderId: uuid().notNull(),
    material: text().notNull(),
    lot: text().notNull(),
    byMemberId: uuid().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (used) => [
    uniqueIndex('order_materials_once').on(
      used.orderId,
      sql`lower(${used.material})`,
      sql`lower(${used.lot})`,
    ),
    index('order_materials_by_age').on(used.labId, used.id),
    index('order_materials_search').using(
      'gin',
      used.lot.op('gin_trgm_ops'),
      used.material.op('gin_trgm_ops'),
    ),
    withinLab('order_materials_order', used, used.orderId, orders),
    withinLab('order_materials_recorder', used, used.byMemberId, members),
  ],
);
