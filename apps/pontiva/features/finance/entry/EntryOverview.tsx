import type { Entry } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Rule } from '@/components/ui/Flex';
import { Meter } from '@/components/ui/Progress';
import { Fact } from '@/components/ui/Rows';
import { Sums } from '@/components/ui/Sums';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { InvoicePdfButton } from '../../statements/InvoicePdfButton';
import { EntryStatusBadge } from '../EntryStatusBadge';
import { LateBadge } from '../lists/entry-rows';

export function EntryOverview({
  entry,
  children,
}: {
  entry: Entry;
  children?: ReactNode;
}): ReactNode {
  const { weekday } = useFormats();
  const isAdmin = useIdentity().member.role === 'admin';
  const { amount, paid, left, orderId, clientId } = entry;
  return (
    <Card>
      <Row wrap>
        <EntryStatusBadge status={entry.status} />
        {entry.overdue && <LateBadge dueDate={entry.dueDate} />}
      </Row>
      <Sums
        sums={[
          { label: 'Total', amount },
          { label: 'Settled', amount: paid },
          { label: 'Left', amount: left, paint: entry.overdue ? 'alarm' : 'brand' },
        ]}
      />
      <Meter label="Share settled" share={Number(paid) / Number(amount)} paint="done" />
      <Rule />
      <Fact label="For" value={entry.description} />
      <Fact label="Patient reference" value={entry.patientRef} />
      <Fact label="Category" value={isAdmin ? entry.category : null} />
      <Fact label="Issued" value={weekday(entry.issueDate)} />
      <Fact label="Due" value={weekday(entry.dueDate)} />
      {children}
      {entry.kind === 'receivable' && (
        <Row wrap>
          {orderId && (
            <Button
              grow
              kind="outlined"
              label="Open order"
              onPress={() => router.push(`/orders/${orderId}`)}
            />
          )}
          {isAdmin && clientId && (
            <Button
              grow
              kind="outlined"
              label="Open client"
              onPress={() => router.push(`/clients/${clientId}`)}
            />
          )}
          <InvoicePdfButton grow entry={entry} />
        </Row>
      )}
    </Card>
  );
}
