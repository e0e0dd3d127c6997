import { monthAround } from '@pontiva/domain/periods';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useSaveFile } from '@/lib/files/use-save-file';
import { useFormats } from '@/lib/format';
import { PeriodChooser } from '../reports/PeriodChooser';

export function StatementSheet({
  clientId,
  onClose,
}: {
  clientId: string;
  onClose: () => void;
}): ReactNode {
  const [period, setPeriod] = useState(monthAround(useFormats().today));
  const saving = useSaveFile();
  const save = (): void =>
    saving.mutate({
      path: `/clients/${clientId}/statement.pdf`,
      params: period,
      name: 'statement.pdf',
    });
  return (
    <Sheet
      title="Statement"
      onClose={onClose}
      footer={<Button label="Download PDF" busy={saving.isPending} onPress={save} />}
    >
      <PeriodChooser period={period} onChange={setPeriod} />
    </Sheet>
  );
}
