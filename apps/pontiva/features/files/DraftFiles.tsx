import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { looksLikePhoto, type LocalFile } from '@/lib/files/local-file';
import { DraftPhotos } from '../photos/DraftPhotos';
import { FileLine } from './FileLine';
import { FilesFrame } from './FilesFrame';

interface DraftFilesOptions {
  files: LocalFile[];
  onChange: (files: LocalFile[]) => void;
}

/** The files of an order that is not saved yet. `attachToOrder` sends them once it is. */
export function DraftFiles({ files, onChange }: DraftFilesOptions): ReactNode {
  const remove = (file: LocalFile): void => onChange(files.filter((other) => other !== file));
  return (
    <FilesFrame empty={files.length === 0} onFiles={(added) => onChange([...files, ...added])}>
      <DraftPhotos photos={files.filter(looksLikePhoto)} onRemove={remove} />
      {files
        .filter((file) => !looksLikePhoto(file))
        .map((file) => (
          <FileLine key={file.uri} file={file}>
            <IconButton
              label={`Remove ${file.name}`}
              icon="close"
              size={20}
              paint="softInk"
              onPress={() => remove(file)}
            />
          </FileLine>
        ))}
    </FilesFrame>
  );
}
