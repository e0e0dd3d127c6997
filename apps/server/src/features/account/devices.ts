import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/account';
import { logins } from '@pontiva/database/schema/people';
import Bowser from 'bowser';
import { and, gt, sql } from 'drizzle-orm';
import type { ReadContext, WriteContext } from '../../core/context';
import { byId, keyset } from '../../core/paging';
import { found } from '../../core/refusal';
import { endLogins, loginsBesides, loginsOfAccount } from '../auth/logins';
import { ownAccountId } from '../auth/seats';

/** Such as "Chrome on Windows". */
function deviceInWords(userAgent: string): string {
  const parsed = userAgent ? Bowser.parse(userAgent) : undefined;
  const program = userAgent.startsWith('Pontiva/') ? 'Pontiva' : parsed?.browser.name;
  return [program, parsed?.os.name].filter(Boolean).join(' on ') || 'Unknown device';
}

export async function devicesPage(
  context: ReadContext,
  query: QueryOf<typeof api.listDevices>,
): Promise<ResultOf<typeof api.listDevices>> {
  const { db, now, loginId } = context;
  const page = keyset(query, [byId(logins.id)], 'desc');
  const rows = await db
    .select()
    .from(logins)
    .where(and(loginsOfAccount(ownAccountId(context)), gt(logins.expiresAt, now), page.afterCursor))
    .orderBy(...page.orderBy)
    .limit(page.rowsToFetch);
  return page.toPage(
    rows.map(({ id, userAgent, createdAt, refreshedAt }) => ({
      id,
      name: deviceInWords(userAgent),
      current: id === loginId,
      signedInAt: createdAt,
      lastUsedAt: refreshedAt,
    })),
  );
}

export async function signDeviceOut(context: WriteContext, id: string): Promise<void> {
  const own = loginsOfAccount(ownAccountId(context));
  found(await endLogins(context, sql`${own} and ${logins.id} = ${id}`), 'device');
}

export async function signOtherDevicesOut(context: WriteContext): Promise<void> {
  await endLogins(context, loginsBesides(ownAccountId(context), context.loginId));
}
