import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ItemRow } from '@/components/ui/Rows';
import { useFormats } from '@/lib/format';
import { saveExport } from './save-export';

export function LabExportRow(): ReactNode {
  const { today } = useFormats();
  const saving = useMutation({ mutationFn: () => saveExport(today), meta: { updatesCache: true } });
  return (
    <ItemRow
      icon="archive-outline"
      title="Export the lab"
      caption={
        saving.isPending
          ? 'Fetching the export…'
          : 'Every record as CSV, and every file, in one ZIP'
      }
      onPress={() => saving.isPending || saving.mutate()}
    />
  );
}
