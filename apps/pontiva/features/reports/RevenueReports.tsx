import { noMoney } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';
import type { RevenueShare, RevenueSplit } from '@pontiva/queries/models';
import { useReportRevenueByClient, useReportRevenueByService } from '@pontiva/queries/reports';
import type { ReactNode } from 'react';
import type { RowsPlot } from '@/components/charts/plots';
import { Loaded } from '@/components/ui/Placeholder';
import { steadily } from '@/lib/cache/paging';
import { counted, dotted, useFormats } from '@/lib/format';
import { barText, shareInWords } from './report-figures';
import { ReportChart } from './ReportChart';
import { ReportRows } from './ReportRows';

const groupings = {
  serviceId: {
    title: 'Service',
    counts: 'Units',
    one: 'unit',
    other: 'Other is credit notes, write-offs and invoices without an order.',
  },
  clientId: {
    title: 'Client',
    counts: 'Invoices',
    one: 'invoice',
    other: 'Other is invoices without a client.',
  },
};

const mostBars = 8;
const noRevenue: RevenueShare = { id: null, name: 'No revenue', amount: noMoney, count: 0 };

function noteOn(rows: RevenueShare[], otherInWords: string): string {
  if (rows.length === 0)
    return 'Nothing was invoiced in this period. Delivering an order invoices it.';
  return [
    rows.length > mostBars && `The chart shows the first ${mostBars} of ${rows.length} rows.`,
    rows.some(({ id }) => id === null) && otherInWords,
  ]
    .filter(Boolean)
    .join(' ');
}

function RevenueFigures({
  by,
  period,
  rows,
  total,
}: RevenueSplit & { by: keyof typeof groupings; period: Period }): ReactNode {
  const formats = useFormats();
  const { money } = formats;
  const { title, counts, one, other } = groupings[by];
  const plot: RowsPlot = {
    kind: 'rows',
    label: 'Revenue',
    namesShare: 0.4,
    bars: (rows.length > 0 ? rows.slice(0, mostBars) : [noRevenue]).map(({ id, name, amount }) => ({
      key: id ?? name,
      name,
      value: Number(amount),
      text: barText(amount, formats),
      paint: id ? 'brand' : 'firmLine',
    })),
  };
  return (
    <>
      <ReportChart
        sums={[{ label: 'Revenue', amount: total }]}
        plot={plot}
        note={noteOn(rows, other)}
      />
      <ReportRows
        rows={rows}
        opens={({ id }) => ({
          pathname: '/reports/revenue',
          params: { ...period, [by]: id ?? 'none' },
        })}
        columns={[
          { title, share: 3, cell: (row) => row.name, total: 'Total' },
          {
            title: counts,
            numeric: true,
            cell: (row) => row.count.toLocaleString(),
            total: rows.reduce((sum, { count }) => sum + count, 0).toLocaleString(),
          },
          { title: 'Share', numeric: true, cell: (row) => shareInWords(row.amount, total) },
          {
            title: 'Revenue',
            share: 2,
            numeric: true,
            cell: (row) => money(row.amount),
            total: money(total),
          },
        ]}
        inBrief={({ name, count, amount }) => ({
          title: name,
          caption: dotted(count > 0 && counted(count, one), shareInWords(amount, total)),
          figure: money(amount),
        })}
      />
    </>
  );
}

export function ServiceRevenueReport({ period }: { period: Period }): ReactNode {
  const query = useReportRevenueByService(period, steadily);
  return (
    <Loaded query={query}>
      {(split) => <RevenueFigures by="serviceId" period={period} {...split} />}
    </Loaded>
  );
}

export function ClientRevenueReport({ period }: { period: Period }): ReactNode {
  const query = useReportRevenueByClient(period, steadily);
  return (
    <Loaded query={query}>
      {(split) => <RevenueFigures by="clientId" period={period} {...split} />}
    </Loaded>
  );
}
