import type { Surface } from './scene/surfaces';

export type SurfaceReader = (name: string, bytes: ArrayBuffer) => Promise<Surface>;

/** A phone's WebView runs apart from the app, so the canvas reads a file by itself and holds nothing up. */
export const readAside: SurfaceReader | undefined = undefined;
