import type { Period } from '@pontiva/domain/periods';
import type { AgeBand, AgedDebts } from '@pontiva/queries/models';
import { useReportReceivablesByAge } from '@pontiva/queries/reports';
import type { ReactNode } from 'react';
import type { RowsPlot } from '@/components/charts/plots';
import { Loaded } from '@/components/ui/Placeholder';
import type { Paint } from '@/constants/palette';
import { steadily } from '@/lib/cache/paging';
import { useFormats, type Formats } from '@/lib/format';
import { barText, shareInWords } from './report-figures';
import { ReportChart } from './ReportChart';
import { ReportRows } from './ReportRows';

const paintsByAge: Paint[] = ['brandSoft', 'brand', 'highlight', 'highlight'];

function dueDatesInWords({ dueFrom, dueTo }: AgeBand, { day }: Formats): string {
  return ['Due', dueFrom && `from ${day(dueFrom)}`, dueTo && `up to ${day(dueTo)}`]
    .filter(Boolean)
    .join(' ');
}

function AgeFigures({ rows, total, agedOn }: AgedDebts): ReactNode {
  const formats = useFormats();
  const { day, money } = formats;
  const plot: RowsPlot = {
    kind: 'rows',
    label: 'Owed by days past due',
    namesShare: 0.4,
    bars: rows.map(({ name, amount }, age) => ({
      key: name,
      name,
      value: Number(amount),
      text: barText(amount, formats),
      paint: paintsByAge[age] ?? 'alarm',
    })),
  };
  return (
    <>
      <ReportChart
        sums={[{ label: `Owed on ${day(agedOn)}`, amount: total }]}
        plot={plot}
        note="Age is days past the due date, on the period's last day or today if that is earlier."
      />
      <ReportRows
        rows={rows}
        opens={({ dueFrom, dueTo }) => ({
          pathname: '/finance',
          params: {
            tab: 'receivables',
            owedOn: agedOn,
            ...(dueFrom && { dueFrom }),
            ...(dueTo && { dueTo }),
          },
        })}
        columns={[
          { title: 'Age', cell: (band) => band.name, total: 'Total' },
          { title: 'Invoices', share: 3, cell: (band) => dueDatesInWords(band, formats) },
          { title: 'Share', numeric: true, cell: (band) => shareInWords(band.amount, total) },
          {
            title: 'Owed',
            share: 2,
            numeric: true,
            cell: (band) => money(band.amount),
            total: money(total),
          },
        ]}
        inBrief={(band) => ({
          title: band.name,
          caption: dueDatesInWords(band, formats),
          figure: money(band.amount),
        })}
      />
    </>
  );
}

export function AgeReport({ period }: { period: Period }): ReactNode {
  const query = useReportReceivablesByAge(period, steadily);
  return <Loaded query={query}>{(debts) => <AgeFigures {...debts} />}</Loaded>;
}
