import { textUpTo } from '@pontiva/contract/inputs';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/scanner';
import { longestScannerId } from '@pontiva/contract/schemas/scans';
import { clients } from '@pontiva/database/schema/clients';
import { scannerClinics } from '@pontiva/database/schema/scans';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { keyset } from '../../core/paging';
import { found } from '../../core/refusal';
import { idInScope, inScope } from '../../core/scope';
import type { ClientRecord } from '../clients/clients';
import { announceScans } from './news';

export async function clientOfClinicId(
  { db, scope }: LabContext,
  scannerClinicId: string,
): Promise<ClientRecord | undefined> {
  const [client] = await db
    .select(getTableColumns(clients))
    .from(scannerClinics)
    .innerJoin(clients, eq(clients.id, scannerClinics.clientId))
    .where(
      and(inScope(scannerClinics, scope), eq(scannerClinics.scannerClinicId, scannerClinicId)),
    );
  return client;
}

export async function rememberClinicId(
  { db, lab }: LabWriteContext,
  scannerClinicId: string,
  clientId: string,
): Promise<void> {
  await db
    .insert(scannerClinics)
    .values({ labId: lab.id, scannerClinicId, clientId })
    .onConflictDoUpdate({
      target: [scannerClinics.labId, scannerClinics.scannerClinicId],
      set: { clientId },
    });
}

export async function forgetClinicId(context: LabWriteContext, id: string): Promise<void> {
  const { db, scope } = context;
  found(
    await db
      .delete(scannerClinics)
      .where(idInScope(scannerClinics, scope, id))
      .returning(),
    'clinic ID',
  );
  announceScans(context);
}

export async function clinicIdsPage(
  { db, scope }: LabContext,
  query: QueryOf<typeof api.listScannerClinics>,
): Promise<ResultOf<typeof api.listScannerClinics>> {
  const page = keyset<{ scannerClinicId: string }>(query, [
    {
      column: scannerClinics.scannerClinicId,
      valueOf: (clinic) => clinic.scannerClinicId,
      schema: textUpTo(longestScannerId),
    },
  ]);
  return page.toPage(
    await db
      .select({ ...getTableColumns(scannerClinics), clientName: clients.clinicName })
      .from(scannerClinics)
      .innerJoin(clients, eq(clients.id, scannerClinics.clientId))
      .where(and(inScope(scannerClinics, scope), page.afterCursor))
      .orderBy(...page.orderBy)
      .limit(page.rowsToFetch),
  );
}
