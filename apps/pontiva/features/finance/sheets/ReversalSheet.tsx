import { reversalDraft } from '@pontiva/contract/schemas/ledger-inputs';
import { settlementNames } from '@pontiva/domain/ledger';
import { isAboveZero } from '@pontiva/domain/money';
import type { Settlement } from '@pontiva/queries/models';
import { reverseSettlement } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { FormText } from '@/components/form/fields';
import { SheetForm } from '@/components/form/SheetForm';
import { useApiForm } from '@/components/form/use-api-form';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { counted, useFormats } from '@/lib/format';

export function ReversalSheet({
  settlement,
  onClose,
}: {
  settlement: Settlement;
  onClose: () => void;
}): ReactNode {
  const { money } = useFormats();
  const { id, kind, side, amount, appliedTo, refunded } = settlement;
  const form = useApiForm({
    schema: reversalDraft,
    defaultValues: { reason: '' },
    send: (draft) => reverseSettlement(id, draft),
    onDone: onClose,
  });
  const title = `Reverse ${settlementNames[kind].toLowerCase()}`;
  return (
    <SheetForm destructive form={form} title={`${title}?`} submitLabel={title} onClose={onClose}>
      <AppText paint="softInk">
        The whole {money(amount)} leaves every total, and stays on record with your name and reason.
        {appliedTo.length > 0 &&
          ` ${counted(appliedTo.length, 'entry', 'entries')} will be owed again.`}
      </AppText>
      {side === 'receivable' && isAboveZero(refunded) && (
        <Notice
          text={`${money(refunded)} of it was refunded. That stays cash out, and a new invoice asks for it back.`}
        />
      )}
      <FormText form={form} name="reason" label="Reason" hint="Only admins see this." autoFocus />
    </SheetForm>
  );
}
