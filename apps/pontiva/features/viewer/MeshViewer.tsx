import type { Attachment } from '@pontiva/queries/models';
import { useRef, useState, type ReactNode } from 'react';
import type { LocalFile } from '@/lib/files/local-file';
import { usePalette } from '@/lib/theme';
import { CanvasNews } from './CanvasNews';
import MeshCanvas, { type CanvasHandle } from './MeshCanvas';
import { readAside } from './read-aside';
import type { StandardView } from './standard-views';
import { photoFrom } from './transfer';
import { useMeshes } from './use-meshes';
import { ViewerFrame } from './ViewerFrame';
import { ViewerPanel } from './ViewerPanel';

interface MeshViewerOptions {
  files: Attachment[];
  /** Handed in, because whatever two later downloads both import moves into the first one. */
  commentOn?: (photo: LocalFile, onClose: () => void) => ReactNode;
  onClose: () => void;
}

const webView = {
  style: { flex: 1 },
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
} as const;

/** Brings three.js with it, so it is imported only through ViewIn3D. */
export function MeshViewer({ files, commentOn, onClose }: MeshViewerOptions): ReactNode {
  const open = useMeshes(files);
  const canvas = useRef<CanvasHandle>(null);
  const [view, setView] = useState<StandardView | null>('Front');
  const [hasGraphics, setHasGraphics] = useState(true);
  const [photo, setPhoto] = useState<LocalFile>();
  const takePhoto = (): void => canvas.current?.takePhoto();

  return (
    <ViewerFrame
      onClose={onClose}
      panel={
        hasGraphics && (
          <ViewerPanel
            open={open}
            view={view}
            onView={setView}
            onComment={commentOn && takePhoto}
          />
        )
      }
    >
      <MeshCanvas
        ref={canvas}
        dom={webView}
        meshes={open.meshes.filter(({ progress }) => ['reading', 'shown'].includes(progress.step))}
        view={view}
        backdrop={usePalette().backdrop}
        readPiece={open.readPiece}
        readAside={readAside}
        onShown={(id, faces, hasColours) =>
          open.change(id, { progress: { step: 'shown', faces, hasColours } })
        }
        onUnreadable={(id) => open.change(id, { progress: { step: 'unreadable' } })}
        onMoved={() => setView(null)}
        onPhoto={(base64) => setPhoto(photoFrom(base64, '3D view.jpg'))}
        onNoGraphics={() => setHasGraphics(false)}
      />
      <CanvasNews meshes={open.meshes} hasGraphics={hasGraphics} />
      {photo && commentOn?.(photo, () => setPhoto(undefined))}
    </ViewerFrame>
  );
}
