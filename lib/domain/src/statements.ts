import { ageingDay } from './ageing';
import { monthCloses, type Day } from './calendar';
import { settlementNames, wayToPayNames } from './ledger';
import type { Period } from './periods';
import type { SettlementKind, WayToPay } from './vocabulary';

/** `delayed` is being tried again. `refused` was turned down for good by the mail server. */
export const mailingStates = ['queued', 'sent', 'delayed', 'refused'] as const;
export type MailingState = (typeof mailingStates)[number];

/** Mailing the month again takes these up, and leaves the others alone. */
export const failedMailingStates: MailingState[] = ['delayed', 'refused'];

export const reasonsToSkip = ['nothing_to_state', 'no_address'] as const;

/** The days that the statements of `month` ("2027-03") cover. A month under way ends today. */
export function statedPeriod(month: string, today: Day): Period {
  const from = `${month}-01`;
  return { from, to: ageingDay(monthCloses(from), today) };
}

interface StatedLine {
  kind: SettlementKind | 'invoice';
  number: number | null;
  orderNumber: number | null;
  patientRef: string | null;
  description: string | null;
  method: WayToPay | null;
  reference: string | null;
}

/** A line of a statement, worded the same on screen and on paper. */
export function statedInWords(line: StatedLine): { title: string; details: string } {
  const { kind, number, orderNumber, patientRef, description, method, reference } = line;
  const [title, ...details] =
    kind === 'invoice'
      ? [`Invoice #${number}`, orderNumber ? `Order #${orderNumber}` : description, patientRef]
      : [
          settlementNames[kind],
          number && `Invoice #${number}`,
          method && wayToPayNames[method],
          reference,
        ];
  return { title, details: details.filter(Boolean).join(' · ') };
}
