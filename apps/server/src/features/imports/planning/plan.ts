import type { ImportKind } from '@pontiva/domain/vocabulary';
import { Findings } from '../findings';
import type { Holdings } from '../holdings';
import { layouts } from '../layouts';
import type { Choices, Preview } from '../preview';
import { readRecords } from '../reading/records';
import { FileFault } from '../reading/sheet';
import { readTable } from '../reading/table';
import type { Batch, Writes } from '../storing';
import { planClientPrices } from './client-prices';
import { planClients } from './clients';
import { planOpenInvoices } from './open-invoices';
import { planOpenOrders } from './open-orders';
import type { Occasion, Planning } from './planning';
import { planServices } from './services';

export interface PlanRequest {
  kind: ImportKind;
  bytes: Uint8Array;
  choices: Choices;
  holdings: string;
  occasion: Occasion;
}

export interface Plan {
  preview: Preview;
  batches: Batch[];
}

/** An error loses its class on the way out of a thread, so a fault travels as a result. */
export type PlanOrFault = Plan | { fault: string; overLimit: boolean };

const planners: Record<ImportKind, (planning: Planning) => Writes> = {
  clients: planClients,
  services: planServices,
  'client-prices': planClientPrices,
  'open-invoices': planOpenInvoices,
  'open-orders': planOpenOrders,
};

const rowsPerBatch = 1000;

function batchesOf(writes: Writes): Batch[] {
  return Object.entries<object[]>(writes).flatMap(([table, rows]) =>
    Array.from({ length: Math.ceil(rows.length / rowsPerBatch) }, (_, index) => {
      const part = rows.slice(index * rowsPerBatch, (index + 1) * rowsPerBatch);
      const keys = Object.keys(part.reduce((all, row) => Object.assign(all, row), {}));
      const endsBulk = index > 0 && part.at(-1) === rows.at(-1);
      return { table: table as Batch['table'], keys, json: JSON.stringify(part), endsBulk };
    }),
  );
}

async function plan({ kind, bytes, choices, holdings, occasion }: PlanRequest): Promise<Plan> {
  const findings = new Findings(await readTable(Buffer.from(bytes), layouts[kind], choices));
  const planning: Planning = {
    ...occasion,
    findings,
    held: JSON.parse(holdings) as Holdings,
    records: ({ schema }) => readRecords(findings, schema, choices, occasion.today),
  };
  const writes = findings.missingColumns().length > 0 ? {} : planners[kind](planning);
  const preview = { ...findings.toPreview(), kind, stored: false };
  return { preview, batches: preview.obstacle ? [] : batchesOf(writes) };
}

/** From a file and what the lab holds, to the preview and the rows to write. It touches nothing. */
export function planOrFault(request: PlanRequest): Promise<PlanOrFault> {
  return plan(request).catch((error: unknown) => {
    if (error instanceof FileFault) return { fault: error.message, overLimit: error.overLimit };
    throw error;
  });
}
