import type { BodyOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/drafts';
import { orders } from '@pontiva/database/schema/orders';
import type { Money } from '@pontiva/domain/money';
import { excessOverLimit, linesContinued } from '@pontiva/domain/pricing';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { clientById, type ClientRecord } from '../clients/clients';
import { balanceOf, creditOf, moneySum } from '../ledger/balance-sql';
import { orderById, type OrderRecord } from '../orders/changes';
import { isOpen } from '../orders/filters';
import { ensureMaySetPrices, linesOf, workOut, type DraftedLine } from '../orders/lines';

function otherOpenOrders({ scope }: LabContext, edited?: OrderRecord): SQL | undefined {
  return and(inScope(orders, scope), isOpen, edited && ne(orders.id, edited.id));
}

async function excessWith(
  context: LabContext,
  client: ClientRecord,
  lines: DraftedLine[],
  edited?: OrderRecord,
): Promise<Money | null> {
  const before = edited?.clientId === client.id ? await linesOf(context, edited) : [];
  const kept = linesContinued(lines, before);
  const { derived } = await workOut(
    context,
    client,
    lines.map((line, index) => ({ ...line, unitPrice: line.unitPrice ?? kept[index]?.unitPrice })),
  );
  const standing = await context.db
    .select({
      balance: balanceOf(client.labId, client.id),
      credit: creditOf(client.labId, client.id),
      openOrders: moneySum(orders.total),
    })
    .from(orders)
    .where(and(otherOpenOrders(context, edited), eq(orders.clientId, client.id)));
  return excessOverLimit(client.creditLimit, {
    ...found(standing, 'client'),
    thisOrder: derived.total,
  });
}

export async function warningsFor(
  context: LabContext,
  { orderId, patientRef, tray, lines, ...draft }: BodyOf<typeof api.reviewOrderDraft>,
): Promise<ResultOf<typeof api.reviewOrderDraft>> {
  ensureMaySetPrices(context, lines);
  const clientId = draft.clientId ?? context.scope.ownClientId;
  const client = clientId ? await clientById(context, clientId) : null;
  const edited = orderId ? await orderById(context, orderId) : undefined;

  async function numbersOf(...alike: SQL[]): Promise<number[]> {
    const rows = await context.db
      .select({ number: orders.number })
      .from(orders)
      .where(and(otherOpenOrders(context, edited), ...alike))
      .orderBy(orders.number);
    return rows.map(({ number }) => number);
  }

  const sameReference = sql`lower(${orders.patientRef}) = lower(${patientRef})`;
  const [overBy, sameReferenceAs, trayHeldBy] = await Promise.all([
    client && excessWith(context, client, lines, edited),
    client && patientRef ? numbersOf(eq(orders.clientId, client.id), sameReference) : [],
    tray ? numbersOf(sql`lower(${orders.tray}) = lower(${tray})`) : [],
  ]);
  return { overCreditLimit: overBy !== null, overBy, sameReferenceAs, trayHeldBy };
}
