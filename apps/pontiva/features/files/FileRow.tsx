import type { Attachment } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { isMesh } from '../viewer/mesh-files';
import { DownloadButton } from './DownloadButton';
import { FileLine } from './FileLine';

/** A stored file, with its download and any further `actions`. */
export function FileRow({ file, actions }: { file: Attachment; actions?: ReactNode }): ReactNode {
  return (
    <FileLine file={file} note={isMesh(file) || file.photo ? undefined : 'No preview'}>
      {actions}
      <DownloadButton file={file} />
    </FileLine>
  );
}
