import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/page/Page';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { Segments } from '@/components/ui/Segments';
import { useUrlValues } from '@/lib/navigation';
import { useIsWide } from '@/lib/theme';
import { PeriodChooser } from './PeriodChooser';
import { reportChoices } from './report-choices';
import { useUrlPeriod } from './use-url-period';

export function ReportingPage(): ReactNode {
  const wide = useIsWide();
  const [{ report }, setUrl] = useUrlValues<'report'>();
  const {
    value: name,
    usualPeriod,
    Figures,
  } = reportChoices.find(({ value }) => value === report) ?? reportChoices[0];
  const [period, setPeriod] = useUrlPeriod(usualPeriod);
  const choose = (chosen: string): void => setUrl({ report: chosen });
  const csv = {
    path: `/reports/${name}`,
    params: { ...period, format: 'csv' },
    name: `${name}-${period.from}-to-${period.to}.csv`,
  };
  return (
    <Page
      title="Reports"
      actions={<SaveFileButton kind={wide ? 'outlined' : 'plain'} label="Export CSV" file={csv} />}
    >
      {wide ? (
        <Segments label="Report" choices={reportChoices} value={name} onChange={choose} />
      ) : (
        <ChipStrip>
          {reportChoices.map(({ value, label }) => (
            <Chip key={value} label={label} chosen={value === name} onPress={() => choose(value)} />
          ))}
        </ChipStrip>
      )}
      <View style={{ maxWidth: 610 }}>
        <PeriodChooser period={period} onChange={setPeriod} />
      </View>
      <Figures period={period} />
    </Page>
  );
}
