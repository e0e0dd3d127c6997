import type { Attachment } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Flex';
import { Thumbnails, type ThumbnailsOptions } from '../photos/Thumbnails';
import { ViewIn3D } from '../viewer/ViewIn3D';
import { FileRow } from './FileRow';

interface FileListOptions extends Pick<ThumbnailsOptions, 'actionsFor'> {
  files: Attachment[];
  orderId?: string;
}

/** The stored files of an order or a scan, for the inside of a card. */
export function FileList({ files, orderId, actionsFor }: FileListOptions): ReactNode {
  const others = files.filter((file) => !file.photo);
  return (
    <>
      <Thumbnails photos={files.filter((file) => file.photo)} actionsFor={actionsFor} />
      {others.length > 0 && (
        <Column gap={4}>
          {others.map((file) => (
            <FileRow key={file.id} file={file} actions={actionsFor?.(file)} />
          ))}
        </Column>
      )}
      <ViewIn3D files={files} orderId={orderId} />
    </>
  );
}
