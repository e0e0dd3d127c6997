import type { Attachment } from '@pontiva/queries/models';
import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { meshColours } from '@/constants/palette';
import { explain } from '@/lib/problems';
import type { CanvasMesh } from './MeshCanvas';
import type { PieceReader } from './scene/pieces';
import { fetchMesh } from './transfer';

export type MeshProgress =
  | { step: 'fetching'; bytes: number }
  | { step: 'unfetched'; why: string }
  | { step: 'reading' }
  | { step: 'unreadable' }
  | { step: 'shown'; faces: number; hasColours: boolean };

export interface OpenMesh extends CanvasMesh {
  progress: MeshProgress;
}

export interface OpenMeshes {
  meshes: OpenMesh[];
  change: (id: string, changes: Partial<OpenMesh>) => void;
  fetchAgain: (id: string) => void;
  readPiece: (id: string, offset: number) => ReturnType<PieceReader>;
}

interface Download {
  stop: AbortController;
  reader: Promise<PieceReader>;
}

/** Downloads the files for as long as the viewer is open, and keeps how each one is shown. */
export function useMeshes(files: Attachment[]): OpenMeshes {
  const [changed, setChanged] = useState<Record<string, Partial<OpenMesh>>>({});
  const [downloads] = useState(() => new Map<string, Download>());

  const change = useCallback<OpenMeshes['change']>(
    (id, changes) => setChanged((all) => ({ ...all, [id]: { ...all[id], ...changes } })),
    [],
  );

  const download = useCallback(
    (id: string) => {
      const stop = new AbortController();
      const report = (progress: MeshProgress): void => {
        if (!stop.signal.aborted) change(id, { progress });
      };
      const onBytes = (bytes: number): void => report({ step: 'fetching', bytes });
      const reader = fetchMesh(id, { signal: stop.signal, onBytes });
      downloads.get(id)?.stop.abort();
      downloads.set(id, { stop, reader });
      onBytes(0);
      reader.then(
        () => report({ step: 'reading' }),
        (error: unknown) => report({ step: 'unfetched', why: explain(error) }),
      );
    },
    [change, downloads],
  );

  useEffect(() => {
    for (const { id } of files) if (!downloads.has(id)) download(id);
  }, [files, downloads, download]);

  useEffect(
    () =>
      onlineManager.subscribe((online) => {
        for (const [id, { progress }] of Object.entries(changed))
          if (online && progress?.step === 'unfetched') download(id);
      }),
    [changed, download],
  );

  useEffect(
    () => () => {
      for (const { stop } of downloads.values()) stop.abort();
      downloads.clear();
    },
    [downloads],
  );

  return {
    meshes: files.map(({ id, name, sizeBytes }, index) => ({
      id,
      name,
      sizeBytes,
      hidden: false,
      seeThrough: false,
      colour: meshColours[index % meshColours.length] ?? meshColours[0],
      progress: { step: 'fetching', bytes: 0 },
      ...changed[id],
    })),
    change,
    fetchAgain: download,
    readPiece: async (id, offset) => (await downloads.get(id)?.reader)?.(offset) ?? '',
  };
}
