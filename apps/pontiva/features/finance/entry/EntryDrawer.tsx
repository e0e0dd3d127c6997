import { isAboveZero, lesserOf } from '@pontiva/domain/money';
import { useReadEntry } from '@pontiva/queries/entries';
import type { Entry } from '@pontiva/queries/models';
import { usePayEntryFromCredit } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/Placeholder';
import { useIsOnline } from '@/lib/connection';
import { useFormats } from '@/lib/format';
import { useRecordId } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { PaymentInstructionsPrompt } from '../../lab/PaymentInstructionsPrompt';
import { MonthlyRow } from '../MonthlyRow';
import { OfflineNote } from '../OfflineNote';
import { entryTitle } from '../words';
import { EntryOverview } from './EntryOverview';
import { EntrySettlements } from './EntrySettlements';
import { EntryTrail } from './EntryTrail';
import { useEntryActions } from './use-entry-actions';

function CreditOffer({ entry }: { entry: Entry }): ReactNode {
  const [{ money }, online, spending] = [useFormats(), useIsOnline(), usePayEntryFromCredit()];
  const usable = lesserOf(entry.creditAvailable, entry.left);
  if (!isAboveZero(usable)) return null;
  return (
    <Notice
      tone="done"
      icon="wallet-outline"
      text={`${money(entry.creditAvailable)} of credit is available.`}
      action={
        <Button
          kind="plain"
          label={`Apply ${money(usable)}`}
          busy={spending.isPending}
          disabled={!online}
          onPress={() => spending.mutate({ id: entry.id })}
        />
      }
    />
  );
}

export function EntryDrawer(): ReactNode {
  const query = useReadEntry(useRecordId());
  const [wide, { paying, others, sheet }] = [useIsWide(), useEntryActions(query.data)];
  const mainAction = paying && <Button {...paying} grow={!wide} />;
  return (
    <DrawerPage
      width={600}
      parent="/finance"
      title={query.data ? entryTitle(query.data) : 'Entry'}
      subtitle={query.data?.counterparty}
      footer={!wide && mainAction}
      actions={
        <>
          <ActionMenu outlined={wide} actions={others} />
          {wide && mainAction}
        </>
      }
    >
      <OfflineNote />
      <Loaded query={query}>
        {(entry) => (
          <>
            <CreditOffer entry={entry} />
            {entry.kind === 'receivable' && isAboveZero(entry.left) && (
              <PaymentInstructionsPrompt />
            )}
            <EntryOverview entry={entry} />
            {entry.monthly && !entry.monthly.stoppedAt && (
              <Card flush>
                <MonthlyRow monthly={entry.monthly} title="Repeats every month" />
              </Card>
            )}
            <EntrySettlements entry={entry} />
            <EntryTrail history={entry.history ?? []} />
          </>
        )}
      </Loaded>
      {sheet}
    </DrawerPage>
  );
}
