import type { entryHappening } from '@pontiva/contract/schemas/ledger-views';
import { entryEdits, financeEntries } from '@pontiva/database/schema/entries';
import type { Money } from '@pontiva/domain/money';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { LabContext } from '../../core/context';
import { found } from '../../core/refusal';
import { nameOfMember } from './records';
import type { SettlementSummaryView } from './settlement-views';

type Happening = z.input<typeof entryHappening>;

export interface AllocationTrace {
  settlementId: string;
  amount: Money;
  at: Date;
  byName: string | null;
}

const timeOf = (instant: Date | string): number => new Date(instant).getTime();

function happeningsOf(
  settlement: SettlementSummaryView,
  traces: AllocationTrace[],
  entryId: string,
): Happening[] {
  const { kind: settlementKind, amount, reason, createdAt, reversedAt } = settlement;
  const recorded: Happening = {
    what: 'recorded',
    at: createdAt,
    byName: settlement.createdByName ?? null,
    settlementKind,
    amount,
    reason,
  };
  const happenings = settlement.entryId === entryId ? [recorded] : [];
  for (const trace of traces.filter(({ settlementId }) => settlementId === settlement.id)) {
    if (timeOf(trace.at) !== timeOf(createdAt))
      happenings.push({ ...trace, what: 'credit_applied' });
    else if (settlement.entryId !== entryId) happenings.push({ ...recorded, amount: trace.amount });
  }
  if (reversedAt) {
    const byName = settlement.reversedByName ?? null;
    happenings.push({
      ...recorded,
      what: 'reversed',
      at: reversedAt,
      byName,
      reason: settlement.reversalReason,
    });
  }
  return happenings;
}

/** Who did what to an entry, the earliest first, read from the money records themselves. */
export async function historyOfEntry(
  { db }: LabContext,
  entryId: string,
  settled: SettlementSummaryView[],
  traces: AllocationTrace[],
): Promise<Happening[]> {
  const { createdAt, createdBy, voidedAt, voidedBy, voidReason } = financeEntries;
  const { created, voided } = found(
    await db
      .select({
        created: { at: createdAt, byName: nameOfMember(createdBy) },
        voided: { at: voidedAt, byName: nameOfMember(voidedBy), reason: voidReason },
      })
      .from(financeEntries)
      .where(eq(financeEntries.id, entryId)),
    'entry',
  );
  const edits = await db
    .select({
      at: entryEdits.createdAt,
      byName: nameOfMember(entryEdits.createdBy),
      changes: entryEdits.changes,
    })
    .from(entryEdits)
    .where(eq(entryEdits.entryId, entryId));
  const happenings: Happening[] = [
    { ...created, what: 'created' },
    ...edits.map((edit): Happening => ({ ...edit, what: 'edited' })),
    ...settled.flatMap((settlement) => happeningsOf(settlement, traces, entryId)),
  ];
  if (voided.at) happenings.push({ ...voided, at: voided.at, what: 'voided' });
  return happenings.toSorted((first, second) => timeOf(first.at) - timeOf(second.at));
}
