import { minus } from '@pontiva/domain/money';
import type { Period } from '@pontiva/domain/periods';
import type { CashByMonth } from '@pontiva/queries/models';
import { useReportCashByMonth } from '@pontiva/queries/reports';
import type { ReactNode } from 'react';
import type { TimePlot } from '@/components/charts/plots';
import { Loaded } from '@/components/ui/Placeholder';
import { steadily } from '@/lib/cache/paging';
import { useFormats } from '@/lib/format';
import { ReportChart } from './ReportChart';
import { ReportRows } from './ReportRows';

function CashFigures({ rows, cashIn, cashOut }: CashByMonth): ReactNode {
  const { money, briefMoney, month, briefMonth } = useFormats();
  const net = minus(cashIn, cashOut);
  const plot: TimePlot = {
    kind: 'columns',
    label: 'Cash in and out in each month. The table below has the figures',
    steps: rows.map(({ from }) => briefMonth(from)),
    series: [
      { name: 'In', paint: 'brand', values: rows.map((row) => Number(row.cashIn)) },
      { name: 'Out', paint: 'firmLine', values: rows.map((row) => Number(row.cashOut)) },
    ],
    valueInWords: briefMoney,
  };
  return (
    <>
      <ReportChart
        sums={[
          { label: 'Cash in', amount: cashIn },
          { label: 'Cash out', amount: cashOut },
          { label: 'Net', amount: net },
        ]}
        plot={plot}
      />
      <ReportRows
        rows={[...rows].reverse()}
        opens={({ from, to }) => ({
          pathname: '/finance/payments',
          params: { show: 'cash', from, to },
        })}
        columns={[
          { title: 'Month', cell: (row) => month(row.from), total: 'Total' },
          {
            title: 'Cash in',
            numeric: true,
            cell: (row) => money(row.cashIn),
            total: money(cashIn),
          },
          {
            title: 'Cash out',
            numeric: true,
            cell: (row) => money(row.cashOut),
            total: money(cashOut),
          },
          {
            title: 'Net',
            numeric: true,
            cell: (row) => money(minus(row.cashIn, row.cashOut)),
            total: money(net),
          },
        ]}
        inBrief={(row) => ({
          title: month(row.from),
          caption: `In ${money(row.cashIn)} · out ${money(row.cashOut)}`,
          figure: money(minus(row.cashIn, row.cashOut)),
        })}
      />
    </>
  );
}

export function CashReport({ period }: { period: Period }): ReactNode {
  const query = useReportCashByMonth(period, steadily);
  return <Loaded query={query}>{(cash) => <CashFigures {...cash} />}</Loaded>;
}
