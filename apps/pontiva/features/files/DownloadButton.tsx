import type { Attachment } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { touchTarget } from '@/constants/tokens';
import { useSaveFile } from '@/lib/files/use-save-file';

export function DownloadButton({
  file: { id, name },
}: {
  file: Pick<Attachment, 'id' | 'name'>;
}): ReactNode {
  const saving = useSaveFile();
  if (saving.isPending)
    return <ActivityIndicator aria-label={`Downloading ${name}`} style={{ width: touchTarget }} />;
  return (
    <IconButton
      label={`Download ${name}`}
      icon="download-outline"
      size={20}
      paint="softInk"
      onPress={() => saving.mutate({ path: `/files/${id}`, name })}
    />
  );
}
