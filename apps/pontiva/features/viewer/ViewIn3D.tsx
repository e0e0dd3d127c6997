import type { Attachment } from '@pontiva/queries/models';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, type ButtonOptions } from '@/components/ui/Button';
import { flashToast } from '@/lib/feedback';
import { isMesh } from './mesh-files';
import { ViewCommentSheet } from './ViewCommentSheet';

interface ViewIn3DOptions extends Pick<ButtonOptions, 'kind' | 'grow'> {
  /** All files of the order or scan. The meshes among them open together. */
  files: Attachment[];
  /** The order whose comments a view can be posted to. */
  orderId?: string;
}

/** The button that opens the viewer. It shows nothing when no file is a mesh. */
export function ViewIn3D({ files, orderId, kind = 'outlined', grow }: ViewIn3DOptions): ReactNode {
  const opening = useMutation({
    mutationFn: () => import('./MeshViewer').then(({ MeshViewer }) => MeshViewer),
    meta: { updatesCache: true, showsErrors: true },
    onError: () =>
      flashToast({
        text: 'The 3D view could not be loaded. Check your connection and try again.',
        failed: true,
      }),
  });
  const MeshViewer = opening.data;
  const meshes = files.filter(isMesh);
  if (meshes.length === 0) return null;
  return (
    <>
      <Button
        kind={kind}
        grow={grow}
        icon="cube-outline"
        label="View in 3D"
        busy={opening.isPending}
        onPress={() => opening.mutate()}
      />
      {MeshViewer && (
        <MeshViewer
          files={meshes}
          commentOn={
            orderId
              ? (photo, onClose) => <ViewCommentSheet {...{ orderId, photo, onClose }} />
              : undefined
          }
          onClose={opening.reset}
        />
      )}
    </>
  );
}
