import {
  Box3,
  DoubleSide,
  Group,
  Mesh,
  MeshPhongMaterial,
  Scene,
  Sphere,
  WebGLRenderer,
  type BufferGeometry,
} from 'three';
import type { StandardView } from '../standard-views';
import { CameraRig } from './CameraRig';
import type { Surface } from './surfaces';
import { uprightTurn } from './upright';

export interface MeshLook {
  hidden: boolean;
  seeThrough: boolean;
  /** For a mesh that has no colours of its own. */
  colour: string;
}

interface Part {
  surface: Surface;
  mesh: Mesh<BufferGeometry, MeshPhongMaterial>;
}

type Detail = 'exact' | 'light';

const slowFrameMs = 25;
const restsAfterMs = 250;
const seeThroughOpacity = 0.35;

/** Meshes in their own positions, drawn only when something changes. */
export class MeshScene {
  private readonly renderer: WebGLRenderer;
  private readonly rig: CameraRig;
  private readonly jaws = new Group();
  private readonly scene = new Scene().add(this.jaws);
  private readonly parts = new Map<string, Part>();
  private readonly sizeWatch = new ResizeObserver(() => this.fitCanvas());
  /** Null once the person has moved the camera, which a mesh that arrives later then leaves alone. */
  private view: StandardView | null = 'Front';
  private detailInMotion: Detail = 'exact';
  private held = false;
  private nextFrame = 0;
  private restTimer = 0;

  constructor(
    private readonly canvas: HTMLCanvasElement,
    onMoved: () => void,
  ) {
    this.renderer = new WebGLRenderer({ canvas, antialias: true });
    this.renderer.setPixelRatio(Math.min(2, devicePixelRatio));
    this.rig = new CameraRig(canvas);
    this.scene.add(this.rig.camera);
    this.rig.controls.addEventListener('change', () => this.drawInMotion());
    this.rig.controls.addEventListener('start', () => {
      if (this.view) onMoved();
      this.view = null;
      this.held = true;
    });
    this.rig.controls.addEventListener('end', () => {
      this.held = false;
      this.drawAtRest();
    });
    canvas.addEventListener('webglcontextrestored', () => this.drawSoon());
    this.sizeWatch.observe(canvas);
  }

  add(id: string, name: string, surface: Surface): void {
    const material = new MeshPhongMaterial({
      side: DoubleSide,
      shininess: 40,
      vertexColors: surface.exact.hasAttribute('color'),
    });
    const mesh = Object.assign(new Mesh(surface.exact, material), { name });
    this.parts.set(id, { surface, mesh });
    this.jaws
      .add(mesh)
      .quaternion.copy(uprightTurn([...this.parts.values()].map((part) => part.mesh)));
    if (this.view || this.parts.size === 1) this.turnTo(this.view ?? 'Front');
    // The light copy is timed first, which spares a slow device the exact one.
    if (surface.light !== surface.exact && (this.drawsSlowly('light') || this.drawsSlowly('exact')))
      this.detailInMotion = 'light';
  }

  setLook(id: string, { hidden, seeThrough, colour }: MeshLook): void {
    const mesh = this.parts.get(id)?.mesh;
    if (!mesh) return;
    mesh.visible = !hidden;
    mesh.material.setValues({
      color: mesh.material.vertexColors ? 'white' : colour,
      transparent: seeThrough,
      opacity: seeThrough ? seeThroughOpacity : 1,
      depthWrite: !seeThrough,
    });
    mesh.material.needsUpdate = true;
    this.drawSoon();
  }

  setBackdrop(colour: string): void {
    this.renderer.setClearColor(colour);
    this.drawSoon();
  }

  turnTo(view: StandardView): void {
    this.view = view;
    if (this.parts.size > 0)
      this.rig.frame(new Box3().setFromObject(this.jaws).getBoundingSphere(new Sphere()), view);
  }

  /** The present view, as a JPEG in base64. */
  photograph(): string {
    // The canvas keeps its picture only until the browser has shown it.
    this.draw('exact');
    return this.canvas.toDataURL('image/jpeg', 0.92).replace(/^.*?,/, '');
  }

  dispose(): void {
    cancelAnimationFrame(this.nextFrame);
    clearTimeout(this.restTimer);
    this.sizeWatch.disconnect();
    for (const { surface, mesh } of this.parts.values())
      for (const held of [surface.exact, surface.light, mesh.material]) held.dispose();
    this.rig.controls.dispose();
    this.renderer.dispose();
  }

  private fitCanvas(): void {
    const { clientWidth, clientHeight } = this.canvas;
    if (clientHeight === 0) return;
    this.renderer.setSize(clientWidth, clientHeight, false);
    this.rig.setAspect(clientWidth / clientHeight);
    this.draw('exact');
  }

  private drawsSlowly(detail: Detail): boolean {
    const gl = this.renderer.getContext();
    const timeOneDraw = (): number => {
      const began = performance.now();
      this.draw(detail);
      // Reading a pixel waits until the drawing is done.
      gl.readPixels(0, 0, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, new Uint8Array(4));
      return performance.now() - began;
    };
    // The first draw also uploads the mesh.
    return Math.min(timeOneDraw(), timeOneDraw()) > slowFrameMs;
  }

  private drawInMotion(): void {
    this.drawSoon(this.detailInMotion);
    this.drawAtRest();
  }

  private drawAtRest(): void {
    clearTimeout(this.restTimer);
    if (!this.held) this.restTimer = window.setTimeout(() => this.drawSoon(), restsAfterMs);
  }

  private drawSoon(detail: Detail = 'exact'): void {
    cancelAnimationFrame(this.nextFrame);
    this.nextFrame = requestAnimationFrame(() => this.draw(detail));
  }

  private draw(detail: Detail): void {
    if (detail === 'exact') clearTimeout(this.restTimer);
    for (const { surface, mesh } of this.parts.values()) mesh.geometry = surface[detail];
    this.renderer.render(this.scene, this.rig.camera);
  }
}
