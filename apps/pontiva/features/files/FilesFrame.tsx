import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { chooseDocuments } from '@/lib/files/choose';
import { withinLimits, type LocalFile } from '@/lib/files/local-file';
import { useDroppedFiles } from '@/lib/files/use-dropped-files';
import { themedStyles, useIsWide } from '@/lib/theme';
import { photoSources } from '../photos/photo-sources';

interface FilesFrameOptions {
  empty: boolean;
  onFiles: (files: LocalFile[]) => void;
  children: ReactNode;
}

const useStyles = themedStyles((palette) => ({
  inviting: { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
}));

/** The Files card, which takes files from the camera, the library, a picker, a drop or a paste. */
export function FilesFrame({ empty, onFiles, children }: FilesFrameOptions): ReactNode {
  const [styles, wide] = [useStyles(), useIsWide()];
  const take = (files: LocalFile[]): void => onFiles(withinLimits(files));
  const hovering = useDroppedFiles(take);
  const menu = (
    <ActionMenu
      label="Add files"
      opener={(opener) => <Button {...opener} kind="plain" label="Add" aria-label="Add files" />}
      actions={[
        {
          label: 'Choose files',
          icon: 'folder-open-outline',
          onPress: () => void chooseDocuments({ multiple: true }).then(take),
        },
        ...photoSources(take),
      ]}
    />
  );
  return (
    <Card title="Files" action={menu} style={hovering && styles.inviting}>
      {children}
      {hovering && (
        <Notice tone="open" icon="cloud-upload-outline" text="Drop anywhere to attach." />
      )}
      {empty && !hovering && (
        <AppText paint="softInk">
          {wide
            ? 'Add scans, photos or documents, or drop or paste them here.'
            : 'Add scans, photos or documents.'}
        </AppText>
      )}
    </Card>
  );
}
