import { monthAround } from '@pontiva/domain/periods';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/lib/format';
import { PeriodChooser } from '../reports/PeriodChooser';
import { StatementSheet } from './StatementSheet';

/** Opens the client's statement for any period. */
export function StatementButton({
  clientId,
  grow,
}: {
  clientId: string;
  grow?: boolean;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const [period, setPeriod] = useState(monthAround(useFormats().today));
  return (
    <>
      <Button
        grow={grow}
        kind="outlined"
        icon="document-text-outline"
        label="Statement"
        onPress={() => setOpen(true)}
      />
      {open && (
        <StatementSheet clientId={clientId} period={period} onClose={() => setOpen(false)}>
          <PeriodChooser period={period} onChange={setPeriod} />
        </StatementSheet>
      )}
    </>
  );
}
