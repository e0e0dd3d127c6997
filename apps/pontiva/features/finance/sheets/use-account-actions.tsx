import { isAboveZero } from '@pontiva/domain/money';
import type { ClientBalance } from '@pontiva/queries/models';
import { refundClientCredit } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { useFormats } from '@/lib/format';
import { CashSheet } from './CashSheet';
import { ReceiptSheet } from './ReceiptSheet';
import { hasCreditToApply, SpendCreditSheet } from './SpendCreditSheet';
import { useSheetActions } from './use-sheet-actions';

/** What can be done with a client's account, the main action first, and the sheet that is open. */
export function useAccountActions(): {
  actionsFor: (account: ClientBalance) => MenuAction[];
  sheet: ReactNode;
} {
  const [{ money }, { opening, close, sheet }] = [useFormats(), useSheetActions()];

  function actionsFor(account: ClientBalance): MenuAction[] {
    const { clientId, clinicName, credit } = account;
    const refund = (
      <CashSheet
        title="Record refund"
        about={`${clinicName} has ${money(credit)} of credit.`}
        amount={credit}
        send={(draft) => refundClientCredit({ ...draft, clientId })}
        onClose={close}
      />
    );
    return [
      opening(
        'Receive payment',
        'cash-outline',
        <ReceiptSheet clientId={clientId} onClose={close} />,
      ),
      hasCreditToApply(account) &&
        opening(
          'Apply credit',
          'wallet-outline',
          <SpendCreditSheet account={account} onClose={close} />,
        ),
      isAboveZero(credit) && opening('Refund credit', 'return-up-back-outline', refund),
    ].filter((action) => action !== false);
  }

  return { actionsFor, sheet };
}
