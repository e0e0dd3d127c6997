import type { ImportKind } from '@pontiva/domain/vocabulary';
import { csvDownload } from '../../core/csv';
import type { Download } from '../../http/download';
import { layouts } from './layouts';

export function templateFor(kind: ImportKind): Download {
  const fields = Object.values(layouts[kind].fields).filter(({ examples }) => examples);
  return csvDownload(
    `${kind}-template.csv`,
    fields.map(({ label }) => label),
    [0, 1].map((row) => fields.map(({ examples }) => examples?.[row])),
  );
}
