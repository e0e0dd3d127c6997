import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/scans';
import { clients } from '@pontiva/database/schema/clients';
import { orders } from '@pontiva/database/schema/orders';
import { incomingScans as scans, scannerClinics } from '@pontiva/database/schema/scans';
import { and, desc, eq, getTableColumns, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { byId, keyset, type Page } from '../../core/paging';
import { found } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { attachmentsWhere } from '../files/attachment-views';
import { lacksDetails } from '../orders/filters';

export type ScanView = ResultOf<typeof api.readScan>;

const needsDetails = sql<boolean>`(${orders.id} is not null and ${lacksDetails})`;
// A waiting scan follows its clinic ID, so matching or unlinking that ID settles all of its scans.
const clientId = sql<
  string | null
>`coalesce(${orders.clientId}, ${scannerClinics.clientId}, ${scans.pickedClientId})`;

async function scansWhere(
  { db, scope }: LabContext,
  condition: SQL | undefined,
  limit = 1,
): Promise<ScanView[]> {
  const rows = await db
    .select({
      ...getTableColumns(scans),
      clientId,
      clientName: clients.clinicName,
      orderNumber: orders.number,
      needsDetails,
      files: attachmentsWhere(sql`file.scan_id = ${scans.id}`),
    })
    .from(scans)
    .leftJoin(orders, eq(orders.id, scans.orderId))
    .leftJoin(
      scannerClinics,
      and(
        inScope(scannerClinics, scope),
        eq(scannerClinics.scannerClinicId, scans.scannerClinicId),
      ),
    )
    .leftJoin(clients, eq(clients.id, clientId))
    .where(and(inScope(scans, scope), condition))
    .orderBy(desc(scans.id))
    .limit(limit);
  return rows.map((scan) => ({ ...scan, fileIds: scan.files.map((file) => file.id) }));
}

export async function scanById(context: LabContext, id: string): Promise<ScanView> {
  return found(await scansWhere(context, eq(scans.id, id)), 'scan');
}

export async function scanByExternalId(
  context: LabContext,
  externalId: string,
): Promise<ScanView | undefined> {
  return (await scansWhere(context, eq(scans.externalId, externalId)))[0];
}

export async function scansPage(
  context: LabContext,
  query: QueryOf<typeof api.listScans>,
): Promise<Page<ScanView>> {
  const page = keyset(query, [byId(scans.id)], 'desc');
  const matching = and(
    query.state && eq(scans.state, query.state),
    query.scannerClinicId ? eq(scans.scannerClinicId, query.scannerClinicId) : undefined,
    query.needsDetails ? and(inScope(orders, context.scope), needsDetails) : undefined,
    query.needsDetails === false ? not(needsDetails) : undefined,
    page.afterCursor,
  );
  return page.toPage(await scansWhere(context, matching, page.rowsToFetch));
}

export async function scanCounts({
  db,
  scope,
}: LabContext): Promise<ResultOf<typeof api.countScans>> {
  const bareOrders = db
    .select({ id: orders.id })
    .from(orders)
    .where(and(inScope(orders, scope), lacksDetails));
  const [pending, needDetails] = await Promise.all([
    db.$count(scans, and(inScope(scans, scope), eq(scans.state, 'pending'))),
    db.$count(scans, inArray(scans.orderId, bareOrders)),
  ]);
  return { pending, needDetails };
}
