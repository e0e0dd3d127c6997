import type { MonthEnd } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { useFormats } from '@/lib/format';
import { AddEmailButton } from '../clients/AddEmailButton';
import { MailOneButton } from './MailButtons';
import { MailStandingBadge } from './MailStandingBadge';
import { StatementSheet } from './StatementSheet';
import type { ClientStatement } from './use-month-end';

interface MonthStatementOptions {
  month: string;
  figures: MonthEnd;
  statements: ClientStatement[];
  clientId: string;
  /** Without a client, it closes the sheet. */
  onShow: (clientId?: string) => void;
}

/** One statement of the month, with arrows that leaf through them all. */
export function MonthStatementSheet({
  month,
  figures: { from, to, mailIsSetUp },
  statements,
  clientId,
  onShow,
}: MonthStatementOptions): ReactNode {
  const { day } = useFormats();
  const place = statements.findIndex((row) => row.clientId === clientId);
  const [previous, statement, next] = [-1, 0, 1].map((step) => statements[place + step]);
  if (!statement) return null;

  const mailAction = statement.email ? (
    <MailOneButton month={month} statement={statement} />
  ) : (
    <AddEmailButton clientId={clientId} />
  );
  return (
    <StatementSheet
      clientId={clientId}
      period={{ from, to }}
      actions={mailIsSetUp && mailAction}
      onClose={() => onShow()}
    >
      <Row align="flex-start">
        <Column grow gap={4} align="flex-start">
          <AppText variant="strong">{statement.clientName}</AppText>
          <Row wrap style={{ rowGap: 4 }}>
            <AppText variant="caption" paint="softInk">
              {day(from)} to {day(to)} · {place + 1} of {statements.length}
            </AppText>
            {mailIsSetUp && <MailStandingBadge statement={statement} />}
          </Row>
        </Column>
        <IconButton
          outlined
          label="Previous client"
          icon="chevron-back"
          disabled={!previous}
          onPress={() => onShow(previous?.clientId)}
        />
        <IconButton
          outlined
          label="Next client"
          icon="chevron-forward"
          disabled={!next}
          onPress={() => onShow(next?.clientId)}
        />
      </Row>
    </StatementSheet>
  );
}
