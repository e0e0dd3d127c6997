import type { Attachment } from '@pontiva/queries/models';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, type ButtonOptions } from '@/components/ui/Button';
import { isMesh } from './mesh-files';
import { ViewCommentSheet } from './ViewCommentSheet';

const MeshViewer = lazy(() => import('./MeshViewer'));

interface ViewIn3DOptions extends Pick<ButtonOptions, 'kind' | 'grow'> {
  /** All files of the order or scan. The meshes among them open together. */
  files: Attachment[];
  /** The order whose comments a view can be posted to. */
  orderId?: string;
}

/** The button that opens the viewer. It shows nothing when no file is a mesh. */
export function ViewIn3D({ files, orderId, kind = 'outlined', grow }: ViewIn3DOptions): ReactNode {
  const [open, setOpen] = useState(false);
  const meshes = files.filter(isMesh);
  if (meshes.length === 0) return null;
  return (
    <>
      <Button
        kind={kind}
        grow={grow}
        icon="cube-outline"
        label="View in 3D"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Suspense fallback={<ActivityIndicator aria-label="Opening the viewer" />}>
          <MeshViewer
            files={meshes}
            commentOn={
              orderId
                ? (photo, onClose) => <ViewCommentSheet {...{ orderId, photo, onClose }} />
                : undefined
            }
            onClose={() => setOpen(false)}
          />
        </Suspense>
      )}
    </>
  );
}
