import { reference, textUpTo } from '@pontiva/contract/inputs';
import type { QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/account';
import { labs } from '@pontiva/database/schema/labs';
import { members } from '@pontiva/database/schema/people';
import { and, eq, or } from 'drizzle-orm';
import type { ReadContext } from '../../core/context';
import { keyset } from '../../core/paging';
import { enterable, ownAccountId, seatsWhere, type Seat } from '../auth/seats';
import { isOnlyAdmin } from '../team/roles';
import { reopenable } from './closing';

export async function ownLabsPage(
  context: ReadContext,
  query: QueryOf<typeof api.listOwnLabs>,
): Promise<ResultOf<typeof api.listOwnLabs>> {
  const { db, now } = context;
  const page = keyset<Seat>(query, [
    { column: labs.name, folded: true, valueOf: ({ lab }) => lab.name, schema: textUpTo(120) },
    { column: labs.id, valueOf: ({ lab }) => lab.id, schema: reference() },
  ]);
  const own = and(eq(members.userId, ownAccountId(context)), or(enterable, reopenable(now)));
  const seats = page.toPage(await seatsWhere(db, and(own, page.afterCursor), page));
  const items = await Promise.all(
    seats.items.map(async ({ lab, member }) => ({
      ...lab,
      role: member.role,
      onlyAdmin: await isOnlyAdmin(db, member),
    })),
  );
  return { ...seats, items };
}
