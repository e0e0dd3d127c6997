import type { BodyOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/materials';
import { orderMaterials } from '@pontiva/database/schema/materials';
import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { idInScope } from '../../core/scope';
import { whenBreaking } from '../../core/sql-parts';
import { roomOf } from '../../realtime/rooms';
import { addToHistory, announceAround, orderById, type OrderRecord } from '../orders/changes';

function announceMaterials(context: WriteContext, order: OrderRecord): void {
  announceAround(context, order);
  context.announce([roomOf.staff(order.labId)], 'records:changed', { paths: ['/materials'] });
}

export async function record(
  context: WriteContext,
  orderId: string,
  lot: BodyOf<typeof api.recordMaterial>,
): Promise<ResultOf<typeof api.recordMaterial>> {
  const { db, lab, member, now } = context;
  const order = await orderById(context, orderId);
  const recorded = await db
    .insert(orderMaterials)
    .values({ ...lot, labId: lab.id, orderId, byMemberId: member.id, createdAt: now })
    .returning()
    .catch(
      whenBreaking('order_materials_once', () =>
        refuse.conflict('lot_recorded', 'That lot is already on this order.', 'lot'),
      ),
    );
  announceMaterials(context, order);
  return found(recorded, 'material');
}

export async function strike(context: WriteContext, id: string): Promise<void> {
  const { orderId, material, lot } = found(
    await context.db
      .delete(orderMaterials)
      .where(idInScope(orderMaterials, context.scope, id))
      .returning(),
    'material',
  );
  const order = await orderById(context, orderId);
  await addToHistory(context, order, 'material_removed', { note: `${material}, lot ${lot}` });
  announceMaterials(context, order);
}

/** A lot is not tied to a line, so after a split a recall must find both orders. */
export async function copyMaterials(
  { db }: WriteContext,
  from: OrderRecord,
  to: OrderRecord,
): Promise<void> {
  const used = await db
    .select()
    .from(orderMaterials)
    .where(eq(orderMaterials.orderId, from.id))
    .orderBy(orderMaterials.id);
  if (used.length > 0)
    await db
      .insert(orderMaterials)
      .values(used.map((row) => ({ ...row, id: undefined, orderId: to.id })));
}
