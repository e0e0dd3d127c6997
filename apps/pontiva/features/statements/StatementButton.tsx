import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { StatementSheet } from './StatementSheet';

export function StatementButton({
  clientId,
  grow,
}: {
  clientId: string;
  grow?: boolean;
}): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        grow={grow}
        kind="outlined"
        icon="document-text-outline"
        label="Statement"
        onPress={() => setOpen(true)}
      />
      {open && <StatementSheet clientId={clientId} onClose={() => setOpen(false)} />}
    </>
  );
}
