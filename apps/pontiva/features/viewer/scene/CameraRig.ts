import {
  AmbientLight,
  DirectionalLight,
  MathUtils,
  PerspectiveCamera,
  Vector3,
  type Sphere,
} from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import { standardViews, type StandardView } from '../standard-views';

// A long lens, so that near teeth don't look larger than far ones.
const lensDegrees = 24;

/** The camera, the lamp that travels with it, and the mouse, touch and keys that move it. */
export class CameraRig {
  readonly camera = new PerspectiveCamera(lensDegrees);
  readonly controls: OrbitControls;

  constructor(canvas: HTMLCanvasElement) {
    const lamp = new DirectionalLight('white', 2.7);
    lamp.position.set(-0.3, 0.35, 1);
    this.camera.add(lamp, lamp.target, new AmbientLight('white', 0.45));

    this.controls = new OrbitControls(this.camera, canvas);
    this.controls.zoomToCursor = true;
    this.controls.keyRotateSpeed = 20;
    this.controls.listenToKeyEvents(canvas);
  }

  setAspect(aspect: number): void {
    this.camera.aspect = aspect;
    // On an upright screen the width decides what fits.
    this.camera.fov = MathUtils.radToDeg(
      2 * Math.atan(Math.tan(MathUtils.degToRad(lensDegrees / 2)) / Math.min(1, aspect)),
    );
    this.camera.updateProjectionMatrix();
  }

  frame({ center, radius }: Sphere, view: StandardView): void {
    const { camera, controls } = this;
    const distance = radius / Math.sin(MathUtils.degToRad(lensDegrees / 2));
    camera.position.copy(new Vector3(...standardViews[view]).setLength(distance).add(center));
    Object.assign(camera, { near: distance / 200, far: distance * 10 }).updateProjectionMatrix();
    Object.assign(controls, { minDistance: distance / 50, maxDistance: distance * 4 });
    controls.target.copy(center);
    controls.update();
  }
}
