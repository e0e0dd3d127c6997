import { clients } from '@pontiva/database/schema/clients';
import { financeEntries } from '@pontiva/database/schema/entries';
import { members } from '@pontiva/database/schema/people';
import { settlements } from '@pontiva/database/schema/settlements';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { idInScope } from '../../core/scope';
import { clientById } from '../clients/clients';

export type EntryRecord = typeof financeEntries.$inferSelect;
export type SettlementRecord = typeof settlements.$inferSelect;

/** Whom the lab deals with: a client, or else a name on one side of the books. */
export type Party = Pick<SettlementRecord, 'side' | 'clientId' | 'counterparty'>;

export function partyOf({
  kind,
  clientId,
  counterparty,
}: Pick<EntryRecord, 'kind' | 'clientId' | 'counterparty'>): Party {
  return { side: kind, clientId, counterparty };
}

export async function partyOfClient(context: LabContext, clientId: string): Promise<Party> {
  const { clinicName } = await clientById(context, clientId);
  return { side: 'receivable', clientId, counterparty: clinicName };
}

/** The columns that say where, by whom and when a money record was made. */
export function madeIn({
  lab,
  member,
  now,
}: LabContext): Pick<EntryRecord, 'labId' | 'createdBy' | 'createdAt'> {
  return { labId: lab.id, createdBy: member?.id ?? null, createdAt: now };
}

/** A client goes by its present name, so the query must join `clients`. */
export const counterpartyOf = ({ counterparty }: { counterparty: SQLWrapper }): SQL<string> =>
  sql`coalesce(${clients.clinicName}, ${counterparty})`;

export function nameOfMember(memberId: SQLWrapper): SQL<string | null> {
  const isTheOne = sql`${members.id} = ${memberId}`;
  return sql`(select ${members.displayName} from ${members} where ${isTheOne})`;
}

export async function entryToChange({ db, scope }: LabContext, id: string): Promise<EntryRecord> {
  const entry = found(
    await db
      .select()
      .from(financeEntries)
      .where(idInScope(financeEntries, scope, id)),
    'entry',
  );
  if (entry.voidedAt)
    throw refuse.conflict(
      'entry_void',
      'This entry is void, so it can no longer be paid or changed.',
    );
  return entry;
}

export async function settlementToChange(
  { db, scope }: LabContext,
  id: string,
): Promise<SettlementRecord> {
  const settlement = found(
    await db
      .select()
      .from(settlements)
      .where(idInScope(settlements, scope, id)),
    'payment',
  );
  if (settlement.reversedAt)
    throw refuse.conflict('already_reversed', 'This has already been reversed.');
  return settlement;
}
