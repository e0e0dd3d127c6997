import { folded } from '@pontiva/domain/folding';
import { finalObstacle } from '@pontiva/domain/order-flow';
import type { OrderStatus } from '@pontiva/domain/vocabulary';
import type { z } from 'zod';
import type { ServiceRecord } from '../../catalogue/services';
import type { ClientRecord } from '../../clients/clients';
import { openOrdersLayout } from '../layouts/open-orders';
import { readStatus } from '../reading/cells';
import type { Checked } from '../reading/records';
import { byName, clientFinder, joined, serviceFinder, type Planning } from './planning';
import { markOf, ownNumberIn, type Candidate } from './series';

type Values = z.output<typeof openOrdersLayout.schema>;
export type OrderRow = Checked<Values> & { client: ClientRecord; service: ServiceRecord };

/** The rows that share a number. A row without one is an order of its own. */
export interface ListedOrder extends Candidate {
  line: OrderRow;
  rows: OrderRow[];
  ownNumber?: number;
}

const ofWholeOrder = [
  'client',
  'patientRef',
  'receivedDate',
  'dueDate',
  'stage',
  'status',
  'dentist',
  'tray',
  'rush',
] as const;

/** Rows with the same key are lines of one order. */
const orderKeyOf = ({ row, values }: Checked<Values>): string | number =>
  values.number ? folded(values.number) : row;

/** Many lists have one column for both, in which "Ready" stands among the stages. */
function withStatusesApart({ held, records }: Planning): Checked<Values>[] {
  const stageCalled = byName(held.stages, ({ name }) => name);
  return records(openOrdersLayout).map((line) => {
    const { stage, ...values } = line.values;
    const status = stage && !stageCalled(stage) && readStatus(stage);
    return status ? { ...line, values: { ...values, status: values.status ?? status } } : line;
  });
}

/** What a row with no status or stage takes from the other rows of its order. An open one counts first. */
function statusesOfOrders(lines: Checked<Values>[]): Map<string | number, OrderStatus> {
  const statuses = new Map<string | number, OrderStatus>();
  for (const line of lines) {
    const [key, { status }] = [orderKeyOf(line), line.values];
    if (status && !(statuses.has(key) && finalObstacle(status))) statuses.set(key, status);
  }
  return statuses;
}

function openRows(planning: Planning): OrderRow[] {
  const [findClient, findService] = [clientFinder(planning), serviceFinder(planning)];
  const lines = withStatusesApart(planning);
  const statuses = statusesOfOrders(lines);
  return lines.flatMap((line) => {
    const { values } = line;
    const status = values.status ?? (values.stage ? undefined : statuses.get(orderKeyOf(line)));
    if (status && finalObstacle(status)) {
      const title = joined(values.number, values.client, values.patientRef);
      planning.findings.note(line, 'skipped', title, () => `Already ${status}`);
      return [];
    }
    const [client, service] = [findClient(line, values.client), findService(line, values.service)];
    return client && service ? [{ ...line, client, service }] : [];
  });
}

/** The first row, with whatever only a later one says of the order. They may not disagree. */
function agreed({ findings }: Planning, [first, ...later]: [OrderRow, ...OrderRow[]]): OrderRow {
  let { values } = first;
  for (const row of later) {
    for (const field of ofWholeOrder) {
      const [earlier, own] = [values[field], row.values[field]];
      if (earlier === undefined) values = { ...values, [field]: own };
      else if (own !== undefined && folded(String(own)) !== folded(String(earlier)))
        findings.refuse(row, field, `An earlier row of order ${values.number} says otherwise.`);
    }
  }
  return { ...first, values };
}

function markFor({ client, values }: OrderRow, rows: OrderRow[]): string {
  const { number, patientRef, dueDate } = values;
  const whose = [client.id, folded(patientRef)];
  const work = rows.map((row) => JSON.stringify([row.service.id, row.values.teeth])).sort();
  const amounts = rows.map((row) => JSON.stringify([row.values.qty, row.values.unitPrice])).sort();
  return markOf(number ? [folded(number)] : [whose, work], [whose, work, amounts, dueDate]);
}

export function listedOrders(planning: Planning): ListedOrder[] {
  const groups = new Map<string | number, [OrderRow, ...OrderRow[]]>();
  for (const row of openRows(planning)) {
    const key = orderKeyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()].map((rows) => {
    const line = agreed(planning, rows);
    const { number, patientRef } = line.values;
    const title = joined(number, line.client.clinicName, patientRef);
    return { line, rows, title, mark: markFor(line, rows), ownNumber: ownNumberIn(number) };
  });
}
