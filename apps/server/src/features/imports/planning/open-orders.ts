import { newRecordId } from '@pontiva/database/columns';
import { folded } from '@pontiva/domain/folding';
import { unitsOfLines } from '@pontiva/domain/pricing';
import type { Holdings } from '../holdings';
import { dayInWords } from '../reading/conventions';
import type { NewRow, Writes } from '../storing';
import { listedOrders, type ListedOrder, type OrderRow } from './order-rows';
import { workPlanner, type OrderWork } from './order-work';
import { joined, type Planning } from './planning';
import { labelToKeep, notYetImported, numbered, remarkOnTwins, seriesWrites } from './series';

type Stage = Holdings['stages'][number];
type NewOrder = NewRow<'orders'> & { id: string };

/** Work in production that names no stage starts at the first. */
function stageOf({ held, findings }: Planning, line: OrderRow, route: string[]): Stage | undefined {
  const { stage: name, status } = line.values;
  if (status === 'ready') return undefined;
  if (!name) return held.stages.find(({ id }) => status === 'in_production' && id === route[0]);
  const wanted = folded(name);
  return (
    held.stages.find((stage) => route.includes(stage.id) && folded(stage.name) === wanted) ??
    findings.refuse(line, 'stage', `The services of this order have no stage "${name}".`)
  );
}

function standingOf(
  { held, now }: Planning,
  { values }: OrderRow,
  stage?: Stage,
): Partial<NewOrder> {
  if (values.status === 'ready') return { status: 'ready', readyAt: now };
  const status = stage ? 'in_production' : 'received';
  const place = {
    stageId: stage?.id,
    assigneeId: held.assignable.find((id) => id === stage?.defaultAssigneeId),
  };
  return values.status === 'on_hold'
    ? {
        ...place,
        status: 'on_hold',
        statusBeforeHold: status,
        holdReason: 'On hold when it was imported',
      }
    : { ...place, status };
}

function notesOf({ line, rows }: ListedOrder): string | null {
  const label = labelToKeep(line.values.number);
  const notes = new Set([
    label && `Earlier number: ${label}`,
    ...rows.map(({ values }) => values.notes),
  ]);
  return [...notes].filter(Boolean).join('\n') || null;
}

function newOrder(
  planning: Planning,
  listed: ListedOrder & { number: number },
  work: OrderWork,
): NewOrder {
  const { memberId, now, findings } = planning;
  const { line, rows, title, number } = listed;
  const { patientRef, dentist, tray, rush = false, dueDate = work.usualDue } = line.values;
  const stage = stageOf(planning, line, work.route);
  const standing = standingOf(planning, line, stage);
  findings.note(line, 'added', title, () =>
    joined(
      rows.map(({ service }, index) => `${work.lines[index]?.qty} × ${service.name}`).join(', '),
      work.total,
      standing.status !== 'in_production' && standing.status?.replace('_', ' '),
      stage && `in ${stage.name}`,
      `due ${dayInWords(dueDate)}`,
    ),
  );
  return {
    ...standing,
    id: newRecordId(),
    number,
    clientId: line.client.id,
    patientRef,
    dentist,
    tray,
    rush,
    dueDate,
    notes: notesOf(listed),
    route: work.route,
    total: work.total,
    units: unitsOfLines(work.lines),
    createdBy: memberId,
    createdAt: work.receivedAt,
    updatedAt: now,
  };
}

export function planOpenOrders(planning: Planning): Writes {
  const fresh = notYetImported(planning, listedOrders(planning), ({ line }) =>
    line.values.number ? 'number' : 'patientRef',
  );
  remarkOnTwins(
    planning,
    fresh.flatMap(({ rows }) => rows),
  );
  const [listed, workOf] = [numbered(planning, 'order', fresh), workPlanner(planning)];
  const made = listed.map((each) => {
    const work = workOf(each);
    return { order: newOrder(planning, each, work), lines: work.lines };
  });
  const byImporter = { byMemberId: planning.memberId, at: planning.now };
  const partOf = ({ id }: NewOrder): { id: string; orderId: string } => ({
    id: newRecordId(),
    orderId: id,
  });
  return {
    orders: made.map(({ order }) => order),
    orderLines: made.flatMap(({ order, lines }) =>
      lines.map((line) => ({ ...line, ...partOf(order) })),
    ),
    stageEvents: made.flatMap(({ order }) =>
      order.stageId ? [{ ...partOf(order), ...byImporter, toStageId: order.stageId }] : [],
    ),
    orderHistory: made.map(({ order }) => ({
      ...partOf(order),
      ...byImporter,
      kind: 'created',
      note: 'Imported',
    })),
    ...seriesWrites(planning, 'order', listed),
  };
}
