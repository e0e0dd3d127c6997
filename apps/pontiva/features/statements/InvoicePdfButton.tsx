import type { ReactNode } from 'react';
import { SaveFileButton } from '@/components/ui/SaveFileButton';

interface InvoiceButtonOptions {
  entry: { id: string; number: number | null };
  grow?: boolean;
}

export function InvoicePdfButton({ entry: { id, number }, grow }: InvoiceButtonOptions): ReactNode {
  return (
    <SaveFileButton
      grow={grow}
      label="Invoice PDF"
      file={{ path: `/finance/entries/${id}/invoice.pdf`, name: `invoice-${number}.pdf` }}
    />
  );
}
