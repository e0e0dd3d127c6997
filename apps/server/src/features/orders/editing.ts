import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/orders';
import type { Day } from '@pontiva/domain/calendar';
import { hasProvisionalDueDate, usualDueDate } from '@pontiva/domain/deadlines';
import { linesContinued } from '@pontiva/domain/pricing';
import type { WriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { roomOf } from '../../realtime/rooms';
import { clientById } from '../clients/clients';
import { withholdFromNewClient } from '../comments/client-change';
import { addToHistory, saveOrder, type OrderRecord } from './changes';
import { orderingClient } from './intake';
import {
  ensureMaySetPrices,
  linesOf,
  replaceLines,
  workOut,
  type DraftedLine,
  type LineRecord,
  type Work,
} from './lines';

type Edit = BodyOf<typeof api.editOrder>;

const fieldNames = {
  clientId: 'client',
  patientRef: 'patient reference',
  dueDate: 'due date',
  notes: 'notes',
  rush: 'rush',
  dentist: 'dentist',
  tray: 'tray',
  appointmentDate: 'appointment',
} satisfies Record<Exclude<keyof Edit, 'lines' | 'version'>, string>;

/** Gives each draft the id, and perhaps the price, of the line that it continues. */
function continuing(
  drafts: DraftedLine[],
  before: LineRecord[],
  keepsPrices: boolean,
): DraftedLine[] {
  if (drafts.some(({ id }) => id && !before.some((line) => line.id === id)))
    throw refuse.missing('line');
  const continued = linesContinued(drafts, before);
  return drafts.map((draft, index) => ({
    ...draft,
    id: continued[index]?.id,
    unitPrice: draft.unitPrice ?? (keepsPrices ? continued[index]?.unitPrice : null),
  }));
}

const essenceOf = (lines: DraftedLine[]): string =>
  JSON.stringify(
    lines.map(({ serviceId, qty, teeth, shade, unitPrice }) => [
      serviceId,
      qty,
      teeth,
      shade,
      unitPrice,
    ]),
  );

function dueDateWith({ lab, today }: WriteContext, order: OrderRecord, work?: Work): Day {
  return work && hasProvisionalDueDate(order, lab)
    ? usualDueDate(today, work.leadDays, lab)
    : order.dueDate;
}

export async function edit(
  context: WriteContext,
  order: OrderRecord,
  { lines, version, ...details }: Edit,
): Promise<OrderRecord> {
  const newClient = details.clientId !== undefined && details.clientId !== order.clientId;
  if (newClient && context.member.role !== 'admin')
    throw refuse.notAllowed("Only an admin can change an order's client.");
  ensureMaySetPrices(context, lines ?? []);
  const client = await (newClient
    ? orderingClient(context, details.clientId)
    : clientById(context, order.clientId));

  const before = await linesOf(context, order);
  const after = continuing(
    lines ?? before.map((line) => ({ ...line, unitPrice: null })),
    before,
    !newClient,
  );
  // Untouched lines leave the route alone, even if their services have been edited since.
  const work =
    essenceOf(after) === essenceOf(before)
      ? undefined
      : await workOut(context, client, after, order.stageId);
  const changed = (Object.keys(fieldNames) as (keyof typeof fieldNames)[])
    .filter((field) => details[field] !== undefined && details[field] !== order[field])
    .map((field) => fieldNames[field]);
  if (!work && changed.length === 0) return order;

  if (work) await replaceLines(context, order, work.lines);
  const edited = await saveOrder(context, order, {
    ...details,
    ...work?.derived,
    dueDate: details.dueDate ?? dueDateWith(context, order, work),
  });
  await addToHistory(context, edited, 'edited', {
    note: [...changed, ...(work ? ['lines'] : [])].join(', '),
  });
  if (newClient) {
    await withholdFromNewClient(context, order);
    context.announce([roomOf.client(order.clientId)], 'records:changed', {
      paths: ['/orders', '/notifications'],
    });
  }
  return edited;
}
