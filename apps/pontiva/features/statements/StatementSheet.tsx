import type { Period } from '@pontiva/domain/periods';
import { useReadStatement } from '@pontiva/queries/statements';
import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Placeholder';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { Sheet } from '@/components/ui/Sheet';
import { useIsWide } from '@/lib/theme';
import { StatementFigures } from './StatementFigures';

interface StatementSheetOptions {
  clientId: string;
  period: Period;
  /** Buttons beside the download. */
  actions?: ReactNode;
  onClose: () => void;
  /** Controls above the figures. */
  children: ReactNode;
}

const fitForFileName = (text: string): string =>
  text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-');

export function StatementSheet({
  clientId,
  period,
  actions,
  onClose,
  children,
}: StatementSheetOptions): ReactNode {
  const query = useReadStatement(clientId, period);
  const name = fitForFileName(
    `statement ${query.data?.clientName.slice(0, 60) ?? ''} ${period.to}`,
  );
  const file = { path: `/clients/${clientId}/statement.pdf`, params: period, name: `${name}.pdf` };
  const footer = (
    <>
      {actions}
      <SaveFileButton grow={!useIsWide()} kind="primary" label="Download PDF" file={file} />
    </>
  );
  return (
    <Sheet tall title="Statement" width={680} footer={footer} onClose={onClose}>
      {children}
      <Loaded query={query}>{(statement) => <StatementFigures statement={statement} />}</Loaded>
    </Sheet>
  );
}
