import type { Period } from '@pontiva/domain/periods';
import type { OnTimeByMonth, TurnaroundByService } from '@pontiva/queries/models';
import { useReportOnTime, useReportTurnaround } from '@pontiva/queries/production';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Placeholder';
import { steadily } from '@/lib/cache/paging';
import { counted, dotted, useFormats } from '@/lib/format';
import { ReportChart } from '../reports/ReportChart';
import { ReportRows } from '../reports/ReportRows';
import { inDigits, largestFirst, percentInWords } from './figures';

/** A month without orders was not late. */
const shareOnTime = ({ finished, onTimePercent }: OnTimeByMonth['rows'][number]): string =>
  finished > 0 ? percentInWords(onTimePercent) : '–';

function OnTimeFigures({ rows, finished, onTime, onTimePercent }: OnTimeByMonth): ReactNode {
  const { month, briefMonth } = useFormats();
  return (
    <>
      <ReportChart
        sums={[
          { label: 'On time', figure: percentInWords(onTimePercent) },
          { label: 'Orders finished', figure: inDigits(finished) },
          { label: 'Late', figure: inDigits(finished - onTime) },
        ]}
        plot={{
          kind: 'columns',
          label: 'The share of orders on time in each month. The table below has the figures',
          steps: rows.map((row) => briefMonth(`${row.month}-01`)),
          series: [
            {
              name: 'Ready by the due date',
              paint: 'brand',
              values: rows.map((row) => row.onTimePercent),
            },
          ],
          valueInWords: percentInWords,
        }}
        note="An order counts in the month in which it became ready, against its latest due date."
      />
      <ReportRows
        rows={[...rows].reverse()}
        columns={[
          { title: 'Month', cell: (row) => month(`${row.month}-01`), total: 'Total' },
          {
            title: 'Finished',
            numeric: true,
            cell: (row) => inDigits(row.finished),
            total: inDigits(finished),
          },
          {
            title: 'Late',
            numeric: true,
            cell: (row) => inDigits(row.finished - row.onTime),
            total: inDigits(finished - onTime),
          },
          {
            title: 'On time',
            numeric: true,
            cell: shareOnTime,
            total: percentInWords(onTimePercent),
          },
        ]}
        inBrief={(row) => ({
          title: month(`${row.month}-01`),
          caption: `${inDigits(row.onTime)} of ${counted(row.finished, 'order')} on time`,
          figure: shareOnTime(row),
        })}
      />
    </>
  );
}

export function OnTimeReport({ period }: { period: Period }): ReactNode {
  const query = useReportOnTime(period, steadily);
  return <Loaded query={query}>{(figures) => <OnTimeFigures {...figures} />}</Loaded>;
}

const inDays = (days: number): string => counted(days, 'day');

function TurnaroundFigures({ rows, finished, averageDays }: TurnaroundByService): ReactNode {
  const averages = rows.map(({ id, name, averageDays: value }) => ({ key: id, name, value }));
  return (
    <>
      <ReportChart
        sums={[
          { label: 'Average turnaround', figure: inDays(averageDays) },
          { label: 'Orders finished', figure: inDigits(finished) },
        ]}
        plot={largestFirst('By service', averages, inDays)}
        note="Working days from received to ready, holds included. An order counts under each of its services."
      />
      <ReportRows
        rows={rows}
        columns={[
          { title: 'Service', share: 3, cell: (row) => row.name, total: 'All orders' },
          {
            title: 'Orders',
            numeric: true,
            cell: (row) => inDigits(row.finished),
            total: inDigits(finished),
          },
          { title: 'On time', numeric: true, cell: (row) => percentInWords(row.onTimePercent) },
          { title: 'Lead time', numeric: true, cell: (row) => inDays(row.leadDays) },
          {
            title: 'Turnaround',
            numeric: true,
            cell: (row) => inDays(row.averageDays),
            total: inDays(averageDays),
          },
        ]}
        inBrief={(row) => ({
          title: row.name,
          caption: dotted(counted(row.finished, 'order'), `lead time ${inDays(row.leadDays)}`),
          figure: inDays(row.averageDays),
        })}
      />
    </>
  );
}

export function TurnaroundReport({ period }: { period: Period }): ReactNode {
  const query = useReportTurnaround(period, steadily);
  return <Loaded query={query}>{(figures) => <TurnaroundFigures {...figures} />}</Loaded>;
}
