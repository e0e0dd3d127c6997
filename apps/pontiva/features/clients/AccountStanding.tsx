import { isAboveZero, minus } from '@pontiva/domain/money';
import type { Client, ClientBalance } from '@pontiva/queries/models';
import { useReadBalance } from '@pontiva/queries/payments';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Loaded } from '@/components/ui/Placeholder';
import { Meter } from '@/components/ui/Progress';
import { Fact } from '@/components/ui/Rows';
import { counted, useFormats } from '@/lib/format';
import { StatementButton } from '../statements/StatementButton';

export function AccountStanding({ client: { id, termsDays } }: { client: Client }): ReactNode {
  const [standing, { money }] = [useReadBalance(id), useFormats()];
  return (
    <Card title="Balance">
      <Loaded query={standing}>
        {(account) => (
          <>
            <Row wrap justify="space-between">
              <AppText variant="figure">{money(account.balance)}</AppText>
              <StatementButton clientId={id} />
            </Row>
            <AgainstLimit {...account} />
            {isAboveZero(account.overdue) && (
              <Fact
                label="Past due"
                value={<Badge tone="alarm" label={money(account.overdue)} />}
              />
            )}
            {isAboveZero(account.credit) && (
              <Fact label="Credit held" value={money(account.credit)} />
            )}
            <Fact
              label="Payment terms"
              value={termsDays ? counted(termsDays, 'day') : 'On delivery'}
            />
          </>
        )}
      </Loaded>
    </Card>
  );
}

function AgainstLimit({ balance, credit, creditLimit, overLimit }: ClientBalance): ReactNode {
  const { money } = useFormats();
  if (creditLimit === null) return <Fact label="Credit limit" value="None" />;
  const share = overLimit ? 1 : Number(minus(balance, credit)) / Number(creditLimit) || 0;
  return (
    <Column gap={4}>
      <Meter label="Credit limit used" share={share} paint={overLimit ? 'alarm' : 'brand'} />
      <AppText variant="caption" paint={overLimit ? 'alarm' : 'softInk'}>
        {overLimit ? 'Over' : 'Within'} the credit limit of {money(creditLimit)}
      </AppText>
    </Column>
  );
}
