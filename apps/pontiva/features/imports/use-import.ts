import { limitInWords, limits } from '@pontiva/contract/limits';
import type { ImportKind } from '@pontiva/domain/vocabulary';
import type { ImportPreview, ImportQuestion } from '@pontiva/queries/models';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { flashToast } from '@/lib/feedback';
import type { LocalFile } from '@/lib/files/local-file';
import { sendFiles } from '@/lib/files/send';
import { useLiveEvent } from '@/lib/live/events';
import { explain, problemOf } from '@/lib/problems';

export type ReadingChoices = Partial<
  Record<ImportQuestion['name'] | 'sheet' | 'headingRow' | 'columns', string>
>;

interface Attempt {
  file: LocalFile;
  choices: ReadingChoices;
}

export interface Importing {
  file?: LocalFile;
  preview?: ImportPreview;
  /** While the server works. `share` runs from 0 to 1. */
  work?: { doing: 'checking' | 'storing'; share: number };
  failure?: string;
  take: (files: LocalFile[]) => void;
  choose: (changes: ReadingChoices) => void;
  store: () => void;
}

/** The part of the bar that the upload fills. The server's own progress fills the rest. */
const uploadShare = { checking: 0.8, storing: 0.2 };

export function useImport(kind: ImportKind): Importing {
  // Kept together, so that what is stored is always what the preview on screen was made from.
  const [shown, setShown] = useState<Attempt & { preview: ImportPreview }>();
  const [share, setShare] = useState(0);
  useLiveEvent('import:progress', (written) =>
    setShare(uploadShare.storing + written.share * (1 - uploadShare.storing)),
  );

  async function send({ file, choices }: Attempt, doing: keyof typeof uploadShare): Promise<void> {
    setShare(0);
    const preview = await sendFiles<ImportPreview>({
      path: `/imports/${kind}?commit=${doing === 'storing'}`,
      field: 'file',
      files: [file],
      fields: choices,
      onProgress: (sent) => setShare(sent * uploadShare[doing]),
    });
    setShown({ file, choices, preview });
  }
  const checking = useMutation({
    mutationFn: (attempt: Attempt) => send(attempt, 'checking'),
    meta: { showsErrors: true, updatesCache: true },
  });
  const storing = useMutation({
    mutationFn: (attempt: Attempt) => send(attempt, 'storing'),
    // The lab has changed since the preview, so show what stands in the way now.
    onError: (error, attempt) => problemOf(error)?.status === 400 && checking.mutate(attempt),
  });
  const busy = checking.isPending || storing.isPending;

  function take([file]: LocalFile[]): void {
    if (!file || busy) return;
    if (file.sizeBytes > limits.importBytes) {
      const text = `${file.name} is too large. A file can be at most ${limitInWords(limits.importBytes)}.`;
      return flashToast({ text, failed: true });
    }
    setShown(undefined);
    checking.mutate({ file, choices: {} });
  }

  return {
    file: shown?.file ?? checking.variables?.file,
    preview: shown?.preview,
    work: busy ? { doing: storing.isPending ? 'storing' : 'checking', share } : undefined,
    failure: checking.error ? explain(checking.error) : undefined,
    take,
    choose: (changes) => {
      if (shown && !busy)
        checking.mutate({ file: shown.file, choices: { ...shown.choices, ...changes } });
    },
    store: () => shown && storing.mutate(shown),
  };
}
