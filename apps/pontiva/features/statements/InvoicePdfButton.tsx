import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/lib/connection';
import { useSaveFile } from '@/lib/files/use-save-file';

interface InvoicePdfOptions {
  entry: { id: string; number: number | null };
  grow?: boolean;
}

export function InvoicePdfButton({ entry, grow }: InvoicePdfOptions): ReactNode {
  const saving = useSaveFile();
  return (
    <Button
      grow={grow}
      kind="outlined"
      icon="download-outline"
      label="Invoice PDF"
      busy={saving.isPending}
      disabled={!useIsOnline()}
      onPress={() =>
        saving.mutate({
          path: `/finance/entries/${entry.id}/invoice.pdf`,
          name: `invoice-${entry.number}.pdf`,
        })
      }
    />
  );
}
