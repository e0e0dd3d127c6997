import type { ReactNode } from 'react';
import { Chip } from './Chip';

interface ArchiveChipsOptions {
  archived: boolean;
  onChange: (archived: boolean) => void;
}

export function ArchiveChips({ archived, onChange }: ArchiveChipsOptions): ReactNode {
  return (
    <>
      <Chip label="Current" chosen={!archived} onPress={() => onChange(false)} />
      <Chip label="Archived" chosen={archived} onPress={() => onChange(true)} />
    </>
  );
}
