import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useFormats } from '@/lib/format';
import { PeriodStatementSheet } from './PeriodStatementSheet';

export function StatementButton({ clientId }: { clientId: string }): ReactNode {
  const { today } = useFormats();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        icon="document-text-outline"
        label="Statement"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PeriodStatementSheet clientId={clientId} around={today} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
