import { isAboveZero } from '@pontiva/domain/money';
import type { Entry } from '@pontiva/queries/models';
import { payEntry } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { useFormats } from '@/lib/format';
import { CashSheet } from '../sheets/CashSheet';
import { EntrySheet } from '../sheets/EntrySheet';
import { ReductionSheet } from '../sheets/ReductionSheet';
import { useSheetActions } from '../sheets/use-sheet-actions';
import { VoidSheet } from '../sheets/VoidSheet';

interface EntryActions {
  paying?: MenuAction;
  others: (MenuAction | false)[];
  sheet: ReactNode;
}

export function useEntryActions(entry: Entry | undefined): EntryActions {
  const [{ money }, { opening, close, sheet }] = [useFormats(), useSheetActions()];
  if (!entry || entry.status === 'void') return { others: [], sheet };
  const [unpaid, invoice] = [isAboveZero(entry.left), entry.kind === 'receivable'];
  const on = { entry, onClose: close };
  const payment = (
    <CashSheet
      title="Record payment"
      about={`${money(entry.left)} is left. Type less for a part payment.`}
      amount={entry.left}
      send={(draft) => payEntry(entry.id, draft)}
      onClose={close}
    />
  );
  return {
    sheet,
    paying: unpaid ? opening('Record payment', 'cash-outline', payment) : undefined,
    others: [
      opening('Edit', 'create-outline', <EntrySheet kind={entry.kind} {...on} />),
      invoice &&
        opening(
          'Give a credit note',
          'remove-circle-outline',
          <ReductionSheet kind="credit_note" {...on} />,
        ),
      invoice &&
        unpaid &&
        opening('Write off', 'trending-down-outline', <ReductionSheet kind="write_off" {...on} />),
      { ...opening('Void', 'ban-outline', <VoidSheet {...on} />), destructive: true },
    ],
  };
}
