import type { ReactNode } from 'react';
import { ItemRow } from '@/components/ui/Rows';
import { useSaveFile } from '@/lib/files/use-save-file';

export function OwnDataRow(): ReactNode {
  const saving = useSaveFile();
  return (
    <ItemRow
      icon="download-outline"
      title="Download your data"
      caption={saving.isPending ? 'Preparing the file…' : 'Your profile, comments and activity'}
      onPress={() => saving.mutate({ path: '/me/data', name: 'my-pontiva-data.json' })}
    />
  );
}
