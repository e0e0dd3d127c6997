import type { SurfaceReader } from './read-aside';
import { unpacked, type PackedSurface } from './scene/packing';

/** Reading a large scan takes seconds, for which the page would stand still. */
export const readAside: SurfaceReader = async (name, bytes) => {
  const worker = new Worker(new URL('./scene/surface-worker.ts', import.meta.url));
  const surface = await new Promise<PackedSurface | null>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<PackedSurface | null>) => resolve(data);
    worker.onerror = () => resolve(null);
    worker.postMessage({ name, bytes }, [bytes]);
  });
  worker.terminate();
  if (!surface) throw new Error('The file could not be read.');
  return unpacked(surface);
};
