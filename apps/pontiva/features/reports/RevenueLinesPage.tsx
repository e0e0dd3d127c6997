import { settlementNames } from '@pontiva/domain/ledger';
import type { RevenueLine } from '@pontiva/queries/models';
import { useListRevenueLinesInfinite } from '@pontiva/queries/reports';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RecordList } from '@/components/ui/RecordList';
import { Sums } from '@/components/ui/Sums';
import { paged } from '@/lib/cache/paging';
import { dotted, useFormats } from '@/lib/format';
import { useUrlValues } from '@/lib/navigation';
import { NamedAmount } from '../finance/NamedAmount';
import { useOpenEntry } from '../finance/use-open-entry';
import { entryTitle } from '../finance/words';
import { useUrlPeriod } from './use-url-period';

const lineTitle = (line: RevenueLine): string =>
  line.kind === 'invoice' ? entryTitle(line) : `${settlementNames[line.kind]} on #${line.number}`;

/** What stands behind a revenue figure of the dashboard or a report. */
export function RevenueLinesPage(): ReactNode {
  const [{ day }, openEntry] = [useFormats(), useOpenEntry()];
  const [period] = useUrlPeriod('Last 30 days');
  const [{ serviceId, clientId }] = useUrlValues<'serviceId' | 'clientId'>();
  const query = useListRevenueLinesInfinite({ ...period, serviceId, clientId }, paged);
  const whole = query.data?.pages[0];
  const open = ({ entryId }: RevenueLine): void => openEntry({ id: entryId });
  return (
    <Page
      title={whole?.subject ?? 'Revenue'}
      subtitle={`${day(period.from)} to ${day(period.to)}`}
      parent="/reports"
      scrolls={false}
    >
      <RecordList
        query={query}
        keyOf={(line) => line.id}
        onOpen={open}
        header={
          <Card>
            <Sums sums={[{ label: 'Revenue', amount: whole?.total }]} />
          </Card>
        }
        columns={[
          { title: 'Date', width: 110, cell: (line) => day(line.date) },
          {
            title: 'Item',
            width: 190,
            cell: (line) => <AppText variant="strong">{lineTitle(line)}</AppText>,
          },
          { title: 'Client', share: 2, cell: (line) => line.counterparty },
          { title: 'For', share: 2, cell: (line) => line.description },
          {
            title: 'Revenue',
            width: 110,
            amountOf: (line) => line.amount,
            numeric: true,
            cell: (line) => <Amount value={line.amount} />,
          },
        ]}
        card={(line) => (
          <Card onPress={() => open(line)} style={{ gap: 4, paddingVertical: 12 }}>
            <NamedAmount name={line.counterparty} value={line.amount} />
            <AppText paint="softInk" numberOfLines={2}>
              {dotted(day(line.date), lineTitle(line), line.description)}
            </AppText>
          </Card>
        )}
        empty={{
          icon: 'trending-up-outline',
          title: 'No revenue in this period',
          text: 'Delivering an order invoices it.',
        }}
      />
    </Page>
  );
}
