import type { ReactNode } from 'react';
import { useIsOnline } from '@/lib/connection';
import { useSaveFile, type ApiFile } from '@/lib/files/use-save-file';
import { useIsWide } from '@/lib/theme';
import { Button, IconButton, type ButtonOptions } from './Button';

interface SaveFileButtonOptions extends ButtonOptions {
  file: ApiFile;
  /** On phones it is only its icon, in this look. */
  iconOnPhones?: 'plain' | 'outlined';
}

/** Fetches a file that the server makes: a download on the web, and the share sheet on phones. */
export function SaveFileButton({
  file,
  iconOnPhones,
  icon = 'download-outline',
  disabled,
  ...button
}: SaveFileButtonOptions): ReactNode {
  const [wide, online, saving] = [useIsWide(), useIsOnline(), useSaveFile()];
  const save = (): void => saving.mutate(file);
  if (iconOnPhones && !wide)
    return (
      <IconButton
        label={button.label}
        icon={icon}
        outlined={iconOnPhones === 'outlined'}
        disabled={!online || disabled || saving.isPending}
        onPress={save}
      />
    );
  return (
    <Button
      kind="outlined"
      {...button}
      icon={icon}
      busy={saving.isPending}
      disabled={!online || disabled}
      onPress={save}
    />
  );
}
