'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import {
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import type { SurfaceReader } from './read-aside';
import { MeshScene, type MeshLook } from './scene/MeshScene';
import { joinPieces } from './scene/pieces';
import { readSurface } from './scene/surfaces';
import type { StandardView } from './standard-views';

export interface CanvasMesh extends MeshLook {
  id: string;
  name: string;
  sizeBytes: number;
}

export interface CanvasHandle extends DOMImperativeFactory {
  /** Answers through `onPhoto`, since a call into a WebView returns nothing. */
  takePhoto: () => void;
}

/** On a phone these cross into a WebView, so they are JSON values and top-level functions. */
interface MeshCanvasProps {
  meshes: CanvasMesh[];
  /** Null while the camera is where the person moved it. */
  view: StandardView | null;
  backdrop: string;
  readPiece: (id: string, offset: number) => Promise<ArrayBuffer | string>;
  readAside?: SurfaceReader;
  onShown: (id: string, faces: number, hasColours: boolean) => void;
  onUnreadable: (id: string) => void;
  onMoved: () => void;
  onPhoto: (base64: string) => void;
  onNoGraphics: () => void;
  ref: Ref<CanvasHandle>;
  dom?: DOMProps;
}

const fillsParent: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  outlineOffset: -2,
  cursor: 'grab',
};

interface MeshInSceneProps extends CanvasMesh {
  scene: MeshScene;
  app: RefObject<MeshCanvasProps>;
}

function MeshInScene({
  scene,
  app,
  id,
  name,
  sizeBytes,
  hidden,
  seeThrough,
  colour,
}: MeshInSceneProps): null {
  const [added, setAdded] = useState(false);

  useEffect(() => {
    let wanted = true;
    joinPieces(sizeBytes, (offset) => app.current.readPiece(id, offset))
      .then(async (bytes) => {
        const surface = await (app.current.readAside ?? readSurface)(name, bytes);
        if (!wanted) return;
        scene.add(id, name, surface);
        setAdded(true);
        app.current.onShown(id, surface.faces, surface.exact.hasAttribute('color'));
      })
      .catch(() => app.current.onUnreadable(id));
    return () => void (wanted = false);
  }, [scene, app, id, name, sizeBytes]);

  useEffect(() => {
    if (added) scene.setLook(id, { hidden, seeThrough, colour });
  }, [scene, added, id, hidden, seeThrough, colour]);

  return null;
}

/** Draws the meshes with three.js: in the page on the web, and in a WebView on phones. */
export default function MeshCanvas(props: MeshCanvasProps): ReactNode {
  const { meshes, view, backdrop, ref } = props;
  const [canvas, app] = [useRef<HTMLCanvasElement>(null), useRef(props)];
  const [scene, setScene] = useState<MeshScene>();
  useEffect(() => void (app.current = props));

  useEffect(() => {
    if (!canvas.current) return;
    try {
      const made = new MeshScene(canvas.current, () => app.current.onMoved());
      setScene(made);
      return () => made.dispose();
    } catch {
      app.current.onNoGraphics();
    }
  }, [canvas, app]);

  useEffect(() => scene?.setBackdrop(backdrop), [scene, backdrop]);
  useEffect(() => {
    if (view) scene?.turnTo(view);
  }, [scene, view]);
  useDOMImperativeHandle(
    ref,
    () => ({ takePhoto: () => scene && app.current.onPhoto(scene.photograph()) }),
    [scene],
  );

  return (
    <>
      <canvas
        ref={canvas}
        role="img"
        aria-label="The scans in 3D. Arrow keys move them, and with Shift turn them."
        tabIndex={0}
        style={fillsParent}
      />
      {scene &&
        meshes.map((mesh) => <MeshInScene key={mesh.id} {...mesh} scene={scene} app={app} />)}
    </>
  );
}
