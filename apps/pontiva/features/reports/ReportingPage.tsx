import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { useUrlValues } from '@/lib/navigation';
import { PeriodChooser } from './PeriodChooser';
import { reportChoices } from './report-choices';
import { ReportChooser } from './ReportChooser';
import { useUrlPeriod } from './use-url-period';

export function ReportingPage(): ReactNode {
  const [{ report }, setUrl] = useUrlValues<'report'>();
  const {
    value: name,
    usualPeriod,
    Figures,
  } = reportChoices.find(({ value }) => value === report) ?? reportChoices[0];
  const [period, setPeriod] = useUrlPeriod(usualPeriod);
  const csv = {
    path: `/reports/${name}`,
    params: { ...period, format: 'csv' },
    name: `${name}-${period.from}-to-${period.to}.csv`,
  };
  return (
    <Page
      title="Reports"
      actions={<SaveFileButton iconOnPhones="plain" label="Export CSV" file={csv} />}
    >
      <ReportChooser name={name} onChoose={(chosen) => setUrl({ report: chosen })} />
      <PeriodChooser period={period} onChange={setPeriod} />
      <Figures period={period} />
    </Page>
  );
}
