import { minus } from '@pontiva/domain/money';
import type { ClientBalance } from '@pontiva/queries/models';
import { useReadBalance } from '@pontiva/queries/payments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Loaded } from '@/components/ui/Placeholder';
import { Meter } from '@/components/ui/Progress';
import { Sums } from '@/components/ui/Sums';
import { useFormats } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import { sumsOfAccount } from './account-sums';
import { OfflineNote } from './OfflineNote';
import { useAccountActions } from './sheets/use-account-actions';

function AgainstLimit({ account }: { account: ClientBalance }): ReactNode {
  const { money } = useFormats();
  const { balance, credit, creditLimit, overLimit } = account;
  if (creditLimit === null)
    return (
      <AppText variant="caption" paint="softInk">
        No credit limit
      </AppText>
    );
  const used = minus(balance, credit);
  const distance = overLimit
    ? `${money(minus(used, creditLimit))} over`
    : `${money(minus(creditLimit, used))} under`;
  return (
    <Column gap={4}>
      <Meter
        label="Share of the credit limit used"
        share={Number(used) / Number(creditLimit) || 0}
        paint={overLimit ? 'alarm' : 'brand'}
      />
      <AppText variant="caption" paint={overLimit ? 'alarm' : 'softInk'}>
        {distance} the limit of {money(creditLimit)}
      </AppText>
    </Column>
  );
}

/** What a client owes, against its limit, and what an admin can do about it. */
export function ClientAccountCard({ clientId: id }: { clientId: string }): ReactNode {
  const wide = useIsWide();
  const [query, { actionsFor, sheet }] = [useReadBalance(id), useAccountActions()];
  const invoices = (
    <Button
      kind="plain"
      label="Unpaid invoices"
      onPress={() => router.push(`/finance?tab=receivables&clientId=${id}`)}
    />
  );
  return (
    <Card title="Account" action={invoices}>
      <Loaded query={query}>
        {(account) => (
          <>
            <Sums sums={sumsOfAccount(account)} />
            <AgainstLimit account={account} />
            <OfflineNote />
            <Row wrap>
              {actionsFor(account).map((action, index) => (
                <Button
                  key={action.label}
                  grow={!wide}
                  kind={wide && index === 0 ? 'primary' : 'outlined'}
                  {...action}
                />
              ))}
            </Row>
          </>
        )}
      </Loaded>
      {sheet}
    </Card>
  );
}
