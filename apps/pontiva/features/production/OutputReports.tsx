import type { Period } from '@pontiva/domain/periods';
import type { RemakesByClient, UnitsByTechnician } from '@pontiva/queries/models';
import { useReportRemakes, useReportUnits } from '@pontiva/queries/production';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Placeholder';
import { steadily } from '@/lib/cache/paging';
import { dotted } from '@/lib/format';
import { ReportChart } from '../reports/ReportChart';
import { ReportRows } from '../reports/ReportRows';
import { inDigits, largestFirst, percentInWords } from './figures';

function UnitsFigures({ rows, units }: UnitsByTechnician): ReactNode {
  const byMember = rows.map((row) => ({
    key: row.memberId,
    name: row.memberName,
    value: row.units,
  }));
  const byStage = rows.map((row) => ({ key: row.stageId, name: row.stageName, value: row.units }));
  return (
    <>
      <ReportChart
        sums={[{ label: 'Units through a stage', figure: inDigits(units) }]}
        plot={largestFirst('By technician', byMember)}
        secondPlot={largestFirst('By stage', byStage)}
        note="Units count each time they leave a stage, for the assignee, or else for whoever moved them."
      />
      <ReportRows
        rows={rows}
        columns={[
          { title: 'Technician', share: 2, cell: (row) => row.memberName, total: 'Total' },
          { title: 'Stage', share: 2, cell: (row) => row.stageName },
          {
            title: 'Units',
            numeric: true,
            cell: (row) => inDigits(row.units),
            total: inDigits(units),
          },
        ]}
        inBrief={(row) => ({
          title: row.memberName,
          caption: row.stageName,
          figure: inDigits(row.units),
        })}
      />
    </>
  );
}

export function UnitsReport({ period }: { period: Period }): ReactNode {
  const query = useReportUnits(period, steadily);
  return <Loaded query={query}>{(figures) => <UnitsFigures {...figures} />}</Loaded>;
}

function RemakesFigures({
  rows,
  remakes,
  labFault,
  clinicFault,
  remakePercent,
}: RemakesByClient): ReactNode {
  const byClient = rows.map((row) => ({
    key: row.clientId,
    name: row.clientName,
    value: row.remakes,
  }));
  const byReason = rows.map((row) => ({ key: row.reason, name: row.reason, value: row.remakes }));
  return (
    <>
      <ReportChart
        sums={[
          { label: 'Remakes', figure: inDigits(remakes) },
          { label: 'Of orders finished', figure: percentInWords(remakePercent) },
          { label: "The lab's fault", figure: inDigits(labFault) },
        ]}
        plot={largestFirst('By client', byClient)}
        secondPlot={largestFirst('By reason', byReason)}
        note="A remake counts on the day that it was opened, unless it was cancelled."
      />
      <ReportRows
        rows={rows}
        columns={[
          { title: 'Client', share: 2, cell: (row) => row.clientName, total: 'Total' },
          { title: 'Reason', share: 2, cell: (row) => row.reason },
          {
            title: "Lab's fault",
            numeric: true,
            cell: (row) => inDigits(row.labFault),
            total: inDigits(labFault),
          },
          {
            title: "Clinic's fault",
            numeric: true,
            cell: (row) => inDigits(row.clinicFault),
            total: inDigits(clinicFault),
          },
          {
            title: 'Remakes',
            numeric: true,
            cell: (row) => inDigits(row.remakes),
            total: inDigits(remakes),
          },
        ]}
        inBrief={(row) => ({
          title: row.clientName,
          caption: dotted(
            row.reason,
            row.labFault > 0 && `${inDigits(row.labFault)} the lab's fault`,
          ),
          figure: inDigits(row.remakes),
        })}
      />
    </>
  );
}

export function RemakesReport({ period }: { period: Period }): ReactNode {
  const query = useReportRemakes(period, steadily);
  return <Loaded query={query}>{(figures) => <RemakesFigures {...figures} />}</Loaded>;
}
