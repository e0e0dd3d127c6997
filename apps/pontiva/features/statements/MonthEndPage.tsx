import { useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RecordList } from '@/components/ui/RecordList';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { Sums } from '@/components/ui/Sums';
import { useIsPhone, useIsWide } from '@/lib/theme';
import { noClients } from '../finance/lists/empty-lists';
import { PaymentInstructionsPrompt } from '../lab/PaymentInstructionsPrompt';
import { MailAllButton } from './MailButtons';
import { MailProgress } from './MailProgress';
import { ClientStatementCard, sumLabels, useMonthEndColumns } from './month-end-rows';
import { MonthStatementSheet } from './MonthStatementSheet';
import { MonthStepper } from './MonthStepper';
import { awaitsMailing, useMonthEnd } from './use-month-end';
import { useUrlMonth } from './use-url-month';

const withoutMail =
  'Mail is not set up on this server. Print the statements, or download each and send it yourself.';

export function MonthEndPage(): ReactNode {
  const [wide, phone] = [useIsWide(), useIsPhone()];
  const [month, setMonth] = useUrlMonth();
  const [previewed, setPreviewed] = useState<string>();
  const { figures, statements } = useMonthEnd(month);
  const rows = statements.data ?? [];
  const showsMail = figures?.mailIsSetUp ?? true;
  const columns = useMonthEndColumns(rows, showsMail);

  const buttons = (
    <>
      <SaveFileButton
        grow={!wide}
        kind={showsMail ? 'outlined' : 'primary'}
        label="Print all"
        icon="print-outline"
        disabled={rows.every(({ skipped }) => skipped === 'nothing_to_state')}
        file={{
          path: '/finance/month-end/statements.pdf',
          params: { month },
          name: `statements-${month}.pdf`,
        }}
      />
      {showsMail && <MailAllButton month={month} waiting={rows.filter(awaitsMailing).length} />}
    </>
  );
  return (
    <Page
      title="Month end"
      subtitle="Check the statements, then print or mail them"
      parent="/finance"
      scrolls={false}
      actions={wide && buttons}
      footer={!wide && buttons}
    >
      <RecordList
        query={statements}
        keyOf={({ clientId }) => clientId}
        onOpen={({ clientId }) => setPreviewed(clientId)}
        header={
          <>
            <PaymentInstructionsPrompt />
            <Card>
              <MonthStepper month={month} onChange={setMonth} />
              <Sums
                sums={sumLabels
                  .slice(phone ? 1 : 0)
                  .map(([sum, label]) => ({ label, amount: figures?.totals[sum] }))}
              />
              {showsMail ? (
                rows.length > 0 && <MailProgress statements={rows} />
              ) : (
                <Notice text={withoutMail} />
              )}
            </Card>
          </>
        }
        columns={columns}
        card={(row) => (
          <ClientStatementCard
            statement={row}
            showsMail={showsMail}
            onPress={() => setPreviewed(row.clientId)}
          />
        )}
        empty={noClients}
      />
      {previewed && figures && (
        <MonthStatementSheet
          month={month}
          figures={figures}
          statements={rows}
          clientId={previewed}
          onShow={setPreviewed}
        />
      )}
    </Page>
  );
}
