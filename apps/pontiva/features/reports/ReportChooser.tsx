import type { ReactNode } from 'react';
import { ChipStrip } from '@/components/ui/Chip';
import type { Choice } from '@/components/ui/ChoiceList';
import { OneOfChips } from '@/components/ui/OneOfChips';
import { Segments } from '@/components/ui/Segments';
import { useIsPhone } from '@/lib/theme';
import { moneyReports, productionReports } from './report-choices';

interface ReportChooserOptions {
  name: string;
  onChoose: (name: string) => void;
}

/** The production reports share one tab, and have a row of their own under it. */
export function ReportChooser({ name, onChoose }: ReportChooserOptions): ReactNode {
  const tabsFit = !useIsPhone();
  const inProduction = productionReports.some(({ value }) => value === name);
  const tabs = [
    ...moneyReports,
    { label: 'Production', value: inProduction ? name : productionReports[0].value },
  ];
  const chipsOf = (choices: Choice[]): ReactNode => (
    <ChipStrip>
      <OneOfChips choices={choices} value={name} onChange={onChoose} />
    </ChipStrip>
  );
  return (
    <>
      {tabsFit ? (
        <Segments label="Report" choices={tabs} value={name} onChange={onChoose} />
      ) : (
        chipsOf(tabs)
      )}
      {inProduction && chipsOf(productionReports)}
    </>
  );
}
