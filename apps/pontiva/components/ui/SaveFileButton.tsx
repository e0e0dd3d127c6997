import type { ReactNode } from 'react';
import { useIsOnline } from '@/lib/connection';
import { useSaveFile, type ApiFile } from '@/lib/files/use-save-file';
import { Button, type ButtonOptions } from './Button';

/** Fetches a file that the server makes: a download on the web, and the share sheet on phones. */
export function SaveFileButton({
  file,
  disabled,
  ...button
}: ButtonOptions & { file: ApiFile }): ReactNode {
  const saving = useSaveFile();
  return (
    <Button
      kind="outlined"
      icon="download-outline"
      {...button}
      busy={saving.isPending}
      disabled={!useIsOnline() || disabled}
      onPress={() => saving.mutate(file)}
    />
  );
}
