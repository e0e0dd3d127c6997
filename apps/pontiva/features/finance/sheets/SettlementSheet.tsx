import { isAboveZero } from '@pontiva/domain/money';
import type { Settlement } from '@pontiva/queries/models';
import { refundUnapplied, useReadSettlement } from '@pontiva/queries/payments';
import { useState, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/Placeholder';
import { Fact, ItemRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useIsOnline } from '@/lib/connection';
import { dotted, useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useIsWide } from '@/lib/theme';
import { OfflineNote } from '../OfflineNote';
import { useOpenEntry } from '../use-open-entry';
import { entryTitle, howItWasPaid, settlementTitle } from '../words';
import { CashSheet } from './CashSheet';
import { ReversalSheet } from './ReversalSheet';

function Particulars({
  settlement,
  onLeave,
}: {
  settlement: Settlement;
  onLeave: () => void;
}): ReactNode {
  const [{ money, day, moment }, openEntry] = [useFormats(), useOpenEntry()];
  const { reversedAt, unapplied, refunded, appliedTo, createdByName } = settlement;
  return (
    <>
      <Row>
        <Amount variant="figure" value={settlement.amount} struck={Boolean(reversedAt)} />
      </Row>
      {reversedAt && (
        <Notice
          tone="quiet"
          icon="arrow-undo-outline"
          text={dotted(
            `Reversed ${moment(reversedAt)}`,
            settlement.reversedByName,
            settlement.reversalReason,
          )}
        />
      )}
      <Fact label="Account" value={settlement.counterparty} />
      <Fact label="Date" value={day(settlement.date)} />
      <Fact label="How" value={howItWasPaid(settlement)} />
      <Fact label="Reason" value={settlement.reason} />
      <Fact
        label="Recorded"
        value={createdByName && dotted(createdByName, moment(settlement.createdAt))}
      />
      <Fact label="Held as credit" value={isAboveZero(unapplied) ? money(unapplied) : null} />
      <Fact label="Refunded" value={isAboveZero(refunded) ? money(refunded) : null} />
      {appliedTo.length > 0 && (
        <Card flush title="Applied to">
          {appliedTo.map((part) => (
            <ItemRow
              key={part.entryId}
              title={entryTitle(part)}
              caption={part.description}
              trailing={<Amount value={part.amount} />}
              onPress={() => {
                onLeave();
                openEntry({ id: part.entryId });
              }}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function Corrections({ settlement }: { settlement: Settlement }): ReactNode {
  const [{ money }, online, wide] = [useFormats(), useIsOnline(), useIsWide()];
  const [sheet, setSheet] = useState<'refund' | 'reverse'>();
  const close = (): void => setSheet(undefined);
  const { id, unapplied } = settlement;
  return (
    <>
      {isAboveZero(unapplied) && (
        <Button
          grow={!wide}
          kind="outlined"
          label="Refund credit"
          disabled={!online}
          onPress={() => setSheet('refund')}
        />
      )}
      <Button
        grow={!wide}
        kind="danger"
        icon="arrow-undo-outline"
        label="Reverse"
        disabled={!online}
        onPress={() => setSheet('reverse')}
      />
      {sheet === 'reverse' && <ReversalSheet settlement={settlement} onClose={close} />}
      {sheet === 'refund' && (
        <CashSheet
          title="Record refund"
          about={`${money(unapplied)} of it is still held as credit.`}
          amount={unapplied}
          send={(draft) => refundUnapplied(id, draft)}
          onClose={close}
        />
      )}
    </>
  );
}

/** One payment, refund, credit note or write-off. An admin can reverse it from here. */
export function SettlementSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const isAdmin = useIdentity().member.role === 'admin';
  const query = useReadSettlement(id);
  const { data } = query;
  const correctable = isAdmin && data && !data.reversedAt && data.kind !== 'recharge';
  return (
    <Sheet
      title={data ? settlementTitle(data) : 'Payment'}
      onClose={onClose}
      footer={correctable && <Corrections settlement={data} />}
    >
      <Loaded query={query}>
        {(settlement) => <Particulars settlement={settlement} onLeave={onClose} />}
      </Loaded>
      {correctable && <OfflineNote />}
    </Sheet>
  );
}
