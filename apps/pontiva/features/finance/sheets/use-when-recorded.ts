import { settlementNames } from '@pontiva/domain/ledger';
import { isAboveZero } from '@pontiva/domain/money';
import type { Settlement } from '@pontiva/queries/models';
import { flashToast } from '@/lib/feedback';
import { useFormats } from '@/lib/format';

/** Closes a sheet, and says what the server recorded. */
export function useWhenRecorded(onClose: () => void): (settlement: Settlement) => void {
  const { money } = useFormats();
  return ({ kind, amount, unapplied }) => {
    const credit = isAboveZero(unapplied) ? ` ${money(unapplied)} stays as credit.` : '';
    onClose();
    flashToast({ text: `${settlementNames[kind]} of ${money(amount)} recorded.${credit}` });
  };
}
