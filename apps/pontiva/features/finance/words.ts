import { settlementNames, wayToPayNames } from '@pontiva/domain/ledger';
import type { EntrySummary, SettlementSummary } from '@pontiva/queries/models';
import { dotted } from '@/lib/format';

export function entryTitle({ number }: Pick<EntrySummary, 'number'>): string {
  return number === null ? 'Payable' : `Invoice #${number}`;
}

export function whatItIsFor({ description, patientRef }: EntrySummary): string {
  return dotted(description, patientRef);
}

export function settlementTitle({ kind, reversedAt }: SettlementSummary): string {
  return reversedAt ? `${settlementNames[kind]}, reversed` : settlementNames[kind];
}

export function howItWasPaid({
  method,
  reference,
}: Pick<SettlementSummary, 'method' | 'reference'>): string {
  return dotted(method && wayToPayNames[method], reference);
}
